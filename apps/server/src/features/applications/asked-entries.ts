import type { AskedEntry } from '@coop/contracts'
import type { Caller } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { ApplicationRow } from '../../platform/database/tables'
import { found, Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { requireTransaction, toTransaction } from '../ledger/service'

type EntryCopy = Omit<AskedEntry, 'since'>

function ifMissing(error: unknown): undefined {
  if (error instanceof Refusal && error.code === 'not_found') return undefined
  throw error
}

/** A copy of one of the caller's own entries, which stays true whatever happens to the entry. */
export async function copyOwnEntry(db: Db, caller: Caller, id: string): Promise<string> {
  const row = await requireTransaction(db, caller, id)
  const account = await requireAccount(db, caller, row.accountId).catch(ifMissing)
  const isOwn = account?.memberId === caller.member.id
  const { accountNo, schemeName } = found(isOwn ? account : null, 'transaction')
  const { accountId, date, kind, amount, reference, description, version } = toTransaction(row)
  const entry = { date, kind, amount, reference, description, version }
  return JSON.stringify({ accountId, accountNo, schemeName, ...entry } satisfies EntryCopy)
}

export async function readAskedEntry(
  db: Db,
  caller: Caller,
  { transactionId, entry, memberId }: ApplicationRow
): Promise<AskedEntry | null> {
  const maySee = caller.member.role === 'admin' || caller.member.id === memberId
  if (transactionId === null || entry === null || !maySee) return null
  const copy: EntryCopy = JSON.parse(entry)
  const now = await requireTransaction(db, caller, transactionId).catch(ifMissing)
  if (!now) return { ...copy, since: 'deleted' }
  return { ...copy, since: now.version === copy.version ? 'unchanged' : 'corrected' }
}
