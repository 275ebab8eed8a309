import { monthOf, type CalendarDate, type Month } from './calendar'
import { readDate, type DateHabits } from './date-text'

const DATE =
  /(?<!\d)\d{1,4}(?:st|nd|rd|th)?[ ./-]+(?:\d\d?|\p{L}{3,9})[ ./,-]+\d{2,4}(?!\d)|\p{L}{3,9} \d\d?(?:st|nd|rd|th)?,? \d{4}/giu
const WORD_AND_YEAR = /([\p{L}\p{M}]{3,})(?:[\s_.,'’-]*(20\d\d)(?!\d))?/gu
const IN_FIGURES = /(?<!\d)(?:(20\d\d)[_./-]?(0[1-9]|1[0-2])|(0[1-9]|1[0-2])[_./-](20\d\d))(?!\d)/g

/** The dates that a title or a heading names, as in "Balance as on 31.03.2026". */
export function datesNamedIn(text: string, habits: DateHabits): CalendarDate[] {
  const readings = (text.match(DATE) ?? []).map((each) => readDate(each, habits))
  return [...new Set(readings.flatMap((reading) => (reading.ok ? [reading.date] : [])))]
}

/** The months that a title or a file's name names. One without a year is taken to be in `year`. */
export function monthsNamedIn(text: string, year: string, habits: DateHabits): Month[] {
  const months = datesNamedIn(text, habits).map(monthOf)
  for (const [, word = '', named] of text.toLowerCase().matchAll(WORD_AND_YEAR)) {
    const month = habits.monthWords.get(word)
    if (month) months.push(`${named ?? year}-${String(month).padStart(2, '0')}`)
  }
  for (const [, yearFirst, monthAfter, monthFirst, yearAfter] of text.matchAll(IN_FIGURES)) {
    months.push(`${yearFirst ?? yearAfter}-${monthAfter ?? monthFirst}`)
  }
  return [...new Set(months)]
}
