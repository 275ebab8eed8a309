import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { readAmount } from './amount-text'
import { MAX_MONEY, parseDecimal, toDecimal } from './money'
import { formatMoney, formatMovement, moneyStyleFor } from './money-style'

const india = moneyStyleFor('en-IN', 'INR')
const germany = moneyStyleFor('de-DE', 'EUR')
const anyMoney = fc.integer({ min: -MAX_MONEY, max: MAX_MONEY })

describe('decimals', () => {
  test('survive the round trip through minor units', () => {
    fc.assert(
      fc.property(anyMoney, (units) => parseDecimal(toDecimal(units)) === units),
      { seed: 1 }
    )
  })

  test.each(['10.005', '1e3', '', '.5', '1,000', ' 1', '99999999999999999'])(
    'do not include "%s"',
    (text) => expect(parseDecimal(text)).toBeNull()
  )

  test('never show a negative zero', () => {
    expect(toDecimal(-0)).toBe('0.00')
    expect(parseDecimal('-0.00')).toBe(0)
    expect(formatMovement('0.00', 'debit', india)).toBe('₹0.00')
  })
})

describe('money is shown the society way', () => {
  test('H5: lakhs and crores', () => {
    expect(formatMoney('12345678.50', india)).toBe('₹1,23,45,678.50')
    expect(formatMoney('-250.00', india)).toBe('−₹250.00')
  })

  test('always with two decimals', () => {
    expect(formatMoney('1234567.50', germany)).toBe('1.234.567,50\u00a0€')
    expect(formatMoney('1000.00', moneyStyleFor('en-US', 'JPY'))).toBe('¥1,000.00')
  })
})

describe('typed amounts', () => {
  test.each([
    ['12,000', 1_200_000],
    ['1,25,000.50', 12_500_050],
    ['Rs. 750', 75_000],
    ['₹500/-', 50_000],
    [' 80.5 ', 8050],
    ['1.234,5', 123_450],
    ['(45.10)', -4510],
  ])('"%s" is read', (text, units) => expect(readAmount(text, india)).toMatchObject({ units }))

  test.each(['2.500', '10.005', '1,2,3', '0,500', '$5', '1.23E+11', '5 Rs 5', '1000000000000'])(
    '"%s" is refused',
    (text) => expect(readAmount(text, india).ok).toBe(false)
  )

  test('whatever is shown reads back the same', () => {
    const locales = ['en-IN', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'sw-KE', 'ar-AE']
    const styles = locales.flatMap((locale) => ['INR', 'KES'].map((c) => moneyStyleFor(locale, c)))
    fc.assert(
      fc.property(anyMoney, fc.constantFrom(...styles), (units, style) => {
        expect(readAmount(formatMoney(toDecimal(units), style), style)).toMatchObject({ units })
      }),
      { seed: 2, numRuns: 500 }
    )
  })
})
