import type { CalendarDate } from './calendar'
import { toMinor, type Decimal, type MinorUnits } from './money'
import { signedAmount, type Movement } from './totals'

export interface DatedBalance<Amount = Decimal> {
  date: CalendarDate
  balance: Amount
}

/** An account around one place in its history, with the row being changed, if any, taken out. */
export interface Outlook {
  balance: Decimal
  /** Just before the place. */
  before: Decimal
  /** The lowest of the rows that a row leaves behind when it moves to a later date. */
  lowestPassed: DatedBalance | null
  lowestLater: DatedBalance | null
}

export interface Forecast {
  /** The row's own running balance. */
  after: MinorUnits
  /** The account's balance. */
  balance: MinorUnits
  /** The lowest of the balances that change, if it is below zero. */
  shortfall: DatedBalance<MinorUnits> | null
}

/** What putting a row at the outlook's place would do. With no row, it is a deletion. */
export function forecast(outlook: Outlook, row?: Movement & { date: CalendarDate }): Forecast {
  const change = row ? signedAmount(row) : 0
  const after = toMinor(outlook.before) + change
  const moved = (point: DatedBalance | null, by: MinorUnits): DatedBalance<MinorUnits>[] =>
    point ? [{ date: point.date, balance: toMinor(point.balance) + by }] : []
  const [lowest] = [
    ...moved(outlook.lowestPassed, 0),
    ...(row ? [{ date: row.date, balance: after }] : []),
    ...moved(outlook.lowestLater, change),
  ].sort((left, right) => left.balance - right.balance)
  const shortfall = lowest && lowest.balance < 0 ? lowest : null
  return { after, balance: toMinor(outlook.balance) + change, shortfall }
}
