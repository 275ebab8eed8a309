import { accountTypes, interestMethods, roundings } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { amountField, choice, clearable, countField, line, rateField, seenField } from './fields'
import { moneyValue } from './records/values'

const schemeSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(accountTypes),
  /** With a membership number, it makes the number of a new account. */
  numberPrefix: z.string().nullable(),
  /** Whether every new member is given an account in it. */
  compulsory: z.boolean(),
  monthlyAmount: moneyValue.nullable(),
  ratePercent: z.string().nullable(),
  method: z.enum(interestMethods).nullable(),
  /** The day of the month that the method looks at. */
  day: z.int().nullable(),
  roundTo: z.enum(roundings),
  activeAccounts: z.int(),
  closedAccounts: z.int(),
  /** Includes whatever is left in closed accounts. */
  balance: moneyValue,
})
export type Scheme = z.infer<typeof schemeSchema>

export const schemeNameField = line('Scheme name', 80)
export const dayField = countField('The day', 31)

export const newSchemeSchema = z.object({
  name: schemeNameField,
  type: choice(accountTypes),
  numberPrefix: clearable(line('Number prefix', 12)),
  compulsory: z.boolean('Give true or false').optional(),
  monthlyAmount: clearable(amountField),
  ratePercent: clearable(rateField),
  method: choice(interestMethods).nullish(),
  day: dayField.nullish(),
  roundTo: choice(roundings).optional(),
})
export type NewScheme = z.infer<typeof newSchemeSchema>

const schemeChangesSchema = newSchemeSchema.extend({ seen: seenField }).partial()
export type SchemeChanges = z.infer<typeof schemeChangesSchema>

export const schemeEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/schemes',
    summary: "All of the society's schemes by name, with their terms and totals",
    access: 'admin',
    reply: z.object({ items: z.array(schemeSchema) }),
  },
  create: {
    method: 'POST',
    path: '/admin/schemes',
    summary: 'Add a scheme',
    access: 'admin',
    idempotent: true,
    body: newSchemeSchema,
    reply: schemeSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/schemes/:id',
    summary: "Change a scheme's name or terms",
    access: 'admin',
    body: schemeChangesSchema,
    reply: schemeSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/schemes/:id',
    summary: 'Delete a scheme that has no accounts',
    access: 'admin',
  },
})
