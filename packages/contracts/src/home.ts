import { accountTypes } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { accountSchema } from './records/account'
import { headlineSchema } from './records/headline'
import { identitySchema } from './records/identity'
import { activityEntrySchema } from './records/transaction'
import { instantValue, moneyValue } from './records/values'

const unseenSchema = z.object({
  /** Entries posted or corrected since the member last looked, up to `limits.newEntriesCounted`. */
  count: z.int(),
  /** When that was. */
  since: instantValue.nullable(),
  /** By account id. An entry is new if its `changedIn` is greater. */
  seenRevisions: z.record(z.string(), z.int()),
})
export type Unseen = z.infer<typeof unseenSchema>

const earnedSchema = z.object({ interest: moneyValue, dividend: moneyValue })

const homeSchema = identitySchema.extend({
  /** Across active accounts, as are `owed` and `totalsByType`. It leaves loans out. */
  total: moneyValue,
  /** On loans, as a positive figure. */
  owed: moneyValue,
  /** On savings, in the financial year so far. */
  earnedThisYear: earnedSchema,
  /** The same for the financial year before it. */
  earnedLastYear: earnedSchema,
  totalsByType: z.record(z.enum(accountTypes).exclude(['loan']), moneyValue),
  /** All of the member's accounts, closed ones too, oldest first. */
  accounts: z.array(accountSchema),
  /** The transactions of those accounts that were posted or corrected last. */
  activity: z.array(activityEntrySchema),
  unseen: unseenSchema,
  /** The member's applications that wait for their answer. */
  waitingApplications: z.array(z.object({ id: z.string(), subject: z.string() })),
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
