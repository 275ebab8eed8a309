import type { Society } from '@coop/contracts'
import { formatDate, formatMoney, todayIn, type Decimal } from '@coop/domain'
import { canPrint } from './runs'

/** A currency whose sign the font lacks goes by its code. */
export function moneyWriter({ moneyStyle }: Society): (amount: Decimal) => string {
  const style = canPrint(moneyStyle.prefix + moneyStyle.suffix)
    ? moneyStyle
    : { ...moneyStyle, prefix: `${moneyStyle.currency} `, suffix: '' }
  return (amount) => formatMoney(amount, style)
}

/** "6 Jan 2027, 14:05 (Asia/Kolkata)". */
export function formatInstant(instant: number, { timeZone, dateOrder }: Society): string {
  const time = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }).format(instant)
  return `${formatDate(todayIn(timeZone, instant), dateOrder)}, ${time} (${timeZone})`
}
