import { paymentStatuses } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { dateValue, moneyValue } from './fields'
import { pageOf, pageQuerySchema } from './paging'

export const paymentSchema = z.object({
  /** The salary month, which may be earlier than the month of `creditedOn`. */
  month: z.string(),
  /** The three amounts are null where no sheet has a row. `money_in` has `recovered` alone. */
  due: moneyValue.nullable(),
  recovered: moneyValue.nullable(),
  outstanding: moneyValue.nullable(),
  status: z.enum(paymentStatuses),
  /** The credit behind the month. For `money_in`, only where there was exactly one. */
  transactionId: z.string().nullable(),
  creditedOn: dateValue.nullable(),
})
export type Payment = z.infer<typeof paymentSchema>

export const paymentPageSchema = pageOf(paymentSchema).extend({
  /** The account's revision that the page was read at. */
  revision: z.int(),
})
export type PaymentPage = z.infer<typeof paymentPageSchema>

export const paymentEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/accounts/:id/payments',
    summary: "An account's payments by month, newest first",
    access: 'member',
    query: pageQuerySchema,
    reply: paymentPageSchema,
  },
})
