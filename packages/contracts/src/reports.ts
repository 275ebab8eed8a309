import { accountTypes } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { dateField, dateRangeFields, datesInOrder } from './fields'
import { signedLinkSchema } from './files'
import { correctionFilterSchema } from './ledger'
import { moneyValue } from './records/values'

const schemeTotalSchema = z.object({
  schemeId: z.string(),
  schemeName: z.string(),
  type: z.enum(accountTypes),
  activeAccounts: z.int(),
  closedAccounts: z.int(),
  /** Includes whatever is left in closed accounts. */
  balance: moneyValue,
})
export type SchemeTotal = z.infer<typeof schemeTotalSchema>

const overviewSchema = z.object({
  /** Of savings. `owed` is what the loans owe, as a positive figure. */
  total: moneyValue,
  owed: moneyValue,
  schemes: z.array(schemeTotalSchema),
  pendingMembers: z.int(),
  applicationsToDecide: z.int(),
  sheetsToPost: z.int(),
  mail: z.enum(['working', 'not_set_up', 'failing']),
})
export type Overview = z.infer<typeof overviewSchema>

const balancesReportSchema = z.object({ date: dateField })
const transactionsReportSchema = z.object(dateRangeFields).check(datesInOrder)

export const reportEndpoints = defineEndpoints({
  overview: {
    method: 'GET',
    path: '/admin/overview',
    summary: 'Totals by scheme, and what is waiting for the office',
    access: 'admin',
    reply: overviewSchema,
  },
  balancesLink: {
    method: 'GET',
    path: '/admin/reports/balances/link',
    summary: "A link to a CSV of every account's balance at the end of a date",
    access: 'admin',
    query: balancesReportSchema,
    reply: signedLinkSchema,
  },
  correctionsLink: {
    method: 'GET',
    path: '/admin/reports/corrections/link',
    summary: "A link to a CSV of the society's corrections, newest first",
    access: 'admin',
    query: correctionFilterSchema,
    reply: signedLinkSchema,
  },
  transactionsLink: {
    method: 'GET',
    path: '/admin/reports/transactions/link',
    summary: 'A link to a CSV of every transaction in a period, account by account',
    access: 'admin',
    query: transactionsReportSchema,
    reply: signedLinkSchema,
  },
})
