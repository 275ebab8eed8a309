import { z } from 'zod'
import { instantValue } from './records/values'

/** The reply of every endpoint whose path ends in `/link`. */
export const signedLinkSchema = z.object({
  /** Relative to the server. It needs no `Authorization` header. */
  url: z.string(),
  expiresAt: instantValue,
  fileName: z.string(),
  mimeType: z.string(),
})
export type SignedLink = z.infer<typeof signedLinkSchema>

/** The media type of each kind of file that the server keeps or makes, by extension. */
export const mimeTypes = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  heic: 'image/heic',
  csv: 'text/csv',
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  ppt: 'application/vnd.ms-powerpoint',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  odp: 'application/vnd.oasis.opendocument.presentation',
} as const
export type FileExtension = keyof typeof mimeTypes

export interface FileKinds {
  extensions: readonly FileExtension[]
  /** What a person who chose any other kind is told. */
  refusal: string
}

export const attachmentKinds: FileKinds = {
  extensions: ['pdf', 'jpg', 'png', 'webp', 'heic'],
  refusal: 'Choose a PDF or a photo (JPEG, PNG, WebP or HEIC)',
}

export const documentKinds: FileKinds = {
  extensions: Object.keys(mimeTypes) as FileExtension[],
  refusal: 'Choose a PDF, an image, a CSV, or a Word, Excel, PowerPoint or OpenDocument file',
}

export function tooLargeMessage(maxBytes: number): string {
  return `A file can be at most ${maxBytes / 1024 / 1024} MB`
}
