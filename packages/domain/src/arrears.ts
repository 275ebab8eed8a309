import type { Month } from './calendar'
import type { MinorUnits } from './money'

/** A salary month that counts towards what an account is behind. */
export interface CountedMonth {
  month: Month
  /** Its own amount less the money for it. Below zero, more was paid than the month needed. */
  gap: MinorUnits
  /** When the last of its money came, if that was at the counter. */
  paidIn?: Month
}

export interface MonthlyAmount {
  month: Month
  amount: MinorUnits
}

/** What is left of a month's gap once other months' money has been set against it. */
export interface SettledMonth {
  month: Month
  short: MinorUnits
  spare: MinorUnits
  /** The month in which the last of its shortfall was paid. */
  madeUpIn: Month | null
  /** The months that its spare money went to. */
  paidFor: Month[]
}

/** What is different about a loan. */
export interface LoanPayments {
  /** What no counted month needed, by the month it was paid in. It never puts a loan ahead. */
  loose: MonthlyAmount[]
  owed: MinorUnits
}

export const byMonth = (left: { month: Month }, right: { month: Month }): number =>
  left.month < right.month ? -1 : Number(left.month > right.month)

const settledMonth = (month: Month, gap: MinorUnits): SettledMonth => ({
  month,
  short: Math.max(gap, 0),
  spare: Math.max(-gap, 0),
  madeUpIn: null,
  paidFor: [],
})

interface Spare {
  paying: SettledMonth
  paidIn: Month
}

/** Sets spare money against short months, oldest first, until one of the two lists is empty. */
function clear(shorts: SettledMonth[], spares: Spare[]): void {
  while (shorts[0] && spares[0]) {
    const [owing, { paying, paidIn }] = [shorts[0], spares[0]]
    const amount = Math.min(owing.short, paying.spare)
    owing.short -= amount
    paying.spare -= amount
    paying.paidFor.push(owing.month)
    if (owing.short === 0) owing.madeUpIn = paidIn
    if (owing.short === 0) shorts.shift()
    if (paying.spare === 0) spares.shift()
  }
}

/**
 * Money pays its own month first, and what is over clears the oldest short month. A month whose
 * gap is zero changes nothing, so a caller may leave those out. The result runs oldest first.
 */
export function settleMonths(months: readonly CountedMonth[], loan?: LoanPayments): SettledMonth[] {
  const settled: SettledMonth[] = []
  const shorts: SettledMonth[] = []
  const spares: Spare[] = []
  for (const event of [...months, ...(loan?.loose ?? [])].sort(byMonth)) {
    if ('amount' in event) {
      const paying = settledMonth(event.month, -event.amount)
      if (paying.spare > 0) clear(shorts, [{ paying, paidIn: event.month }])
      continue
    }
    const month = settledMonth(event.month, event.gap)
    settled.push(month)
    if (month.short > 0) shorts.push(month)
    if (month.spare > 0) spares.push({ paying: month, paidIn: event.paidIn ?? event.month })
    clear(shorts, spares)
  }
  if (loan) keepWithinDebt(settled, loan.owed)
  return settled
}

/** A loan is never behind by more than it owes, and once paid off it is not ahead either. */
function keepWithinDebt(settled: SettledMonth[], owed: MinorUnits): void {
  let room = owed
  for (const month of [...settled].reverse()) {
    month.short = Math.min(month.short, room)
    room -= month.short
    if (owed === 0) month.spare = 0
  }
}

/** Below zero the account is ahead. */
export function behindOf(settled: readonly SettledMonth[]): MinorUnits {
  return settled.reduce((sum, { short, spare }) => sum + short - spare, 0)
}

/** What the months before this one still fall short by. */
export function shortBefore(settled: readonly SettledMonth[], month: Month): MinorUnits {
  return settled.reduce((sum, one) => (one.month < month ? sum + one.short : sum), 0)
}

/** What a row asks for, as the books stood when it was first made. */
export interface Demand {
  /** The month's own amount under the account's terms. */
  usual: MinorUnits
  /** What earlier months had fallen short by. */
  carried: MinorUnits
  /** Null where the account is no loan with terms. */
  interest: MinorUnits | null
  /** The principal that the interest is on. */
  interestOn: MinorUnits | null
}

export const dueOf = ({ usual, carried }: Demand): MinorUnits => usual + carried

/** After a deposit's term nothing is asked, though a row that is added may collect its arrears. */
export const isAsked = ({ usual, interest }: Demand): boolean => usual > 0 || interest !== null

/** The arrears in an amount that was typed or uploaded: its excess, up to what was carried. */
export function arrearsIn(due: MinorUnits, { usual, carried }: Demand): MinorUnits {
  return Math.min(Math.max(due - usual, 0), carried)
}
