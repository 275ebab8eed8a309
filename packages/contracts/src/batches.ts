import { z } from 'zod'
import { flagField } from './fields'
import { answersField } from './questions'

/** The query of every step that can be previewed. */
export const batchOptionsSchema = z.object({
  dryRun: flagField,
  /** Accepts every yes-or-no question. A choice must be given in `answers`. */
  confirm: flagField,
  answers: answersField,
})
export type BatchOptions = z.infer<typeof batchOptionsSchema>
