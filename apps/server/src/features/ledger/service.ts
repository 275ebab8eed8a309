import { isDeepStrictEqual } from 'node:util'
import type {
  Correction,
  NewTransaction,
  Page,
  PageQuery,
  Transaction,
  TransactionChanges,
  TransactionRemoval,
} from '@coop/contracts'
import { defaultCategory, toMinor, toOptionalMinor } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import type { Caller, Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { applyChanges } from './apply'
import { categoryOf, type LedgerChange, type LedgerEntry } from './changes'
import { listCorrections } from './corrections'
import { linkedEdits } from './links'
import { postOnce, requireTransaction } from './postings'
import { refuseRepeat } from './repeats'
import { entryOf, toTransaction } from './view'

export { applyChanges, planChanges, stillHolds, writePlan } from './apply'
export { isOnlyMatching, LedgerRefusal, refuseProblems } from './changes'
export type { LedgerChange, LedgerEntry, LedgerProblem, Posting } from './changes'
export { getCorrection, listCorrections, recordEvent, searchCorrections } from './corrections'
export { postReversal, postTransfer, transferPostings } from './links'
export { refuseLockedMove, setLock } from './lock'
export { getOutlook } from './outlook'
export { requireTransaction } from './postings'
export { selectChangedAccounts, selectTotalsAt } from './queries'
export { SchemeTally } from './scheme-tally'
export { entryOf, toTransaction, transactionColumns, type ShownTransactionRow } from './view'

function checked(entry: LedgerEntry): LedgerEntry {
  if (!entry.forMonth || ['payment', 'reversal'].includes(categoryOf(entry))) return entry
  throw fieldRefusal('refused', 'forMonth', 'Only a payment can be for a salary month')
}

/** A payment that becomes a debit becomes a withdrawal, unless the edit says otherwise. */
function edited(row: TransactionRow, changes: Partial<NewTransaction>): LedgerEntry {
  const old = entryOf(row)
  const entry = withChanges(old, { ...changes, amount: toOptionalMinor(changes.amount) })
  const hadDefault = old.category === defaultCategory(old.kind)
  const category = changes.category ?? (hadDefault ? defaultCategory(entry.kind) : old.category)
  const losesMonth = category !== old.category && changes.forMonth === undefined
  return checked({ ...entry, category, forMonth: losesMonth ? null : entry.forMonth })
}

async function rowToChange(
  tx: Tx,
  caller: Caller,
  id: string,
  version: number
): Promise<TransactionRow> {
  const row = await requireTransaction(tx, caller, id)
  if (row.version !== version) {
    throw new Refusal('stale_version', 'Someone has changed this transaction. Reload it first.')
  }
  if (row.sheetId) {
    throw new Refusal('managed_by_sheet', 'This came from a recovery sheet. Change it there.')
  }
  return row
}

export function postTransaction(
  context: Context,
  accountId: string,
  input: NewTransaction,
  { key, askIfRepeated }: { key?: string; askIfRepeated?: boolean } = {}
): Promise<Transaction> {
  const { db, caller } = context
  const { date, kind, reference = null, description = null, category, forMonth } = input
  const amount = toMinor(input.amount)
  const entry = checked({ date, kind, amount, reference, description, category, forMonth })
  const posting = { action: 'post', accountId, entry } as const
  return db.write(caller.societyId, async (tx) => {
    const row = await postOnce(tx, context, { key, request: posting }, async () => {
      if (askIfRepeated) await refuseRepeat(tx, caller, posting)
      return [posting]
    })
    return toTransaction(row)
  })
}

export function editTransaction(
  context: Context,
  id: string,
  { version, reason, ...changes }: TransactionChanges
): Promise<Transaction> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await rowToChange(tx, caller, id, version)
    const entry = edited(row, changes)
    // Saving a form untouched must not mark the row as corrected.
    if (isDeepStrictEqual(entry, entryOf(row))) return toTransaction(row)
    await applyChanges(tx, context, await linkedEdits(tx, context, row, entry), { reason })
    return toTransaction(await requireTransaction(tx, caller, id))
  })
}

export function deleteTransaction(
  context: Context,
  id: string,
  { version, reason }: TransactionRemoval
): Promise<void> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await rowToChange(tx, caller, id, version)
    const pair = row.pairedId ? [row, await requireTransaction(tx, caller, row.pairedId)] : [row]
    const changes = pair.map((row): LedgerChange => ({ action: 'delete', row }))
    await applyChanges(tx, context, changes, { reason })
  })
}

export async function listAccountCorrections(
  context: Context,
  accountId: string,
  page: PageQuery
): Promise<Page<Correction>> {
  await requireAccount(context.db.read, context.caller, accountId)
  return listCorrections(context, { accountId }, page)
}
