import { transactionKinds } from '@coop/domain'
import { z } from 'zod'
import { batchOptionsSchema } from './batches'
import { defineEndpoints, type Endpoint } from './endpoint'
import { choice } from './fields'
import { signedLinkSchema } from './files'
import { pageOf, pageQuerySchema } from './paging'
import { questionSchema } from './questions'
import { dateValue, instantValue, moneyValue } from './records/values'
import { fileOptionsSchema } from './spreadsheets'

export const importKinds = ['members', 'accounts', 'transactions'] as const
export type ImportKind = (typeof importKinds)[number]

/** The control totals: what to compare with the society's own books. */
const importTotalsSchema = z.object({
  rowCount: z.int(),
  /** How many members the accounts belong to, or how many accounts the transactions go to. */
  holders: z.int(),
  credits: moneyValue,
  debits: moneyValue,
  from: dateValue.nullable(),
  to: dateValue.nullable(),
  /** Opening balances, by scheme. That of a loan scheme is below zero, and `isOwed`. */
  schemes: z.array(
    z.object({
      name: z.string(),
      accounts: z.int(),
      balance: moneyValue,
      isOwed: z.boolean().optional(),
    })
  ),
})
export type ImportTotals = z.infer<typeof importTotalsSchema>

const sampleRowSchema = z.object({
  line: z.int(),
  title: z.string(),
  /** Any date in it has its month as a word. */
  detail: z.string(),
  kind: z.enum(transactionKinds).nullable(),
  amount: moneyValue.nullable(),
})
export type SampleRow = z.infer<typeof sampleRowSchema>

const fileSchema = importTotalsSchema.extend({ kind: z.enum(importKinds), fileName: z.string() })

const importOutcomeSchema = fileSchema.extend({
  /** Null in a preview. */
  id: z.string().nullable(),
  sample: z.array(sampleRowSchema),
  notes: z.array(z.string()),
  /** How many rows seem to be there already. `questions` asks what to do with them. */
  matches: z.int(),
  warning: z.string().nullable(),
  questions: z.array(questionSchema),
})
export type ImportOutcome = z.infer<typeof importOutcomeSchema>

const pastImportSchema = fileSchema.extend({
  id: z.string(),
  importedBy: z.string(),
  importedAt: instantValue,
  undoneBy: z.string().nullable(),
  undoneAt: instantValue.nullable(),
})
export type PastImport = z.infer<typeof pastImportSchema>

export const importOptionsSchema = batchOptionsSchema.extend(fileOptionsSchema.shape)
export type ImportOptions = z.infer<typeof importOptionsSchema>

/** Rows done of all. Each stage counts from nothing again. */
const importProgressSchema = z.object({
  stage: z.enum(['reading', 'checking', 'saving']),
  done: z.int(),
  total: z.int(),
})
export type ImportProgress = z.infer<typeof importProgressSchema>

/** Codes that were made together. That of a member import has the import's id. */
const codeBatchSchema = z.object({
  id: z.string(),
  members: z.int(),
  madeAt: instantValue,
  availableUntil: instantValue,
})
export type CodeBatch = z.infer<typeof codeBatchSchema>

const codeBatchesSchema = z.object({
  pendingMembers: z.int(),
  /** Those that can still be downloaded, newest first. */
  batches: z.array(codeBatchSchema),
})
export type CodeBatches = z.infer<typeof codeBatchesSchema>

const upload = {
  method: 'POST',
  access: 'admin',
  upload: true,
  query: importOptionsSchema,
  reply: importOutcomeSchema,
  status: 201,
} as const satisfies Partial<Endpoint>

export const importEndpoints = defineEndpoints({
  members: {
    ...upload,
    path: '/admin/imports/members',
    summary:
      'Import members, or a register with a column for each scheme; with dryRun, a preview (200)',
  },
  accounts: {
    ...upload,
    path: '/admin/imports/accounts',
    summary: 'Import accounts with opening balances, all or none; with dryRun, a preview (200)',
  },
  transactions: {
    ...upload,
    path: '/admin/imports/transactions',
    summary: 'Import transactions, all or none; with dryRun, a preview (200)',
  },
  progress: {
    method: 'GET',
    path: '/admin/imports/progress',
    summary: "How far this session's import is; null if this server is counting none",
    access: 'admin',
    reply: z.object({ progress: importProgressSchema.nullable() }),
  },
  templateLink: {
    method: 'GET',
    path: '/admin/imports/template/link',
    summary: 'A link to a CSV with the headings of one kind of import',
    access: 'admin',
    query: z.object({ kind: choice(importKinds) }),
    reply: signedLinkSchema,
  },
  list: {
    method: 'GET',
    path: '/admin/imports',
    summary: 'Past imports, newest first',
    access: 'admin',
    query: pageQuerySchema,
    reply: pageOf(pastImportSchema),
  },
  get: {
    method: 'GET',
    path: '/admin/imports/:id',
    summary: 'One past import',
    access: 'admin',
    reply: pastImportSchema,
  },
  undo: {
    method: 'POST',
    path: '/admin/imports/:id/undo',
    summary: 'Take a whole import out again, unless its rows have been edited or built on',
    access: 'admin',
    reply: pastImportSchema,
  },
})

export const activationCodeEndpoints = defineEndpoints({
  batches: {
    method: 'GET',
    path: '/admin/activation-codes',
    summary: 'How many members are pending, and the codes that can still be downloaded',
    access: 'admin',
    reply: codeBatchesSchema,
  },
  reissue: {
    method: 'POST',
    path: '/admin/activation-codes',
    summary: "Replace every pending member's activation code",
    access: 'admin',
    reply: codeBatchSchema,
    status: 201,
  },
  link: {
    method: 'GET',
    path: '/admin/activation-codes/:id/link',
    summary: "A link to a batch's unused codes, as a CSV or as slips to print",
    access: 'admin',
    query: z.object({ format: choice(['csv', 'pdf']) }),
    reply: signedLinkSchema,
  },
})
