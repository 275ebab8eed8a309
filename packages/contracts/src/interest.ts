import { interestMethods, roundings } from '@coop/domain'
import { z } from 'zod'
import { batchOptionsSchema, batchSchema, batchTotalSchema } from './batches'
import { defineEndpoints } from './endpoint'
import { choice, clearable, dateField, idField, monthField, rateField } from './fields'
import { reasonField } from './ledger'
import { pageOf, pageQuerySchema } from './paging'
import { dateValue, moneyValue } from './records/values'
import { dayField } from './schemes'

export const runCategories = ['interest', 'dividend'] as const
export type RunCategory = (typeof runCategories)[number]

/** The total of the preview that the office saw. If the books now give another, nothing is posted. */
const expectedTotal = moneyValue.optional()

/** A term that is left out is the scheme's. */
export const newRunSchema = z.object({
  schemeId: idField,
  category: choice(runCategories),
  fromMonth: monthField,
  toMonth: monthField,
  date: dateField,
  ratePercent: clearable(rateField),
  method: choice(interestMethods).nullish(),
  day: dayField.nullish(),
  roundTo: choice(roundings).optional(),
  payToSchemeId: idField.nullish(),
  expectedTotal,
})
export type NewRun = z.infer<typeof newRunSchema>

const recalculationSchema = z.object({ date: dateField, expectedTotal })
export type Recalculation = z.infer<typeof recalculationSchema>

const runLineSchema = z.object({
  accountId: z.string(),
  accountNo: z.string(),
  memberName: z.string(),
  amount: moneyValue,
  /** Anything unusual: an own rate, a late opening balance, or why the account is skipped. */
  note: z.string().nullable(),
})
export type RunLine = z.infer<typeof runLineSchema>

const termsSchema = z.object({
  schemeId: z.string(),
  category: z.enum(runCategories),
  fromMonth: z.string(),
  toMonth: z.string(),
  date: dateValue,
  ratePercent: z.string(),
  method: z.enum(interestMethods),
  day: z.int().nullable(),
  roundTo: z.enum(roundings),
  payToSchemeId: z.string().nullable(),
})

const runOutcomeSchema = termsSchema.extend({
  /** Null in the preview of a new run. */
  id: z.string().nullable(),
  /** What this step posts. For a recalculation or an undo it may be below zero. */
  total: moneyValue,
  totals: z.array(batchTotalSchema),
  /** Every account's figure, in a preview. Empty otherwise. */
  lines: z.array(runLineSchema),
  /** Accounts that would have had a figure, and are left out. */
  skipped: z.array(runLineSchema),
})
export type RunOutcome = z.infer<typeof runOutcomeSchema>

const interestRunSchema = termsSchema.extend({
  id: z.string(),
  /** With every recalculation since. */
  total: moneyValue,
  batch: batchSchema,
})
export type InterestRun = z.infer<typeof interestRunSchema>

const runEntrySchema = runLineSchema.extend({ transactionId: z.string() })
export type RunEntry = z.infer<typeof runEntrySchema>

/** A run's method, a deposit's term of either kind, or a month of a loan. */
const workingBases = [...interestMethods, 'single_deposit', 'monthly_deposit', 'loan'] as const
export type WorkingBasis = (typeof workingBases)[number]

const workingSchema = z.object({
  basis: z.enum(workingBases),
  day: z.int().nullable(),
  ratePercent: z.string(),
  roundTo: z.enum(roundings),
  /** The account that earned it, which may not be the one that was paid. */
  accountNo: z.string(),
  months: z.array(z.object({ month: z.string(), balance: moneyValue, interest: moneyValue })),
  /** The sum of the months. */
  total: moneyValue,
  /** What had been paid for these months before, which the entry leaves out. */
  paidBefore: moneyValue,
})
export type EntryWorking = z.infer<typeof workingSchema>

const step = {
  method: 'POST',
  access: 'admin',
  query: batchOptionsSchema,
  reply: runOutcomeSchema,
} as const

const paidElsewhereSchema = z.object({
  transactionId: z.string(),
  /** The account that was paid. */
  accountId: z.string(),
  accountNo: z.string(),
  category: z.enum(runCategories),
  date: dateValue,
  /** Below zero where a recalculation took some back. */
  amount: moneyValue,
})
export type PaidElsewhere = z.infer<typeof paidElsewhereSchema>

export const interestEndpoints = defineEndpoints({
  run: {
    ...step,
    path: '/admin/interest-runs',
    summary:
      "Credit a scheme's interest or dividend for whole months; with dryRun, a preview (200)",
    body: newRunSchema,
    status: 201,
  },
  recalculate: {
    ...step,
    path: '/admin/interest-runs/:id/recalculate',
    summary: 'Post what later corrections have changed in a run, as differences',
    body: recalculationSchema,
  },
  undo: {
    ...step,
    path: '/admin/interest-runs/:id/undo',
    summary: "Delete all of a run's entries, so that its months can be paid again",
    query: batchOptionsSchema.extend({ reason: reasonField }),
  },
  list: {
    method: 'GET',
    path: '/admin/interest-runs',
    summary: 'Interest and dividend runs, newest first',
    access: 'admin',
    query: pageQuerySchema,
    reply: pageOf(interestRunSchema),
  },
  get: {
    method: 'GET',
    path: '/admin/interest-runs/:id',
    summary: 'One run',
    access: 'admin',
    reply: interestRunSchema,
  },
  entries: {
    method: 'GET',
    path: '/admin/interest-runs/:id/entries',
    summary: 'What a run posted, account by account, with its recalculations last',
    access: 'admin',
    query: pageQuerySchema,
    reply: pageOf(runEntrySchema),
  },
  paidElsewhere: {
    method: 'GET',
    path: '/accounts/:id/paid-elsewhere',
    summary: 'The last five dividends or interest entries that it earned for another account',
    access: 'member',
    reply: z.object({ items: z.array(paidElsewhereSchema) }),
  },
  working: {
    method: 'GET',
    path: '/transactions/:id/working',
    summary:
      'How an interest or dividend entry was worked out; null if the office typed the figure',
    access: 'member',
    reply: z.object({ working: workingSchema.nullable() }),
  },
})
