import { calendarDate, dateParts, isCalendarDate, todayIn, type CalendarDate } from './calendar'
import { monthNames, type DateOrder } from './date-style'

export interface DateHabits {
  order: DateOrder
  timeZone: string
  today: CalendarDate
  /** From `monthWordsFor`. */
  monthWords: ReadonlyMap<string, number>
}

export type DateReading = { ok: true; date: CalendarDate } | { ok: false; message: string }

type Parts = [year: string, month: string, day: string]

const LONGEST_DATE = 60
/** "35" is 2035 while that is no further ahead than this, and otherwise 1935. */
const YEARS_AHEAD = 10
const TIME = /(?:t|,? (?:at )?)(\d\d?:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:[ap]m)? ?(z|[+-]\d\d:?\d\d)?$/
const WEEKDAY = /^(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?\.?,? /
const ORDER_NAMES = { dmy: 'day/month/year', mdy: 'month/day/year', ymd: 'year/month/day' }

const refuse = (message: string): DateReading => ({ ok: false, message })
const isYear = (word: string): boolean => /^\d{4}$/.test(word)

/** Month numbers by name, in English and in a locale. Needs full Intl data. */
export function monthWordsFor(locale: string): Map<string, number> {
  const words = new Map([['sept', 9]])
  const formats = (['long', 'short'] as const).map(
    (month) => new Intl.DateTimeFormat(locale, { month, calendar: 'gregory', timeZone: 'UTC' })
  )
  monthNames.forEach((name, index) => {
    const local = formats.map((format) => format.format(Date.UTC(2000, index)))
    for (const word of [name, name.slice(0, 3), ...local]) {
      if (!/\d/.test(word)) words.set(word.toLowerCase().replace('.', ''), index + 1)
    }
  })
  return words
}

function partsOf(words: string[], { order, monthWords }: DateHabits): Parts | null {
  const [first = '', second = '', third = ''] = words
  const [leading, middle] = [monthWords.get(first), monthWords.get(second)]
  if (leading) return [third, String(leading), second]
  const month = middle ? String(middle) : second
  if (isYear(first)) return [first, month, third]
  if (middle) return [third, month, first]
  if (order === 'ymd') return isYear(third) ? null : [first, second, third]
  return order === 'dmy' ? [third, second, first] : [third, first, second]
}

function dateOf([year, month, day]: Parts, today: CalendarDate): CalendarDate | null {
  if (!/^(\d\d){1,2} \d\d? \d\d?$/.test(`${year} ${month} ${day}`)) return null
  const century = 2000 + +year > dateParts(today).year + YEARS_AHEAD ? 1900 : 2000
  return calendarDate(isYear(year) ? +year : century + +year, +month, +day)
}

function wordsOf(text: string): string[] {
  return text
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/^(\d\d?)(\p{L}+)(\d+)$/u, '$1 $2 $3')
    .split(/[ ./,-]+/)
    .filter(Boolean)
}

/** Reads a date as people type it or spreadsheets save it: "04/03/2026", "4-Mar-26". */
export function readDate(typed: string, habits: DateHabits): DateReading {
  if (isCalendarDate(typed)) return { ok: true, date: typed }
  if (typed.length > LONGEST_DATE) return refuse('This is too long to be a date')
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ')
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return refuse(`"${typed}" is a spreadsheet's count of days. Format the column as dates.`)
  }

  const words = wordsOf(text.replace(TIME, ''))
  const parts = words.length === 3 ? partsOf(words, habits) : null
  const date = parts && dateOf(parts, habits.today)
  if (!date) return refuse(`"${typed}" is not a date. Write it as 4 Mar 2026 or 2026-03-04.`)
  if (!isCalendarDate(date)) {
    const hangsOnOrder = /^\d\d? \d/.test(words.join(' '))
    const how = hangsOnOrder ? ` when read as ${ORDER_NAMES[habits.order]}` : ''
    return refuse(`"${typed}" is not a real date${how}`)
  }

  const [, time = '', zone] = TIME.exec(text) ?? []
  const instant = zone ? Date.parse(`${date} ${time}${zone}`) : null
  if (instant !== null && (Number.isNaN(instant) || todayIn(habits.timeZone, instant) !== date)) {
    return refuse(`"${typed}" is another day in ${habits.timeZone}. Give the date without a time.`)
  }
  return { ok: true, date }
}
