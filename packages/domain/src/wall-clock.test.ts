import { expect, test } from 'vitest'
import { instantAt, wallClockIn } from './wall-clock'

test.each([
  ['Asia/Kolkata', '2026-04-01', '00:00', '2026-03-31T18:30:00Z'],
  ['Pacific/Kiritimati', '2026-03-01', '09:00', '2026-02-28T19:00:00Z'],
  ['America/Chicago', '2026-03-08', '01:30', '2026-03-08T07:30:00Z'],
  ['America/Chicago', '2026-03-08', '10:00', '2026-03-08T15:00:00Z'],
  ['America/Chicago', '2026-11-01', '01:30', '2026-11-01T06:30:00Z'],
  ['America/Chicago', '2026-11-01', '10:00', '2026-11-01T16:00:00Z'],
])('in %s, %s %s is %s', (zone, date, time, instant) => {
  expect(instantAt(zone, { date, time })).toBe(Date.parse(instant))
  expect(wallClockIn(zone, Date.parse(instant))).toEqual({ date, time })
})

test('a time that the clocks skip moves forward with them', () => {
  const instant = instantAt('America/Chicago', { date: '2026-03-08', time: '02:30' })
  expect(wallClockIn('America/Chicago', instant).time).toBe('03:30')
})
