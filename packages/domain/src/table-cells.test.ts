import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays, dateParts, isCalendarDate } from './calendar'
import { dateOrderFor, formatDate } from './date-style'
import { monthWordsFor } from './date-text'
import { runsNewestFirst } from './file-order'
import { MAX_MONEY, toDecimal } from './money'
import { formatFigure, formatMoney, moneyStyleFor } from './money-style'
import { isNearMiss, NumberIndex } from './number-index'
import { readCell, type Cell } from './table-cells'

const seeded = { seed: 20260304, numRuns: 2000 }

const habitsIn = (locale: string, currency: string) => ({
  moneyStyle: moneyStyleFor(locale, currency),
  order: dateOrderFor(locale),
  timeZone: 'Asia/Kolkata',
  today: '2026-06-01',
  monthWords: monthWordsFor(locale),
})
const [india, germany, states, sweden] = [
  habitsIn('en-IN', 'INR'),
  habitsIn('de-DE', 'EUR'),
  habitsIn('en-US', 'USD'),
  habitsIn('sv-SE', 'SEK'),
]
const anyHabits = fc.constantFrom(india, germany, states, sweden, habitsIn('de-CH', 'CHF'))

function read(type: 'amount' | 'date' | 'number' | 'text', cell: Cell, habits = india) {
  const reading = readCell(cell, { type }, habits)
  return reading.ok ? reading.value : { refused: reading.message }
}
const refused = (words: string) => ({ refused: expect.stringContaining(words) })

describe('amounts', () => {
  test.each([
    ['12,000', 1_200_000],
    ['1,25,000.50', 12_500_050],
    ['Rs. 750', 75_000],
    [' 80.5 ', 8050],
    ['1.234,5', 123_450],
    ['(250.00)', -25_000],
    [' ₹ -   ', 0],
    [0.1 + 0.2, 30],
    [100_000.1 - 100_000, 10],
    [999_999_999_999.99, MAX_MONEY],
    [1200, 120_000],
    [0, 0],
    ['2.500', refused('thousands')],
    ['₹.50', refused('before its first digit')],
    ['$5', refused('not an amount')],
    ['1.23E+11', refused('shortened')],
    ['#N/A', refused('formula')],
    [100 / 3, refused('more than two decimals')],
    [1e12, refused('too large')],
    [new Date(0), refused('into a date')],
  ])('%j', (cell, value) => expect(read('amount', cell)).toEqual(value))

  test('2.500 is thousands where the dot groups', () => {
    expect(read('amount', '2.500', germany)).toBe(250_000)
  })

  test('any amount reads back, from a float or from any style', () => {
    const units = fc.oneof(fc.integer(), fc.integer({ min: -MAX_MONEY, max: MAX_MONEY }))
    fc.assert(
      fc.property(units, anyHabits, anyHabits, (value, ours, theirs) => {
        const decimal = toDecimal(value)
        const own = formatMoney(decimal, ours.moneyStyle)
        for (const cell of [Number(decimal), own, formatFigure(decimal, theirs.moneyStyle)]) {
          expect(read('amount', cell, ours)).toBe(value)
        }
      }),
      seeded
    )
  })

  test('whatever is accepted keeps every digit, with the decimals that were typed', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0012359..,, -+e₹()'), maxLength: 10 })
    fc.assert(
      fc.property(typed, anyHabits, (text, habits) => {
        const value = read('amount', text, habits)
        if (typeof value !== 'number') return
        const digits = Number(text.replace(/\D/g, ''))
        const decimals = /[.,](\d*)\D*$/.exec(text)?.[1]?.length ?? 0
        const scales = decimals === 3 ? [100, 0.1] : [10 ** (2 - decimals)]
        expect(scales.map((scale) => Math.round(digits * scale))).toContain(Math.abs(value))
      }),
      { ...seeded, numRuns: 20_000 }
    )
  })
})

describe('dates', () => {
  test.each([
    ...['04/03/2026', '4-Mar-26', '4.3.26', '2026/3/4', '20260304', '04MAR2026'],
    ...['March 4, 2026', 'Wednesday, 4th March 2026', '04/03/2026 11:30 PM'],
    ...['2026-03-04T00:00:00.000Z', new Date('2026-03-04T18:00:00Z')],
  ])('%j is 4 March', (cell) => expect(read('date', cell)).toBe('2026-03-04'))

  test.each([
    ['03/25/2026', india, refused('day/month/year')],
    ['31/04/2026', india, refused('not a real date')],
    ['46085', india, refused('count of days')],
    ['4-Mar', india, refused('not a date')],
    ['2026-03-04T20:00:00Z', india, refused('another day')],
    ['1/4/85', india, '1985-04-01'],
    ['04/03/2026', states, '2026-04-03'],
    ['4. März 2026', germany, '2026-03-04'],
    ['04/03/2026', sweden, refused('not a date')],
  ])('%j', (cell, habits, value) => expect(read('date', cell, habits)).toEqual(value))

  test("any date reads back in the society's order and with a month name", () => {
    fc.assert(
      fc.property(fc.nat(34_000), anyHabits, fc.constantFrom(...'/-.'), (days, habits, mark) => {
        const date = addDays('1940-01-01', days)
        const { year, month, day } = dateParts(date)
        const parts = { dmy: [day, month, year], mdy: [month, day, year], ymd: [year, month, day] }
        const spellings = [formatDate(date, 'dmy'), formatDate(date, 'mdy'), new Date(date)]
        for (const cell of [parts[habits.order].join(mark), ...spellings]) {
          expect(read('date', cell, habits)).toBe(date)
        }
      }),
      seeded
    )
  })

  test('whatever is accepted is a real date made of what was typed', () => {
    const word = fc.oneof(fc.nat(40).map(String), fc.constantFrom('2026', 'Mar', '', 'x', '0:00'))
    const typed = fc.array(fc.tuple(word, fc.constantFrom(...'/-. ,T')), { maxLength: 4 })
    fc.assert(
      fc.property(typed, anyHabits, (pairs, habits) => {
        const date = read('date', pairs.flat().join(''), habits)
        if (typeof date !== 'string') return
        const numbers = pairs.map(([each]) => (each === 'Mar' ? 3 : Number(each) % 100))
        const { year, month, day } = dateParts(date)
        expect(isCalendarDate(date)).toBe(true)
        expect(numbers).toEqual(expect.arrayContaining([year % 100, month, day]))
      }),
      { ...seeded, numRuns: 20_000 }
    )
  })
})

test('no cell of any kind throws', () => {
  const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.date(), fc.boolean())
  const type = fc.constantFrom('amount', 'date', 'number', 'text')
  fc.assert(
    fc.property(type, cell, (kind, value) => read(kind, value) !== undefined),
    seeded
  )
})

test('a number that a spreadsheet has damaged is explained', () => {
  expect(['0073', '="0073"', "'0073"].map((cell) => read('number', cell))).toEqual(
    Array(3).fill('0073')
  )
  expect(read('number', '1.23E+11')).toEqual(refused('shortened a long number'))
  expect(read('number', 1234567890123450000)).toEqual(refused('lost digits'))
  expect(read('text', 'Jos\ufffd')).toEqual(refused('damaged'))
  expect(read('number', new Date(0))).toEqual(refused('into a date'))
})

test('a near miss differs only in zeros or punctuation', () => {
  const index = new NumberIndex<number>()
  for (const number of ['0073', 'TD-0042', '12/034']) index.add(number, 1)
  expect(['73', 'td 42', '12034', '730'].map((each) => index.nearMiss(each))).toEqual([
    '0073',
    'TD-0042',
    '12/034',
    undefined,
  ])
  expect([index.get('td-0042'), index.get('73')]).toEqual([1, undefined])
  expect([isNearMiss('TD42', 'TD-0042'), isNearMiss('td-1', 'TD-1')]).toEqual([true, false])
})

test.each([
  ['A3 A2 A2 A1', true],
  ['A3 B2 A1', true],
  ['A3 A1 B3 B2', true],
  ['A1 A1', false],
  ['A1 A3 B1 B2', false],
  ['A3 A1 A2', false],
])('%s runs newest first: %s', (file, expected) => {
  const rows = file
    .split(' ')
    .map(([accountId = '', date = '']) => ({ accountId, entry: { date } }))
  expect(runsNewestFirst(rows)).toBe(expected)
})
