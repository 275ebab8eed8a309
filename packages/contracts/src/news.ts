import { isCalendarDate } from '@coop/domain'
import { z } from 'zod'
import { attachmentSchema } from './attachments'
import { defineEndpoints } from './endpoint'
import { choice, clearable, line, prose, seenField } from './fields'
import { signedLinkSchema } from './files'
import { pageOf, pageQuerySchema } from './paging'
import { newsTypes, headlineSchema } from './records/headline'

const newsItemSchema = headlineSchema.extend({
  body: z.string(),
  authorId: z.string(),
  attachment: attachmentSchema.nullable(),
})
export type NewsItem = z.infer<typeof newsItemSchema>

const TIME_OF_DAY = /^(T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?)?$/

/** Without an offset it is read in the society's time zone. */
const eventDateField = z
  .string()
  .refine(
    (text) => isCalendarDate(text.slice(0, 10)) && TIME_OF_DAY.test(text.slice(10)),
    'Enter a real date, such as 2026-03-31 or 2026-03-31T18:30'
  )

export const newNewsItemSchema = z.object({
  type: choice(newsTypes),
  title: line('Title', 120),
  body: prose('Text', 10_000),
  eventDate: clearable(eventDateField),
})
export type NewNewsItem = z.infer<typeof newNewsItemSchema>

const newsChangesSchema = newNewsItemSchema.extend({ seen: seenField }).partial()
export type NewsChanges = z.infer<typeof newsChangesSchema>

export const newsEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/news',
    summary: "The society's news, events and announcements, newest first",
    access: 'member',
    query: pageQuerySchema,
    reply: pageOf(newsItemSchema),
  },
  get: {
    method: 'GET',
    path: '/news/:id',
    summary: 'One news item',
    access: 'member',
    reply: newsItemSchema,
  },
  attachmentLink: {
    method: 'GET',
    path: '/news/:id/attachment/link',
    summary: "A link to a news item's attachment",
    access: 'member',
    reply: signedLinkSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/news',
    summary: 'Publish a news item',
    access: 'admin',
    idempotent: true,
    body: newNewsItemSchema,
    reply: newsItemSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/news/:id',
    summary: 'Edit a news item, which keeps its place in the list',
    access: 'admin',
    body: newsChangesSchema,
    reply: newsItemSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/news/:id',
    summary: 'Delete a news item and its attachment',
    access: 'admin',
  },
  attach: {
    method: 'PUT',
    path: '/admin/news/:id/attachment',
    summary: "Set or replace a news item's attachment: a photo or a PDF",
    access: 'admin',
    upload: true,
    reply: newsItemSchema,
  },
  detach: {
    method: 'DELETE',
    path: '/admin/news/:id/attachment',
    summary: "Remove a news item's attachment",
    access: 'admin',
  },
})
