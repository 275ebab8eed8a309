import type { UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { newTransactionSchema, reasonField, type Transaction } from '@coop/contracts'
import { chosenCategories, toMinor, type CalendarDate } from '@coop/domain'
import { changedFields } from '@/lib/changedFields'
import type { Formats } from '@/lib/format'

export const entryFormSchema = newTransactionSchema.extend({ reason: reasonField })

export type EntryInput = z.input<typeof entryFormSchema>
export type EntryValues = z.output<typeof entryFormSchema>
export type EntryFormState = UseFormReturn<EntryInput, unknown, EntryValues>

export function blankEntry(date: CalendarDate): EntryInput {
  const texts = { amount: '', reference: '', description: '', reason: '' }
  return { date, kind: 'credit', category: 'payment', ...texts }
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
