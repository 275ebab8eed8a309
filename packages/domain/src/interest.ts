import { addMonths, lastDayOf, type CalendarDate, type Month } from './calendar'
import { monthName } from './date-style'
import type { MinorUnits } from './money'
import { interestFor, roundFraction, type InterestMethod, type Rate, type Rounding } from './rates'

export interface InterestRule {
  method: InterestMethod
  /** The day of the month that `monthly_lowest` starts from, and that `on_day` looks at. */
  day: number | null
  ratePercent: Rate
  roundTo: Rounding
}

export interface MonthSpan {
  fromMonth: Month
  toMonth: Month
}

/** An account over a period: its balance before it, and each day's change, oldest first. */
export interface DailyChanges {
  before: MinorUnits
  changes: readonly { date: CalendarDate; by: MinorUnits }[]
}

/** `balance` is what the month's interest is on: with `daily`, the average of its days. */
export interface WorkedMonth {
  month: Month
  balance: MinorUnits
  interest: MinorUnits
}

export interface Working {
  total: MinorUnits
  months: WorkedMonth[]
}

/** A period's months and their lengths, worked out once for all the accounts of a run. */
export type Calendar = { month: Month; days: number }[]

export function calendarOf({ fromMonth, toMonth }: MonthSpan): Calendar {
  const calendar: Calendar = []
  for (let month = fromMonth; month <= toMonth; month = addMonths(month, 1)) {
    calendar.push({ month, days: Number(lastDayOf(month).slice(8)) })
  }
  return calendar
}

/** "Apr to Sep 2026", "Apr 2025 to Mar 2026", "Apr 2026". */
export function formatMonthSpan({ fromMonth, toMonth }: MonthSpan): string {
  const [from, to] = [monthName(fromMonth).slice(0, 3), monthName(toMonth).slice(0, 3)]
  const [fromYear, toYear] = [fromMonth.slice(0, 4), toMonth.slice(0, 4)]
  if (fromMonth === toMonth) return `${to} ${toYear}`
  return `${from}${fromYear === toYear ? '' : ` ${fromYear}`} to ${to} ${toYear}`
}

/** For each month, the balance at the end of each of its days. One below zero counts as zero. */
function dayEnds(calendar: Calendar, { before, changes }: DailyChanges): MinorUnits[][] {
  let [balance, next] = [before, 0]
  return calendar.map(({ month, days }) => {
    const ends = new Array<MinorUnits>(days).fill(Math.max(balance, 0))
    for (let change = changes[next]; change?.date.startsWith(month); change = changes[++next]) {
      balance += change.by
      ends.fill(Math.max(balance, 0), Number(change.date.slice(8)) - 1)
    }
    return ends
  })
}

/** What each month's interest is on: for `daily` the sum of its days, otherwise one balance. */
function basesOf({ method, day }: InterestRule, months: MinorUnits[][]): bigint[] {
  const closing = months.at(-1)?.at(-1) ?? 0
  return months.map((ends) => {
    const at = Math.min(day ?? 1, ends.length) - 1
    switch (method) {
      case 'daily':
        // A month of the largest balances is still a safe integer.
        return BigInt(ends.reduce((sum, balance) => sum + balance, 0))
      case 'monthly_lowest':
        return BigInt(Math.min(...ends.slice(at)))
      case 'on_day':
        return BigInt(ends[at] ?? 0)
      case 'closing':
        return BigInt(closing)
    }
  })
}

/** The total is rounded once, and the last month takes the difference. */
export function workOutInterest(
  rule: InterestRule,
  calendar: Calendar,
  account: DailyChanges
): Working {
  const isDaily = rule.method === 'daily'
  const parts = isDaily ? 365 : 12
  const bases = basesOf(rule, dayEnds(calendar, account))
  const sum = bases.reduce((all, base) => all + base, 0n)
  const total = interestFor(sum, rule.ratePercent, parts, rule.roundTo)
  let left = total
  const months = calendar.map(({ month, days }, index) => {
    const base = bases[index] ?? 0n
    const isLast = index === calendar.length - 1
    const interest = isLast ? left : interestFor(base, rule.ratePercent, parts)
    left -= interest
    return { month, balance: isDaily ? roundFraction(base, BigInt(days)) : Number(base), interest }
  })
  return { total, months }
}
