import { categories, transactionKinds } from '@coop/domain'
import { z } from 'zod'
import { dateValue, instantValue, moneyValue } from './values'

/** What an administrator enters, and what a correction keeps the old and new values of. */
export const entrySchema = z.object({
  date: dateValue,
  kind: z.enum(transactionKinds),
  amount: moneyValue,
  reference: z.string().nullable(),
  description: z.string().nullable(),
  category: z.enum(categories),
  /** The salary month that a payment is for. */
  forMonth: z.string().nullable(),
})
export type Entry = z.infer<typeof entrySchema>

export const transactionSchema = entrySchema.extend({
  id: z.string(),
  accountId: z.string(),
  balanceAfter: moneyValue,
  /** Starts at 1 and rises with each edit, so a row above 1 is shown as "Corrected". */
  version: z.int(),
  /** The recovery sheet that it came from, and through which it is changed. */
  sheetId: z.string().nullable(),
  /** The category that it is totalled under: its own or, for a reversal, its original's. */
  countsAs: z.enum(categories).exclude(['reversal']),
  /** The other entry of a transfer, or of a transfer's reversal. */
  pairedId: z.string().nullable(),
  reversesId: z.string().nullable(),
  reversedById: z.string().nullable(),
  postedAt: instantValue,
  /** When it was posted or last corrected. */
  changedAt: instantValue,
  /** The account's revision in which that happened. */
  changedIn: z.int(),
})
export type Transaction = z.infer<typeof transactionSchema>

export const activityEntrySchema = transactionSchema.extend({
  /** Posted or corrected since the member last looked. */
  isNew: z.boolean(),
})
export type ActivityEntry = z.infer<typeof activityEntrySchema>
