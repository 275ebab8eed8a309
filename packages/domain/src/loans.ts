import { dueOf, type Demand } from './arrears'
import { addMonths, type Month } from './calendar'
import type { MinorUnits } from './money'
import {
  interestFor,
  ONE_PERCENT,
  rateUnits,
  roundFraction,
  type Rate,
  type Rounding,
} from './rates'
import type { Repayment } from './terms'

export interface LoanTerms {
  principal: MinorUnits
  ratePercent: Rate
  instalments: number
  firstMonth: Month
  repayment: Repayment
  roundTo: Rounding
}

/** What a borrower owes, as positive figures. */
export interface Debt {
  owed: MinorUnits
  /** The part of `owed` that is unpaid interest or fees, and so earns no interest. */
  charges: MinorUnits
}

export const NO_DEBT: Debt = { owed: 0, charges: 0 }

export const principalOf = ({ owed, charges }: Debt): MinorUnits => owed - charges

/** A payment clears unpaid charges first. Money beyond what is owed is not the loan's. */
function afterPayment({ owed, charges }: Debt, amount: MinorUnits): Debt {
  return { owed: Math.max(owed - amount, 0), charges: Math.max(charges - amount, 0) }
}

/** A loan's entry. Give none that is reversed, and no reversal. */
export interface LoanMovement {
  /** Above zero for a payment. */
  amount: MinorUnits
  isCharge: boolean
}

/** The unpaid charges after these entries, which run oldest first. */
export function unpaidCharges(movements: Iterable<LoanMovement>): MinorUnits {
  let charges = 0
  for (const { amount, isCharge } of movements) {
    if (amount > 0 || isCharge) charges = Math.max(charges - amount, 0)
  }
  return charges
}

/** A month's row is posted: its interest is charged, unless the loan is paid off, then it is paid. */
export function afterMonth(debt: Debt, interest: MinorUnits, paid: MinorUnits): Debt {
  if (debt.owed === 0) return debt
  return afterPayment({ owed: debt.owed + interest, charges: debt.charges + interest }, paid)
}

export function lastMonthOf({ firstMonth, instalments }: LoanTerms): Month {
  return addMonths(firstMonth, instalments - 1)
}

/** The part of each month's amount that never changes: the level instalment, or the principal part. */
export function fixedPartOf(terms: LoanTerms): MinorUnits {
  const [principal, months] = [BigInt(terms.principal), BigInt(terms.instalments)]
  const rate = rateUnits(terms.ratePercent)
  if (terms.repayment === 'equal_principal' || rate === 0n) {
    return roundFraction(principal, months, terms.roundTo)
  }
  // P × r × (1 + r)^n ÷ ((1 + r)^n − 1), with r = rate ÷ whole, as one exact fraction.
  const whole = 1200n * ONE_PERCENT
  const grown = (whole + rate) ** months
  return roundFraction(principal * rate * grown, whole * (grown - whole ** months), terms.roundTo)
}

export function monthsInterest({ ratePercent, roundTo }: LoanTerms, debt: Debt): MinorUnits {
  return interestFor(principalOf(debt), ratePercent, 12, roundTo)
}

/** Where a loan stands as a month begins. */
export interface LoanMonth {
  month: Month
  debt: Debt
  behind: MinorUnits
}

export function loanDemand(
  terms: LoanTerms,
  { month, debt, behind }: LoanMonth,
  fixedPart = fixedPartOf(terms)
): Demand & { interest: MinorUnits } {
  const interest = monthsInterest(terms, debt)
  const carried = Math.min(behind, debt.owed)
  const rest = debt.owed + interest - carried
  const usual = terms.repayment === 'equal_principal' ? fixedPart + interest : fixedPart
  return {
    usual: month >= lastMonthOf(terms) ? rest : Math.min(usual, rest),
    carried,
    interest,
    interestOn: principalOf(debt),
  }
}

export interface Instalment {
  month: Month
  interest: MinorUnits
  due: MinorUnits
  owedAfter: MinorUnits
}

/** The months from `start` until nothing is owed, if each is paid in full. */
export function scheduleFrom(terms: LoanTerms, start: LoanMonth): Instalment[] {
  const fixedPart = fixedPartOf(terms)
  const schedule: Instalment[] = []
  for (let at = start; at.debt.owed > 0;) {
    const demand = loanDemand(terms, at, fixedPart)
    const due = dueOf(demand)
    const debt = afterMonth(at.debt, demand.interest, due)
    schedule.push({ month: at.month, interest: demand.interest, due, owedAfter: debt.owed })
    at = { month: addMonths(at.month, 1), debt, behind: 0 }
  }
  return schedule
}

/** The schedule of a loan that has just been paid out. */
export function fullSchedule(terms: LoanTerms): Instalment[] {
  const debt = { owed: terms.principal, charges: 0 }
  return scheduleFrom(terms, { month: terms.firstMonth, debt, behind: 0 })
}
