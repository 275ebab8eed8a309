import type { Correction, Page, PageQuery } from '@coop/contracts'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { CorrectionRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import type { LedgerChange } from './changes'
import { selectCorrections, type CorrectionFilter } from './correction-queries'
import type { Draft } from './draft'
import { entryOf, toCorrection, toEntry } from './view'

function correctionBy(
  { caller, clock }: Context,
  action: CorrectionRow['action'],
  reason: string | null
): CorrectionRow {
  return {
    id: newId(),
    societyId: caller.societyId,
    action,
    accountId: null,
    accountNo: null,
    transactionId: null,
    oldEntry: null,
    newEntry: null,
    reason,
    correctedById: caller.member.id,
    correctedBy: caller.member.fullName,
    correctedAt: clock.now(),
  }
}

export async function recordCorrections(
  tx: Tx,
  context: Context,
  made: { changes: readonly LedgerChange[]; accounts: Draft['accounts']; reason: string | null }
): Promise<void> {
  const rows: CorrectionRow[] = []
  await forEachPaced(made.changes, (change) => {
    if (change.action === 'post') return
    const { accountId, id } = change.row
    const action = change.action === 'delete' && change.undoesImport ? 'undo_import' : change.action
    rows.push({
      ...correctionBy(context, action, made.reason),
      accountId,
      accountNo: made.accounts.get(accountId)?.account.accountNo ?? null,
      transactionId: id,
      oldEntry: JSON.stringify(toEntry(entryOf(change.row))),
      newEntry: change.action === 'edit' ? JSON.stringify(toEntry(change.entry)) : null,
    })
  })
  await insertRows(tx, 'corrections', rows)
}

/** Keeps the undoing of a whole import in the society's corrections. */
export function recordUndoneImport(tx: Tx, context: Context, description: string): Promise<void> {
  return insertRows(tx, 'corrections', [correctionBy(context, 'undo_import', description)])
}

/** The caller has checked that the account or transaction in `filter` may be seen. */
export async function listCorrections(
  { db, caller }: Context,
  filter: CorrectionFilter,
  { cursor, limit }: PageQuery
): Promise<Page<Correction>> {
  const beforeId = readCursor(cursor, textKey)
  const rows = await selectCorrections(db.read, caller, filter, { beforeId, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.id, toCorrection)
}

export async function getCorrection(context: Context, id: string): Promise<Correction> {
  const { items } = await listCorrections(context, { id }, { limit: 1 })
  return found(items[0], 'correction')
}
