import {
  chunks,
  dateAt,
  groupBy,
  isLoanTerms,
  laterMonth,
  monthlyTermsOf,
  monthOf,
  NO_DEBT,
  unpaidCharges,
  type AccountBooks,
  type MonthlyTerms,
  type MonthRow,
  type OtherMoney,
  type Position,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import { BATCH_ROWS } from '../../platform/database/row-sets'
import * as queries from './queries'

interface Found {
  rows?: queries.UnsettledRow[]
  money?: queries.MoneyForMonth[]
  entries?: queries.LoanEntry[]
}

const monthAt = (position: Position): string => monthOf(dateAt(position))

export function toMonthRow(row: queries.UnsettledRow): MonthRow {
  const { month, due, arrears, interest } = row
  const recovered = row.answered ? row.recovered - row.excess : null
  return { month, due, arrears, interest, recovered, posted: row.posted === 1 }
}

function booksFrom(
  account: queries.TermsAccount,
  terms: MonthlyTerms,
  { rows = [], money = [], entries = [] }: Found
): AccountBooks {
  const otherMoney = money.map(({ forMonth, position, amount, hasRow }): OtherMoney => ({
    // A reversed credit never paid its month, whenever it was reversed.
    month: amount < 0 ? forMonth : laterMonth(forMonth, monthAt(position)),
    forMonth: hasRow > 0 && forMonth >= terms.firstMonth ? forMonth : null,
    amount,
  }))
  for (const { amount, forMonth, position } of entries) {
    if (amount > 0 && !forMonth) otherMoney.push({ month: monthAt(position), amount, forMonth })
  }
  const charges = unpaidCharges(
    entries.map(({ amount, category }) => ({
      amount,
      isCharge: category === 'interest' || category === 'fee',
    }))
  )
  const owed = Math.abs(account.balance)
  return {
    terms,
    rows: rows.filter((row) => row.month >= terms.firstMonth).map(toMonthRow),
    otherMoney,
    debt: isLoanTerms(terms) ? { owed, charges: Math.min(charges, owed) } : NO_DEBT,
  }
}

const byAccount = <Row extends { accountId: string | null }>(
  rows: Row[]
): Map<string | null, Row[]> => groupBy(rows, (row) => row.accountId)

/** By account id, for those that have a monthly amount or are loans with terms. */
export async function readBooks(
  db: Db,
  accounts: readonly queries.TermsAccount[]
): Promise<Map<string, AccountBooks>> {
  const books = new Map<string, AccountBooks>()
  for (const batch of chunks(accounts, BATCH_ROWS)) {
    const paying = batch.flatMap((account) => {
      const terms = monthlyTermsOf(account)
      return terms ? [{ account, terms }] : []
    })
    if (paying.length === 0) continue
    const ids = paying.map(({ account }) => account.id)
    const loanIds = paying.flatMap(({ account, terms }) => (isLoanTerms(terms) ? account.id : []))
    const rows = byAccount(await queries.selectUnsettledRows(db, ids))
    const money = byAccount(await queries.selectMoneyForMonths(db, ids))
    const entries = byAccount(loanIds[0] ? await queries.selectLoanEntries(db, loanIds) : [])
    for (const { account, terms } of paying) {
      const { id } = account
      const found = { rows: rows.get(id), money: money.get(id), entries: entries.get(id) }
      books.set(id, booksFrom(account, terms, found))
    }
  }
  return books
}
