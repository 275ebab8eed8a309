import type { Society } from '@coop/contracts'
import {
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
import type { LedgerChange, LedgerProblem } from './changes'
import type { LedgerAccount } from './queries'

type Fault = Omit<LedgerProblem, 'index'>

function dateFault(
  account: LedgerAccount,
  date: CalendarDate,
  { dateOrder }: Society,
  today: CalendarDate
): string | null {
  const { accountNo, openedOn, balanceDate } = account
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

/** What is wrong with one change, whatever the balances are. */
export function faultOf(
  account: LedgerAccount,
  change: LedgerChange,
  society: Society,
  today: CalendarDate
): Fault | null {
  if (account.status === 'closed') {
    return { code: 'account_closed', message: `${account.accountNo} is closed. Reopen it first.` }
  }
  const message =
    change.action !== 'delete' && dateFault(account, change.entry.date, society, today)
  return message ? { code: 'date_out_of_range', field: 'date', message } : null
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

/** Blames the last change at or before the row that pushed the balance the wrong way. */
export function balanceProblem(
  account: LedgerAccount,
  steps: readonly (LedgerStep & { index: number })[],
  { position, balance }: BadBalance,
  society: Society
): LedgerProblem {
  const culprit = steps
    .filter((step) => step.position <= position && effectOf(step).balance * balance > 0)
    .reduce((last, step) => (step.position > last.position ? step : last), {
      position: 0,
      index: 0,
    })
  const { index } = culprit
  if (balance > 0 || account.type !== 'deposit') return { index, ...limitFault(account, society) }
  const day = formatDate(dateAt(position), society.dateOrder)
  const shown = formatMoney(toDecimal(balance), society.moneyStyle)
  const message = `This would take ${account.accountNo} below zero on ${day}, to ${shown}`
  return { index, code: 'overdraft', field: 'amount', message }
}
