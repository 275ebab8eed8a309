import { chosenCategories, transactionKinds } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import {
  amountField,
  choice,
  clearable,
  dateField,
  dateRangeFields,
  datesInOrder,
  flagField,
  idField,
  line,
  monthField,
  searchField,
  versionField,
} from './fields'
import { pageOf, pageQuerySchema } from './paging'
import { entrySchema, transactionSchema } from './records/transaction'
import { dateValue, instantValue, moneyValue } from './records/values'

const correctionActions = ['edit', 'delete', 'undo_import', 'undo_batch', 'unlock'] as const

export const correctionSchema = z.object({
  id: z.string(),
  action: z.enum(correctionActions),
  /** These are null for an `unlock`, and for an undo that is about a whole batch, not one row. */
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  transactionId: z.string().nullable(),
  memberName: z.string().nullable(),
  membershipNo: z.string().nullable(),
  before: entrySchema.nullable(),
  after: entrySchema.nullable(),
  reason: z.string().nullable(),
  correctedBy: z.string(),
  correctedAt: instantValue,
})
export type Correction = z.infer<typeof correctionSchema>

/** The dates are those on which the corrections were made. */
export const correctionFilterSchema = z
  .object({ ...dateRangeFields, q: searchField })
  .check(datesInOrder)
export type CorrectionFilter = z.infer<typeof correctionFilterSchema>

export const newTransactionSchema = z.object({
  date: dateField,
  kind: choice(transactionKinds),
  amount: amountField,
  reference: clearable(line('Reference', 80)),
  description: clearable(line('Description', 200)),
  /** By default a credit is a `payment` and a debit a `withdrawal`. */
  category: choice(chosenCategories).optional(),
  forMonth: clearable(monthField),
})
export type NewTransaction = z.infer<typeof newTransactionSchema>

const postingOptionsSchema = z.object({
  /** Answers `confirmation_required` if the account has an entry that looks the same. */
  askIfRepeated: flagField,
})

export const reasonField = clearable(line('Reason', 200))

export const transactionChangesSchema = newTransactionSchema
  .partial()
  .extend({ version: versionField, reason: reasonField })
export type TransactionChanges = z.infer<typeof transactionChangesSchema>

const transactionRemovalSchema = z.object({
  version: z.coerce
    .number<number>('Give the version that this change started from')
    .pipe(versionField),
  reason: reasonField,
})
export type TransactionRemoval = z.infer<typeof transactionRemovalSchema>

export const newTransferSchema = newTransactionSchema
  .pick({ date: true, amount: true, reference: true, description: true })
  .extend({ fromAccountId: idField, toAccountId: idField })
export type NewTransfer = z.infer<typeof newTransferSchema>

const transferSchema = z.object({ from: transactionSchema, to: transactionSchema })
export type Transfer = z.infer<typeof transferSchema>

export const newReversalSchema = z.object({ date: dateField, reason: line('Reason', 200) })
export type NewReversal = z.infer<typeof newReversalSchema>

export const lockSchema = z.object({
  /** Null takes the lock off. */
  through: dateField.nullable(),
  /** Needed to move the lock back. */
  reason: reasonField,
})
export type LockChange = z.infer<typeof lockSchema>

const outlookQuerySchema = z.object({
  date: dateField,
  /** The transaction that is being edited or deleted. */
  replacing: idField.optional(),
})
export type OutlookQuery = z.infer<typeof outlookQuerySchema>

const datedBalanceSchema = z.object({ date: dateValue, balance: moneyValue })

const outlookSchema = z.object({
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
    query: postingOptionsSchema,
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
  transfer: {
    method: 'POST',
    path: '/admin/transfers',
    summary: 'Move money between two accounts, as two linked entries',
    access: 'admin',
    idempotent: true,
    body: newTransferSchema,
    reply: transferSchema,
    status: 201,
  },
  reverse: {
    method: 'POST',
    path: '/admin/transactions/:id/reversal',
    summary: 'Post the linked opposite of an entry, or of both entries of a transfer',
    access: 'admin',
    idempotent: true,
    body: newReversalSchema,
    reply: transactionSchema,
    status: 201,
  },
  lock: {
    method: 'PUT',
    path: '/admin/lock',
    summary: 'Lock the books through a date, so that no entry up to it can change',
    access: 'admin',
    body: lockSchema,
    reply: z.object({ through: dateValue.nullable() }),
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
    query: pageQuerySchema.extend(correctionFilterSchema.shape).check(datesInOrder),
    reply: pageOf(correctionSchema),
  },
})
