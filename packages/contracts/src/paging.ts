import { z } from 'zod'
import { limits } from './limits'

const LIMIT_MESSAGE = `A page has 1 to ${limits.maxPageRows} rows`

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000, 'This is not a cursor from this list').optional(),
  limit: z.coerce
    .number<number>(LIMIT_MESSAGE)
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(limits.maxPageRows, LIMIT_MESSAGE)
    .default(limits.pageRows),
})
export type PageQuery = z.output<typeof pageQuerySchema>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}
