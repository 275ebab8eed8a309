import { z } from 'zod'
import { batchOptionsSchema } from './batches'
import { defineEndpoints } from './endpoint'
import {
  amountOrZeroField,
  idField,
  dateField,
  flagField,
  monthField,
  searchField,
  versionField,
} from './fields'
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
import { fileOptionsSchema } from './spreadsheets'

const rowSearchSchema = pageQuerySchema.extend({
  q: searchField,
  outstandingOnly: flagField,
  /** Only the answered rows that recovered more or less than was due. */
  exceptionsOnly: flagField,
  unansweredOnly: flagField,
})
export type RowSearch = z.output<typeof rowSearchSchema>

/** The version of the sheet that a preview was made from. With it, a later change is a 409. */
const previewedVersion = z.coerce.number<number>().pipe(versionField).optional()

const sheetStepSchema = batchOptionsSchema.extend({
  version: previewedVersion,
  reason: reasonField,
})
export type SheetStep = z.output<typeof sheetStepSchema>

const sheetUploadSchema = sheetStepSchema.extend({
  ...fileOptionsSchema.shape,
  month: monthField,
  replace: flagField,
})
export type SheetUpload = z.output<typeof sheetUploadSchema>

const sheetRemovalSchema = sheetStepSchema.pick({ version: true, reason: true })

const postingDateSchema = z.object({ date: dateField })

/** `from` picks the credits to move where a sheet was posted more than once. */
const redatingSchema = postingDateSchema.extend({ from: dateField.optional() })
export type Redating = z.output<typeof redatingSchema>

const sheetPostingSchema = postingDateSchema.extend({
  /** Matches the rows that seem to be credited already, all or by row id, and credits the rest. */
  match: z.union([z.boolean(), z.array(idField)], 'Give true, or a list of row ids').optional(),
  /** Adds each loan that the sheet leaves out, with nothing recovered, so that it is charged. */
  addLoans: z.boolean().optional(),
})
export type SheetPosting = z.output<typeof sheetPostingSchema>

const rowAmounts = {
  dueAmount: amountOrZeroField.optional(),
  recoveredAmount: amountOrZeroField.optional(),
  interest: amountOrZeroField.optional(),
  /** The member's savings account that takes what is recovered beyond what a loan owes. */
  excessAccountId: idField.optional(),
}

/** What is left out is what preparing would give. A posted sheet needs `recoveredAmount`. */
const newRowSchema = z.object({ accountId: idField, ...rowAmounts })
export type NewRow = z.output<typeof newRowSchema>

/** With the `version` of the row or of its sheet, a later change to this row is a 409. */
const rowChangesSchema = z.object({ ...rowAmounts, version: versionField.optional() })
export type RowChanges = z.output<typeof rowChangesSchema>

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
  prepare: {
    method: 'POST',
    path: '/admin/recovery-sheets/prepare',
    summary: "Make a month's sheet from the accounts' terms, or refresh its untouched rows",
    access: 'admin',
    body: z.object({ month: monthField }),
    reply: officeSheetDetailSchema,
    status: 201,
  },
  allRecovered: {
    method: 'POST',
    path: '/admin/recovery-sheets/:id/all-recovered',
    summary: 'Answer every unanswered row with the amount that is due',
    access: 'admin',
    query: sheetStepSchema.pick({ version: true }),
    reply: sheetOutcomeSchema,
  },
  undoAllRecovered: {
    method: 'DELETE',
    path: '/admin/recovery-sheets/:id/all-recovered',
    summary: 'Before posting, take back the answer of every row that was recovered in full',
    access: 'admin',
    query: sheetStepSchema.pick({ version: true }),
    reply: sheetOutcomeSchema,
  },
  addRow: {
    method: 'POST',
    path: '/admin/recovery-sheets/:id/rows',
    summary: 'Add a row for an account. On a posted sheet it is posted too',
    access: 'admin',
    query: sheetStepSchema,
    body: newRowSchema,
    reply: sheetOutcomeSchema,
    status: 201,
  },
  editRow: {
    method: 'PATCH',
    path: '/admin/recovery-sheets/:id/rows/:rowId',
    summary: 'Change a row. On a posted sheet that corrects its entries by the difference',
    access: 'admin',
    query: sheetStepSchema,
    body: rowChangesSchema,
    reply: sheetOutcomeSchema,
  },
  removeRow: {
    method: 'DELETE',
    path: '/admin/recovery-sheets/:id/rows/:rowId',
    summary: 'Remove a row. On a posted sheet that takes its entries back',
    access: 'admin',
    query: sheetStepSchema,
    reply: sheetOutcomeSchema,
  },
  payrollLink: {
    method: 'GET',
    path: '/admin/recovery-sheets/:id/payroll/link',
    summary: "A link to payroll's list as CSV: a line for each member, a column for each scheme",
    access: 'admin',
    reply: signedLinkSchema,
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
    body: sheetPostingSchema,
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
  undo: {
    method: 'POST',
    path: '/admin/recovery-sheets/:id/undo',
    summary: 'Take back all that a sheet has posted, and keep its rows',
    access: 'admin',
    query: sheetStepSchema,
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
