import type { z } from 'zod'

/** Stored state may come from another version of the app, so what does not fit is dropped. */
export function parseStored<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}
