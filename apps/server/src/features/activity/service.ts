import {
  limits,
  type ActivityEntry,
  type ActivityPage,
  type PageQuery,
  type Unseen,
} from '@coop/contracts'
import { LAST_POSITION } from '@coop/domain'
import { z } from 'zod'
import { toInstant } from '../../platform/clock'
import type { Caller, Context, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { readCursor, toPage } from '../../platform/paging'
import { toTransaction, type ShownTransactionRow } from '../ledger/service'
import * as queries from './queries'

/** By account, the `changedIn` and position from which the next page goes on. */
const placesKey = z.record(z.string(), z.tuple([z.int(), z.int()]))
type Places = z.infer<typeof placesKey>

function watchedBy(db: Db, { societyId, member }: Caller): Promise<queries.WatchedAccount[]> {
  return queries.selectWatched(db, { societyId, memberId: member.id })
}

const revisionOf = (accounts: queries.WatchedAccount[]): number =>
  accounts.reduce((sum, { revision }) => sum + revision, 0)

const isLater = (row: ShownTransactionRow, other: ShownTransactionRow): boolean =>
  (row.changedAt - other.changedAt || row.position - other.position) > 0

/** Takes the latest of the queues' first rows again and again, so each queue keeps its order. */
function mergeLatest(queues: ShownTransactionRow[][], count: number): ShownTransactionRow[] {
  const merged: ShownTransactionRow[] = []
  while (merged.length < count) {
    let latest: ShownTransactionRow[] = []
    for (const queue of queues) {
      if (queue[0] && (!latest[0] || isLater(queue[0], latest[0]))) latest = queue
    }
    const row = latest.shift()
    if (!row) break
    merged.push(row)
  }
  return merged
}

async function pageOfActivity(
  db: Db,
  accounts: queries.WatchedAccount[],
  { cursor, limit }: PageQuery
): Promise<ActivityPage> {
  const places: Places = readCursor(cursor, placesKey) ?? {}
  const queues: ShownTransactionRow[][] = []
  for (const { id: accountId, revision } of accounts) {
    const [changedIn, position] = (places[accountId] ??= [revision, LAST_POSITION])
    queues.push(
      await queries.selectChanged(db, { accountId, changedIn, position, limit: limit + 1 })
    )
  }
  const rows = mergeLatest(queues, limit + 1)
  for (const row of rows.slice(0, limit)) places[row.accountId] = [row.changedIn, row.position]
  const seen = new Map(accounts.map(({ id, seenRevision }) => [id, seenRevision]))
  const toEntry = (row: ShownTransactionRow): ActivityEntry => ({
    ...toTransaction(row),
    isNew: row.changedIn > (seen.get(row.accountId) ?? 0),
  })
  return { ...toPage(rows, limit, () => places, toEntry), revision: revisionOf(accounts) }
}

export function listActivity({ db, caller }: Context, page: PageQuery): Promise<ActivityPage> {
  return db.snapshot(async (reader) =>
    pageOfActivity(reader, await watchedBy(reader, caller), page)
  )
}

/** For Home: the latest few entries, and how many are new. `db` must be a snapshot. */
export async function latestActivity(
  db: Db,
  caller: Caller,
  limit: number
): Promise<{ activity: ActivityEntry[]; unseen: Unseen }> {
  const accounts = await watchedBy(db, caller)
  let count = 0
  for (const { id: accountId, revision, seenRevision } of accounts) {
    const after = { accountId, revision: seenRevision, limit: limits.newEntriesCounted - count }
    if (revision > seenRevision) count += (await queries.selectChangedAfter(db, after)).length
  }
  const seenAt = Math.max(0, ...accounts.map((account) => account.seenAt ?? 0))
  return {
    activity: (await pageOfActivity(db, accounts, { limit })).items,
    unseen: {
      count,
      since: seenAt ? toInstant(seenAt) : null,
      seenRevisions: Object.fromEntries(accounts.map(({ id, seenRevision }) => [id, seenRevision])),
    },
  }
}

function saveAllSeen(
  tx: Tx,
  { societyId }: Scope,
  accounts: queries.WatchedAccount[],
  seenAt: number
): Promise<void> {
  const rows = accounts.map(({ id, revision }) => ({ societyId, accountId: id, revision, seenAt }))
  return queries.saveSeen(tx, rows)
}

/** An entry that came after the member's list was read must stay new, so then nothing is marked. */
export function markSeen({ db, caller, clock }: Context, listed?: number): Promise<void> {
  return db.write(caller.societyId, async (tx) => {
    const accounts = await watchedBy(tx, caller)
    if (listed !== undefined && listed !== revisionOf(accounts)) return
    await saveAllSeen(tx, caller, accounts, clock.now())
  })
}

/** For someone who has just registered. The years of history that they find are not news. */
export async function startWatching(tx: Tx, holder: queries.Holder, now: number): Promise<void> {
  await saveAllSeen(tx, holder, await queries.selectWatched(tx, holder), now)
}
