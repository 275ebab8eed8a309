import type { Correction, Page, PageQuery } from '@coop/contracts'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { CorrectionRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { selectCorrections, type CorrectionFilter } from './correction-queries'
import type { AccountDraft } from './draft'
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

/** Why entries are being edited or deleted. */
export interface Cause {
  reason?: string | null
  /** Set where the deletions undo a whole batch. */
  undo?: 'undo_import' | 'undo_batch'
}

/** Each edit and deletion is kept as a correction, which outlives its row. */
export async function correctionsOf(
  context: Context,
  drafts: AccountDraft[],
  { reason = null, undo }: Cause
): Promise<CorrectionRow[]> {
  const rows: CorrectionRow[] = []
  for (const { account, changes } of drafts) {
    await forEachPaced(changes, ([, change]) => {
      if (change.action === 'post') return
      const isEdit = change.action === 'edit'
      const row = correctionBy(context, isEdit ? 'edit' : (undo ?? 'delete'), reason)
      row.accountId = account.id
      row.accountNo = account.accountNo
      row.transactionId = change.row.id
      row.oldEntry = JSON.stringify(toEntry(entryOf(change.row)))
      row.newEntry = isEdit ? JSON.stringify(toEntry(change.entry)) : null
      rows.push(row)
    })
  }
  return rows
}

/** Lists something that is about no one entry with the society's corrections. */
export function recordEvent(
  tx: Tx,
  context: Context,
  action: 'undo_import' | 'undo_batch' | 'unlock',
  description: string
): Promise<void> {
  return insertRows(tx, 'corrections', [correctionBy(context, action, description)])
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
