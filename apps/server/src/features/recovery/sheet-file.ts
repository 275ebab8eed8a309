import type { BatchOptions, FileOptions } from '@coop/contracts'
import { formatMonth, monthsNamedIn, NumberIndex, sumMoney, toDecimal } from '@coop/domain'
import type { MinorUnits, Month } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { UploadedFile } from '../../platform/file-kinds'
import { forEachPaced } from '../../platform/pacing'
import type { Questions } from '../../platform/questions'
import { Refusal } from '../../platform/refusal'
import { SchemeBook } from '../schemes/service'
import { habitsOf, indexMembers, readTable } from '../spreadsheets/service'
import type { FaultyRow, IndexedMember, RowProblems, Table } from '../spreadsheets/service'
import { selectMonthsRecovering, selectRecoveredByMember } from './file-queries'

/**
 * One amount in a sheet's file. A long file gives its account, a wide file its scheme, and a file
 * with one total for each member neither.
 */
export interface FileRow {
  line: number
  /** The column to name in an error. */
  column: string
  memberId: string
  accountNo?: string
  schemeId?: string
  due?: MinorUnits
  recovered: MinorUnits
  arrears?: MinorUnits
}

export interface SheetFile {
  /** Call it in each plan. It asks what the file leaves in doubt, its month included. */
  rowsIn(
    db: Db,
    month: Month,
    questions: Questions
  ): Promise<{ rows: FileRow[]; problems: RowProblems; notes: string[] }>
  /** Call it in the write that saves the sheet, to preset the next file's columns. */
  remember(tx: Tx): Promise<void>
}

type SheetTable = Table<'recovery'>

/** Gives a way to find each row's member, by whichever number the file has. */
async function memberFinder(
  db: Db,
  { caller }: Context,
  { columns }: SheetTable,
  problems: RowProblems
): Promise<(row: FaultyRow<'recovery'>) => IndexedMember | undefined> {
  const members = await indexMembers(db, caller)
  const column = columns.includes('membershipNo') ? 'membershipNo' : 'employeeNo'
  const index = column === 'membershipNo' ? members : new NumberIndex<IndexedMember>()
  if (index !== members) {
    await forEachPaced(
      members.values(),
      (each) => each.employeeNo && index.add(each.employeeNo, each)
    )
  }
  return ({ line, [column]: number }) => {
    const member = number ? index.get(number) : undefined
    if (!number || member) return member
    const unknown = index.explainUnknown(number, 'member')
    problems.add(line, column, index === members ? unknown : unknown.replace('the', 'the employee'))
  }
}

async function readRows(
  db: Db,
  context: Context,
  table: SheetTable,
  problems: RowProblems
): Promise<FileRow[]> {
  const memberOf = await memberFinder(db, context, table, problems)
  const book = await SchemeBook.read(db, context.caller)
  const schemes = table.schemes.map(({ heading, schemeName, type }) => {
    const scheme = book.find(schemeName, type)
    if (!scheme) throw new Refusal('file_refused', `There is no longer a scheme ${schemeName}`)
    return { column: heading, schemeId: scheme.id }
  })
  const amountColumn = table.columns.includes('recovered') ? 'recovered' : 'total'

  const rows: FileRow[] = []
  await forEachPaced(table.faultyRows, (row) => {
    const { line, accountNo } = row
    const memberId = memberOf(row)?.id
    const amounts = { due: row.due ?? 0, recovered: row.recovered ?? 0 }
    // So that what is wrong with its account is said at once too.
    if (memberId && accountNo)
      rows.push({ line, column: 'accountNo', memberId, accountNo, ...amounts })
  })
  await forEachPaced(table.rows, (row) => {
    const { line, accountNo, due, arrears, inSchemes } = row
    const memberId = memberOf(row)?.id
    if (!memberId) return
    schemes.forEach((scheme, at) => {
      const recovered = inSchemes?.[at] ?? null
      if (recovered !== null) rows.push({ line, memberId, ...scheme, recovered })
    })
    if (inSchemes) return
    const recovered = row[amountColumn]
    if (recovered === null) return problems.add(line, amountColumn, "This cell can't be empty")
    const own = accountNo && { accountNo, due: due ?? undefined, arrears: arrears ?? undefined }
    rows.push({ line, column: own ? 'accountNo' : amountColumn, memberId, recovered, ...own })
  })
  return rows
}

/** The latest other month whose sheet recovers just the same from every member. */
async function monthWithSameRows(
  db: Db,
  { caller }: Context,
  month: Month,
  rows: FileRow[]
): Promise<Month | undefined> {
  const byMember = new Map<string, number>()
  await forEachPaced(rows, ({ memberId, recovered }) => {
    if (recovered) byMember.set(memberId, (byMember.get(memberId) ?? 0) + recovered)
  })
  if (byMember.size === 0) return undefined
  const total = toDecimal(sumMoney(byMember.values()))
  const due = rows[0]?.due !== undefined && toDecimal(sumMoney(rows.map((row) => row.due ?? 0)))
  for (const sheet of await selectMonthsRecovering(db, caller, total)) {
    if (sheet.month === month || (due && due !== sheet.dueAmount)) continue
    const saved = await selectRecoveredByMember(db, sheet.id)
    if (saved.every((each) => byMember.get(each.memberId) === each.recovered)) return sheet.month
  }
  return undefined
}

/** Reads a sheet's file, long or wide, off the request thread. */
export async function readSheetFile(
  context: Context,
  file: UploadedFile,
  options: Partial<FileOptions & BatchOptions>
): Promise<SheetFile> {
  const table = await readTable(context, 'recovery', file, options)
  return {
    remember: table.remember,
    async rowsIn(db, month, questions) {
      const problems = table.begin(questions)
      const rows = await readRows(db, context, table, problems)
      const ask = (topic: string, doubt: string): void =>
        questions.confirm({ topic, message: `${doubt} Is it the sheet for ${formatMonth(month)}?` })

      const namedIn = (text: string): Month[] =>
        monthsNamedIn(text, month.slice(0, 4), habitsOf(context))
      for (const [place, text] of Object.entries({ title: table.title, name: table.fileName })) {
        const named = namedIn(text)
        if (!named[0] || named.includes(month)) continue
        ask('other_month', `This file's ${place} says ${formatMonth(named[0])}.`)
        break
      }
      const isTitled = namedIn(table.title).join() === month
      // Many societies deduct the same every month, so a title that names only this month settles it.
      const twin = isTitled ? undefined : await monthWithSameRows(db, context, month, rows)
      if (twin)
        ask('saved_before', `These same amounts are already saved for ${formatMonth(twin)}.`)
      return { rows, problems, notes: table.notes }
    },
  }
}
