import type { Society } from '@coop/contracts'
import {
  accountRules,
  categoryFits,
  dateAt,
  effectOf,
  formatDate,
  formatMoney,
  MAX_MONEY,
  toDecimal,
  type CalendarDate,
  type LedgerStep,
  type MinorUnits,
  type Position,
} from '@coop/domain'
import type { Caller } from '../../platform/context'
import { categoryOf, type LedgerChange, type LedgerEntry, type LedgerProblem } from './changes'
import type { LedgerAccount } from './queries'

type Fault = Omit<LedgerProblem, 'index'>

/** What is the same for all the changes of one plan. */
export interface Setting {
  caller: Caller
  now: number
  today: CalendarDate
  lockedThrough: CalendarDate | null
  batchId: string | null
}

/** An account, and its `balanceDate` as the changes leave it. */
interface Books {
  account: LedgerAccount
  balanceDate: CalendarDate | null
}

function dateMessage(
  { caller, today }: Setting,
  { account, balanceDate }: Books,
  date: CalendarDate
): string | null {
  const { accountNo, openedOn } = account
  const { dateOrder } = caller.society
  if (date > today) return `The date can't be after today, ${formatDate(today, dateOrder)}`
  if (date < openedOn) {
    return `The date is before ${accountNo} was opened, on ${formatDate(openedOn, dateOrder)}`
  }
  if (balanceDate && date < balanceDate) {
    const day = formatDate(balanceDate, dateOrder)
    return `The opening balance of ${accountNo} already counts everything before ${day}`
  }
  return null
}

function entryFault(setting: Setting, books: Books, entry: LedgerEntry): Fault | null {
  const message = dateMessage(setting, books, entry.date)
  if (message) return { code: 'date_out_of_range', field: 'date', message }
  if (categoryFits(categoryOf(entry), entry.kind)) return null
  const which = entry.kind === 'debit' ? 'A payment is a credit' : 'A withdrawal is a debit'
  return { code: 'refused', field: 'category', message: `${which}. Choose another category.` }
}

/** Neither the date that an entry leaves nor the one that it takes may be locked. */
function lockFault({ caller, lockedThrough }: Setting, change: LedgerChange): Fault | null {
  if (!lockedThrough) return null
  const leaves = change.action !== 'post' && dateAt(change.row.position) <= lockedThrough
  const enters = change.action !== 'delete' && change.entry.date <= lockedThrough
  if (!leaves && !enters) return null
  const locked = `The books are locked through ${formatDate(lockedThrough, caller.society.dateOrder)}`
  return leaves
    ? { code: 'books_locked', message: `${locked}, so an entry up to that day can't change.` }
    : { code: 'books_locked', field: 'date', message: `${locked}. Choose a later date.` }
}

/** What is wrong with one change, whatever the balances are. */
export function faultOf(setting: Setting, books: Books, change: LedgerChange): Fault | null {
  const { accountNo, status } = books.account
  const locked = lockFault(setting, change)
  if (locked) return locked
  if (status === 'closed') {
    return { code: 'account_closed', message: `${accountNo} is closed. Reopen it first.` }
  }
  if (change.action !== 'post' && change.row.reversedById) {
    const day = formatDate(dateAt(change.row.position), setting.caller.society.dateOrder)
    const message = `The entry of ${day} on ${accountNo} has been reversed. Delete its reversal first.`
    return { code: 'refused', message }
  }
  return change.action === 'delete' ? null : entryFault(setting, books, change.entry)
}

export function secondOpeningFault({ accountNo }: LedgerAccount): Fault {
  const message = `${accountNo} already has an opening balance. Correct that entry instead.`
  return { code: 'refused', field: 'category', message }
}

export const LATE_OPENING: Fault = {
  code: 'date_out_of_range',
  field: 'date',
  message: "An opening balance can't be later than the account's other transactions",
}

export function limitFault(account: LedgerAccount, { moneyStyle }: Society): Fault {
  const limit = formatMoney(toDecimal(MAX_MONEY), moneyStyle)
  const message = `This is more than ${account.accountNo} can hold: the limit is ${limit}`
  return { code: 'limit_exceeded', field: 'amount', message }
}

export interface BadBalance {
  position: Position
  balance: MinorUnits
}

function balanceFault(account: LedgerAccount, bad: BadBalance, society: Society): Fault {
  const { lowest, highest } = accountRules[account.type]
  if ((bad.balance > 0 ? highest : lowest) !== 0) return limitFault(account, society)
  const day = formatDate(dateAt(bad.position), society.dateOrder)
  const shown = formatMoney(toDecimal(bad.balance), society.moneyStyle)
  const [code, message] =
    bad.balance > 0
      ? ([
          'overpayment',
          `This would repay ${shown} more than ${account.accountNo} owes on ${day}`,
        ] as const)
      : ([
          'overdraft',
          `This would take ${account.accountNo} below zero on ${day}, to ${shown}`,
        ] as const)
  return { code, field: 'amount', message }
}

/** Blames the last change at or before the row that pushed the balance the wrong way. */
export function balanceProblem(
  account: LedgerAccount,
  steps: readonly (LedgerStep & { index: number })[],
  bad: BadBalance,
  society: Society
): LedgerProblem {
  const { index } = steps
    .filter((step) => step.position <= bad.position && effectOf(step).balance * bad.balance > 0)
    .reduce((last, step) => (step.position > last.position ? step : last), {
      position: 0,
      index: 0,
    })
  return { index, ...balanceFault(account, bad, society) }
}
