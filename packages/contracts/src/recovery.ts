import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { dateField, flagField, monthField, searchField, versionField } from './fields'
import { signedLinkSchema } from './files'
import { reasonField } from './ledger'
import { pageOf, pageQuerySchema } from './paging'
import {
  officeSheetDetailSchema,
  officeSheetSchema,
  ownSheetSchema,
  recoveryRowSchema,
  sheetOutcomeSchema,
  uploadOutcomeSchema,
} from './recovery-sheets'

export const rowSearchSchema = pageQuerySchema.extend({
  q: searchField,
  outstandingOnly: flagField,
})
export type RowSearch = z.output<typeof rowSearchSchema>

/** The version of the sheet that a preview was made from. With it, a later change is a 409. */
const previewedVersion = z.coerce.number<number>().pipe(versionField).optional()

export const sheetStepSchema = z.object({
  dryRun: flagField,
  confirm: flagField,
  version: previewedVersion,
  reason: reasonField,
})
export type SheetStep = z.output<typeof sheetStepSchema>

export const sheetUploadSchema = sheetStepSchema.extend({ month: monthField, replace: flagField })
export type SheetUpload = z.output<typeof sheetUploadSchema>

export const sheetRemovalSchema = sheetStepSchema.pick({ version: true, reason: true })

export const postingDateSchema = z.object({ date: dateField })

/** `from` picks the credits to move where a sheet was posted more than once. */
export const redatingSchema = postingDateSchema.extend({ from: dateField.optional() })
export type Redating = z.output<typeof redatingSchema>

export const recoveryEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/recovery-sheets',
    summary: "Recovery sheets, newest first, each with the caller's own rows",
    access: 'member',
    query: pageQuerySchema,
    reply: pageOf(ownSheetSchema),
  },
  get: {
    method: 'GET',
    path: '/recovery-sheets/:id',
    summary: "A sheet, with the caller's own rows",
    access: 'member',
    reply: ownSheetSchema,
  },
  rows: {
    method: 'GET',
    path: '/recovery-sheets/:id/rows',
    summary: "A sheet's rows: all of them for the board and administrators, otherwise one's own",
    access: 'member',
    query: rowSearchSchema,
    reply: pageOf(recoveryRowSchema),
  },
  officeList: {
    method: 'GET',
    path: '/admin/recovery-sheets',
    summary: 'Recovery sheets, newest first, with those that wait to be posted marked',
    access: 'admin',
    query: pageQuerySchema,
    reply: pageOf(officeSheetSchema),
  },
  officeGet: {
    method: 'GET',
    path: '/admin/recovery-sheets/:id',
    summary: 'A sheet, with what has been posted from it',
    access: 'admin',
    reply: officeSheetDetailSchema,
  },
  upload: {
    method: 'POST',
    path: '/admin/recovery-sheets',
    summary: "Upload a month's sheet. Replacing a posted one corrects just the differences",
    access: 'admin',
    upload: true,
    query: sheetUploadSchema,
    reply: uploadOutcomeSchema,
    status: 201,
  },
  post: {
    method: 'POST',
    path: '/admin/recovery-sheets/:id/post',
    summary: 'Credit every row that has an account and is not yet credited',
    access: 'admin',
    query: sheetStepSchema,
    body: postingDateSchema,
    reply: sheetOutcomeSchema,
  },
  redate: {
    method: 'PATCH',
    path: '/admin/recovery-sheets/:id',
    summary: "Move a sheet's credits to another date, as corrections",
    access: 'admin',
    query: sheetStepSchema,
    body: redatingSchema,
    reply: sheetOutcomeSchema,
  },
  previewRemoval: {
    method: 'GET',
    path: '/admin/recovery-sheets/:id/removal',
    summary: 'What deleting a sheet would do',
    access: 'admin',
    reply: sheetOutcomeSchema,
  },
  nextSheetLink: {
    method: 'GET',
    path: '/admin/recovery-sheets/:id/next/link',
    summary: "A link to the next month's sheet as CSV, filled in from this one",
    access: 'admin',
    reply: signedLinkSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/recovery-sheets/:id',
    summary: 'Delete a sheet, and its credits as corrections',
    access: 'admin',
    query: sheetRemovalSchema,
  },
})
