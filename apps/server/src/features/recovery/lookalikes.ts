import {
  addMonths,
  byMonth,
  dateAt,
  daysBetween,
  endOfDay,
  firstDayOf,
  formatDate,
  groupBy,
  lastDayOf,
  startOfDay,
  type CalendarDate,
  type DateOrder,
  type Month,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import type { TermsAccount } from '../standing/service'
import type { Entries } from './entries'
import { selectLookalikes, type Wanted } from './entry-queries'
import type { Line } from './line-queries'

/** Why a row may be credited already. With no entries, it is the account's opening balance. */
export interface Lookalike {
  message: string
  entries: Entries | null
}

export interface Candidate {
  line: Line
  account: TermsAccount
}

/** A deduction that was entered by hand or imported is dated in its salary month or the next. */
const lastDayFor = (month: Month): CalendarDate => lastDayOf(addMonths(month, 1))

type Window = Pick<Wanted, 'month' | 'after' | 'before'>

function windowOf(month: Month, date: CalendarDate = lastDayFor(month)): Window {
  const after = Math.min(startOfDay(firstDayOf(month)), startOfDay(date))
  return { month, after, before: Math.max(endOfDay(lastDayFor(month)), endOfDay(date)) }
}

function wantedCredit({ line, account }: Candidate, window: Window): Wanted {
  const payment = { kind: 'credit', category: 'payment', amount: line.recovered } as const
  return { accountId: account.id, ...window, ...payment }
}

/** The date of an opening balance that is later than the month's credit would be. */
function laterOpening({ line, account }: Candidate, date?: CalendarDate): CalendarDate | null {
  const { balanceDate, openedOn } = account
  if (!balanceDate || balanceDate <= openedOn) return null
  return balanceDate > lastDayFor(line.month) || (date && balanceDate > date) ? balanceDate : null
}

/** By row id, for the rows of one sheet. */
export async function findLookalikes(
  db: Db,
  candidates: Candidate[],
  { date, dateOrder }: { date: CalendarDate; dateOrder: DateOrder }
): Promise<Map<string, Lookalike>> {
  const lookalikes = new Map<string, Lookalike>()
  if (!candidates[0]) return lookalikes
  const window = windowOf(candidates[0].line.month, date)
  const wanted: Wanted[] = []
  await forEachPaced(candidates, (candidate) => {
    const [credit, amount] = [wantedCredit(candidate, window), candidate.line.interest]
    wanted.push(credit)
    if (amount) wanted.push({ ...credit, kind: 'debit', category: 'interest', amount })
  })
  const distance = (row: TransactionRow): number =>
    row.forMonth ? -1 : Math.abs(daysBetween(dateAt(row.position), date))
  const byAccount = groupBy(await selectLookalikes(db, wanted), (row) => row.accountId)

  await forEachPaced(candidates, (candidate) => {
    const { line, account } = candidate
    const nearest = byAccount.get(account.id)?.sort((one, other) => distance(one) - distance(other))
    const credit = nearest?.find((row) => row.kind === 'credit')
    const opening = laterOpening(candidate, date)
    if (credit) {
      const message = `The same amount was credited on ${formatDate(dateAt(credit.position), dateOrder)}`
      const charge = nearest?.find((row) => row.kind === 'debit')
      lookalikes.set(line.id, { message, entries: { credit, charge } })
    } else if (opening) {
      const message = `It may be part of the opening balance of ${formatDate(opening, dateOrder)}`
      lookalikes.set(line.id, { message, entries: null })
    }
  })
  return lookalikes
}

/**
 * By month, the payments that may be the credits of one account's uncredited rows. There are none
 * where it may be the opening balance. Only the office can say, but one payment is never enough
 * for two months.
 */
export async function findUnmatchedMoney(
  db: Db,
  account: TermsAccount,
  lines: Line[]
): Promise<Map<Month, TransactionRow[]>> {
  const unmatched = new Map<Month, TransactionRow[]>()
  const candidates = [...lines].sort(byMonth).map((line) => ({ line, account }))
  const wanted = candidates.map((one) => wantedCredit(one, windowOf(one.line.month)))
  const found = (await selectLookalikes(db, wanted)).filter((row) => !row.forMonth)
  const left = new Map(found.sort((a, b) => a.position - b.position).map((row) => [row.id, row]))
  for (const candidate of candidates) {
    const { month, after, before, amount } = wantedCredit(candidate, windowOf(candidate.line.month))
    const payments = [...left.values()].filter(
      (row) => row.amount === amount && row.position > after && row.position < before
    )
    if (payments[0]) left.delete(payments[0].id)
    if (payments[0] || laterOpening(candidate)) unmatched.set(month, payments)
  }
  return unmatched
}
