import { accountStatuses, accountTypes, repayments } from '@coop/domain'
import { z } from 'zod'
import { standingSchema } from './standing'
import { dateValue, moneyValue } from './values'

const accountFactsSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  accountNo: z.string(),
  schemeId: z.string(),
  schemeName: z.string(),
  type: z.enum(accountTypes),
  openedOn: dateValue,
  /** The date of its opening balance. Earlier rows are refused: it already counts them. */
  balanceDate: dateValue.nullable(),
  status: z.enum(accountStatuses),
  balance: moneyValue,
  /** Rises with every change to the account or its transactions. */
  revision: z.int(),
  /** The terms in force: the account's own, or else its scheme's. */
  monthlyAmount: moneyValue.nullable(),
  ratePercent: z.string().nullable(),
  /** Those that were set on the account itself. */
  ownMonthlyAmount: moneyValue.nullable(),
  ownRatePercent: z.string().nullable(),
  /** The first salary month in which it is due. */
  firstMonth: z.string().nullable(),
  termMonths: z.int().nullable(),
  /** For a deposit with a term. Each is worked out, unless the office has typed its own. */
  maturesOn: dateValue.nullable(),
  maturityValue: moneyValue.nullable(),
  ownMaturesOn: dateValue.nullable(),
  ownMaturityValue: moneyValue.nullable(),
  /** A loan's terms. */
  principal: moneyValue.nullable(),
  instalments: z.int().nullable(),
  repayment: z.enum(repayments).nullable(),
})
export type AccountFacts = z.infer<typeof accountFactsSchema>

export const accountSchema = accountFactsSchema.extend(standingSchema.shape)
export type Account = z.infer<typeof accountSchema>

export const heldAccountSchema = accountSchema.extend({
  memberName: z.string(),
  membershipNo: z.string(),
})
export type HeldAccount = z.infer<typeof heldAccountSchema>
export type HeldAccountFacts = Omit<HeldAccount, keyof typeof standingSchema.shape>
