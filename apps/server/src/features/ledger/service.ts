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
import { toMinor } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import type { Caller, Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { createOnce } from '../../platform/idempotency'
import { found, Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { applyChanges } from './apply'
import type { LedgerEntry } from './changes'
import { listCorrections } from './corrections'
import { followOpeningBalance } from './opening-balance'
import { selectTransaction } from './queries'
import { entryOf, toEntry, toTransaction } from './view'

export { applyChanges, checkChanges } from './apply'
export { LedgerRefusal, type LedgerChange, type LedgerEntry } from './changes'
export { getCorrection, listCorrections, recordUndoneImport } from './corrections'
export { getOutlook } from './outlook'
export { entryOf, toTransaction, transactionColumns, type ShownTransactionRow } from './view'

function ledgerEntry(input: NewTransaction): LedgerEntry {
  const { date, kind, amount, reference = null, description = null } = input
  return { date, kind, amount: toMinor(amount), reference, description }
}

/** A row of the caller's society. Whether they may see its account is `requireAccount`'s to say. */
export async function requireTransaction(
  db: Db,
  caller: Caller,
  id: string
): Promise<TransactionRow> {
  return found(await selectTransaction(db, caller, id), 'transaction')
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
  key?: string
): Promise<Transaction> {
  const { db, caller } = context
  const change = { action: 'post', accountId, entry: ledgerEntry(input) } as const
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: change }, async () => {
      const [posted = ''] = await applyChanges(tx, context, [change])
      return posted
    })
    const row = await selectTransaction(tx, caller, id)
    if (row) return toTransaction(row)
    throw new Refusal('idempotency_key_reused', 'This was already posted, and then deleted.')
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
    const entry = ledgerEntry(withChanges(toEntry(entryOf(row)), changes))
    // Saving a form untouched must not mark the row as corrected.
    if (isDeepStrictEqual(entry, entryOf(row))) return toTransaction(row)
    await followOpeningBalance(tx, row, entry.date)
    await applyChanges(tx, context, [{ action: 'edit', row, entry }], { reason })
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
    await followOpeningBalance(tx, row, null)
    await applyChanges(tx, context, [{ action: 'delete', row }], { reason })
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
