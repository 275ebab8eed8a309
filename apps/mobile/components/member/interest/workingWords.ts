import type { EntryWorking, WorkingBasis } from '@coop/contracts'
import { formatRate } from '@coop/domain'

interface BasisWords {
  /** The heading of the balances. */
  column: string
  /** The rule, given the rate in words and the day of the month. */
  rule: (rate: string, day: number) => string
}

const twelfth = (rate: string): string => `It earns one twelfth of ${rate}.`

const basisWords: Record<WorkingBasis, BasisWords> = {
  daily: {
    column: 'Average balance',
    rule: (rate) => `Your balance at the end of each day earns ${rate}, divided by 365.`,
  },
  monthly_lowest: {
    column: 'Lowest balance',
    rule: (rate, day) =>
      day === 1
        ? `Each month, we take your lowest balance in that month. ${twelfth(rate)}`
        : `Each month, we take your lowest balance from day ${day} to the end of the month. ${twelfth(rate)}`,
  },
  on_day: {
    column: 'Balance',
    rule: (rate, day) => `Each month, we take your balance on day ${day}. ${twelfth(rate)}`,
  },
  closing: {
    column: 'Final balance',
    rule: (rate) =>
      `We take your balance on the last day of the period. For each month, it earns one twelfth of ${rate}.`,
  },
  single_deposit: {
    column: 'Value so far',
    rule: (rate) =>
      `Your deposit earns ${rate}. Every three months the interest is added to it, and then earns too.`,
  },
  monthly_deposit: {
    column: 'Value so far',
    rule: (rate) =>
      `Each monthly payment earns ${rate} until the deposit matures, and the interest earns too.`,
  },
  loan: {
    column: 'Loan left',
    rule: (rate) =>
      `A month’s interest is one twelfth of ${rate}, on the part of the loan that is not yet repaid.`,
  },
}

export function wordsFor({ basis, ratePercent, day }: EntryWorking): {
  column: string
  rule: string
} {
  const { column, rule } = basisWords[basis]
  return { column, rule: rule(formatRate(ratePercent), day ?? 1) }
}
