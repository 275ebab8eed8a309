import { expect, test } from 'vitest'
import { addMonths, isCalendarDate, lastDayOf, todayIn } from './calendar'
import { dateOrderFor, formatDate } from './date-style'
import { dateAt, endOfDay, positionOf, startOfDay } from './position'

test('H3: today is the date in the society time zone', () => {
  const instant = Date.parse('2026-03-31T19:00:00Z')
  expect(todayIn('Asia/Kolkata', instant)).toBe('2026-04-01')
  expect(todayIn('America/Chicago', instant)).toBe('2026-03-31')
})

test('only real days are dates', () => {
  expect(['2024-02-29', '2026-12-31'].filter(isCalendarDate)).toHaveLength(2)
  const impossible = ['2026-02-29', '2026-04-31', '2026-13-01', '0026-01-01', '2026-1-1', '']
  expect(impossible.filter(isCalendarDate)).toEqual([])
})

test('months step across years', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12')
  expect(lastDayOf('2024-02')).toBe('2024-02-29')
})

test('dates are written in the order of the locale', () => {
  expect(formatDate('2026-03-01', dateOrderFor('en-IN'))).toBe('1 Mar 2026')
  expect(formatDate('2026-03-01', dateOrderFor('en-US'))).toBe('Mar 1, 2026')
})

test('a position lies within its day and gives the day back', () => {
  const position = positionOf('2999-12-31', 42)
  expect(position).toBeGreaterThan(startOfDay('2999-12-31'))
  expect(position).toBeLessThan(endOfDay('2999-12-31'))
  expect(dateAt(position)).toBe('2999-12-31')
})

test('a device that does not know the zone by its name uses its own', () => {
  const now = Date.parse('2026-03-31T19:00Z')
  const own = new Intl.DateTimeFormat().resolvedOptions().timeZone
  expect(todayIn('Asia/Renamed_Lately', now)).toBe(todayIn(own, now))
})
