import type { RunCategory } from '@coop/contracts'
import type { MinorUnits, Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { inPages } from '../../platform/database/row-sets'
import type { BatchRow, InterestRunRow, WorkingRow } from '../../platform/database/tables'

/** A run, with its batch. `id` and `societyId` are the run's. */
export type RunRecord = InterestRunRow & Omit<BatchRow, 'id'> & { batchId: string }

const runsOf = (db: Db, { societyId }: Scope) =>
  db
    .selectFrom('interestRuns')
    .innerJoin('batches', 'batches.sourceId', 'interestRuns.id')
    .selectAll('interestRuns')
    .select(['batches.id as batchId', 'kind', 'sourceId', 'title', 'totals', 'postedById'])
    .select(['postedBy', 'postedAt', 'undoneBy', 'undoneAt'])
    .where('interestRuns.societyId', '=', societyId)

export function selectRun(db: Db, scope: Scope, id: string): Promise<RunRecord | undefined> {
  return runsOf(db, scope).where('interestRuns.id', '=', id).executeTakeFirst()
}

export function selectRuns(
  db: Db,
  scope: Scope,
  page: { beforeId: string | undefined; limit: number }
): Promise<RunRecord[]> {
  let query = runsOf(db, scope)
  if (page.beforeId) query = query.where('interestRuns.id', '<', page.beforeId)
  return query.orderBy('interestRuns.id', 'desc').limit(page.limit).execute()
}

/** The other runs, of any scheme, that have paid one of this run's months in its category. */
export function selectOverlapping(db: Db, run: InterestRunRow): Promise<RunRecord[]> {
  return runsOf(db, run)
    .where('interestRuns.id', '!=', run.id)
    .where('undoneAt', 'is', null)
    .where('category', '=', run.category)
    .where('fromMonth', '<=', run.toMonth)
    .where('toMonth', '>=', run.fromMonth)
    .execute()
}

/**
 * A run's workings, a page at a time, in the order that they were posted. `inBooks` is what the
 * entry counts for now, which is nothing once it is deleted, reversed or in another category.
 */
export function selectWorkings(
  db: Db,
  run: InterestRunRow
): AsyncGenerator<(WorkingRow & { inBooks: MinorUnits })[]> {
  const inBooks = sql<MinorUnits>`coalesce((
    select case kind when 'credit' then entry.amount else -entry.amount end
    from transactions as entry
    where id = workings."transactionId" and "reversedById" is null and category = ${run.category}
  ), 0)`
  const workings = db.selectFrom('workings').selectAll().select(inBooks.as('inBooks'))
  return inPages(workings.where('runId', '=', run.id), 'transactionId')
}

/** Those of a scheme's accounts that one of these runs has paid, having been in its scheme then. */
export async function selectPaidBy(
  db: Db,
  runIds: string[],
  schemeId: string
): Promise<Set<string>> {
  if (runIds.length === 0) return new Set()
  const rows = await db
    .selectFrom('workings')
    .innerJoin('accounts', 'accounts.id', 'workings.accountId')
    .select('accountId')
    .where('runId', 'in', runIds)
    .where('schemeId', '=', schemeId)
    .execute()
  return new Set(rows.map((row) => row.accountId))
}

export function selectRunEntries(
  db: Db,
  run: InterestRunRow,
  page: { afterId: string; limit: number }
): Promise<
  (Pick<WorkingRow, 'transactionId' | 'paidToId' | 'amount'> & {
    accountNo: string
    memberName: string
  })[]
> {
  return db
    .selectFrom('workings')
    .innerJoin('accounts', 'accounts.id', 'workings.paidToId')
    .innerJoin('members', 'members.id', 'accounts.memberId')
    .select(['transactionId', 'paidToId', 'amount', 'accountNo', 'fullName as memberName'])
    .where('runId', '=', run.id)
    .where('transactionId', '>', page.afterId)
    .where(sql<boolean>`exists (select 1 from transactions where id = workings."transactionId")`)
    .orderBy('transactionId')
    .limit(page.limit)
    .execute()
}

interface PaidRow {
  transactionId: string
  accountId: string
  accountNo: string
  category: RunCategory
  position: Position
  amount: MinorUnits
}

/** Newest first, and as the entries stand now. */
export async function selectPaidElsewhere(db: Db, id: string, limit: number): Promise<PaidRow[]> {
  const { rows } = await sql<PaidRow>`
    select "transactionId", entry."accountId", "accountNo", category, position,
      case kind when 'credit' then entry.amount else -entry.amount end as amount
    from workings cross join transactions as entry cross join accounts
    where workings."accountId" = ${id} and workings."accountId" <> "paidToId"
      and entry.id = "transactionId" and accounts.id = entry."accountId"
      and "reversedById" is null and category in ('interest', 'dividend')
    order by position desc limit ${limit}`.execute(db)
  return rows
}

export function selectWorking(
  db: Db,
  { societyId }: Scope,
  transactionId: string
): Promise<WorkingRow | undefined> {
  return db
    .selectFrom('workings')
    .selectAll()
    .where((row) => row.and({ societyId, transactionId }))
    .executeTakeFirst()
}

export async function deleteWorkings(tx: Tx, run: InterestRunRow): Promise<void> {
  await tx.deleteFrom('workings').where('runId', '=', run.id).execute()
}
