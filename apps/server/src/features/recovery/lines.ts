import {
  arrearsIn,
  demandFor,
  dueOf,
  isAsked,
  isLoan,
  numberKeyOf,
  searchTextOf,
  type Demand,
  type MinorUnits,
  type Month,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { forEachPaced, mapPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { readBooks, type TermsAccount } from '../standing/service'
import type { Line } from './line-queries'
import { selectHolders, type Holder } from './sheet-queries'

/** A loan from older books has counted every month before its first one here. */
function isHistoryFor({ type, balanceDate, firstMonth }: TermsAccount, month: Month): boolean {
  return isLoan(type) && balanceDate !== null && month < (firstMonth ?? '')
}

/** What the books, as they stand, ask of each active account for a month. By account id. */
export async function readDemands(
  db: Db,
  accounts: readonly TermsAccount[],
  month: Month
): Promise<Map<string, Demand>> {
  const demands = new Map<string, Demand>()
  const active = accounts.filter((account) => account.status === 'active')
  await forEachPaced(await readBooks(db, active), ([id, books]) => {
    const demand = demandFor(books, month)
    if (demand) demands.set(id, demand)
  })
  return demands
}

export function askedOf<Account extends { id: string }>(
  accounts: readonly Account[],
  demands: Map<string, Demand>
): Account[] {
  return accounts.filter(({ id }) => {
    const demand = demands.get(id)
    return demand && isAsked(demand)
  })
}

export function withDemand(line: Line, { usual, carried, interest, interestOn }: Demand): Line {
  return { ...line, usual, carried, interest, interestOn, due: usual + carried, arrears: carried }
}

/** Its arrears follow, out of what was carried when it was first made. */
export function withDue(line: Line, due: MinorUnits): Line {
  return due === line.due ? line : { ...line, due, arrears: arrearsIn(due, line) }
}

export const withAnswer = (line: Line, recovered: MinorUnits): Line => ({
  ...line,
  recovered,
  answered: 1,
})

/** An unanswered row with no place yet, for an account or for a number that is none. */
export function newLine(
  sheet: SheetRecord,
  holder: Holder,
  target: TermsAccount | string,
  demand: Demand = { usual: 0, carried: 0, interest: null, interestOn: null }
): Line {
  const account = typeof target === 'string' ? null : target
  const accountNo = typeof target === 'string' ? target : target.accountNo
  return {
    sheetId: sheet.id,
    place: 0,
    line: 0,
    id: newId(),
    societyId: sheet.societyId,
    month: sheet.month,
    memberId: holder.id,
    accountId: account?.id ?? null,
    accountNo,
    numberKey: numberKeyOf(accountNo),
    searchText: searchTextOf(accountNo),
    due: dueOf(demand),
    arrears: demand.carried,
    interest: demand.interest,
    interestOn: demand.interestOn,
    usual: demand.usual,
    carried: demand.carried,
    recovered: 0,
    answered: 0,
    edited: 0,
    posted: 0,
    isHistory: Number(account !== null && isHistoryFor(account, sheet.month)),
    linkedLater: 0,
    matchHadMonth: 0,
    excess: 0,
    excessAccountId: null,
    version: 0,
    membershipNo: holder.membershipNo,
    fullName: holder.fullName,
    currentNo: accountNo,
    schemeId: account?.schemeId ?? null,
    schemeName: account?.schemeName ?? null,
    accountType: account?.type ?? null,
  }
}

/** Puts new rows after the last one, and numbers their lines as a file's would be. */
export function placedAfter(last: number, lines: Line[]): Promise<Line[]> {
  return mapPaced(lines, (line, at) => ({ ...line, place: last + at + 1, line: last + at + 2 }))
}

export const byText = (left: string, right: string): number =>
  left < right ? -1 : Number(left > right)

/** A new row for each of the accounts of which the month asks something, by member and number. */
export async function demandedLines(
  db: Db,
  sheet: SheetRecord,
  accounts: readonly TermsAccount[]
): Promise<Line[]> {
  const demands = await readDemands(db, accounts, sheet.month)
  const asked = askedOf(accounts, demands)
  const holders = await selectHolders(db, asked)
  const keyed = await mapPaced(asked, (account): [string, Line] => {
    const holder = found(holders.get(account.memberId), 'member')
    const line = newLine(sheet, holder, account, demands.get(account.id))
    return [`${holder.numberKey}\0${line.numberKey}`, line]
  })
  keyed.sort(([left], [right]) => byText(left, right))
  return mapPaced(keyed, ([, line]) => line)
}
