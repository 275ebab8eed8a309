import { calendarDate, type CalendarDate } from './calendar'

/**
 * A row's place in its account: the date's digits, then its posting number, as in
 * 20260331_00000042. One integer sorts by date and then posting order, and is a page's cursor.
 */
export type Position = number

export const POSTINGS_PER_ACCOUNT = 100_000_000

/** An opening entry takes this number, which puts it first in its day whenever it is posted. */
export const OPENING_POSTING_NO = 0

/** After every row. */
export const LAST_POSITION: Position = Number.MAX_SAFE_INTEGER

export function positionOf(date: CalendarDate, postingNo: number): Position {
  return Number(date.replace(/-/g, '')) * POSTINGS_PER_ACCOUNT + postingNo
}

export function postingNoOf(position: Position): number {
  return position % POSTINGS_PER_ACCOUNT
}

export function dateAt(position: Position): CalendarDate {
  const digits = (position - postingNoOf(position)) / POSTINGS_PER_ACCOUNT
  return calendarDate(Math.floor(digits / 10_000), Math.floor(digits / 100) % 100, digits % 100)
}

/** Before every row of that date, and after all earlier ones. */
export function startOfDay(date: CalendarDate): Position {
  return positionOf(date, OPENING_POSTING_NO) - 1
}

/** After every row of that date, and before all later ones. */
export function endOfDay(date: CalendarDate): Position {
  return positionOf(date, POSTINGS_PER_ACCOUNT - 1)
}
