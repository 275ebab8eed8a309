import { errorReplySchema, messages, type ErrorCode, type ErrorReply } from '@coop/contracts'

type Details = ErrorReply['error']

/** Every failed call. With status 0 no answer came, so a write may or may not have been saved. */
export class ApiError extends Error {
  readonly status: number
  readonly code: ErrorCode | 'no_answer'
  readonly fields: NonNullable<Details['fields']>
  readonly rows: NonNullable<Details['rows']>
  readonly questions: NonNullable<Details['questions']>
  readonly current: NonNullable<Details['current']>
  readonly retryAt: string | undefined

  constructor(status: number, details: Details) {
    super(details.message)
    this.name = 'ApiError'
    this.status = status
    this.code = details.code as ErrorCode
    this.fields = details.fields ?? {}
    this.rows = details.rows ?? []
    this.questions = details.questions ?? []
    this.current = details.current ?? {}
    this.retryAt = details.retryAt
  }

  static noAnswer(): ApiError {
    const message = "Couldn't reach the server. Check your connection and try again."
    return new ApiError(0, { code: 'no_answer', message })
  }

  /** A proxy or a Wi-Fi sign-in page may answer in the server's place, in any shape. */
  static fromReply(status: number, body: unknown): ApiError {
    const reply = errorReplySchema.safeParse(body)
    const unknown = { code: 'server_error', message: messages.loadFailed }
    return new ApiError(status, reply.data?.error ?? unknown)
  }
}
