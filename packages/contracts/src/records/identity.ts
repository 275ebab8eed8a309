import { dateOrders, memberStatuses, roles } from '@coop/domain'
import { z } from 'zod'
import { dateValue, instantValue } from './values'

export const memberSchema = z.object({
  id: z.string(),
  societyId: z.string(),
  membershipNo: z.string(),
  /** The number by which payroll knows them. A session saved by an older app lacks it. */
  employeeNo: z.string().nullable().default(null),
  fullName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  username: z.string().nullable(),
  role: z.enum(roles),
  status: z.enum(memberStatuses),
  createdAt: instantValue,
})
export type Member = z.infer<typeof memberSchema>

/** A phone keeps this with its session, so a new field needs a default or it signs people out. */
export const societySchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  /** These two are printed under the name on statements, receipts and reports. */
  address: z.string().nullable().default(null),
  registrationNo: z.string().nullable().default(null),
  currency: z.string(),
  locale: z.string(),
  timeZone: z.string(),
  /** The month, 1 to 12, that starts the financial year. */
  yearStarts: z.int(),
  activationRequired: z.boolean(),
  /** No entry dated on or before this day can change. */
  lockedThrough: dateValue.nullable().default(null),
  moneyStyle: z.object({
    currency: z.string(),
    prefix: z.string(),
    suffix: z.string(),
    groupMark: z.string(),
    decimalMark: z.string(),
    upperGroupSize: z.int().min(1),
  }),
  dateOrder: z.enum(dateOrders),
  createdAt: instantValue,
})
export type Society = z.infer<typeof societySchema>

export const identitySchema = z.object({ member: memberSchema, society: societySchema })
export type Identity = z.infer<typeof identitySchema>

export const sessionSchema = identitySchema.extend({ token: z.string() })
export type Session = z.infer<typeof sessionSchema>
