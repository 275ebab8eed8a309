import { accountRules, isLoan, type AccountType } from './account-types'
import { addMonths, lastDayOf, monthOf, type CalendarDate } from './calendar'
import type { MinorUnits } from './money'
import type { Rate } from './rates'
import type { Totals } from './totals'

export const repayments = ['equal_principal', 'equal_instalments'] as const
export type Repayment = (typeof repayments)[number]

interface OwnTerms {
  type: AccountType
  termMonths: number | null
  monthlyAmount: MinorUnits | null
  ratePercent: Rate | null
}

/** A loan or a term deposit copies its scheme's rate when it is opened, and keeps it. */
export function keepsItsRate({ type, termMonths }: Pick<OwnTerms, 'type' | 'termMonths'>): boolean {
  return isLoan(type) || termMonths !== null
}

/** An account's own terms come before its scheme's. An own monthly amount of zero means none. */
export function termsInForce(
  account: OwnTerms & { schemeMonthlyAmount: MinorUnits | null; schemeRatePercent: Rate | null }
): { monthlyAmount: MinorUnits | null; ratePercent: Rate | null } {
  const monthlyAmount = account.monthlyAmount ?? account.schemeMonthlyAmount
  return {
    monthlyAmount: (accountRules[account.type].isSavings && monthlyAmount) || null,
    ratePercent: account.ratePercent ?? (keepsItsRate(account) ? null : account.schemeRatePercent),
  }
}

/** The same day that many months later, or the last day of a shorter month. */
export function maturityDate(openedOn: CalendarDate, termMonths: number): CalendarDate {
  const month = addMonths(monthOf(openedOn), termMonths)
  const [sameDay, lastDay] = [month + openedOn.slice(7), lastDayOf(month)]
  return sameDay < lastDay ? sameDay : lastDay
}

/** The member's own money in an account: all but what it has earned or been charged. */
export function paidInto(totals: Totals): MinorUnits {
  return totals.balance - totals.interestNet - totals.dividendNet - totals.feeNet
}
