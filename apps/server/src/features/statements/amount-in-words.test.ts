import { moneyStyleFor } from '@coop/domain'
import { expect, test } from 'vitest'
import { amountInWords } from './amount-in-words'

test.each([
  ['en-IN', 'INR', '125000.05', 'Rupees One Lakh Twenty Five Thousand and Five Paise Only'],
  ['en-IN', 'INR', '0.50', 'Rupees Zero and Fifty Paise Only'],
  ['en-IN', 'INR', '250000000.00', 'Rupees Twenty Five Crore Only'],
  ['en-KE', 'KES', '1250000.50', 'KES One Million Two Hundred Fifty Thousand and 50/100 Only'],
])('in %s, %s %s is written out as on a cheque', (locale, currency, amount, words) => {
  expect(amountInWords(amount, moneyStyleFor(locale, currency))).toBe(words)
})
