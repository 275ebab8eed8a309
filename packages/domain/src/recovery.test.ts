import { expect, test } from 'vitest'
import { rowStatusOf, shareOut, suggestPostingDate } from './recovery'

test.each([
  [2500, 2500, false, 'credited'],
  [2500, 1500, false, 'part_paid'],
  [2500, 3000, false, 'advance'],
  [0, 100, false, 'advance'],
  [2500, 0, false, 'not_recovered'],
  [2500, 2500, true, 'recovered_not_credited'],
  [2500, 1500, true, 'recovered_not_credited'],
])('due %i, recovered %i, waiting %s is %s', (due, recovered, waiting, status) => {
  expect(rowStatusOf({ due, recovered, waiting, answered: true })).toBe(status)
})

test('a short total fills the first rows', () => {
  expect(shareOut(1500, [1120, 500, 2500])).toEqual([1120, 380, 0])
})

test.each([
  [undefined, '2026-06-15', '2026-02-28'],
  ['2026-02-05', '2026-06-15', '2026-03-05'],
  ['2026-02-05', '2026-03-02', '2026-03-02'],
  ['2026-01-31', '2026-06-15', '2026-02-28'],
  ['2026-05-05', '2026-06-15', '2026-02-28'],
])("January's posting on %s, seen on %s, suggests %s for February", (postedOn, today, date) => {
  const last = postedOn ? { month: '2026-01', postedOn } : undefined
  expect(suggestPostingDate('2026-02', last, today)).toBe(date)
})

test('the end of February suggests the end of March', () => {
  const last = { month: '2026-02', postedOn: '2026-02-28' }
  expect(suggestPostingDate('2026-03', last, '2026-06-15')).toBe('2026-03-31')
})
