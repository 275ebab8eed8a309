import { accountTypes } from '@coop/domain'
import { z } from 'zod'
import { accountSchema } from './accounts'
import { identitySchema } from './auth'
import { defineEndpoints } from './endpoint'
import { moneyValue } from './fields'
import { transactionSchema } from './ledger'
import { headlineSchema } from './news'

export const homeSchema = identitySchema.extend({
  /** Across active accounts, as are `totalsByType`. */
  total: moneyValue,
  totalsByType: z.record(z.enum(accountTypes), moneyValue),
  /** All of the member's accounts, closed ones too, oldest first. */
  accounts: z.array(accountSchema),
  /** The newest transactions across those accounts. */
  activity: z.array(transactionSchema),
  /** The latest three items. */
  news: z.array(headlineSchema),
})
export type Home = z.infer<typeof homeSchema>

export const homeEndpoints = defineEndpoints({
  get: {
    method: 'GET',
    path: '/home',
    summary: 'All that Home shows',
    access: 'member',
    reply: homeSchema,
  },
})
