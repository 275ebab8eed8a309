import type { Page } from '@coop/contracts'
import { z } from 'zod'
import { fieldRefusal } from './refusal'

// Made once: building a schema takes as long as a twentieth of a request.
export const textKey = z.string()
export const integerKey = z.int()

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined
  try {
    const json = Buffer.from(cursor, 'base64url').toString()
    if (!json.includes('\\u0000')) return key.parse(JSON.parse(json))
  } catch {
    // Refused below.
  }
  throw fieldRefusal('malformed', 'cursor', 'This is not a cursor from this list')
}

/** `rows` are fetched with a limit of one more than the page holds, which tells if there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  }
}
