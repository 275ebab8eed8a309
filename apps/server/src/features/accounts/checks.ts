import {
  accountRules,
  dateAt,
  formatDate,
  numberKeyOf,
  openingIn,
  termsProblem,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { fieldRefusal, found } from '../../platform/refusal'
import { findMemberById } from '../members/service'
import * as queries from './queries'

const loanTerms = ['principal', 'instalments', 'repayment'] as const
const savingsTerms = ['monthlyAmount', 'termMonths'] as const

function checkTermsFitType(account: AccountRow): void {
  const { isSavings } = accountRules[account.type]
  const field = (isSavings ? loanTerms : savingsTerms).find((name) => account[name] !== null)
  if (!field) return
  throw fieldRefusal('refused', field, `This is only for ${isSavings ? 'a loan' : 'savings'}`)
}

export async function checkDetails(tx: Tx, context: Context, account: AccountRow): Promise<void> {
  const { caller } = context
  found(await findMemberById(tx, caller, account.memberId), 'member')
  if (account.openedOn > todayFor(context)) {
    throw fieldRefusal('date_out_of_range', 'openedOn', "The opening date can't be after today")
  }
  const { openedOn, balanceDate } = account
  if (balanceDate && (balanceDate < openedOn || balanceDate > todayFor(context))) {
    const message = "The opening balance's date must be from the account's opening date to today"
    throw fieldRefusal('date_out_of_range', 'balanceDate', message)
  }
  checkTermsFitType(account)
  if (account.maturesOn && account.maturesOn <= openedOn) {
    throw fieldRefusal('date_out_of_range', 'maturesOn', 'A deposit matures after it is opened')
  }
  const problem = termsProblem(account)
  if (problem) throw fieldRefusal('refused', problem.field, problem.message)
  const twin = await queries.selectAccountByNumber(tx, caller, numberKeyOf(account.accountNo))
  if (twin && twin.id !== account.id) {
    const message = `${twin.accountNo} is already the number of an account of ${twin.memberName}`
    throw fieldRefusal('already_exists', 'accountNo', message)
  }
}

/** An edit must leave the rows that are already there within the ledger's rules. */
export async function checkAgainstHistory(
  tx: Tx,
  { caller }: Context,
  current: AccountRow,
  row: AccountRow
): Promise<void> {
  const { dateOrder } = caller.society
  if (row.memberId !== current.memberId && current.postings > 0) {
    const message = "An account that has had transactions can't change hands. Open a new one."
    throw fieldRefusal('refused', 'memberId', message)
  }
  const first = await queries.selectFirstPosition(tx, row)
  if (first === undefined) return
  for (const field of ['openedOn', 'balanceDate'] as const) {
    if ((row[field] ?? '') <= dateAt(first)) continue
    const message = `The first transaction is on ${formatDate(dateAt(first), dateOrder)}`
    throw fieldRefusal('date_out_of_range', field, `${message}, so this can't be later`)
  }
  if (row.balanceDate !== current.balanceDate && openingIn(current) !== 0) {
    const message = "This is the date of the account's opening balance. Correct that entry instead."
    throw fieldRefusal('refused', 'balanceDate', message)
  }
  if (row.type === current.type) return
  const rules = accountRules[row.type]
  const outside = await queries.selectFirstPosition(tx, row, rules)
  if (outside === undefined) return
  const [side, code] = rules.isSavings
    ? (['below', 'overdraft'] as const)
    : (['above', 'overpayment'] as const)
  const message = `This account was ${side} zero on ${formatDate(dateAt(outside), dateOrder)}`
  throw fieldRefusal(code, 'type', `${message}, which a ${rules.name.toLowerCase()} can't be`)
}
