import { paymentStatuses } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, idField } from './fields'
import { signedLinkSchema } from './files'
import { pageOf, pageQuerySchema } from './paging'
import { dateValue, moneyValue } from './records/values'

const paymentSchema = z.object({
  /** The salary month, which may be earlier than the month of `creditedOn`. */
  month: z.string(),
  /** Null, like `outstanding`, `arrears` and `interest`, where no sheet has a row. */
  due: moneyValue.nullable(),
  /** From the sheet and by hand together. For `money_in` with no row, the month's payments. */
  recovered: moneyValue.nullable(),
  /** Below zero it is an advance. Money that made up another month is none. */
  outstanding: moneyValue.nullable(),
  /** The parts of `due` that are earlier months' shortfalls, and a loan's interest. */
  arrears: moneyValue.nullable(),
  interest: moneyValue.nullable(),
  status: z.enum(paymentStatuses),
  /** What is still unpaid of the month's own amount. Null where the month does not count. */
  short: moneyValue.nullable(),
  /** The month in which it was made up. Null if it was the loan being paid off. */
  madeUpIn: z.string().nullable(),
  /** The other months that this month's money went to. */
  paidFor: z.array(z.string()),
  /** The part of `recovered` that was posted by hand for this month. */
  byHand: moneyValue,
  /** The part of `recovered` that went to savings, since it was more than the loan owed. */
  excess: moneyValue,
  /** Payments dated in the month, for no month, that `recovered` does not count. */
  otherIn: moneyValue,
  /** The sheet's credit was reversed, so it counts as nothing. */
  isReversed: z.boolean(),
  /** The opening balance counts this month, so it has no credit. With `money_in`, it may do. */
  isHistory: z.boolean(),
  /** The credit behind the month: the sheet's, or else the only one. */
  transactionId: z.string().nullable(),
  creditedOn: dateValue.nullable(),
})
export type Payment = z.infer<typeof paymentSchema>

const paymentPageSchema = pageOf(paymentSchema).extend({
  /** The account's revision that the page was read at. */
  revision: z.int(),
})
export type PaymentPage = z.infer<typeof paymentPageSchema>

const behindAccountSchema = z.object({
  accountId: z.string(),
  accountNo: z.string(),
  schemeName: z.string(),
  memberId: z.string(),
  membershipNo: z.string(),
  fullName: z.string(),
  behind: moneyValue,
  oldestShortMonth: z.string(),
  shortMonths: z.int(),
})
export type BehindAccount = z.infer<typeof behindAccountSchema>

const behindFilterSchema = z.object({
  /** The largest amount first, or the oldest short month. */
  order: choice(['amount', 'age']).default('amount'),
  schemeId: idField.optional(),
})
export type BehindFilter = z.output<typeof behindFilterSchema>

/** `count` and `total` cover every page. */
const behindPageSchema = pageOf(behindAccountSchema).extend({
  count: z.int(),
  total: moneyValue,
})
export type BehindPage = z.infer<typeof behindPageSchema>

export const paymentEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/accounts/:id/payments',
    summary: "An account's payments by month, newest first",
    access: 'member',
    query: pageQuerySchema,
    reply: paymentPageSchema,
  },
  behind: {
    method: 'GET',
    path: '/admin/behind',
    summary: 'The active accounts that are behind with their monthly payments',
    access: 'admin',
    query: pageQuerySchema.extend(behindFilterSchema.shape),
    reply: behindPageSchema,
  },
  behindLink: {
    method: 'GET',
    path: '/admin/behind/link',
    summary: 'A link to the list of accounts that are behind, as CSV',
    access: 'admin',
    query: behindFilterSchema,
    reply: signedLinkSchema,
  },
})
