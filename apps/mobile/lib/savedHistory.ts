import type { HistoryFilter, RecentHistory, Summary, Transaction } from '@coop/contracts'
import {
  addDays,
  addTotals,
  chartDates,
  isFound,
  isInRange,
  laterStartOf,
  lifetimeOf,
  mapFigures,
  NO_TOTALS,
  periodFigures,
  readHistorySearch,
  searchTextOf,
  signedAmount,
  toDecimal,
  toMinor,
  totalsOfEntry,
  type CalendarDate,
  type DateRange,
  type Decimal,
  type MoneyStyle,
} from '@coop/domain'
import { highestOf } from './chartSteps'

// What can be answered from the rows on the device, with the same results as the server gives.

/** The first day of which every row is saved, or null if the whole history is. */
export function savedFrom({ items, nextCursor }: RecentHistory): CalendarDate | null {
  const oldest = items.at(-1)
  return nextCursor && oldest ? addDays(oldest.date, 1) : null
}

export function isSaved(recent: RecentHistory, { from }: DateRange): boolean {
  const first = savedFrom(recent)
  return first === null || (from !== undefined && from >= first)
}

export function filterRows(
  rows: Transaction[],
  filter: HistoryFilter,
  style: MoneyStyle
): Transaction[] {
  const search = readHistorySearch(filter.q ?? '', style)
  return rows.filter(({ date, kind, category, amount, reference, description }) => {
    if (filter.category && category !== filter.category) return false
    if (!isInRange(date, filter) || (filter.kind && kind !== filter.kind)) return false
    if (!search) return true
    const searchText = searchTextOf(description, reference)
    return isFound(search, { searchText, amount: toMinor(amount) })
  })
}

export function balanceBefore({ kind, amount, balanceAfter }: Transaction): Decimal {
  return toDecimal(toMinor(balanceAfter) - signedAmount({ kind, amount: toMinor(amount) }))
}

function peaksBetween(points: Summary['points'], oldestFirst: Transaction[]): Summary['peaks'] {
  return points.flatMap((end, index) => {
    const start = points[index - 1]
    const step = { from: start ? addDays(start.date, 1) : end.date, to: end.date }
    const rows = oldestFirst.filter((row) => isInRange(row.date, step))
    const top = highestOf(rows.map(({ date, balanceAfter }) => ({ date, balance: balanceAfter })))
    const drawn = Math.max(toMinor((start ?? end).balance), toMinor(end.balance))
    return top && toMinor(top.balance) > drawn ? [top] : []
  })
}

/** For a range that `isSaved`. */
export function summariseSaved(
  { account, items }: RecentHistory,
  range: DateRange,
  today: CalendarDate
): Summary {
  const oldest = items.at(-1)
  const earliest = oldest ? balanceBefore(oldest) : toDecimal(0)
  const balanceOn = (to: CalendarDate | undefined): Decimal =>
    items.find((row) => isInRange(row.date, { to }))?.balanceAfter ?? earliest
  const opening = range.from ? balanceOn(addDays(range.from, -1)) : earliest
  const before = { ...NO_TOTALS, balance: toMinor(opening) }
  const after = items
    .filter((row) => isInRange(row.date, range))
    .map((row) => totalsOfEntry({ ...row, amount: toMinor(row.amount) }))
    .reduce(addTotals, before)
  const points = chartDates(range, lifetimeOf(account, today)).map((date) => ({
    date,
    balance: balanceOn(date),
  }))
  return {
    ...mapFigures(periodFigures(before, after), toDecimal),
    startsOn: laterStartOf(account, range),
    points,
    peaks: peaksBetween(points, [...items].reverse()),
    revision: account.revision,
  }
}
