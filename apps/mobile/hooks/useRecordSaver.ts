import { useRef } from 'react'
import { ApiError } from '@coop/client'
import { randomId } from '@/lib/device/random'
import { isPassing, messageOf } from '@/lib/errors'

interface RecordCalls<Body, Item> {
  create: (input: { body: Body; idempotencyKey: string }) => Promise<Item>
  update: (input: { params: { id: string }; body: Body }) => Promise<Item>
}

/** For a form that saves a record and then its files: however often it is tried, one is made. */
export function useRecordSaver<Body, Item extends { id: string }>(
  calls: RecordCalls<Body, Item>,
  existingId: string | undefined
): (body: Body) => Promise<Item> {
  const id = useRef(existingId)
  const unanswered = useRef<{ body: Body; idempotencyKey: string }>(undefined)
  const forgetIfRefused = (error: unknown): never => {
    if (!isPassing(error)) unanswered.current = undefined
    throw error
  }
  return async (body) => {
    if (id.current === undefined) {
      // A try that got no answer may have been saved, so it is repeated as it was, and then edited.
      const attempt = (unanswered.current ??= { body, idempotencyKey: randomId() })
      const item = await calls.create(attempt).catch(forgetIfRefused)
      id.current = item.id
      if (JSON.stringify(attempt.body) === JSON.stringify(body)) return item
    }
    return calls.update({ params: { id: id.current }, body })
  }
}

/** The record is saved, and one of its files is not. */
export class UnsentFileError extends Error {
  /** The server turned this file down, so sending it again will not help. */
  readonly refused: boolean

  constructor(name: string, cause: unknown) {
    super(`The text is saved, but ${name} was not sent. ${messageOf(cause)}`)
    this.refused = cause instanceof ApiError && cause.status >= 400 && cause.status < 500
  }
}

export function unsent(name: string): (cause: unknown) => never {
  return (cause) => {
    throw new UnsentFileError(name, cause)
  }
}
