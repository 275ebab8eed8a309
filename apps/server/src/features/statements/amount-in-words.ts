import { toMinor, type Decimal, type MoneyStyle } from '@coop/domain'
import { toWords as inLakhs } from 'to-words/en-IN'
import { toWords as inMillions } from 'to-words/en-US'

/** As on a cheque. It counts in lakhs and crores where the society groups its figures so. */
export function amountInWords(amount: Decimal, { currency, upperGroupSize }: MoneyStyle): string {
  const toWords = upperGroupSize === 2 ? inLakhs : inMillions
  // The library would read decimals through a float, so it is given whole numbers.
  const units = BigInt(toMinor(amount))
  const [whole, hundredths] = [toWords(units / 100n), units % 100n]
  if (currency === 'INR') {
    return `Rupees ${whole}${hundredths ? ` and ${toWords(hundredths)} Paise` : ''} Only`
  }
  return `${currency} ${whole}${hundredths ? ` and ${hundredths}/100` : ''} Only`
}
