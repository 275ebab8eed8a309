import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, dateRangeFields, datesInOrder, idField } from './fields'
import { signedLinkSchema } from './files'
import { dateRangeSchema } from './history'

export const statementFormats = ['pdf', 'csv'] as const
export type StatementFormat = (typeof statementFormats)[number]

export const statementQuerySchema = z
  .object({ ...dateRangeFields, format: choice(statementFormats).default('pdf') })
  .check(datesInOrder)
export type StatementQuery = z.output<typeof statementQuerySchema>

const yearStatementQuerySchema = z
  .object({ ...dateRangeFields, memberId: idField.optional() })
  .check(datesInOrder)
export type YearStatementQuery = z.output<typeof yearStatementQuerySchema>

/** In members. */
const yearProgressSchema = z.object({ done: z.int(), total: z.int() })
export type YearProgress = z.infer<typeof yearProgressSchema>

export const statementEndpoints = defineEndpoints({
  link: {
    method: 'GET',
    path: '/accounts/:id/statement/link',
    summary: "A 5-minute link to an account's statement for a period, as PDF or CSV",
    access: 'member',
    query: statementQuerySchema,
    reply: signedLinkSchema,
  },
  receiptLink: {
    method: 'GET',
    path: '/transactions/:id/receipt/link',
    summary: "A 5-minute link to a transaction's PDF receipt",
    access: 'member',
    reply: signedLinkSchema,
  },
  yearLink: {
    method: 'GET',
    path: '/year-statement/link',
    summary: "A 5-minute link to one PDF of all a member's accounts, with the interest certificate",
    access: 'member',
    query: yearStatementQuerySchema,
    reply: signedLinkSchema,
  },
  everyYearLink: {
    method: 'GET',
    path: '/admin/year-statements/link',
    summary: "A 5-minute link to one PDF with every member's statement of the year",
    access: 'admin',
    query: dateRangeSchema,
    reply: signedLinkSchema,
  },
  everyYearProgress: {
    method: 'GET',
    path: '/admin/year-statements/progress',
    summary: "How far this session's file of every member's statement has got, while it is made",
    access: 'admin',
    reply: z.object({ progress: yearProgressSchema.nullable() }),
  },
})
