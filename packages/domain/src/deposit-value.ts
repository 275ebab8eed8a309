import Decimal from 'decimal.js'
import { addMonths, type Month } from './calendar'
import type { WorkedMonth, Working } from './interest'
import type { MinorUnits } from './money'
import type { Rate, Rounding } from './rates'

// The app never works these out, so they are imported apart and keep the library out of its bundle.

const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP })

export interface DepositTerms {
  /** What was paid in once, or what is paid in each month. */
  amount: MinorUnits
  isMonthly: boolean
  ratePercent: Rate
  termMonths: number
  roundTo: Rounding
}

// A cube root takes a millisecond, and a society has few rates.
const monthlyGrowths = new Map<Rate, Decimal>()

function growthOf({ isMonthly, ratePercent, termMonths: months }: DepositTerms): Decimal {
  const rate = new Exact(ratePercent).div(100)
  const quarter = rate.div(4).plus(1)
  if (!isMonthly) {
    return quarter.pow(Math.floor(months / 3)).times(
      rate
        .times(months % 3)
        .div(12)
        .plus(1)
    )
  }
  if (rate.isZero()) return new Exact(months)
  // The sum of month^k for k from 1 to `months`.
  const month = monthlyGrowths.get(ratePercent) ?? quarter.cbrt()
  monthlyGrowths.set(ratePercent, month)
  return month.times(month.pow(months).minus(1)).div(month.minus(1))
}

/** What a deposit is worth at the end of its term, with interest added each quarter. */
export function expectedValue(terms: DepositTerms): MinorUnits {
  const step = terms.roundTo === '1.00' ? 100 : 1
  return growthOf(terms).times(terms.amount).toNearest(step).toNumber()
}

/** The same value, month by month from the one that the deposit was opened in. */
export function depositWorking(terms: DepositTerms, firstMonth: Month): Working {
  const months: WorkedMonth[] = []
  let worth = terms.isMonthly ? 0 : terms.amount
  for (let count = 1; count <= terms.termMonths; count++) {
    const balance = worth + (terms.isMonthly ? terms.amount : 0)
    const roundTo = count === terms.termMonths ? terms.roundTo : '0.01'
    worth = expectedValue({ ...terms, termMonths: count, roundTo })
    months.push({ month: addMonths(firstMonth, count - 1), balance, interest: worth - balance })
  }
  return { total: months.reduce((sum, month) => sum + month.interest, 0), months }
}
