import { accountStatuses, accountTypes } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import {
  choice,
  clearable,
  dateField,
  dateValue,
  idField,
  line,
  moneyValue,
  searchField,
  seenField,
} from './fields'
import { pageOf, pageQuerySchema } from './paging'

export const accountSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  accountNo: z.string(),
  schemeName: z.string(),
  type: z.enum(accountTypes),
  openedOn: dateValue,
  /** The date of an imported opening balance. Earlier rows are refused: it already counts them. */
  balanceDate: dateValue.nullable(),
  status: z.enum(accountStatuses),
  balance: moneyValue,
  /** Rises with every change to the account or its transactions. */
  revision: z.int(),
})
export type Account = z.infer<typeof accountSchema>

export const heldAccountSchema = accountSchema.extend({
  memberName: z.string(),
  membershipNo: z.string(),
})
export type HeldAccount = z.infer<typeof heldAccountSchema>

export const accountNoField = line('Account number', 40)

export const newAccountSchema = z.object({
  memberId: idField,
  accountNo: accountNoField,
  schemeName: line('Scheme name', 80),
  type: choice(accountTypes),
  openedOn: dateField,
})
export type NewAccount = z.infer<typeof newAccountSchema>

export const accountChangesSchema = newAccountSchema
  .extend({ status: choice(accountStatuses), balanceDate: clearable(dateField), seen: seenField })
  .partial()
export type AccountChanges = z.infer<typeof accountChangesSchema>

export const accountSearchSchema = pageQuerySchema.extend({
  q: searchField,
  status: choice(accountStatuses).optional(),
  memberId: idField.optional(),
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
