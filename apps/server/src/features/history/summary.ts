import type { PeriodTotals, Summary } from '@coop/contracts'
import {
  booksStartAfter,
  chartDates,
  endOfDay,
  formatDate,
  LAST_POSITION,
  laterStartOf,
  lifetimeOf,
  mapFigures,
  NO_TOTALS,
  periodFigures,
  startOfDay,
  toDecimal,
  type CalendarDate,
  type DateOrder,
  type DateRange,
  type Position,
  type Totals,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { fieldRefusal } from '../../platform/refusal'
import { chartOf } from './chart'
import { selectTotalsBefore, type AccountScope } from './queries'

export type AccountKey = Pick<AccountRow, 'societyId' | 'id'>

export function scopeOf({ societyId, id }: AccountKey): AccountScope {
  return { societyId, accountId: id }
}

/** A range's rows lie strictly between these. */
export function boundsOf({ from, to }: DateRange): { after: Position; before: Position } {
  return { after: from ? startOfDay(from) : 0, before: to ? endOfDay(to) : LAST_POSITION }
}

export function refuseIfBeforeBooks(
  account: AccountRow,
  { to }: DateRange,
  order: DateOrder
): void {
  const start = booksStartAfter(account, to)
  if (!start) return
  const message = `This account has no figures before ${formatDate(start, order)}`
  throw fieldRefusal('date_out_of_range', 'to', message)
}

async function totalsBefore(db: Db, account: AccountKey, position: Position): Promise<Totals> {
  const [totals] = await selectTotalsBefore(db, { ...scopeOf(account), position })
  return totals ?? NO_TOTALS
}

/** Two index probes. `db` must be a snapshot, and `account` must come from `requireAccount`. */
export async function periodTotals(
  db: Db,
  account: AccountKey,
  range: DateRange
): Promise<PeriodTotals> {
  const { after, before } = boundsOf(range)
  const opening = await totalsBefore(db, account, after)
  const closing = await totalsBefore(db, account, before)
  return mapFigures(periodFigures(opening, closing), toDecimal)
}

export async function summarise(
  db: Db,
  account: AccountRow,
  range: DateRange,
  today: CalendarDate
): Promise<Summary> {
  const dates = chartDates(range, lifetimeOf(account, today))
  return {
    ...(await periodTotals(db, account, range)),
    ...(await chartOf(db, account, dates)),
    startsOn: laterStartOf(account, range),
    revision: account.revision,
  }
}
