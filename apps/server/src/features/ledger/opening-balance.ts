import { dateAt, postingNoOf, type CalendarDate } from '@coop/domain'
import type { Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { fieldRefusal } from '../../platform/refusal'
import { hasOtherRowBefore, isFromAccountsImport, moveBalanceDate } from './opening-queries'

/**
 * Keeps an account's `balanceDate` with its imported opening balance, when that row is about to
 * move to `date` or, given null, to go. Left behind, it would let in history that is counted already.
 */
export async function followOpeningBalance(
  tx: Tx,
  row: TransactionRow,
  date: CalendarDate | null
): Promise<void> {
  if (postingNoOf(row.position) !== 1 || date === dateAt(row.position)) return
  if (!(await isFromAccountsImport(tx, row))) return
  if (date && (await hasOtherRowBefore(tx, row, date))) {
    const message = "An opening balance can't be later than the account's other transactions"
    throw fieldRefusal('date_out_of_range', 'date', message)
  }
  await moveBalanceDate(tx, row, date)
}
