import { useRef } from 'react'
import { ApiError } from '@coop/client'
import { randomId } from '@/lib/device/random'
import { messageOf } from '@/lib/errors'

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
  const key = useRef<string>(undefined)
  return async (body) => {
    if (id.current !== undefined) return calls.update({ params: { id: id.current }, body })
    const item = await calls.create({ body, idempotencyKey: (key.current ??= randomId()) })
    id.current = item.id
    return item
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
