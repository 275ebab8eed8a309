import { z } from 'zod'
import { accountNoField, termMonthsField } from './accounts'
import { defineEndpoints } from './endpoint'
import { amountOrZeroField, clearable, dateField, idField, rateField } from './fields'
import { newTransactionSchema } from './ledger'
import { pageOf, pageQuerySchema } from './paging'
import { heldAccountSchema } from './records/account'
import { moneyValue } from './records/values'

/** Why the interest cannot be worked out, and must be typed. */
const typedInterestReasons = ['early', 'behind', 'no_rate', 'taken_out', 'added_to'] as const
export type TypedInterestReason = (typeof typedInterestReasons)[number]

const payoutPreviewSchema = z.object({
  balance: moneyValue,
  paidIn: moneyValue,
  interestCredited: moneyValue,
  /** The interest still to credit, or null with the reason. */
  interest: moneyValue.nullable(),
  mustTypeBecause: z.enum(typedInterestReasons).nullable(),
})
export type PayoutPreview = z.infer<typeof payoutPreviewSchema>

const closingSchema = z.object({
  date: dateField,
  /** If left out, the preview's figure. */
  interest: amountOrZeroField.optional(),
})

export const payoutSchema = closingSchema.extend({
  /** Without it, the money is paid out of the society. */
  toAccountId: idField.nullish(),
  reference: newTransactionSchema.shape.reference,
})
export type Payout = z.infer<typeof payoutSchema>

export const renewalSchema = closingSchema.extend({
  accountNo: accountNoField,
  termMonths: termMonthsField,
  /** By default the same scheme, at its rate today. */
  schemeId: idField.optional(),
  ratePercent: clearable(rateField),
})
export type Renewal = z.infer<typeof renewalSchema>

const maturingQuerySchema = pageQuerySchema.extend({ by: dateField.optional() })
export type MaturingQuery = z.output<typeof maturingQuerySchema>

/** `count` covers every page. */
const maturingPageSchema = pageOf(heldAccountSchema).extend({ count: z.int() })
export type MaturingPage = z.infer<typeof maturingPageSchema>

export const depositEndpoints = defineEndpoints({
  maturing: {
    method: 'GET',
    path: '/admin/deposits/maturing',
    summary: 'Open deposits that mature by a date, soonest first; by default within 60 days',
    access: 'admin',
    query: maturingQuerySchema,
    reply: maturingPageSchema,
  },
  payoutPreview: {
    method: 'GET',
    path: '/admin/accounts/:id/payout',
    summary: 'What a deposit holds, and the interest that paying it out on a date would credit',
    access: 'admin',
    query: z.object({ date: dateField }),
    reply: payoutPreviewSchema,
  },
  payOut: {
    method: 'POST',
    path: '/admin/accounts/:id/payout',
    summary: "Credit a deposit's interest, move or pay out its balance, and close it",
    access: 'admin',
    idempotent: true,
    body: payoutSchema,
    reply: heldAccountSchema,
  },
  renew: {
    method: 'POST',
    path: '/admin/accounts/:id/renewal',
    summary: "Credit a deposit's interest, close it, and open a new term with its balance",
    access: 'admin',
    idempotent: true,
    body: renewalSchema,
    reply: heldAccountSchema,
    status: 201,
  },
})
