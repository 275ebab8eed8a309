import { transactionKinds } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import {
  amountField,
  choice,
  clearable,
  dateField,
  dateValue,
  idField,
  instantValue,
  line,
  moneyValue,
  versionField,
} from './fields'
import { pageOf, pageQuerySchema } from './paging'

/** What an administrator enters, and what a correction keeps the old and new values of. */
export const entrySchema = z.object({
  date: dateValue,
  kind: z.enum(transactionKinds),
  amount: moneyValue,
  reference: z.string().nullable(),
  description: z.string().nullable(),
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
})
export type Transaction = z.infer<typeof transactionSchema>

export const correctionActions = ['edit', 'delete', 'undo_import'] as const

export const correctionSchema = z.object({
  id: z.string(),
  action: z.enum(correctionActions),
  /** These four are null for the `undo_import` that is about a whole file, not one of its rows. */
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  transactionId: z.string().nullable(),
  before: entrySchema.nullable(),
  after: entrySchema.nullable(),
  reason: z.string().nullable(),
  correctedBy: z.string(),
  correctedAt: instantValue,
})
export type Correction = z.infer<typeof correctionSchema>

export const newTransactionSchema = z.object({
  date: dateField,
  kind: choice(transactionKinds),
  amount: amountField,
  reference: clearable(line('Reference', 80)),
  description: clearable(line('Description', 200)),
})
export type NewTransaction = z.infer<typeof newTransactionSchema>

export const reasonField = clearable(line('Reason', 200))

export const transactionChangesSchema = newTransactionSchema
  .partial()
  .extend({ version: versionField, reason: reasonField })
export type TransactionChanges = z.infer<typeof transactionChangesSchema>

export const transactionRemovalSchema = z.object({
  version: z.coerce
    .number<number>('Give the version that this change started from')
    .pipe(versionField),
  reason: reasonField,
})
export type TransactionRemoval = z.infer<typeof transactionRemovalSchema>

export const outlookQuerySchema = z.object({
  date: dateField,
  /** The transaction that is being edited or deleted. */
  replacing: idField.optional(),
})
export type OutlookQuery = z.infer<typeof outlookQuerySchema>

const datedBalanceSchema = z.object({ date: dateValue, balance: moneyValue })

export const outlookSchema = z.object({
  balance: moneyValue,
  before: moneyValue,
  lowestPassed: datedBalanceSchema.nullable(),
  lowestLater: datedBalanceSchema.nullable(),
})

export const ledgerEndpoints = defineEndpoints({
  outlook: {
    method: 'GET',
    path: '/admin/accounts/:id/outlook',
    summary: 'The balances around a date, from which a form works out what a posting would do',
    access: 'admin',
    query: outlookQuerySchema,
    reply: outlookSchema,
  },
  post: {
    method: 'POST',
    path: '/admin/accounts/:id/transactions',
    summary: 'Post a transaction, on any date from the opening date to today',
    access: 'admin',
    idempotent: true,
    body: newTransactionSchema,
    reply: transactionSchema,
    status: 201,
  },
  edit: {
    method: 'PATCH',
    path: '/admin/transactions/:id',
    summary: 'Correct a transaction, recomputing later balances',
    access: 'admin',
    body: transactionChangesSchema,
    reply: transactionSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/transactions/:id',
    summary: 'Delete a transaction, recomputing later balances',
    access: 'admin',
    query: transactionRemovalSchema,
  },
  accountCorrections: {
    method: 'GET',
    path: '/accounts/:id/corrections',
    summary: "An account's edits and deletions, newest first",
    access: 'member',
    query: pageQuerySchema,
    reply: pageOf(correctionSchema),
  },
  correction: {
    method: 'GET',
    path: '/admin/corrections/:id',
    summary: 'One correction',
    access: 'admin',
    reply: correctionSchema,
  },
  societyCorrections: {
    method: 'GET',
    path: '/admin/corrections',
    summary: "The society's edits, deletions and undone imports, newest first",
    access: 'admin',
    query: pageQuerySchema,
    reply: pageOf(correctionSchema),
  },
})
