import { dateOrders } from '@coop/domain'
import { dateInDigits, readTypedDate } from './dateBox'

const timeZone = 'Asia/Kolkata'

test.each([
  ['dmy', '15062026', '2026-06-15'],
  ['dmy', '050626', '2026-06-05'],
  ['dmy', '5-6-2026', '2026-06-05'],
  ['dmy', '2026-06-05', '2026-06-05'],
  ['dmy', '06152026', null],
  ['dmy', '1506202', null],
  ['mdy', '05062026', '2026-05-06'],
  ['mdy', '5 jun 2026', '2026-06-05'],
  ['ymd', '20260605', '2026-06-05'],
] as const)('in the order %s, %s is %s', (dateOrder, typed, date) => {
  expect(readTypedDate(typed, { dateOrder, timeZone })).toBe(date)
})

test.each(dateOrders)('what the box shows in the order %s reads back the same', (dateOrder) => {
  expect(readTypedDate(dateInDigits('2026-03-04', dateOrder), { dateOrder, timeZone })).toBe(
    '2026-03-04'
  )
})
