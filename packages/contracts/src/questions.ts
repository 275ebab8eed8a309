import { z } from 'zod'

export const rowErrorSchema = z.object({
  line: z.int(),
  column: z.string().nullable(),
  message: z.string(),
})
export type RowError = z.infer<typeof rowErrorSchema>

/** The one answer to a yes-or-no question. Not to give it is to say no. */
export const YES = 'yes'

/** Something that a step will not do, or cannot read, without the office's word. */
export const questionSchema = z.object({
  /** Changes whenever what is asked about changes, so an answer covers only what was shown. */
  id: z.string(),
  /** What kind of question it is, such as `already_there`. */
  topic: z.string(),
  message: z.string(),
  /** The first of the lines that it is about. */
  rows: z.array(rowErrorSchema),
  /** Null for a yes-or-no question. */
  choices: z.array(z.object({ value: z.string(), label: z.string() })).nullable(),
  /** What this request answered, if it did. */
  answer: z.string().nullable(),
})
export type Question = z.infer<typeof questionSchema>

/** The chosen value for each question's id. */
export type Answers = Record<string, string>

const ANSWERS_MESSAGE = 'Give answers as id:value, separated by commas'

/** In a query string: `answers=ID:VALUE,ID:VALUE`. */
export const answersField = z
  .string(ANSWERS_MESSAGE)
  .regex(/^([^:,]+:[^:,]+(,[^:,]+:[^:,]+)*)?$/, ANSWERS_MESSAGE)
  .optional()

export function writeAnswers(answers: Answers): string | undefined {
  const pairs = Object.entries(answers).map((pair) => pair.join(':'))
  return pairs.join(',') || undefined
}

export function readAnswers(text: string | undefined): Answers {
  const pairs = text ? text.split(',') : []
  return Object.fromEntries(pairs.map((pair) => pair.split(':') as [string, string]))
}
