import { z } from 'zod'
import { questionSchema, rowErrorSchema } from './questions'

/** Every error code, with the HTTP status that it travels under. */
export const errorStatuses = {
  malformed: 400,

  wrong_login: 401,
  session_ended: 401,
  member_disabled: 401,

  forbidden: 403,
  link_expired: 403,
  not_found: 404,

  already_exists: 409,
  stale_version: 409,
  idempotency_key_reused: 409,
  confirmation_required: 409,
  already_imported: 409,
  has_history: 409,

  too_large: 413,

  refused: 422,
  activation_code_required: 422,
  registration_refused: 422,
  wrong_password: 422,
  wrong_reset_code: 422,
  last_administrator: 422,
  overdraft: 422,
  overpayment: 422,
  account_closed: 422,
  date_out_of_range: 422,
  limit_exceeded: 422,
  managed_by_sheet: 422,
  books_locked: 422,
  file_refused: 422,

  locked: 423,
  update_required: 426,
  too_many_requests: 429,

  server_error: 500,
  unavailable: 503,
  disk_full: 507,
} as const

export type ErrorCode = keyof typeof errorStatuses

/** Some of an item's fields, as a reply gives them. */
export const valuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()])
)
export type Values = z.infer<typeof valuesSchema>

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by field name. */
    fields: z.record(z.string(), z.string()).optional(),
    rows: z.array(rowErrorSchema).optional(),
    questions: z.array(questionSchema).optional(),
    /** In a conflict, what is saved now: the fields that differ, or the id that a key has made. */
    current: valuesSchema.optional(),
    retryAt: z.string().optional(),
  }),
})
export type ErrorReply = z.infer<typeof errorReplySchema>
