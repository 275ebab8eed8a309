import {
  isCalendarDate,
  monthWordsFor,
  readDate,
  todayIn,
  type CalendarDate,
  type DateOrder,
} from '@coop/domain'

export const datePatterns: Record<DateOrder, string> = {
  dmy: 'dd/mm/yyyy',
  mdy: 'mm/dd/yyyy',
  ymd: 'yyyy/mm/dd',
}

const monthWords = monthWordsFor('en')

/** A date in digits, in the society's order. Anything else is left as it is. */
export function dateInDigits(date: string, order: DateOrder): string {
  if (!isCalendarDate(date)) return date
  const [year = '', month = '', day = ''] = date.split('-')
  return datePatterns[order].replace('yyyy', year).replace('mm', month).replace('dd', day)
}

/** Reads "15/06/2026", "15 Jun 26" or "15062026". Digits alone follow the society's order too. */
export function readTypedDate(
  typed: string,
  { dateOrder: order, timeZone }: { dateOrder: DateOrder; timeZone: string }
): CalendarDate | null {
  const digits = order === 'ymd' ? /^(\d\d|\d{4})(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d\d|\d{4})$/
  const today = todayIn(timeZone, Date.now())
  const text = typed.trim().replace(digits, '$1/$2/$3')
  const reading = readDate(text, { order, timeZone, today, monthWords })
  return reading.ok ? reading.date : null
}
