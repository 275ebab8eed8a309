import { paymentStatuses, sheetChanges } from '@coop/domain'
import { z } from 'zod'
import { dateValue, instantValue, moneyValue } from './fields'

const amounts = { dueAmount: moneyValue, recoveredAmount: moneyValue }
const holder = { membershipNo: z.string(), fullName: z.string(), accountNo: z.string() }

export const recoveryRowSchema = z.object({
  id: z.string(),
  sheetId: z.string(),
  memberId: z.string(),
  ...holder,
  ...amounts,
  /** Below zero it is an advance. */
  outstanding: moneyValue,
  /** Null where the number is no scheme account of this member: a loan, say. */
  accountId: z.string().nullable(),
  schemeName: z.string().nullable(),
  status: z.enum(paymentStatuses),
  transactionId: z.string().nullable(),
  creditedOn: dateValue.nullable(),
})
export type RecoveryRow = z.infer<typeof recoveryRowSchema>

export const sheetTotalsSchema = z.object({
  rowCount: z.int(),
  /** How many rows were not recovered in full. */
  outstandingRows: z.int(),
  ...amounts,
  /** `shortfall` less `advance`, which are kept apart so that neither hides the other. */
  outstanding: moneyValue,
  shortfall: moneyValue,
  advance: moneyValue,
})
export type SheetTotals = z.infer<typeof sheetTotalsSchema>

/** Its totals cover the rows that the caller may see. */
export const recoverySheetSchema = sheetTotalsSchema.extend({
  id: z.string(),
  month: z.string(),
  version: z.int(),
  uploadedAt: instantValue,
  uploadedBy: z.string(),
  postedOn: dateValue.nullable(),
})
export type RecoverySheet = z.infer<typeof recoverySheetSchema>

export const ownSheetSchema = recoverySheetSchema.extend({ ownRows: z.array(recoveryRowSchema) })
export type OwnSheet = z.infer<typeof ownSheetSchema>

/** `waiting` until it is posted, and again once one of its other rows has got an account. */
export const officeSheetSchema = recoverySheetSchema.extend({ waiting: z.boolean() })
export type OfficeSheet = z.infer<typeof officeSheetSchema>

export const sheetPostingSchema = z.object({
  date: dateValue,
  credits: z.int(),
  amount: moneyValue,
})

export const officeSheetDetailSchema = officeSheetSchema.extend({
  postings: z.array(sheetPostingSchema),
})
export type OfficeSheetDetail = z.infer<typeof officeSheetDetailSchema>

/** How many there are, and the first of them. */
export interface Listing<Item> {
  count: number
  items: Item[]
}

function listingOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ count: z.ZodInt; items: z.ZodArray<Item> }> {
  return z.object({ count: z.int(), items: z.array(item) })
}

export const rowNoteSchema = z.object({
  line: z.int(),
  ...holder,
  recoveredAmount: moneyValue,
  message: z.string(),
})
export type RowNote = z.infer<typeof rowNoteSchema>

export const rowDifferenceSchema = z.object({
  change: z.enum(sheetChanges),
  ...holder,
  before: z.object(amounts).nullable(),
  after: z.object(amounts).nullable(),
})
export type RowDifference = z.infer<typeof rowDifferenceSchema>

/** What a step does to the accounts, or in a preview would do. */
export const ledgerEffectSchema = z.object({
  creditsAdded: z.int(),
  creditsChanged: z.int(),
  creditsRemoved: z.int(),
  /** How far all balances together move. */
  netAmount: moneyValue,
  /** While there are any, nothing is saved. Each message gives the remedy. */
  blocked: listingOf(rowNoteSchema),
  /** New credits that seem to be in their accounts already, and so need `confirm=true`. */
  alreadyThere: listingOf(rowNoteSchema),
  /** Rows with money recovered that this step leaves uncredited. */
  notPosted: listingOf(rowNoteSchema),
})
export type LedgerEffect = z.infer<typeof ledgerEffectSchema>

export const sheetOutcomeSchema = recoverySheetSchema.extend(ledgerEffectSchema.shape)
export type SheetOutcome = z.infer<typeof sheetOutcomeSchema>

export const uploadOutcomeSchema = sheetOutcomeSchema.extend({
  /** The month's earlier sheet, and how this one differs from it. */
  replaces: recoverySheetSchema.nullable(),
  differences: listingOf(rowDifferenceSchema),
  /** What was left out of the file, and why. */
  notes: z.array(z.string()),
})
export type UploadOutcome = z.infer<typeof uploadOutcomeSchema>
