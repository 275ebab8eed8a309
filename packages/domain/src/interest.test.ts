import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, addMonths, firstDayOf, lastDayOf } from './calendar'
import { calendarOf, workOutInterest, type DailyChanges, type InterestRule } from './interest'
import { interestMethods, roundings } from './rates'

/** Walks the period a day at a time, and adds up exact fractions. */
function plainInterest(rule: InterestRule, months: string[], { before, changes }: DailyChanges) {
  const balanceOn = (date: string) =>
    Math.max(
      0,
      changes.reduce((sum, change) => sum + (change.date <= date ? change.by : 0), before)
    )
  let sum = 0n
  for (const month of months) {
    const days: number[] = []
    for (let date = firstDayOf(month); date.startsWith(month); date = addDays(date, 1)) {
      days.push(balanceOn(date))
    }
    const from = days.slice(Math.min(rule.day!, days.length) - 1)
    const counted = {
      daily: days,
      monthly_lowest: [Math.min(...from)],
      on_day: [from[0]!],
      closing: [balanceOn(lastDayOf(months.at(-1)!))],
    }[rule.method]
    for (const balance of counted) sum += BigInt(balance)
  }
  const step = rule.roundTo === '1.00' ? 100n : 1n
  const top = sum * BigInt(rule.ratePercent.replace('.', ''))
  const bottom = (rule.method === 'daily' ? 36500n : 1200n) * 10_000n * step
  return Number((top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n)) * step)
}

test('every method agrees with a plain day-by-day model, and its months add up', () => {
  const amount = fc.oneof(
    fc.integer({ min: -900_000, max: 900_000 }),
    fc.constant(9_000_000_000_000)
  )
  const scenario = fc.record({
    method: fc.constantFrom(...interestMethods),
    day: fc.integer({ min: 1, max: 31 }),
    ratePercent: fc.nat(1_000_000).map((units) => (units / 10_000).toFixed(4)),
    roundTo: fc.constantFrom(...roundings),
    fromMonth: fc.nat(30).map((months) => addMonths('2023-01', months)),
    length: fc.integer({ min: 1, max: 14 }),
    before: amount,
    moves: fc.array(fc.tuple(fc.nat(430), amount), { maxLength: 9 }),
  })
  const property = fc.property(scenario, ({ fromMonth, length, before, moves, ...rule }) => {
    const toMonth = addMonths(fromMonth, length - 1)
    const calendar = calendarOf({ fromMonth, toMonth })
    const changes = moves
      .sort(([left], [right]) => left - right)
      .map(([days, by]) => ({ date: addDays(firstDayOf(fromMonth), days), by }))
      .filter(({ date }) => date <= lastDayOf(toMonth))
    const { total, months } = workOutInterest(rule, calendar, { before, changes })
    expect(total).toBe(
      plainInterest(
        rule,
        calendar.map(({ month }) => month),
        { before, changes }
      )
    )
    expect(months.reduce((sum, month) => sum + month.interest, 0)).toBe(total)
  })
  fc.assert(property, { seed: 20260331, numRuns: 300 })
})
