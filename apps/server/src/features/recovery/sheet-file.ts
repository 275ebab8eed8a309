import {
  fold,
  isNearMiss,
  nearMissHint,
  numberKeyOf,
  type CalendarDate,
  type NumberIndex,
} from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { forEachPaced } from '../../platform/pacing'
import {
  accountNoColumn,
  indexAccounts,
  indexMembers,
  membershipNoColumn,
  type IndexedAccount,
  type IndexedMember,
  type Layout,
  type RowOf,
  type RowProblems,
  type Table,
} from '../tables/service'
import type { SavedLine, SheetLine } from './row-queries'

export const sheetLayout = {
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

export type FileRow = RowOf<typeof sheetLayout>

export interface FileLine extends SheetLine {
  /** The first date on which its account takes a credit. */
  openFrom: CalendarDate | null
}

interface Books {
  members: NumberIndex<IndexedMember>
  accounts: NumberIndex<IndexedAccount>
  byHolder: Map<string, IndexedAccount[]>
  /** Today's number of each account that the earlier sheet names by an old one. */
  renumbered: Map<string, string>
  /** The line on which each account has been met. */
  seen: Map<string, number>
  problems: RowProblems
}

/** What makes two rows the same row, within a sheet and from one version to the next. */
export function lineKeyOf(line: Pick<SheetLine, 'accountId' | 'memberId' | 'accountNo'>): string {
  return line.accountId ?? line.memberId + fold(line.accountNo)
}

/** The member's account, null for a number that is no scheme account, or what is wrong. */
function accountFor(
  books: Books,
  memberId: string,
  accountNo: string
): IndexedAccount | null | string {
  const today = books.renumbered.get(memberId + numberKeyOf(accountNo))
  const account = books.accounts.get(accountNo) ?? (today ? books.accounts.get(today) : undefined)
  if (account?.memberId === memberId) return account
  const meant = books.byHolder.get(memberId)?.find((own) => isNearMiss(accountNo, own.accountNo))
  const hint = meant ? ` ${nearMissHint(accountNo, meant.accountNo)}` : ''
  if (account) return `${account.accountNo} belongs to another member.${hint}`
  return meant ? `This member has no account ${accountNo}.${hint}` : null
}

function checkRow(books: Books, row: Partial<FileRow> & { line: number }): FileLine | undefined {
  const { line, membershipNo, accountNo, due = 0, recovered = 0 } = row
  const fault = (column: keyof FileRow, message: string): undefined =>
    void books.problems.add(line, column, message)
  if (due < 0) fault('due', "The amount due can't be negative")
  if (recovered < 0) fault('recovered', "The amount recovered can't be negative")
  if (!membershipNo) return undefined
  const member = books.members.get(membershipNo)
  if (!member) return fault('membershipNo', books.members.explainUnknown(membershipNo, 'member'))
  if (!accountNo) return undefined
  const account = accountFor(books, member.id, accountNo)
  if (typeof account === 'string') return fault('accountNo', account)

  const owner = { memberId: member.id, accountId: account?.id ?? null, accountNo }
  const first = books.seen.get(lineKeyOf(owner))
  if (first) return fault('accountNo', `${accountNo} is also on line ${first}`)
  books.seen.set(lineKeyOf(owner), line)
  const openFrom = account && (account.balanceDate ?? account.openedOn)
  const holder = { membershipNo: member.membershipNo, fullName: member.fullName }
  return { line, ...owner, ...holder, due, recovered, openFrom }
}

/** Ties each row to its member and account, or refuses the file with all that is wrong in it. */
export async function checkSheet(
  db: Db,
  scope: Scope,
  { rows, faultyRows, problems }: Table<FileRow>,
  earlier: SavedLine[]
): Promise<FileLine[]> {
  const accounts = await indexAccounts(db, scope)
  const books: Books = {
    members: await indexMembers(db, scope),
    accounts,
    byHolder: new Map(),
    renumbered: new Map(),
    seen: new Map(),
    problems,
  }
  await forEachPaced(accounts.values(), (account) => {
    const held = books.byHolder.get(account.memberId)
    if (held) held.push(account)
    else books.byHolder.set(account.memberId, [account])
  })
  await forEachPaced(earlier, ({ memberId, accountId, accountNo, numberKey }) => {
    if (!accountId || numberKeyOf(accountNo) === numberKey) return
    books.renumbered.set(memberId + numberKey, accountNo)
  })

  const lines: FileLine[] = []
  await forEachPaced(rows, (row) => {
    const line = checkRow(books, row)
    if (line) lines.push(line)
  })
  await forEachPaced(faultyRows, (row) => void checkRow(books, row))
  problems.refuseIfAny()
  return lines
}
