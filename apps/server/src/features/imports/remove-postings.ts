import { dateAt, formatDate } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { ImportRow, TransactionRow } from '../../platform/database/tables'
import { Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { applyChanges, LedgerRefusal, type LedgerChange } from '../ledger/service'
import { cannotUndo, refuseEdited } from './plan'
import { importedTransactions } from './queries'

async function refuseEditedRows(tx: Tx, context: Context, rows: TransactionRow[]): Promise<void> {
  const [first] = rows
  if (!first) return
  const { accountNo } = await requireAccount(tx, context.caller, first.accountId)
  const day = formatDate(dateAt(first.position), context.caller.society.dateOrder)
  refuseEdited(rows.length, 'transactions', `${accountNo} on ${day}`)
}

/** Deletes the transactions that an import made, each as a correction that its member can see. */
export async function removePostings(tx: Tx, context: Context, past: ImportRow): Promise<number> {
  const changes: LedgerChange[] = []
  const edited: TransactionRow[] = []
  for await (const rows of importedTransactions(tx, context.caller, past.id)) {
    for (const row of rows) {
      if (row.version > 1) edited.push(row)
      else changes.push({ action: 'delete', row, undoesImport: true })
    }
  }
  await refuseEditedRows(tx, context, edited)
  await applyChanges(tx, context, changes).catch((error: unknown) => {
    if (!(error instanceof LedgerRefusal)) throw error
    throw new Refusal(error.code, cannotUndo(error.message).message)
  })
  return changes.length
}
