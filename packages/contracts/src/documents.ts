import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, clearable, idField, line, searchField, seenField } from './fields'
import { signedLinkSchema } from './files'
import { pageOf, pageQuerySchema } from './paging'
import { instantValue } from './records/values'

export const documentCategories = [
  'financial_report',
  'receipt',
  'form',
  'template',
  'notice',
] as const
export type DocumentCategory = (typeof documentCategories)[number]

export const documentTabs = ['reports', 'forms'] as const
export type DocumentTab = (typeof documentTabs)[number]

export function tabOf(category: DocumentCategory): DocumentTab {
  return category === 'financial_report' || category === 'receipt' ? 'reports' : 'forms'
}

const documentSchema = z.object({
  id: z.string(),
  /** These three are null for a document of the whole society. */
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  membershipNo: z.string().nullable(),
  category: z.enum(documentCategories),
  title: z.string(),
  periodLabel: z.string().nullable(),
  /** Changes when the file is replaced. */
  fileKey: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadedAt: instantValue,
})
export type SocietyDocument = z.infer<typeof documentSchema>

export const newDocumentSchema = z.object({
  title: line('Title', 120),
  category: choice(documentCategories),
  periodLabel: clearable(line('Period', 40)),
  /** None means the whole society. */
  memberId: clearable(idField),
})
export type NewDocument = z.infer<typeof newDocumentSchema>

export const documentChangesSchema = newDocumentSchema.extend({ seen: seenField }).partial()
export type DocumentChanges = z.infer<typeof documentChangesSchema>

const documentListSchema = pageQuerySchema.extend({ tab: choice(documentTabs).optional() })
export type DocumentList = z.infer<typeof documentListSchema>

const documentSearchSchema = pageQuerySchema.extend({ q: searchField })
export type DocumentSearch = z.infer<typeof documentSearchSchema>

export const documentEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/documents',
    summary: "The society's documents and the caller's own, newest first",
    access: 'member',
    query: documentListSchema,
    reply: pageOf(documentSchema),
  },
  get: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'One of those; for an administrator, any in the society',
    access: 'member',
    reply: documentSchema,
  },
  link: {
    method: 'GET',
    path: '/documents/:id/link',
    summary: "A 5-minute link to a document's file",
    access: 'member',
    reply: signedLinkSchema,
  },
  search: {
    method: 'GET',
    path: '/admin/documents',
    summary: 'Find documents by title, period or member, newest first',
    access: 'admin',
    query: documentSearchSchema,
    reply: pageOf(documentSchema),
  },
  upload: {
    method: 'POST',
    path: '/admin/documents',
    summary: 'Upload a document, with the form fields title, category, periodLabel and memberId',
    access: 'admin',
    upload: true,
    idempotent: true,
    reply: documentSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/documents/:id',
    summary: "Edit a document's details, or whom it is for",
    access: 'admin',
    body: documentChangesSchema,
    reply: documentSchema,
  },
  replaceFile: {
    method: 'PUT',
    path: '/admin/documents/:id/file',
    summary: "Replace a document's file, and with it any details that are given as form fields",
    access: 'admin',
    upload: true,
    reply: documentSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/documents/:id',
    summary: 'Delete a document and its file',
    access: 'admin',
  },
})
