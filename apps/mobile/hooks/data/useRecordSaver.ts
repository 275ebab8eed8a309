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

/** What a form has already done by the time that it sends a file. */
export interface SavedPart {
  /** Begins a sentence: "The post is published". */
  news: string
  /** Undoes it, for a record that this form has made. */
  takeBack?: { label: string; done: string; run: () => Promise<unknown> }
}

/** The record is saved, and one of its files is not. */
export class UnsentFileError extends Error {
  /** The server turned this file down, so sending it again will not help. */
  readonly refused: boolean
  readonly saved: SavedPart
  /** The message without its cause. */
  readonly summary: string

  constructor(name: string, saved: SavedPart, cause: unknown) {
    const refused = cause instanceof ApiError && cause.status >= 400 && cause.status < 500
    const summary = `${saved.news}, but ${name} ${refused ? 'was refused' : 'may not have arrived'}.`
    super(`${summary} ${messageOf(cause)}`)
    this.refused = refused
    this.saved = saved
    this.summary = summary
  }
}

export function unsent(name: string, saved: SavedPart): (cause: unknown) => never {
  return (cause) => {
    throw new UnsentFileError(name, saved, cause)
  }
}

export const CHANGES_SAVED: SavedPart = { news: 'Your changes are saved' }
