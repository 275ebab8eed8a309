import { z } from 'zod'

/** A file on a news item or an application. */
export const attachmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
})
export type Attachment = z.infer<typeof attachmentSchema>
