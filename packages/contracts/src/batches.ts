import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { flagField } from './fields'
import { pageOf, pageQuerySchema } from './paging'
import { answersField } from './questions'
import { instantValue, moneyValue } from './records/values'

/** The query of every step that can be previewed. */
export const batchOptionsSchema = z.object({
  dryRun: flagField,
  /** Accepts every yes-or-no question. A choice must be given in `answers`. */
  confirm: flagField,
  answers: answersField,
})
export type BatchOptions = z.infer<typeof batchOptionsSchema>

/** What a batch posts to one scheme. Entries that it takes out count below zero. */
export const batchTotalSchema = z.object({
  schemeId: z.string(),
  schemeName: z.string(),
  entries: z.int(),
  credits: moneyValue,
  debits: moneyValue,
})
export type BatchTotal = z.infer<typeof batchTotalSchema>

const batchKinds = ['import', 'sheet', 'interest'] as const
export type BatchKind = (typeof batchKinds)[number]

export const batchSchema = z.object({
  id: z.string(),
  kind: z.enum(batchKinds),
  /** The import, sheet or interest run, through which it is undone. */
  sourceId: z.string(),
  title: z.string(),
  totals: z.array(batchTotalSchema),
  postedBy: z.string(),
  postedAt: instantValue,
  undoneBy: z.string().nullable(),
  undoneAt: instantValue.nullable(),
})
export type Batch = z.infer<typeof batchSchema>

export const batchEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/batches',
    summary: 'Imports, posted sheets and interest runs, newest first, with their totals by scheme',
    access: 'admin',
    query: pageQuerySchema,
    reply: pageOf(batchSchema),
  },
})
