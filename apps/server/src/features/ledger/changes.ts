import type { ErrorCode } from '@coop/contracts'
import type { CalendarDate, MinorUnits, TransactionKind } from '@coop/domain'
import type { TransactionRow } from '../../platform/database/tables'
import { Refusal } from '../../platform/refusal'

export interface LedgerEntry {
  date: CalendarDate
  kind: TransactionKind
  amount: MinorUnits
  reference: string | null
  description: string | null
}

/** `row` is the transaction as read in the same write, and no row is changed twice in one call. */
export type LedgerChange =
  | { action: 'post'; accountId: string; entry: LedgerEntry; importId?: string; sheetId?: string }
  | { action: 'edit'; row: TransactionRow; entry: LedgerEntry }
  | { action: 'delete'; row: TransactionRow; undoesImport?: boolean }

export interface LedgerProblem {
  /** Which of the given changes is at fault. */
  index: number
  code: ErrorCode
  field?: 'date' | 'amount'
  message: string
}

/** Reads as its first problem; a caller with many changes can list them all. */
export class LedgerRefusal extends Refusal {
  constructor(readonly problems: [LedgerProblem, ...LedgerProblem[]]) {
    const { code, field, message } = problems[0]
    super(code, message, field ? { fields: { [field]: message } } : {})
  }
}

export function accountIdOf(change: LedgerChange): string {
  return change.action === 'post' ? change.accountId : change.row.accountId
}
