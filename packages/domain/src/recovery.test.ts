import { expect, test } from 'vitest'
import { compareSheets, outstandingOf, paymentStatusOf } from './recovery'

test.each([
  [2500, 2500, true, 'credited', 0],
  [2500, 1500, true, 'part_paid', 1000],
  [2500, 3000, true, 'advance', -500],
  [0, 100, true, 'advance', -100],
  [2500, 0, false, 'not_recovered', 2500],
  [2500, 2500, false, 'recovered_not_credited', 0],
  [2500, 1500, false, 'recovered_not_credited', 1000],
])('due %i, recovered %i, credited %s is %s', (due, recovered, credited, status, outstanding) => {
  expect(paymentStatusOf({ due, recovered }, credited)).toBe(status)
  expect(outstandingOf({ due, recovered })).toBe(outstanding)
})

test('two sheets differ by their amounts, not by their order', () => {
  const row = (key: string, due: number, recovered: number) => ({ key, due, recovered })
  const old = [row('a', 5, 5), row('b', 5, 5), row('c', 5, 5), row('d', 5, 5)]
  const current = [row('e', 1, 1), row('c', 6, 5), row('b', 5, 4), row('a', 5, 5)]
  expect([...compareSheets(old, current, ({ key }) => key)].filter(Boolean)).toEqual([
    { change: 'added', before: null, after: current[0] },
    { change: 'changed', before: old[2], after: current[1] },
    { change: 'changed', before: old[1], after: current[2] },
    { change: 'removed', before: old[3], after: null },
  ])
})
