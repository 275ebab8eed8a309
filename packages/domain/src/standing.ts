import {
  behindOf,
  byMonth,
  dueOf,
  isAsked,
  settleMonths,
  shortBefore,
  type CountedMonth,
  type Demand,
  type MonthlyAmount,
  type SettledMonth,
} from './arrears'
import type { Month } from './calendar'
import {
  afterMonth,
  loanDemand,
  monthsInterest,
  scheduleFrom,
  type Debt,
  type Instalment,
} from './loans'
import type { MinorUnits } from './money'
import { isLoanTerms, type MonthlyTerms } from './monthly-terms'

/** A sheet's row, as far as the sums need it. */
export interface MonthRow {
  month: Month
  due: MinorUnits
  arrears: MinorUnits
  /** Null where it was made before the loan had terms, until it is posted. */
  interest: MinorUnits | null
  /** What it gives this account. Null until it is answered. */
  recovered: MinorUnits | null
  posted: boolean
}

/** A payment from no sheet, or the reversal of a sheet's entry. A credit's reversal is below zero. */
export interface OtherMoney extends MonthlyAmount {
  /** The salary month that it is for, if that has a row which counts. `month` is when it came. */
  forMonth: Month | null
}

/** All that an account's standing is worked out from. */
export interface AccountBooks {
  terms: MonthlyTerms
  /** From `firstMonth` on. A posted row that recovered just its own amount may be left out. */
  rows: MonthRow[]
  otherMoney: OtherMoney[]
  /** Nothing, for an account that is no loan. */
  debt: Debt
}

const expectedOf = (row: MonthRow): MinorUnits => row.recovered ?? row.due

/** Only answered rows count. */
export function settle({ terms, rows, otherMoney, debt }: AccountBooks): SettledMonth[] {
  const isLoan = isLoanTerms(terms)
  const months = new Map<Month, CountedMonth>()
  const unanswered = new Set<Month>()
  for (const { month, due, arrears, recovered } of rows) {
    if (recovered === null) unanswered.add(month)
    else months.set(month, { month, gap: due - arrears - recovered })
  }
  const loose: MonthlyAmount[] = []
  const inOrder = [...otherMoney].sort((one, two) => byMonth(one, two) || one.amount - two.amount)
  for (const { month, forMonth, amount } of inOrder) {
    let used = 0
    if (forMonth && !unanswered.has(forMonth)) {
      const gap = months.get(forMonth)?.gap ?? 0
      used = isLoan ? Math.min(amount, Math.max(gap, 0)) : amount
      if (used !== 0) months.set(forMonth, { month: forMonth, gap: gap - used, paidIn: month })
    }
    if (amount > used) loose.push({ month, amount: amount - used })
  }
  return settleMonths([...months.values()], isLoan ? { loose, owed: debt.owed } : undefined)
}

const unpostedOf = (rows: MonthRow[]): MonthRow[] => rows.filter((row) => !row.posted).sort(byMonth)

function interestOf({ terms }: AccountBooks, row: MonthRow, debt: Debt): MinorUnits {
  return row.interest ?? (isLoanTerms(terms) ? monthsInterest(terms, debt) : 0)
}

/** Earlier unposted rows count as posted: answered ones at their answer, and the others in full. */
function aheadOf(books: AccountBooks, month: Month): { debt: Debt; behind: MinorUnits } {
  const debt = unpostedOf(books.rows)
    .filter((row) => row.month < month)
    .reduce(
      (owing, row) => afterMonth(owing, interestOf(books, row, owing), expectedOf(row)),
      books.debt
    )
  const rows = books.rows.map((row) => {
    if (row.month < month) return { ...row, recovered: expectedOf(row) }
    return row.month === month ? { ...row, recovered: null } : row
  })
  return { debt, behind: shortBefore(settle({ ...books, rows, debt }), month) }
}

/** What a month's sheet asks of an account. Null before it begins, and for a paid-off loan. */
export function demandFor(books: AccountBooks, month: Month): Demand | null {
  const { terms } = books
  if (month < terms.firstMonth) return null
  const { debt, behind } = aheadOf(books, month)
  if (isLoanTerms(terms)) return debt.owed > 0 ? loanDemand(terms, { month, debt, behind }) : null
  const usual = terms.lastMonth && month > terms.lastMonth ? 0 : terms.monthlyAmount
  return { usual, carried: behind, interest: null, interestOn: null }
}

/** A loan's months to come: its unposted rows, then from `open`, the first month with no row yet. */
export function scheduleOf(books: AccountBooks, open: Month): Instalment[] {
  if (!isLoanTerms(books.terms)) return []
  const waiting: Instalment[] = []
  let { debt } = books
  for (const row of unpostedOf(books.rows)) {
    if (debt.owed === 0) break
    const interest = interestOf(books, row, debt)
    const due = Math.min(expectedOf(row), debt.owed + interest)
    debt = afterMonth(debt, interest, due)
    waiting.push({ month: row.month, interest, due, owedAfter: debt.owed })
  }
  return [...waiting, ...scheduleFrom(books.terms, { month: open, ...aheadOf(books, open) })]
}

export interface Deduction extends MonthlyAmount {
  arrears: MinorUnits
  interest: MinorUnits
  /** Whether it is on a prepared sheet. Otherwise it is what preparing would ask today. */
  isPrepared: boolean
}

function nextDeductionOf(books: AccountBooks, open: Month): Deduction | null {
  const row = unpostedOf(books.rows).find(({ recovered }) => recovered === null)
  if (row) {
    const { month, due: amount, arrears } = row
    return { month, amount, arrears, interest: row.interest ?? 0, isPrepared: true }
  }
  const demand = demandFor(books, open)
  if (!demand || !isAsked(demand)) return null
  const { carried: arrears, interest } = demand
  return { month: open, amount: dueOf(demand), arrears, interest: interest ?? 0, isPrepared: false }
}

export interface Standing {
  behind: MinorUnits
  oldestShortMonth: Month | null
  next: Deduction | null
}

export function standingOf(books: AccountBooks, open: Month): Standing {
  const settled = settle(books)
  const isPaidOff = isLoanTerms(books.terms) && books.debt.owed === 0
  return {
    behind: behindOf(settled),
    oldestShortMonth: settled.find(({ short }) => short > 0)?.month ?? null,
    next: isPaidOff ? null : nextDeductionOf(books, open),
  }
}
