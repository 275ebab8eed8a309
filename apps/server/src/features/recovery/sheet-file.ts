import type { MinorUnits, Month } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { Questions } from '../batches/service'
import {
  accountNoColumn,
  indexMembers,
  membershipNoColumn,
  readTable,
  type RowProblems,
  type Layout,
} from '../tables/service'

/** One amount that a file gives: for an account by its number, for a scheme, or for a whole member. */
export interface FileRow {
  line: number
  /** The heading to name in an error. */
  column: string
  memberId: string
  accountNo?: string
  schemeId?: string
  due?: MinorUnits
  recovered: MinorUnits
  arrears?: MinorUnits
}

export type FileProblems = Pick<RowProblems, 'add' | 'refuseIfAny'> & {
  nameOf(line: number): string
}

export interface SheetFile {
  rowsIn(
    db: Db,
    month: Month,
    questions: Questions
  ): Promise<{ rows: FileRow[]; problems: FileProblems; notes: string[] }>
  remember(tx: Tx): Promise<void>
}

const sheetLayout = {
  columns: {
    membershipNo: membershipNoColumn,
    accountNo: accountNoColumn,
    due: { type: 'amount', aliases: ['due amount', 'amount due', 'demand'] },
    recovered: {
      type: 'amount',
      aliases: ['recovered amount', 'amount recovered', 'recovery', 'deducted'],
    },
  },
} as const satisfies Layout

export async function readSheetFile(context: Context, bytes: Uint8Array): Promise<SheetFile> {
  const table = await readTable(context, bytes, sheetLayout)
  return {
    remember: () => Promise.resolve(),
    async rowsIn(db) {
      const problems = Object.assign(table.problems, { nameOf: (line: number) => `line ${line}` })
      const members = await indexMembers(db, context.caller)
      const rows = [...table.rows, ...table.faultyRows].flatMap((row): FileRow[] => {
        const { line, membershipNo, accountNo, due = 0, recovered = 0 } = row
        if (!membershipNo) return []
        const memberId = members.get(membershipNo)?.id
        if (!memberId)
          problems.add(line, 'membershipNo', members.explainUnknown(membershipNo, 'member'))
        return memberId && accountNo
          ? [{ line, column: 'accountNo', memberId, accountNo, due, recovered }]
          : []
      })
      return { rows, problems, notes: table.notes }
    },
  }
}
