import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { ImportRow } from '../../platform/database/migrations/004-imports'
import { Refusal } from '../../platform/refusal'
import { applyChanges, LedgerRefusal, type LedgerChange } from '../ledger/service'
import { cannotUndo, requireUntouched } from './plan'
import { importedTransactions } from './queries'

/** Deletes the transactions that an import made, each as a correction that its member can see. */
export async function removePostings(tx: Tx, context: Context, past: ImportRow): Promise<void> {
  const changes: LedgerChange[] = []
  for await (const rows of importedTransactions(tx, context.caller, past.id)) {
    for (const row of rows) if (row.version === 1) changes.push({ action: 'delete', row })
  }
  requireUntouched(changes.length, past.postings, 'transactions')
  const reason = 'An import was undone'
  await applyChanges(tx, context, changes, { reason }).catch((error: unknown) => {
    if (!(error instanceof LedgerRefusal)) throw error
    throw new Refusal(error.code, cannotUndo(error.message).message)
  })
}
