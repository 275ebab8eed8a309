import { memberStatuses, roles } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, clearable, emailField, line, phoneField, searchField, seenField } from './fields'
import { pageOf, pageQuerySchema } from './paging'
import { memberSchema } from './records/identity'

/** The code is stored hashed, so this reply is the only time that it can be read. */
const invitedMemberSchema = memberSchema.extend({ activationCode: z.string() })
export type InvitedMember = z.infer<typeof invitedMemberSchema>

export const membershipNoField = line('Membership number', 40)
export const employeeNoField = line('Employee number', 40)

const detailsSchema = z.object({
  membershipNo: membershipNoField,
  employeeNo: clearable(employeeNoField),
  fullName: line('Full name', 120),
  email: clearable(emailField),
  phone: clearable(phoneField),
})

export const newMemberSchema = detailsSchema.extend({ role: choice(roles).default('member') })
export type NewMember = z.infer<typeof newMemberSchema>

export const joiningSchema = newMemberSchema.extend({
  /** Give false to add the member without their accounts in the compulsory schemes. */
  openAccounts: z.boolean('Give true or false').optional(),
})
export type Joining = z.infer<typeof joiningSchema>

const memberChangesSchema = detailsSchema
  .extend({ role: choice(roles), status: choice(memberStatuses), seen: seenField })
  .partial()
export type MemberChanges = z.infer<typeof memberChangesSchema>

const memberSearchSchema = pageQuerySchema.extend({
  q: searchField,
  status: choice(memberStatuses).optional(),
})
export type MemberSearch = z.infer<typeof memberSearchSchema>

export const memberEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/members',
    summary: 'Find members by name, number, username, e-mail or phone',
    access: 'admin',
    query: memberSearchSchema,
    reply: pageOf(memberSchema),
  },
  get: {
    method: 'GET',
    path: '/admin/members/:id',
    summary: 'One member',
    access: 'admin',
    reply: memberSchema,
  },
  nextNumber: {
    method: 'GET',
    path: '/admin/members/next-number',
    summary: "A free membership number that follows the society's others, or null",
    access: 'admin',
    reply: z.object({ membershipNo: z.string().nullable() }),
  },
  create: {
    method: 'POST',
    path: '/admin/members',
    summary: 'Add a pending member, with an account in each compulsory scheme',
    access: 'admin',
    idempotent: true,
    body: joiningSchema,
    reply: invitedMemberSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/members/:id',
    summary: "Change a member's details, role or status",
    access: 'admin',
    body: memberChangesSchema,
    reply: memberSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/members/:id',
    summary: 'Delete a member who holds no accounts or other history',
    access: 'admin',
  },
  resetSignIn: {
    method: 'POST',
    path: '/admin/members/:id/reset-sign-in',
    summary: 'Return a member to pending, end their sessions, and make a new activation code',
    access: 'admin',
    reply: invitedMemberSchema,
  },
  reissueCode: {
    method: 'POST',
    path: '/admin/members/:id/activation-code',
    summary: "Replace a pending member's activation code",
    access: 'admin',
    reply: invitedMemberSchema,
  },
})
