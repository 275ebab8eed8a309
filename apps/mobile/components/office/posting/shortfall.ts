import { amountField, type Account, type Transaction } from '@coop/contracts'
import {
  forecast,
  signedAmount,
  toDecimal,
  toMinor,
  type CalendarDate,
  type Movement,
  type Outlook,
} from '@coop/domain'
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

export function shortfallOf(change: Change, outlook: Outlook, format: Formats): string | null {
  const { account, date, row } = change
  const { shortfall } = forecast(outlook, row && { ...row, date })
  if (!shortfall || !canLower(change)) return null
  const lowest = `${format.money(toDecimal(shortfall.balance))} on ${format.date(shortfall.date)}`
  return account.type === 'deposit'
    ? `A deposit can’t go below zero, and this would leave ${lowest}.`
    : `This takes ${account.accountNo} below zero, to ${lowest}.`
}

/** What the office must agree to first. The server itself refuses a deposit's overdraft. */
export async function shortfallToAgree(change: Change, format: Formats): Promise<string | null> {
  if (change.account.type === 'deposit' || !canLower(change)) return null
  return shortfallOf(change, await readOutlook(placeOf(change)), format)
}
