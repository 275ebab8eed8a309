import { z } from 'zod'
import { moneyValue } from './values'

const deductionSchema = z.object({
  month: z.string(),
  /** All that will be asked for, the arrears and the interest included. */
  amount: moneyValue,
  arrears: moneyValue,
  interest: moneyValue,
  /** Whether it is on a prepared sheet. Otherwise it is what preparing would ask today. */
  isPrepared: z.boolean(),
})

const loanProgressSchema = z.object({
  /** How much of the principal is paid back. */
  repaid: moneyValue,
  instalmentsLeft: z.int(),
  /** The last month of its schedule. Null once it is paid off. */
  endsIn: z.string().nullable(),
  interestSoFar: moneyValue,
})

/** All null, but for an active account with a monthly amount and a loan with terms. */
export const standingSchema = z.object({
  /** Below zero the account is ahead. */
  behind: moneyValue.nullable(),
  oldestShortMonth: z.string().nullable(),
  nextDeduction: deductionSchema.nullable(),
  loanProgress: loanProgressSchema.nullable(),
})
export type AccountStanding = z.infer<typeof standingSchema>
