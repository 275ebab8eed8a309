import { dateAt, toDecimal, type CalendarDate, type Decimal } from '@coop/domain'
import type { TransactionRow } from '../../platform/database/tables'

/** A list rather than an object, since a statement may have very many. */
export type StoredRow = [
  position: TransactionRow['position'],
  kind: TransactionRow['kind'],
  amount: TransactionRow['amount'],
  balanceAfter: TransactionRow['balanceAfter'],
  description: TransactionRow['description'],
  reference: TransactionRow['reference'],
]

export interface StatementRow {
  date: CalendarDate
  description: string | null
  reference: string | null
  debit: Decimal | null
  credit: Decimal | null
  balance: Decimal
}

export function toStatementRow(row: StoredRow): StatementRow {
  const [position, kind, amount, balanceAfter, description, reference] = row
  return {
    date: dateAt(position),
    description,
    reference,
    debit: kind === 'debit' ? toDecimal(amount) : null,
    credit: kind === 'credit' ? toDecimal(amount) : null,
    balance: toDecimal(balanceAfter),
  }
}
