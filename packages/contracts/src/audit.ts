import { accountTypes, books, categories, movementCategories, transactionKinds } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, dateField, dateRangeFields, datesInOrder, searchField } from './fields'
import { signedLinkSchema } from './files'
import { dateRangeSchema } from './history'
import { pageOf, pageQuerySchema } from './paging'
import { dateValue, moneyValue } from './records/values'
import { statementQuerySchema } from './statements'

/** In the ledger's signs: `opening` and each category's credits less debits add up to `closing`. */
const figuresSchema = z.object({
  opening: moneyValue,
  byCategory: z.record(z.enum(movementCategories), moneyValue),
  closing: moneyValue,
})

const schemeLineSchema = figuresSchema.extend({
  schemeId: z.string(),
  schemeName: z.string(),
  type: z.enum(accountTypes),
})
export type SchemeLine = z.infer<typeof schemeLineSchema>

const schemesReportSchema = z.object({
  items: z.array(schemeLineSchema),
  /** How many accounts' books start after the period does. Their earlier figures are not known. */
  laterStarts: z.int(),
})
export type SchemesReport = z.infer<typeof schemesReportSchema>

const memberLineSchema = figuresSchema.extend({
  memberId: z.string(),
  membershipNo: z.string(),
  fullName: z.string(),
})
export type MemberLine = z.infer<typeof memberLineSchema>

const membersReportQuerySchema = pageQuerySchema
  .extend({ ...dateRangeFields, book: choice(books).default('savings'), q: searchField })
  .check(datesInOrder)
export type MembersReportQuery = z.output<typeof membersReportQuerySchema>

const turnoverSchema = z.object({ debits: moneyValue, credits: moneyValue })

const bookDaySchema = z.object({
  date: dateValue,
  entries: z.int(),
  savings: turnoverSchema,
  loans: turnoverSchema,
})
export type BookDay = z.infer<typeof bookDaySchema>

const dayEntrySchema = z.object({
  id: z.string(),
  date: dateValue,
  accountId: z.string(),
  accountNo: z.string(),
  schemeName: z.string(),
  type: z.enum(accountTypes),
  memberId: z.string(),
  membershipNo: z.string(),
  fullName: z.string(),
  category: z.enum(categories),
  kind: z.enum(transactionKinds),
  amount: moneyValue,
  description: z.string().nullable(),
  reference: z.string().nullable(),
})
export type DayEntry = z.infer<typeof dayEntrySchema>

const dayEntriesQuerySchema = pageQuerySchema.extend({ date: dateField })
export type DayEntriesQuery = z.output<typeof dayEntriesQuerySchema>

const file = {
  method: 'GET',
  access: 'admin',
  query: statementQuerySchema,
  reply: signedLinkSchema,
} as const

export const auditEndpoints = defineEndpoints({
  schemes: {
    method: 'GET',
    path: '/admin/reports/schemes',
    summary: "Each scheme's opening, categories and closing for a period",
    access: 'admin',
    query: dateRangeSchema,
    reply: schemesReportSchema,
  },
  members: {
    method: 'GET',
    path: '/admin/reports/members',
    summary: "Each member's opening, categories and closing for a period, in savings or in loans",
    access: 'admin',
    query: membersReportQuerySchema,
    reply: pageOf(memberLineSchema),
  },
  dayBook: {
    method: 'GET',
    path: '/admin/reports/day-book',
    summary: "A period's days that have entries, oldest first, each with its debits and credits",
    access: 'admin',
    query: dateRangeSchema,
    reply: z.object({ items: z.array(bookDaySchema) }),
  },
  dayEntries: {
    method: 'GET',
    path: '/admin/reports/day-book/entries',
    summary: "One day's entries, by account number",
    access: 'admin',
    query: dayEntriesQuerySchema,
    reply: pageOf(dayEntrySchema),
  },
  schemesLink: {
    ...file,
    path: '/admin/reports/schemes/link',
    summary: "A link to a period's figures by scheme, as PDF or CSV",
  },
  membersLink: {
    ...file,
    path: '/admin/reports/members/link',
    summary: "A link to a period's figures by member, as PDF or CSV",
  },
  dayBookLink: {
    ...file,
    path: '/admin/reports/day-book/link',
    summary: "A link to a period's entries in date order, as PDF or CSV",
  },
})
