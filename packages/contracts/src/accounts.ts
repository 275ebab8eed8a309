import { accountStatuses, accountTypes, repayments } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import {
  amountField,
  amountOrZeroField,
  choice,
  clearable,
  countField,
  dateField,
  idField,
  line,
  monthField,
  rateField,
  searchField,
  seenField,
} from './fields'
import { pageOf, pageQuerySchema } from './paging'
import { accountSchema, heldAccountSchema, type AccountFacts } from './records/account'
import { schemeNameField } from './schemes'

/** An edit sets the account's own terms, and not those that it takes from its scheme. */
export function withOwnTerms<Shown extends AccountFacts>(account: Shown): Shown {
  return {
    ...account,
    monthlyAmount: account.ownMonthlyAmount,
    ratePercent: account.ownRatePercent,
    maturesOn: account.ownMaturesOn,
    maturityValue: account.ownMaturityValue,
  }
}

export const accountNoField = line('Account number', 40)

const MAX_MONTHS = 600

export const termMonthsField = countField('The term in months', MAX_MONTHS)

export const newAccountSchema = z.object({
  memberId: idField,
  accountNo: accountNoField,
  /** Either this, or a name and a type, which find the scheme or make it. */
  schemeId: idField.optional(),
  schemeName: schemeNameField.optional(),
  type: choice(accountTypes).optional(),
  openedOn: dateField,
  /** For a loan from older books, whose principal and instalments are what remained that day. */
  balanceDate: clearable(dateField),
  /** Zero says that this account pays nothing monthly, though its scheme does. */
  monthlyAmount: clearable(amountOrZeroField),
  firstMonth: clearable(monthField),
  ratePercent: clearable(rateField),
  termMonths: termMonthsField.nullish(),
  maturesOn: clearable(dateField),
  maturityValue: clearable(amountField),
  principal: clearable(amountField),
  instalments: countField('The number of instalments', MAX_MONTHS).nullish(),
  repayment: choice(repayments).nullish(),
  /** The approved application that this loan is opened for. Each has one loan. */
  applicationId: idField.optional(),
})
export type NewAccount = z.infer<typeof newAccountSchema>

export const accountChangesSchema = newAccountSchema
  .omit({ applicationId: true })
  .extend({ status: choice(accountStatuses), seen: seenField })
  .partial()
export type AccountChanges = z.infer<typeof accountChangesSchema>

const accountSearchSchema = pageQuerySchema.extend({
  q: searchField,
  status: choice(accountStatuses).optional(),
  memberId: idField.optional(),
  schemeId: idField.optional(),
})
export type AccountSearch = z.infer<typeof accountSearchSchema>

export const accountEndpoints = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/accounts',
    summary: "The caller's own accounts, oldest first",
    access: 'member',
    query: pageQuerySchema,
    reply: pageOf(accountSchema),
  },
  get: {
    method: 'GET',
    path: '/accounts/:id',
    summary: "One of the caller's accounts; for an administrator, any in the society",
    access: 'member',
    reply: heldAccountSchema,
  },
  search: {
    method: 'GET',
    path: '/admin/accounts',
    summary: "Find accounts by number, scheme, or the holder's name or number",
    access: 'admin',
    query: accountSearchSchema,
    reply: pageOf(heldAccountSchema),
  },
  create: {
    method: 'POST',
    path: '/admin/accounts',
    summary: 'Open an account',
    access: 'admin',
    idempotent: true,
    body: newAccountSchema,
    reply: heldAccountSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/accounts/:id',
    summary: 'Edit, close or reopen an account',
    access: 'admin',
    body: accountChangesSchema,
    reply: heldAccountSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/accounts/:id',
    summary: 'Delete an account that has no transactions',
    access: 'admin',
  },
})
