import { z } from 'zod'
import { instantValue } from './values'

export const newsTypes = ['news', 'event', 'announcement'] as const
export type NewsType = (typeof newsTypes)[number]

export const headlineSchema = z.object({
  /** A later item has a greater id. */
  id: z.string(),
  type: z.enum(newsTypes),
  title: z.string(),
  /** Midnight in the society's time zone stands for the whole day. */
  eventDate: instantValue.nullable(),
  publishedAt: instantValue,
})
export type Headline = z.infer<typeof headlineSchema>
