import type { ErrorCode, ErrorReply } from '@coop/contracts'

type Details = Omit<ErrorReply['error'], 'code' | 'message'>

/** A request that is turned down, with a message meant for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {}
  ) {
    super(message)
  }
}

export function fieldRefusal(code: ErrorCode, field: string, message: string): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } })
}

/** What belongs to someone else gets this answer too, so that ids reveal nothing. */
export function found<Row>(row: Row | undefined | null, what: string): Row {
  if (row === undefined || row === null) throw new Refusal('not_found', `No such ${what}`)
  return row
}

/** Something that the operator must put right. A command prints it without a stack. */
export class OperatorError extends Error {}
