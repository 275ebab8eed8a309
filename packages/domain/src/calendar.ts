import { zoneFormat } from './zone-format'

/** A day with no time or zone: "2026-03-31". Such strings sort in date order. */
export type CalendarDate = string

/** "2026-03". */
export type Month = string

const DAY_MS = 86_400_000

const midnightUtc = (date: CalendarDate): number => Date.parse(`${date}T00:00:00Z`)
const pad = (part: number, width = 2): string => String(part).padStart(width, '0')

export function calendarDate(year: number, month: number, day: number): CalendarDate {
  return `${pad(year, 4)}-${pad(month)}-${pad(day)}`
}

export function dateParts(date: CalendarDate): { year: number; month: number; day: number } {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) }
}

/** Years run from 1900 to 2999: anything else is a slip of the hand. */
export function isMonth(text: string): boolean {
  return /^(19|2\d)\d\d-(0[1-9]|1[0-2])$/.test(text)
}

export function isCalendarDate(text: string): boolean {
  if (!/^.{7}-(0[1-9]|[12]\d|3[01])$/.test(text) || !isMonth(monthOf(text))) return false
  return text.slice(8) <= '28' || text <= lastDayOf(monthOf(text))
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(midnightUtc(date) + days * DAY_MS).toISOString().slice(0, 10)
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (midnightUtc(to) - midnightUtc(from)) / DAY_MS
}

export function monthOf(date: CalendarDate): Month {
  return date.slice(0, 7)
}

export function addMonths(month: Month, months: number): Month {
  const { year, month: number } = dateParts(firstDayOf(month))
  const index = year * 12 + number - 1 + months
  return `${pad(Math.floor(index / 12), 4)}-${pad((index % 12) + 1)}`
}

export function firstDayOf(month: Month): CalendarDate {
  return `${month}-01`
}

export function lastDayOf(month: Month): CalendarDate {
  return addDays(firstDayOf(addMonths(month, 1)), -1)
}

const numericDay = zoneFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' })

/** The date that it is in a time zone at an instant, given in milliseconds. */
export function todayIn(timeZone: string, now: number): CalendarDate {
  const [month, day, year] = numericDay(timeZone, now).split('/')
  return `${year}-${month}-${day}`
}
