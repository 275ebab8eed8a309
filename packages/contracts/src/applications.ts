import {
  applicationStatuses,
  applicationTypes,
  decisions,
  needsRemark,
  type ApplicationStatus,
} from '@coop/domain'
import { z } from 'zod'
import { attachmentSchema } from './attachments'
import { defineEndpoints } from './endpoint'
import { choice, clearable, instantValue, line, prose, versionField } from './fields'
import { signedLinkSchema } from './files'
import { pageOf, pageQuerySchema } from './paging'

export const statusChangeSchema = z.object({
  status: z.enum(applicationStatuses),
  remark: z.string().nullable(),
  changedBy: z.string(),
  changedAt: instantValue,
})

export const applicationAttachmentSchema = attachmentSchema.extend({
  /** The `Idempotency-Key` that it was sent under, or one made for it. */
  uploadKey: z.string(),
})
export type ApplicationAttachment = z.infer<typeof applicationAttachmentSchema>

export const applicationSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  membershipNo: z.string(),
  type: z.enum(applicationTypes),
  subject: z.string(),
  details: z.string(),
  status: z.enum(applicationStatuses),
  /** The remark of the latest decision. */
  adminRemark: z.string().nullable(),
  submittedAt: instantValue,
  updatedAt: instantValue,
  /** Rises with every change. */
  version: z.int(),
  /** Oldest first. */
  history: z.array(statusChangeSchema),
  attachments: z.array(applicationAttachmentSchema),
})
export type Application = z.infer<typeof applicationSchema>

export const MAX_DETAILS_LENGTH = 2000

export const newApplicationSchema = z.object({
  type: choice(applicationTypes),
  subject: line('Subject', 100),
  details: prose('Details', MAX_DETAILS_LENGTH),
})
export type NewApplication = z.infer<typeof newApplicationSchema>

export const applicationChangesSchema = newApplicationSchema.partial()
export type ApplicationChanges = z.infer<typeof applicationChangesSchema>

export const remarkSchema = z.object({
  remark: clearable(prose('Remark', 1000)),
  /** The version that was read. If it has changed since, the request is refused. */
  version: versionField.optional(),
})
export type Remark = z.infer<typeof remarkSchema>

export const decisionSchema = remarkSchema.extend({ status: choice(decisions) })
export type NewDecision = z.infer<typeof decisionSchema>

/** Why this remark won't do for this status, if it won't. */
export function remarkProblem(status: ApplicationStatus, remark?: string | null): string | null {
  if (remark || !needsRemark(status)) return null
  return status === 'rejected'
    ? 'Add a remark that tells the member why'
    : 'Add a remark that tells the member what is needed'
}

/** `waiting` is submitted or under review. */
export const reviewFilters = ['waiting', ...applicationStatuses] as const
export type ReviewFilter = (typeof reviewFilters)[number]

export const reviewQuerySchema = pageQuerySchema.extend({
  status: choice(reviewFilters).optional(),
})
export type ReviewQuery = z.infer<typeof reviewQuerySchema>

export const applicationEndpoints = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/applications',
    summary: "The caller's own applications, newest first",
    access: 'member',
    query: pageQuerySchema,
    reply: pageOf(applicationSchema),
  },
  review: {
    method: 'GET',
    path: '/applications/review',
    summary: "Every member's applications, newest first",
    access: 'board',
    query: reviewQuerySchema,
    reply: pageOf(applicationSchema),
  },
  get: {
    method: 'GET',
    path: '/applications/:id',
    summary: 'One application, for its member, the board or an administrator',
    access: 'member',
    reply: applicationSchema,
  },
  create: {
    method: 'POST',
    path: '/applications',
    summary: 'Submit an application',
    access: 'member',
    idempotent: true,
    body: newApplicationSchema,
    reply: applicationSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/applications/:id',
    summary: "Edit one's own application, which answers a request for information",
    access: 'member',
    body: applicationChangesSchema,
    reply: applicationSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: "Withdraw one's own application",
    access: 'member',
    reply: applicationSchema,
  },
  attach: {
    method: 'POST',
    path: '/applications/:id/attachments',
    summary: "Attach a photo or a PDF to one's own application",
    access: 'member',
    upload: true,
    idempotent: true,
    reply: applicationAttachmentSchema,
    status: 201,
  },
  detach: {
    method: 'DELETE',
    path: '/applications/:id/attachments/:attachmentId',
    summary: "Remove an attachment from one's own application",
    access: 'member',
  },
  attachmentLink: {
    method: 'GET',
    path: '/applications/:id/attachments/:attachmentId/link',
    summary: "A link to an application's attachment",
    access: 'member',
    reply: signedLinkSchema,
  },
  decide: {
    method: 'POST',
    path: '/admin/applications/:id/decision',
    summary: 'Approve, reject, request information or mark under review',
    access: 'admin',
    body: decisionSchema,
    reply: applicationSchema,
  },
  editRemark: {
    method: 'PATCH',
    path: '/admin/applications/:id',
    summary: 'Reword the remark of the latest decision',
    access: 'admin',
    body: remarkSchema,
    reply: applicationSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/applications/:id',
    summary: 'Delete an application with its history and attachments',
    access: 'admin',
  },
})
