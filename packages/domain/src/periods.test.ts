import { expect, test } from 'vitest'
import { chartDates, readHistorySearch } from './history'
import { moneyStyleFor } from './money-style'
import { ALL_TIME, formatPeriod, monthPeriod, rangeOf, stepPeriod, yearPeriod } from './periods'

test.each([
  ['2026-03-31', 4, '2025-04-01', '2026-03-31', '2025–26'],
  ['2026-04-01', 4, '2026-04-01', '2027-03-31', '2026–27'],
  ['2026-12-31', 1, '2026-01-01', '2026-12-31', '2026'],
  ['2000-02-01', 3, '1999-03-01', '2000-02-29', '1999–00'],
])('the financial year of %s, starting in month %i', (date, starts, from, to, name) => {
  const period = yearPeriod(date, starts)
  expect(rangeOf(period)).toEqual({ from, to })
  expect(formatPeriod(period, 'dmy')).toBe(`Financial year ${name}`)
})

test('stepping crosses years, and stops at the opening date and today', () => {
  const life = { from: '2025-12-31', to: '2026-02-01' }
  const january = monthPeriod('2026-01-31')
  expect(stepPeriod(january, -1, life)).toEqual(monthPeriod('2025-12-01'))
  expect(stepPeriod(january, 1, life)).toEqual(monthPeriod('2026-02-01'))
  expect(stepPeriod(monthPeriod(life.from), -1, life)).toBeNull()
  expect(stepPeriod(monthPeriod(life.to), 1, life)).toBeNull()
  expect(stepPeriod(yearPeriod(life.to, 1), -1, life)).toEqual(yearPeriod(life.from, 1))
  expect(stepPeriod(ALL_TIME, -1, life)).toBeNull()
})

test('a custom range is named by the ends that it has', () => {
  const name = (range: object) => formatPeriod({ kind: 'custom', ...range }, 'dmy')
  expect(name({ from: '2026-03-01', to: '2026-03-05' })).toBe('1 Mar 2026 – 5 Mar 2026')
  expect(name({ from: '2026-03-01', to: '2026-03-01' })).toBe('1 Mar 2026')
  expect(name({ from: '2026-03-01' })).toBe('From 1 Mar 2026')
  expect(name({ to: '2026-03-01' })).toBe('Up to 1 Mar 2026')
})

test('an account opened today has one chart point', () => {
  expect(chartDates({}, { from: '2026-03-01', to: '2026-03-01' })).toEqual(['2026-03-01'])
})

test.each([
  ['1,00,000', 10_000_000, 10_000_099],
  ['2500.00', 250_000, 250_000],
  ['2500.5', 250_050, 250_050],
])('a search for %s', (text, least, most) => {
  expect(readHistorySearch(text, moneyStyleFor('en-IN', 'INR'))?.amounts).toEqual({ least, most })
})
