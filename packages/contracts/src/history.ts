import { categories, movementCategories, transactionKinds } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, dateRangeFields, datesInOrder, searchField } from './fields'
import { correctionSchema } from './ledger'
import { pageOf, pageQuerySchema } from './paging'
import { heldAccountSchema } from './records/account'
import { transactionSchema } from './records/transaction'
import { dateValue, moneyValue } from './records/values'

export const dateRangeSchema = z.object(dateRangeFields).check(datesInOrder)

const historyQuerySchema = pageQuerySchema
  .extend({
    ...dateRangeFields,
    kind: choice(transactionKinds).optional(),
    category: choice(categories).optional(),
    q: searchField,
  })
  .check(datesInOrder)
export type HistoryQuery = z.output<typeof historyQuerySchema>
export type HistoryFilter = Pick<HistoryQuery, 'from' | 'to' | 'kind' | 'category' | 'q'>

/** The account's revision that a reply was read at. Replies with the same one agree. */
const revision = z.int()

const historyPageSchema = pageOf(transactionSchema).extend({ revision })
export type HistoryPage = z.infer<typeof historyPageSchema>

const periodTotalsSchema = z.object({
  /** An opening entry in the period is counted here, and never as money in or out. */
  opening: moneyValue,
  credits: moneyValue,
  debits: moneyValue,
  /** Each category's credits less its debits. With `opening`, they add up to `closing`. */
  byCategory: z.record(z.enum(movementCategories), moneyValue),
  closing: moneyValue,
})
export type PeriodTotals = z.infer<typeof periodTotalsSchema>

const datedBalance = z.object({ date: dateValue, balance: moneyValue })

const summarySchema = periodTotalsSchema.extend({
  /** Set where the period asked for begins before the opening balance, and so starts on this day. */
  startsOn: dateValue.nullable(),
  /** The balance at the end of evenly spaced days, oldest first. */
  points: z.array(datedBalance),
  /** The highest balance after one point and up to the next, where it is above them both. */
  peaks: z.array(datedBalance),
  revision,
})
export type Summary = z.infer<typeof summarySchema>

const recentHistorySchema = pageOf(transactionSchema).extend({
  account: heldAccountSchema,
  /** For all time. */
  summary: summarySchema,
  hasCorrections: z.boolean(),
})
export type RecentHistory = z.infer<typeof recentHistorySchema>

const transactionDetailSchema = transactionSchema.extend({
  balanceBefore: moneyValue,
  /** Null once that administrator has been deleted. */
  postedByName: z.string().nullable(),
  account: heldAccountSchema,
  /** Where a transfer's other entry is, if the caller may see that account. */
  pairedAccount: z
    .object({ id: z.string(), schemeName: z.string(), accountNo: z.string() })
    .nullable(),
  /** Newest first. */
  corrections: z.array(correctionSchema),
})
export type TransactionDetail = z.infer<typeof transactionDetailSchema>

export const historyEndpoints = defineEndpoints({
  transactions: {
    method: 'GET',
    path: '/accounts/:id/transactions',
    summary: "An account's transactions, newest first, with true balances under any filter",
    access: 'member',
    query: historyQuerySchema,
    reply: historyPageSchema,
  },
  summary: {
    method: 'GET',
    path: '/accounts/:id/summary',
    summary: "A period's opening, money in, money out and closing, and the chart's points",
    access: 'member',
    query: dateRangeSchema,
    reply: summarySchema,
  },
  recent: {
    method: 'GET',
    path: '/accounts/:id/recent',
    summary: 'An account, its all-time summary and its newest transactions, all of one moment',
    access: 'member',
    reply: recentHistorySchema,
  },
  transaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'A transaction with its balance before and after, who posted it, and its corrections',
    access: 'member',
    reply: transactionDetailSchema,
  },
})
