import {
  addMonths,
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
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { SheetRecord, TransactionRow } from '../../platform/database/tables'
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

/** By row id. A deduction entered by hand or imported is dated in its salary month or the next. */
export async function findLookalikes(
  db: Db,
  sheet: SheetRecord,
  candidates: Candidate[],
  { date, dateOrder }: { date: CalendarDate; dateOrder: DateOrder }
): Promise<Map<string, Lookalike>> {
  const lastDay = lastDayOf(addMonths(sheet.month, 1))
  const after = Math.min(startOfDay(firstDayOf(sheet.month)), startOfDay(date))
  const before = Math.max(endOfDay(lastDay), endOfDay(date))
  const wanted: Wanted[] = []
  await forEachPaced(
    candidates,
    ({ line: { recovered, interest }, account: { id: accountId } }) => {
      wanted.push({
        accountId,
        after,
        before,
        kind: 'credit',
        category: 'payment',
        amount: recovered,
      })
      if (!interest) return
      wanted.push({
        accountId,
        after,
        before,
        kind: 'debit',
        category: 'interest',
        amount: interest,
      })
    }
  )
  const distance = (row: TransactionRow): number =>
    row.forMonth ? -1 : Math.abs(daysBetween(dateAt(row.position), date))
  const rows = await selectLookalikes(db, sheet, wanted)
  const byAccount = groupBy(rows, (row) => row.accountId)

  const lookalikes = new Map<string, Lookalike>()
  for (const { line, account } of candidates) {
    const nearest = byAccount.get(account.id)?.sort((one, other) => distance(one) - distance(other))
    const credit = nearest?.find((row) => row.kind === 'credit')
    const { balanceDate, openedOn } = account
    if (credit) {
      const message = `The same amount was credited on ${formatDate(dateAt(credit.position), dateOrder)}`
      const charge = nearest?.find((row) => row.kind === 'debit')
      lookalikes.set(line.id, { message, entries: { credit, charge } })
    } else if (
      balanceDate &&
      balanceDate > openedOn &&
      (balanceDate > lastDay || balanceDate > date)
    ) {
      const message = `It may be part of the opening balance of ${formatDate(balanceDate, dateOrder)}`
      lookalikes.set(line.id, { message, entries: null })
    }
  }
  return lookalikes
}
