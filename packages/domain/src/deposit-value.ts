import Decimal from 'decimal.js'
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
  const month = quarter.cbrt()
  return month.times(month.pow(months).minus(1)).div(month.minus(1))
}

/** What a deposit is worth at the end of its term, with interest added each quarter. */
export function expectedValue(terms: DepositTerms): MinorUnits {
  const step = terms.roundTo === '1.00' ? 100 : 1
  return growthOf(terms).times(terms.amount).toNearest(step).toNumber()
}
