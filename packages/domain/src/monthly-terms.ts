import { isLoan } from './account-types'
import { addDays, addMonths, monthOf, type CalendarDate, type Month } from './calendar'
import { maturityDate } from './terms'
import type { LoanTerms } from './loans'
import type { MinorUnits } from './money'
import type { Rounding } from './rates'
import type { AccountStatus } from './statuses'
import { termsInForce, type Repayment } from './terms'

export interface SavingTerms {
  monthlyAmount: MinorUnits
  firstMonth: Month
  /** Null where it has no term. */
  lastMonth: Month | null
}

export type MonthlyTerms = SavingTerms | LoanTerms

export const isLoanTerms = (terms: MonthlyTerms): terms is LoanTerms => 'principal' in terms

export const laterMonth = (left: Month, right: Month): Month => (left > right ? left : right)

/** The last salary month that ends within a deposit's term, which has no more than its months. */
export function lastSalaryMonth(first: Month, termMonths: number, maturesOn: CalendarDate): Month {
  const byDate = addMonths(monthOf(addDays(maturesOn, 1)), -1)
  const byCount = addMonths(first, termMonths - 1)
  return byDate < byCount ? byDate : byCount
}

type StoredTerms = Parameters<typeof termsInForce>[0] & {
  openedOn: CalendarDate
  maturesOn: CalendarDate | null
  firstMonth: Month | null
  principal: MinorUnits | null
  instalments: number | null
  repayment: Repayment | null
  roundTo: Rounding
}

/** Null for savings with no monthly amount, and for a loan without terms. */
export function monthlyTermsOf(account: StoredTerms): MonthlyTerms | null {
  const { firstMonth, principal, instalments, repayment, roundTo, termMonths } = account
  const { monthlyAmount, ratePercent } = termsInForce(account)
  if (!firstMonth) return null
  if (isLoan(account.type)) {
    if (!principal || !instalments || !repayment || !ratePercent) return null
    return { principal, ratePercent, instalments, firstMonth, repayment, roundTo }
  }
  if (!monthlyAmount) return null
  const lastMonth = termMonths
    ? lastSalaryMonth(
        firstMonth,
        termMonths,
        account.maturesOn ?? maturityDate(account.openedOn, termMonths)
      )
    : null
  return { monthlyAmount, firstMonth, lastMonth }
}

/** The months in which an account belongs on the sheet. `to` is null while that goes on. */
export interface SalarySpan {
  from: Month
  to: Month | null
}

/** From its first row or its first month, until it is closed, paid off or at the end of its term. */
export function salarySpanOf(
  account: StoredTerms & { status: AccountStatus; balance: MinorUnits },
  { firstRow, lastRow }: { firstRow: Month | null; lastRow: Month | null }
): SalarySpan | null {
  const terms = monthlyTermsOf(account)
  const [from] = [firstRow, terms?.firstMonth].flatMap((month) => month ?? []).sort()
  if (!from) return null
  const isPaidOff = isLoan(account.type) && account.balance === 0
  if (account.status === 'closed' || isPaidOff) return lastRow ? { from, to: lastRow } : null
  const end = terms && !isLoanTerms(terms) ? terms.lastMonth : null
  return { from, to: end && laterMonth(end, lastRow ?? end) }
}

export function isInSpan(month: Month, span: SalarySpan | null): boolean {
  return span !== null && month >= span.from && month <= (span.to ?? month)
}

const missingTerms = {
  principal: 'Enter the amount of the loan',
  ratePercent: "Enter the loan's yearly rate, or 0 for none",
  instalments: 'Enter the number of instalments',
  repayment: 'Choose how the loan is repaid',
}
type LoanTermName = keyof typeof missingTerms

/** A loan has all of its terms or none, and nothing is due before an account's opening month. */
export function termsProblem(
  account: Pick<StoredTerms, LoanTermName | 'firstMonth' | 'openedOn'>
): { field: LoanTermName | 'firstMonth'; message: string } | null {
  const { principal, instalments, repayment, firstMonth, openedOn } = account
  const field = (Object.keys(missingTerms) as LoanTermName[]).find((name) => !account[name])
  if (field && (principal || instalments || repayment))
    return { field, message: missingTerms[field] }
  if (!firstMonth || firstMonth >= monthOf(openedOn)) return null
  return { field: 'firstMonth', message: "The first month can't be before the account was opened" }
}
