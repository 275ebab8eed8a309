import { accountTypes, paymentStatuses, sheetChanges } from '@coop/domain'
import { z } from 'zod'
import { batchTotalSchema } from './batches'
import { questionSchema } from './questions'
import { dateValue, instantValue, moneyValue } from './records/values'

const amounts = { dueAmount: moneyValue, recoveredAmount: moneyValue }
const holder = { membershipNo: z.string(), fullName: z.string(), accountNo: z.string() }

export const recoveryRowSchema = z.object({
  id: z.string(),
  sheetId: z.string(),
  /** The sheet's version when this row last changed. */
  version: z.int(),
  memberId: z.string(),
  ...holder,
  ...amounts,
  /** False until its recovered amount is set. That is zero until then. */
  answered: z.boolean(),
  /** Below zero it is an advance. */
  outstanding: moneyValue,
  /** The parts of `dueAmount` that are earlier months' shortfalls, and a loan's interest. */
  arrears: moneyValue,
  interest: moneyValue,
  /** Null, like the scheme and the type, where the number is no account of this member. */
  accountId: z.string().nullable(),
  schemeName: z.string().nullable(),
  accountType: z.enum(accountTypes).nullable(),
  status: z.enum(paymentStatuses),
  /** Its credit was reversed, so it counts as recovering nothing, and no longer changes. */
  isReversed: z.boolean(),
  /** The account's opening balance already counts it, so it is never posted. */
  isHistory: z.boolean(),
  /** What was recovered beyond what a loan owed, and the account that takes it. */
  excess: moneyValue,
  excessAccountId: z.string().nullable(),
  transactionId: z.string().nullable(),
  creditedOn: dateValue.nullable(),
})
export type RecoveryRow = z.infer<typeof recoveryRowSchema>

const sheetTotalsSchema = z.object({
  rowCount: z.int(),
  /** A sheet cannot be posted while it has any. They count as outstanding. */
  unansweredRows: z.int(),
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
const recoverySheetSchema = sheetTotalsSchema.extend({
  id: z.string(),
  month: z.string(),
  version: z.int(),
  uploadedAt: instantValue,
  uploadedBy: z.string(),
  postedOn: dateValue.nullable(),
})
export type RecoverySheet = z.infer<typeof recoverySheetSchema>

export const ownSheetSchema = recoverySheetSchema.extend({
  ownRows: z.array(recoveryRowSchema),
  /** The caller's accounts that are paid from salary, and have no row on this sheet. */
  leftOut: z.array(
    z.object({ accountId: z.string(), accountNo: z.string(), schemeName: z.string() })
  ),
})
export type OwnSheet = z.infer<typeof ownSheetSchema>

/** `waiting` until it is posted, and again once one of its other rows has got an account. */
export const officeSheetSchema = recoverySheetSchema.extend({ waiting: z.boolean() })
export type OfficeSheet = z.infer<typeof officeSheetSchema>

/** The scheme is null for the numbers that are no account. */
const sheetSchemeSchema = z.object({
  schemeId: z.string().nullable(),
  schemeName: z.string().nullable(),
  rowCount: z.int(),
  ...amounts,
  interest: moneyValue,
})
export type SheetScheme = z.infer<typeof sheetSchemeSchema>

export const officeSheetDetailSchema = officeSheetSchema.extend({
  postings: z.array(z.object({ date: dateValue, credits: z.int(), amount: moneyValue })),
  schemes: z.array(sheetSchemeSchema),
  /** The posting date to preset. */
  suggestedDate: dateValue,
  /** Earlier months that are not posted. Preparing this one counts them as posted. */
  unpostedBefore: z.array(z.string()),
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

const rowNoteSchema = z.object({
  rowId: z.string(),
  line: z.int(),
  memberId: z.string(),
  ...holder,
  recoveredAmount: moneyValue,
  message: z.string(),
})
export type RowNote = z.infer<typeof rowNoteSchema>

/** With `needsDeposit`, the remedy is to give the row an `excessAccountId`. */
const blockedRowSchema = rowNoteSchema.extend({ needsDeposit: z.boolean() })
export type BlockedRow = z.infer<typeof blockedRowSchema>

const leftOutLoanSchema = z.object({
  accountId: z.string(),
  ...holder,
  dueAmount: moneyValue,
})

const rowDifferenceSchema = z.object({
  change: z.enum(sheetChanges),
  ...holder,
  before: z.object(amounts).nullable(),
  after: z.object(amounts).nullable(),
})
export type RowDifference = z.infer<typeof rowDifferenceSchema>

/** What a step does to the accounts, or in a preview would do. */
const ledgerEffectSchema = z.object({
  creditsAdded: z.int(),
  creditsChanged: z.int(),
  creditsRemoved: z.int(),
  /** How far all balances together move. */
  netAmount: moneyValue,
  /** The interest that loans are charged. Below zero where it is taken back. */
  interestCharged: moneyValue,
  totals: z.array(batchTotalSchema),
  questions: z.array(questionSchema),
  /** While there are any, nothing is saved. Each message gives the remedy. */
  blocked: listingOf(blockedRowSchema),
  /** New credits that seem to be in their accounts already. Confirm them, or match them. */
  alreadyThere: listingOf(rowNoteSchema),
  /** Rows that are matched to what is already there, in place of a new credit. */
  matched: listingOf(rowNoteSchema),
  /** Rows with money recovered that this step leaves uncredited. */
  notPosted: listingOf(rowNoteSchema),
  /** Loans with something due that have no row, and so are charged no interest for the month. */
  loansLeftOut: listingOf(leftOutLoanSchema),
})
export type LedgerEffect = z.infer<typeof ledgerEffectSchema>

export const sheetOutcomeSchema = recoverySheetSchema.extend(ledgerEffectSchema.shape)
export type SheetOutcome = z.infer<typeof sheetOutcomeSchema>

export const uploadOutcomeSchema = sheetOutcomeSchema.extend({
  /** The month's earlier sheet, and how this one differs from it. */
  replaces: recoverySheetSchema.nullable(),
  differences: listingOf(rowDifferenceSchema),
  schemes: z.array(sheetSchemeSchema),
  /** What was left out of the file, and why. */
  notes: z.array(z.string()),
})
export type UploadOutcome = z.infer<typeof uploadOutcomeSchema>
