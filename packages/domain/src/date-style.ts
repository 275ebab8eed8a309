import { dateParts, type CalendarDate, type Month } from './calendar'

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const
export type DateOrder = (typeof dateOrders)[number]

export const monthNames = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const

/** Needs full Intl data, so only the server calls it. */
export function dateOrderFor(locale: string): DateOrder {
  const first = new Intl.DateTimeFormat(locale, { calendar: 'gregory' })
    .formatToParts(0)
    .find((part) => ['day', 'month', 'year'].includes(part.type))
  if (first?.type === 'month') return 'mdy'
  return first?.type === 'year' ? 'ymd' : 'dmy'
}

/** "March", from a month or a date. */
export function monthName(month: Month): string {
  return monthNames[+month.slice(5, 7) - 1] ?? ''
}

/** "March 2026". */
export function formatMonth(month: Month): string {
  return `${monthName(month)} ${month.slice(0, 4)}`
}

/** "Dec 2027" */
export function formatShortMonth(month: Month): string {
  return `${monthName(month).slice(0, 3)} ${month.slice(0, 4)}`
}

/** "5 Mar", or "Mar 5" where the month comes first. */
export function formatDay(date: CalendarDate, order: DateOrder): string {
  const { day } = dateParts(date)
  const month = monthName(date).slice(0, 3)
  return order === 'mdy' ? `${month} ${day}` : `${day} ${month}`
}

/** "5 Mar 2026". The month is a word, so no reader can take it for the day. */
export function formatDate(date: CalendarDate, order: DateOrder): string {
  return `${formatDay(date, order)}${order === 'mdy' ? ',' : ''} ${dateParts(date).year}`
}
