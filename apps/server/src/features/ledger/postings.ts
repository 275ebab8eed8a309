import type { Caller, Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { createOnce } from '../../platform/idempotency'
import { found, Refusal } from '../../platform/refusal'
import { applyChanges } from './apply'
import type { Posting } from './changes'
import { selectTransaction } from './queries'

/** A row of the caller's society. Whether they may see its account is `requireAccount`'s to say. */
export async function requireTransaction(
  db: Db,
  caller: Caller,
  id: string
): Promise<TransactionRow> {
  return found(await selectTransaction(db, caller, id), 'transaction')
}

/** Posts unless this key has done so already, and gives the first entry either way. */
export async function postOnce(
  tx: Tx,
  context: Context,
  attempt: { key: string | undefined; request: unknown },
  postings: () => Promise<Posting[]>
): Promise<TransactionRow> {
  const id = await createOnce(tx, context.caller, attempt, async () => {
    const [first = ''] = await applyChanges(tx, context, await postings())
    return first
  })
  const row = await selectTransaction(tx, context.caller, id)
  if (row) return row
  throw new Refusal('idempotency_key_reused', 'This was already posted, and then deleted.')
}
