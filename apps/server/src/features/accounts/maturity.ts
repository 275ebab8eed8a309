import {
  maturityDate,
  MAX_MONEY,
  paidInto,
  termsInForce,
  type CalendarDate,
  type MinorUnits,
} from '@coop/domain'
import { expectedValue, type DepositTerms } from '@coop/domain/deposit-value'
import type { AccountRecord } from './queries'

/** What a deposit's value is worked out from. Null without a term or a rate, or once it is closed. */
export function depositTermsOf(account: AccountRecord): DepositTerms | null {
  const { termMonths, roundTo } = account
  const { monthlyAmount, ratePercent } = termsInForce(account)
  if (termMonths === null || ratePercent === null || account.status === 'closed') return null
  const amount = monthlyAmount ?? Math.max(paidInto(account), 0)
  return { amount, isMonthly: monthlyAmount !== null, ratePercent, termMonths, roundTo }
}

export function maturesOnOf({
  termMonths,
  maturesOn,
  openedOn,
}: Pick<AccountRecord, 'termMonths' | 'maturesOn' | 'openedOn'>): CalendarDate | null {
  return termMonths === null ? null : (maturesOn ?? maturityDate(openedOn, termMonths))
}

export function maturityValueOf(account: AccountRecord): MinorUnits | null {
  if (account.termMonths === null) return null
  const terms = depositTermsOf(account)
  return account.maturityValue ?? (terms && Math.min(expectedValue(terms), MAX_MONEY))
}
