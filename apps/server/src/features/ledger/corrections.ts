import type { Correction, CorrectionFilter, Entry, Page, PageQuery } from '@coop/contracts'
import { addDays, instantAt, searchTextOf } from '@coop/domain'
import type { Caller, Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { CorrectionRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { isOnlyMatching } from './changes'
import { selectCorrections, type CorrectionSearch } from './correction-queries'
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
    memberId: null,
    formerMemberName: null,
    transactionId: null,
    oldEntry: null,
    newEntry: null,
    reason,
    correctedById: caller.member.id,
    correctedBy: caller.member.fullName,
    correctedAt: clock.now(),
    searchText: '',
  }
}

function searchTextFor(
  { accountNo, reason, correctedBy }: CorrectionRow,
  entries: Entry[]
): string {
  const ofEntries = entries.flatMap((entry) => [entry.amount, entry.description, entry.reference])
  return searchTextOf(accountNo, reason, correctedBy, ...ofEntries)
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
      if (change.action === 'post' || isOnlyMatching(change)) return
      const isEdit = change.action === 'edit'
      const row = correctionBy(context, isEdit ? 'edit' : (undo ?? 'delete'), reason)
      row.accountId = account.id
      row.accountNo = account.accountNo
      row.transactionId = change.row.id
      row.memberId = account.memberId
      const before = toEntry(entryOf(change.row))
      const after = isEdit ? toEntry(change.entry) : null
      row.oldEntry = JSON.stringify(before)
      row.newEntry = after && JSON.stringify(after)
      // The rows of an undone batch are not in the list that is searched.
      if (isEdit || !undo) row.searchText = searchTextFor(row, after ? [before, after] : [before])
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
  const row = correctionBy(context, action, description)
  return insertRows(tx, 'corrections', [{ ...row, searchText: searchTextFor(row, []) }])
}

async function correctionsPage(
  db: Db,
  caller: Caller,
  search: CorrectionSearch,
  { cursor, limit }: PageQuery
): Promise<Page<Correction>> {
  const beforeId = readCursor(cursor, textKey)
  const rows = await selectCorrections(db, caller, search, { beforeId, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.id, toCorrection)
}

/** The caller has checked that the account or transaction in `search` may be seen. */
export function listCorrections(
  { db, caller }: Context,
  search: CorrectionSearch,
  page: PageQuery
): Promise<Page<Correction>> {
  return correctionsPage(db.read, caller, search, page)
}

/** The society's list. A filter may pass over every correction, so `db` is a `scan`. */
export function searchCorrections(
  db: Db,
  caller: Caller,
  { q, from, to, ...page }: CorrectionFilter & PageQuery
): Promise<Page<Correction>> {
  const startOf = (date: string): number =>
    instantAt(caller.society.timeZone, { date, time: '00:00' })
  const madeFrom = from ? startOf(from) : undefined
  const madeBefore = to ? startOf(addDays(to, 1)) : undefined
  return correctionsPage(db, caller, { q, madeFrom, madeBefore }, page)
}

export async function getCorrection(context: Context, id: string): Promise<Correction> {
  const { items } = await listCorrections(context, { id }, { limit: 1 })
  return found(items[0], 'correction')
}
