import type { EntryWorking, WorkingBasis } from '@coop/contracts'
import { formatRate, lastDayOf, monthName, toMinor } from '@coop/domain'
import type { Formats } from '@/lib/format'

interface RuleParts {
  rate: string
  day: number
  /** "balance", or "balance in SC-0042" where another account earned the money. */
  balance: string
}

const twelfth = (rate: string): string => `It earns one twelfth of ${rate}.`

/** For each basis, the heading of its balances and its rule. */
const basisWords: Record<WorkingBasis, { column: string; rule: (parts: RuleParts) => string }> = {
  daily: {
    column: 'Average balance',
    rule: ({ rate, balance }) =>
      `Your ${balance} at the end of each day earns ${rate}, divided by 365.`,
  },
  monthly_lowest: {
    column: 'Lowest balance',
    rule: ({ rate, day, balance }) =>
      day === 1
        ? `Each month, we take your lowest ${balance} during that month. ${twelfth(rate)}`
        : `Each month, we take your lowest ${balance} from day ${day} to the end of the month. ${twelfth(rate)}`,
  },
  on_day: {
    column: 'Balance',
    rule: ({ rate, day, balance }) =>
      `Each month, we take your ${balance} on day ${day}${day > 28 ? ', or on the last day of a shorter month' : ''}. ${twelfth(rate)}`,
  },
  closing: {
    column: 'Final balance',
    rule: ({ rate, balance }) =>
      `We take your ${balance} on the last day of the period. For each month, it earns one twelfth of ${rate}.`,
  },
  single_deposit: {
    column: 'Value so far',
    rule: ({ rate }) =>
      `Your deposit earns ${rate}. Every three months the interest is added to it, and then earns too.`,
  },
  monthly_deposit: {
    column: 'Value so far',
    rule: ({ rate }) =>
      `Each monthly payment earns ${rate} until the deposit matures: a quarter of that every three months. The interest earns too, so one month alone earns a little less than one twelfth.`,
  },
  loan: {
    column: 'Loan left',
    rule: ({ rate }) =>
      `A month’s interest is one twelfth of ${rate}, on the part of the loan that is not yet repaid.`,
  },
}

/** One month's sum in full, for a reader who wants to check it on a calculator. */
function exampleOf({ basis, months, ratePercent }: EntryWorking, format: Formats): string | null {
  const first = months.find(({ balance }) => toMinor(balance) > 0)
  if (!first || basis === 'monthly_deposit') return null
  const days = Number(lastDayOf(first.month).slice(8))
  const share = basis === 'daily' ? `× ${days} days ÷ 365` : '÷ 12'
  const sum = `${format.money(first.balance)} × ${Number(ratePercent)}% ${share}`
  return `For ${monthName(first.month)}: ${sum}, which comes to ${format.money(first.interest)} after rounding.`
}

interface WorkingWords {
  column: string
  rule: string
  example: string | null
  recalculated: string | null
  rounding: string | null
}

/** `shownIn` is the number of the account that the entry is in. */
export function wordsFor(working: EntryWorking, shownIn: string, format: Formats): WorkingWords {
  const { basis, ratePercent, day, accountNo, roundTo, months, paidBefore } = working
  const { column, rule } = basisWords[basis]
  const balance = accountNo === shownIn ? 'balance' : `balance in ${accountNo}`
  const isRecalculated = toMinor(paidBefore) !== 0 && !basis.endsWith('_deposit')
  const rounded = roundTo === '1.00' ? 'to a whole amount' : 'once'
  return {
    column,
    rule: rule({ rate: formatRate(ratePercent), day: day ?? 1, balance }),
    example: exampleOf(working, format),
    recalculated: isRecalculated
      ? 'An entry in these months was added or corrected after they were paid, so they were worked out again. This entry is only the difference.'
      : null,
    rounding:
      months.length > 1
        ? `The total is rounded ${rounded}, and the last month takes the difference.`
        : null,
  }
}
