import {
  addMonths,
  calendarDate,
  dateParts,
  firstDayOf,
  lastDayOf,
  monthOf,
  type CalendarDate,
  type Month,
} from './calendar'
import { formatDate, formatMonth, type DateOrder } from './date-style'

/** Both ends are inclusive, and a missing end is open. */
export interface DateRange {
  from?: CalendarDate
  to?: CalendarDate
}

export type Period =
  | { kind: 'all' }
  | { kind: 'month'; month: Month }
  /** A financial year, named by its first month. */
  | { kind: 'year'; first: Month }
  | ({ kind: 'custom' } & DateRange)

export const ALL_TIME: Period = { kind: 'all' }

export function monthPeriod(date: CalendarDate): Period {
  return { kind: 'month', month: monthOf(date) }
}

/** Of the financial year that holds a date. `yearStarts` is that month's number, 1 to 12. */
export function firstMonthOfYear(date: CalendarDate, yearStarts: number): Month {
  const { year, month } = dateParts(date)
  return monthOf(calendarDate(month < yearStarts ? year - 1 : year, yearStarts, 1))
}

export function yearPeriod(date: CalendarDate, yearStarts: number): Period {
  return { kind: 'year', first: firstMonthOfYear(date, yearStarts) }
}

export function rangeOf(period: Period): DateRange {
  switch (period.kind) {
    case 'all':
      return {}
    case 'month':
      return { from: firstDayOf(period.month), to: lastDayOf(period.month) }
    case 'year':
      return { from: firstDayOf(period.first), to: lastDayOf(addMonths(period.first, 11)) }
    case 'custom':
      return { from: period.from, to: period.to }
  }
}

export function isInRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return (!from || date >= from) && (!to || date <= to)
}

function shifted(period: Period, steps: number): Period | null {
  if (period.kind === 'month') return { ...period, month: addMonths(period.month, steps) }
  if (period.kind === 'year') return { ...period, first: addMonths(period.first, 12 * steps) }
  return null
}

/** The month or year next to this one, unless it lies wholly beyond that side of `bounds`. */
export function stepPeriod(period: Period, step: -1 | 1, bounds: DateRange): Period | null {
  const next = shifted(period, step)
  if (!next) return null
  const { from = '', to = '' } = rangeOf(next)
  const inside =
    step < 0 ? isInRange(to, { from: bounds.from }) : isInRange(from, { to: bounds.to })
  return inside ? next : null
}

/** "2026–27", or "2026" where the financial year is the calendar's. */
export function financialYearName(first: Month): string {
  const last = addMonths(first, 11)
  return first.endsWith('-01') ? first.slice(0, 4) : `${first.slice(0, 4)}–${last.slice(2, 4)}`
}

export function formatRange({ from, to }: DateRange, order: DateOrder): string {
  if (!from) return to ? `Up to ${formatDate(to, order)}` : 'All time'
  if (!to) return `From ${formatDate(from, order)}`
  return from === to
    ? formatDate(from, order)
    : `${formatDate(from, order)} – ${formatDate(to, order)}`
}

export function formatPeriod(period: Period, order: DateOrder): string {
  if (period.kind === 'month') return formatMonth(period.month)
  if (period.kind === 'year') return `Financial year ${financialYearName(period.first)}`
  return formatRange(rangeOf(period), order)
}
