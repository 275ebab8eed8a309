import type { UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { newTransactionSchema, reasonField, type Account, type Transaction } from '@coop/contracts'
import { chosenCategories, toMinor, type CalendarDate, type Month } from '@coop/domain'
import { changedFields } from '@/lib/changedFields'
import type { Formats } from '@/lib/format'

export const entryFormSchema = newTransactionSchema
  .extend({ reason: reasonField })
  // Only a payment is for a salary month, and the field is hidden for anything else.
  .transform((values) =>
    (values.category ?? 'payment') === 'payment' ? values : { ...values, forMonth: null }
  )

export type EntryInput = z.input<typeof entryFormSchema>
export type EntryValues = z.output<typeof entryFormSchema>
export type EntryFormState = UseFormReturn<EntryInput, unknown, EntryValues>

/** The salary month that a payment at the counter is for, unless the office chooses another. */
export function usualMonth({ behind, oldestShortMonth }: Account): Month | null {
  return behind !== null && toMinor(behind) > 0 ? oldestShortMonth : null
}

/** A `forMonth` of null stands for the account's usual month, and '' for none. */
export function blankEntry(date: CalendarDate): EntryInput {
  const texts = { amount: '', reference: '', description: '', reason: '' }
  return { date, kind: 'credit', category: 'payment', forMonth: null, ...texts }
}

export function entryFrom(row: Transaction): EntryInput {
  const { date, kind, amount } = row
  const texts = { reference: row.reference ?? '', description: row.description ?? '' }
  // A transfer and a reversal have no category to choose.
  const category = chosenCategories.find((each) => each === row.category)
  return { date, kind, amount, category, forMonth: row.forMonth ?? '', ...texts, reason: '' }
}

export function inWords({ kind, amount, date }: Transaction, format: Formats): string {
  return `${kind} of ${format.money(amount)} on ${format.date(date)}`
}

export function holds(row: Transaction, { amount, reason: _, ...rest }: EntryValues): boolean {
  return (
    toMinor(amount) === toMinor(row.amount) && Object.keys(changedFields(row, rest)).length === 0
  )
}
