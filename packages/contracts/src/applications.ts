import {
  applicationActions,
  applicationStatuses,
  applicationTypes,
  decisions,
  needsRemark,
  transactionKinds,
  type ApplicationStatus,
} from '@coop/domain'
import { z } from 'zod'
import { attachmentSchema } from './attachments'
import { defineEndpoints } from './endpoint'
import { choice, clearable, idField, line, prose, seenField, versionField } from './fields'
import { signedLinkSchema } from './files'
import { pageOf, pageQuerySchema } from './paging'
import { dateValue, instantValue, moneyValue } from './records/values'

const applicationTextSchema = z.object({
  type: z.enum(applicationTypes),
  subject: z.string(),
  details: z.string(),
})
export type ApplicationText = z.infer<typeof applicationTextSchema>

const applicationStepSchema = z.object({
  action: z.enum(applicationActions),
  /** The status after this step. */
  status: z.enum(applicationStatuses),
  /** The office's words. */
  remark: z.string().nullable(),
  /** The member's words. */
  reply: z.string().nullable(),
  /** What an edit replaced. */
  earlierText: applicationTextSchema.nullable(),
  changedBy: z.string(),
  changedAt: instantValue,
})
export type ApplicationStep = z.infer<typeof applicationStepSchema>

/** An entry as it was when the member asked about it, and what has become of it since. */
const askedEntrySchema = z.object({
  accountId: z.string(),
  accountNo: z.string(),
  schemeName: z.string(),
  date: dateValue,
  kind: z.enum(transactionKinds),
  amount: moneyValue,
  reference: z.string().nullable(),
  description: z.string().nullable(),
  version: z.int(),
  since: z.enum(['unchanged', 'corrected', 'deleted']),
})
export type AskedEntry = z.infer<typeof askedEntrySchema>

const applicationAttachmentSchema = attachmentSchema.extend({
  /** The `Idempotency-Key` that it was sent under, or one made for it. */
  uploadKey: z.string(),
})
export type ApplicationAttachment = z.infer<typeof applicationAttachmentSchema>

const applicationSchema = applicationTextSchema.extend({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  membershipNo: z.string(),
  status: z.enum(applicationStatuses),
  /** The remark of the latest decision. */
  adminRemark: z.string().nullable(),
  /** What the office asks, for as long as it waits for the member's answer. */
  question: z.string().nullable(),
  /** The entry that it asks about. */
  transactionId: z.string().nullable(),
  /** Only for the member and the administrators: the board sees nobody else's accounts. */
  entry: askedEntrySchema.nullable(),
  /** The loan that was opened for it. Only for the administrators. */
  loan: z.object({ id: z.string(), accountNo: z.string() }).nullable(),
  submittedAt: instantValue,
  updatedAt: instantValue,
  /** Rises with every change. */
  version: z.int(),
  /** Oldest first. */
  history: z.array(applicationStepSchema),
  attachments: z.array(applicationAttachmentSchema),
})
export type Application = z.infer<typeof applicationSchema>

export const MAX_DETAILS_LENGTH = 2000

export const newApplicationSchema = z.object({
  type: choice(applicationTypes),
  subject: line('Subject', 100),
  details: prose('Details', MAX_DETAILS_LENGTH),
  /** One of the caller's own transactions, which the application asks about. */
  transactionId: idField.optional(),
})
export type NewApplication = z.infer<typeof newApplicationSchema>

/** The `question` that the member has read. If the office now asks another, nothing is saved. */
const answering = z.string('Expected text').nullable().optional()

const applicationChangesSchema = newApplicationSchema
  .omit({ transactionId: true })
  .partial()
  .extend({ seen: seenField, answering })
export type ApplicationChanges = z.infer<typeof applicationChangesSchema>

export const newReplySchema = z.object({ reply: prose('Reply', MAX_DETAILS_LENGTH), answering })
export type NewReply = z.infer<typeof newReplySchema>

export const remarkSchema = z.object({
  remark: clearable(prose('Remark', 1000)),
  /** The version that was read. If it has changed since, the request is refused. */
  version: versionField.optional(),
})
export type Remark = z.infer<typeof remarkSchema>

const decisionSchema = remarkSchema.extend({ status: choice(decisions) })
export type NewDecision = z.infer<typeof decisionSchema>

/** Why this remark won't do for this status, if it won't. */
export function remarkProblem(status: ApplicationStatus, remark?: string | null): string | null {
  if (remark || !needsRemark(status)) return null
  return status === 'rejected'
    ? 'Add a remark that tells the member why'
    : 'Add a remark that tells the member what is needed'
}

/** `waiting` is submitted or under review. */
const reviewFilters = ['waiting', ...applicationStatuses] as const
export type ReviewFilter = (typeof reviewFilters)[number]

const reviewQuerySchema = pageQuerySchema.extend({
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
    summary: "Edit one's own application. The history keeps the earlier text",
    access: 'member',
    body: applicationChangesSchema,
    reply: applicationSchema,
  },
  reply: {
    method: 'POST',
    path: '/applications/:id/reply',
    summary: "Answer the office's request for information",
    access: 'member',
    body: newReplySchema,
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
    summary: 'Reword the remark of the latest decision. The history keeps both',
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
