import type { Society } from '@coop/contracts'
import {
  formatDate,
  formatDay,
  formatMoney,
  formatMovement,
  todayIn,
  zoneFormat,
  type CalendarDate,
  type Decimal,
  type TransactionKind,
} from '@coop/domain'

/** An ISO 8601 instant, or milliseconds. */
type Instant = string | number

/** Money, dates and times the society's way, whatever the phone's own language and zone. */
export interface Formats {
  money: (amount: Decimal) => string
  signedMoney: (amount: Decimal, kind: TransactionKind) => string
  /** "5 Mar 2026" */
  date: (date: CalendarDate) => string
  /** "5 Mar" */
  day: (date: CalendarDate) => string
  /** "5 Mar 2026", from an instant. */
  dateOf: (instant: Instant) => string
  /** "5 Mar 2026, 9:41 am" */
  dateTime: (instant: Instant) => string
  /** "9:41 am" if it was today, otherwise with its date. */
  when: (instant: Instant) => string
  /** The society's date at an instant. */
  dayOf: (instant: Instant) => CalendarDate
  today: () => CalendarDate
}

const clock = zoneFormat('en-US', { hour: 'numeric', minute: '2-digit' })

export function createFormats({ moneyStyle, dateOrder, timeZone }: Society): Formats {
  const time = (instant: Instant): string =>
    clock(timeZone, new Date(instant).getTime()).toLowerCase().replace(/\s/, '\u00a0')
  const dayOf = (instant: Instant): CalendarDate => todayIn(timeZone, new Date(instant).getTime())
  const dateOf = (instant: Instant): string => formatDate(dayOf(instant), dateOrder)
  const dateTime = (instant: Instant): string => `${dateOf(instant)}, ${time(instant)}`
  return {
    money: (amount) => formatMoney(amount, moneyStyle),
    signedMoney: (amount, kind) => formatMovement(amount, kind, moneyStyle),
    date: (date) => formatDate(date, dateOrder),
    day: (date) => formatDay(date, dateOrder),
    dayOf,
    dateOf,
    dateTime,
    when: (instant) => (dayOf(instant) === dayOf(Date.now()) ? time(instant) : dateTime(instant)),
    today: () => dayOf(Date.now()),
  }
}
