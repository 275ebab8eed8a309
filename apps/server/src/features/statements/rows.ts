import { dateAt, toDecimal, type CalendarDate, type Category, type Decimal } from '@coop/domain'
import type { TransactionRow } from '../../platform/database/tables'

export const storedColumns = [
  ...['position', 'kind', 'amount', 'balanceAfter'],
  ...['description', 'reference', 'category', 'reversedById'],
] as const

type ValuesOf<Names> = { [At in keyof Names]: TransactionRow[Names[At] & keyof TransactionRow] }

/** A list rather than an object, since a statement may have very many. */
type StoredRow = ValuesOf<typeof storedColumns>

export interface StatementRow {
  date: CalendarDate
  description: string | null
  reference: string | null
  debit: Decimal | null
  credit: Decimal | null
  balance: Decimal
  category: Category
  isReversed: boolean
}

/** Reads one of the batches that `selectBatches` gives. */
export function statementRows(batch: string): StatementRow[] {
  return (JSON.parse(batch) as StoredRow[]).map(
    ([position, kind, amount, balanceAfter, description, reference, category, reversedById]) => ({
      date: dateAt(position),
      description,
      reference,
      debit: kind === 'debit' ? toDecimal(amount) : null,
      credit: kind === 'credit' ? toDecimal(amount) : null,
      balance: toDecimal(balanceAfter),
      category,
      isReversed: reversedById !== null,
    })
  )
}
