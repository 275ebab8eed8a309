import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, dateRangeFields, datesInOrder } from './fields'
import { signedLinkSchema } from './files'

export const statementFormats = ['pdf', 'csv'] as const
export type StatementFormat = (typeof statementFormats)[number]

export const statementQuerySchema = z
  .object({ ...dateRangeFields, format: choice(statementFormats).default('pdf') })
  .check(datesInOrder)
export type StatementQuery = z.output<typeof statementQuerySchema>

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
})
