import { readAmount } from './amount-text'
import { addDays, daysBetween, type CalendarDate } from './calendar'
import type { MinorUnits } from './money'
import type { MoneyStyle } from './money-style'
import { isInRange, type DateRange } from './periods'
import { searchWords } from './text'

export const MAX_CHART_POINTS = 120

interface AccountDates {
  openedOn: CalendarDate
  balanceDate: CalendarDate | null
}

/** The days on which an account has a known balance: from its opening until today. */
export function lifetimeOf(account: AccountDates, today: CalendarDate): Required<DateRange> {
  return { from: account.balanceDate ?? account.openedOn, to: today }
}

/**
 * Before an imported opening balance the books know nothing, which is not the same as zero. For a
 * day in that gap or earlier, this gives the day on which they start.
 */
export function booksStartAfter(
  { openedOn, balanceDate }: AccountDates,
  day: CalendarDate | undefined
): CalendarDate | null {
  return day && balanceDate && balanceDate > openedOn && day < balanceDate ? balanceDate : null
}

/** The day on which a period starts instead, if it begins before the account's opening balance. */
export function laterStartOf({ balanceDate }: AccountDates, range: DateRange): CalendarDate | null {
  const beginsBefore = balanceDate && range.from && range.from < balanceDate
  return beginsBefore && isInRange(balanceDate, range) ? balanceDate : null
}

/** Evenly spaced days, so that equal steps along the chart are equal times. Both ends are in. */
export function chartDates(range: DateRange, within: Required<DateRange>): CalendarDate[] {
  const from = range.from && range.from > within.from ? range.from : within.from
  const to = range.to && range.to < within.to ? range.to : within.to
  const days = daysBetween(from, to)
  if (days <= 0) return days === 0 ? [from] : []
  const steps = Math.min(days, MAX_CHART_POINTS - 1)
  return Array.from({ length: steps + 1 }, (_, step) =>
    addDays(from, Math.round((step * days) / steps))
  )
}

/** A row is found if its description and reference hold every word, or if its amount fits. */
export interface HistorySearch {
  words: string[]
  amounts: { least: MinorUnits; most: MinorUnits } | null
}

/** "2,500" finds 2,500.00 to 2,500.99, as people remember sums; "2500.50" finds only that. */
export function readHistorySearch(text: string, style: MoneyStyle): HistorySearch | null {
  const words = searchWords(text)
  if (words.length === 0) return null
  const amount = readAmount(text, style)
  if (!amount.ok) return { words, amounts: null }
  const least = Math.abs(amount.units)
  const hasDecimals = least % 100 !== 0 || /\d[.,]0{1,2}(?!\d|[.,]\d)/.test(text)
  return { words, amounts: { least, most: hasDecimals ? least : least + 99 } }
}

export function isFound(
  { words, amounts }: HistorySearch,
  row: { searchText: string; amount: MinorUnits }
): boolean {
  if (amounts && row.amount >= amounts.least && row.amount <= amounts.most) return true
  return words.every((word) => row.searchText.includes(word))
}
