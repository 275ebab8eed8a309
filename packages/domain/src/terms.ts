import { accountRules, type AccountType } from './account-types'
import type { MinorUnits } from './money'
import type { Rate } from './rates'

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
  return !accountRules[type].isSavings || termMonths !== null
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
