import { amountField, type Account, type Transaction } from '@coop/contracts'
import {
  accountRules,
  forecast,
  signedAmount,
  toDecimal,
  toMinor,
  type CalendarDate,
  type Movement,
  type Outlook,
} from '@coop/domain'
import { confirm } from '@/components/ui'
import { readOutlook, type Place } from '@/hooks/data/usePosting'
import type { Formats } from '@/lib/format'
import type { EntryInput } from './entryValues'

/** A posting has only a `row`, a deletion only an `old` one, and an edit both. */
export interface Change {
  account: Account
  date: CalendarDate
  row?: Movement
  old?: Transaction
}

export function changeOf(
  account: Account,
  { date, kind, amount }: Pick<EntryInput, 'date' | 'kind' | 'amount'>,
  old?: Transaction
): Change {
  const row = amountField.safeParse(amount).success ? { kind, amount: toMinor(amount) } : undefined
  return { account, date, row, old }
}

export function placeOf({ account, date, old }: Change): Place {
  return { accountId: account.id, date, replacing: old?.id }
}

/** Paying into an account that is already below zero needs no warning. */
function canLower({ date, row, old }: Change): boolean {
  const taken = old ? signedAmount({ kind: old.kind, amount: toMinor(old.amount) }) : 0
  return (row ? signedAmount(row) : 0) < taken || (old !== undefined && old.date !== date)
}

/** Only such an account may go below zero by the office's word. The server refuses the others. */
export function mayGoBelowZero({ type }: Account): boolean {
  return accountRules[type].isSavings && accountRules[type].lowest < 0
}

/** Says how a change would take a balance past zero: savings below it, or a loan above it. */
export function shortfallOf(change: Change, outlook: Outlook, format: Formats): string | null {
  const { account, date, row } = change
  const { shortfall, after, balance } = forecast(outlook, row && { ...row, date })
  if (!accountRules[account.type].isSavings) {
    const excess = Math.max(after, balance)
    return excess > 0
      ? `This would repay ${format.money(toDecimal(excess))} more than is owed.`
      : null
  }
  if (!shortfall || !canLower(change)) return null
  const lowest = `${format.money(toDecimal(shortfall.balance))} on ${format.date(shortfall.date)}`
  return mayGoBelowZero(account)
    ? `This takes ${account.accountNo} below zero, to ${lowest}.`
    : `A deposit can’t go below zero, and this would leave ${lowest}.`
}

/** What the office must agree to before the change is sent, if anything. */
export async function shortfallToAgree(change: Change, format: Formats): Promise<string | null> {
  if (!mayGoBelowZero(change.account) || !canLower(change)) return null
  return shortfallOf(change, await readOutlook(placeOf(change)), format)
}

export async function isAgreed(change: Change, format: Formats): Promise<boolean> {
  const message = await shortfallToAgree(change, format)
  return !message || confirm({ title: 'Go below zero?', message, confirmLabel: 'Go below zero' })
}
