import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { pageOf, pageQuerySchema } from './paging'
import { activityEntrySchema } from './records/transaction'

const activityPageSchema = pageOf(activityEntrySchema).extend({
  /** The sum of the revisions of the member's accounts. */
  revision: z.int(),
})
export type ActivityPage = z.infer<typeof activityPageSchema>

export const activityEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/activity',
    summary: "The caller's transactions across accounts, latest posted or corrected first",
    access: 'member',
    // Its cursor holds a place in each account, and so is longer than other lists'.
    query: pageQuerySchema.extend({ cursor: z.string().max(12_000).optional() }),
    reply: activityPageSchema,
  },
  markSeen: {
    method: 'POST',
    path: '/activity/seen',
    summary: 'Mark them all as seen. Given the revision of a list, only if nothing has come since',
    access: 'member',
    query: z.object({ revision: z.coerce.number<number>().int().optional() }),
  },
})
