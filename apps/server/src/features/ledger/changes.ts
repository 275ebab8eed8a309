import type { ErrorCode } from '@coop/contracts'
import {
  defaultCategory,
  type CalendarDate,
  type Category,
  type MinorUnits,
  type Month,
  type TransactionKind,
} from '@coop/domain'
import type { TransactionRow } from '../../platform/database/tables'
import { Refusal } from '../../platform/refusal'

export interface LedgerEntry {
  date: CalendarDate
  kind: TransactionKind
  amount: MinorUnits
  reference: string | null
  description: string | null
  /** By default a credit is a payment and a debit a withdrawal. */
  category?: Category
  forMonth?: Month | null
}

export interface Posting {
  action: 'post'
  accountId: string
  entry: LedgerEntry
  /** For an entry that something else must name before it is posted. */
  id?: string
  sheetId?: string
  pairedId?: string
  reverses?: TransactionRow
}

/** `row` is the transaction as the plan's own snapshot read it. No row is changed twice. */
export type LedgerChange =
  | Posting
  | { action: 'edit'; row: TransactionRow; entry: LedgerEntry; sheetId?: string | null }
  | { action: 'delete'; row: TransactionRow }

export interface LedgerProblem {
  /** Which of the given changes is at fault. */
  index: number
  code: ErrorCode
  field?: 'date' | 'amount' | 'category' | 'forMonth'
  message: string
}

/** Reads as its first problem; a caller with many changes can list them all. */
export class LedgerRefusal extends Refusal {
  constructor(readonly problems: [LedgerProblem, ...LedgerProblem[]]) {
    const { code, field, message } = problems[0]
    super(code, message, field ? { fields: { [field]: message } } : {})
  }
}

export function refuseProblems([first, ...rest]: readonly LedgerProblem[]): void {
  if (first) throw new LedgerRefusal([first, ...rest])
}

export function accountIdOf(change: LedgerChange): string {
  return change.action === 'post' ? change.accountId : change.row.accountId
}

/** Matching an entry to a sheet's row, or letting it go, changes no figure and is no correction. */
export function isOnlyMatching(change: LedgerChange): boolean {
  if (change.action !== 'edit' || change.sheetId === undefined) return false
  return change.entry.amount === change.row.amount
}

export function categoryOf(entry: LedgerEntry): Category {
  return entry.category ?? defaultCategory(entry.kind)
}
