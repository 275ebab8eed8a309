import { useRef } from 'react'
import { ApiError } from '@coop/client'
import { randomId } from '@/lib/device/random'
import { isRefusal, messageOf } from '@/lib/errors'

interface RecordCalls<Body, Item> {
  create: (input: { body: Body; idempotencyKey: string }) => Promise<Item>
  update: (input: { params: { id: string }; body: Body }) => Promise<Item>
  /** What tells one record from another. A form in which all of it is retyped holds a new one. */
  marks: (body: Body) => unknown[]
}

/** For a form that makes or edits one record: however often it is tried, one is made. */
export function useRecordSaver<Body, Item extends { id: string }>(
  calls: RecordCalls<Body, Item>,
  existingId?: string
): (body: Body) => Promise<Item> {
  const id = useRef(existingId)
  const lastTry = useRef<{ key: string; marks: unknown[] }>(undefined)
  return async (body) => {
    if (id.current === undefined) {
      const marks = calls.marks(body)
      const same = lastTry.current?.marks.some((mark, index) => mark === marks[index])
      const key = (same && lastTry.current?.key) || randomId()
      lastTry.current = { key, marks }
      try {
        const item = await calls.create({ body, idempotencyKey: key })
        id.current = item.id
        return item
      } catch (error) {
        // A try that got no answer was saved, and the form has been changed since.
        if (!isRefusal(error, 'idempotency_key_reused')) throw error
        id.current = String(error.current.id)
      }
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
