import type { Movement, Position } from '@coop/domain'
import { sql } from 'kysely'
import { editedSince } from '../../platform/changes'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { ImportRow, TransactionRow } from '../../platform/database/tables'
import { BATCH_ROWS, inBatches, inPages, rowSet } from '../../platform/database/row-sets'

export type Probe = Movement & { line: number; accountId: string; from: Position; to: Position }

export function selectImport(db: Db, scope: Scope, id: string): Promise<ImportRow | undefined> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('societyId', '=', scope.societyId)
    .where('id', '=', id)
    .executeTakeFirst()
}

export function selectSameFile(
  db: Db,
  { societyId, kind, fingerprint }: Pick<ImportRow, 'societyId' | 'kind' | 'fingerprint'>
): Promise<ImportRow | undefined> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where((row) => row.and({ societyId, kind, fingerprint }))
    .where('undoneAt', 'is', null)
    .executeTakeFirst()
}

export function selectImports(
  db: Db,
  { societyId }: Scope,
  page: { beforeId: string | undefined; limit: number }
): Promise<ImportRow[]> {
  let query = db.selectFrom('imports').selectAll().where('societyId', '=', societyId)
  if (page.beforeId) query = query.where('id', '<', page.beforeId)
  return query.orderBy('id', 'desc').limit(page.limit).execute()
}

export async function markUndone(tx: Tx, row: ImportRow): Promise<void> {
  const { societyId, id, undoneAt, undoneBy } = row
  await tx
    .updateTable('imports')
    .set({ undoneAt, undoneBy })
    .where((each) => each.and({ societyId, id }))
    .execute()
}

/** How many transactions each probe describes. Its account id came from a scoped query. */
export function countTwins(db: Db, probes: Probe[]): Promise<{ line: number; count: number }[]> {
  return inBatches(probes, async (batch) => {
    const { rows } = await sql<{ line: number; count: number }>`
      select probe.line, count(*) as count
      from ${rowSet(db, batch)} as probe
      cross join transactions as twin
      where twin."accountId" = probe."accountId"
        and twin.position between probe."from" and probe."to"
        and twin.kind = probe.kind and twin.amount = probe.amount
      group by probe.line`.execute(db)
    return rows
  })
}

export async function* importedTransactions(
  db: Db,
  { societyId }: Scope,
  importId: string
): AsyncGenerator<TransactionRow[]> {
  let last: Pick<TransactionRow, 'accountId' | 'position'> | undefined = {
    accountId: '',
    position: 0,
  }
  while (last) {
    const rows: TransactionRow[] = await db
      .selectFrom('transactions')
      .selectAll()
      .where((row) => row.and({ societyId, importId }))
      .where(sql<boolean>`("accountId", position) > (${last.accountId}, ${last.position})`)
      .orderBy('accountId')
      .orderBy('position')
      .limit(BATCH_ROWS)
      .execute()
    yield rows
    last = rows[BATCH_ROWS - 1]
  }
}

export function selectRegisteredMember(
  db: Db,
  { societyId }: Scope,
  importId: string
): Promise<{ fullName: string } | undefined> {
  return db
    .selectFrom('members')
    .select('fullName')
    .where((row) => row.and({ societyId, importId }))
    .where('username', 'is not', null)
    .limit(1)
    .executeTakeFirst()
}

export function selectAccountOfImportedMember(
  db: Db,
  { societyId }: Scope,
  importId: string
): Promise<{ fullName: string; accountNo: string } | undefined> {
  return db
    .selectFrom('accounts')
    .innerJoin('members', 'members.id', 'accounts.memberId')
    .select(['fullName', 'accountNo'])
    .where('accounts.societyId', '=', societyId)
    .where('members.importId', '=', importId)
    .limit(1)
    .executeTakeFirst()
}

/** How many of an import's members or accounts have been edited, and the number of one. */
export function selectEdited(
  db: Db,
  { societyId }: Scope,
  { id, table }: { id: string; table: 'members' | 'accounts' }
): Promise<{ count: number; first: string | null }> {
  const number = sql.ref(table === 'members' ? 'membershipNo' : 'accountNo')
  return db
    .selectFrom(table)
    .select([sql<number>`count(*)`.as('count'), sql<string | null>`min(${number})`.as('first')])
    .where((row) => row.and({ societyId, importId: editedSince(id) }))
    .executeTakeFirstOrThrow()
}

/** Gives how many there were. */
export async function deleteImportedMembers(
  tx: Tx,
  { societyId }: Scope,
  importId: string
): Promise<number> {
  const { numDeletedRows } = await tx
    .deleteFrom('members')
    .where((row) => row.and({ societyId, importId }))
    .executeTakeFirstOrThrow()
  return Number(numDeletedRows)
}

/** One of the import's accounts that has a transaction other than its opening balance. */
export function selectAccountPostedTo(
  db: Db,
  { societyId }: Scope,
  importId: string
): Promise<{ accountNo: string } | undefined> {
  return db
    .selectFrom('accounts')
    .select('accountNo')
    .where((row) => row.and({ societyId, importId }))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('transactions')
          .select('position')
          .whereRef('accountId', '=', 'accounts.id')
          .where('transactions.importId', 'is distinct from', importId)
      )
    )
    .limit(1)
    .executeTakeFirst()
}

export async function selectImportedAccountIds(
  db: Db,
  { societyId }: Scope,
  importId: string
): Promise<string[]> {
  const query = db
    .selectFrom('accounts')
    .select('id')
    .where((row) => row.and({ societyId, importId }))
  const ids: string[] = []
  for await (const rows of inPages(query, 'id')) ids.push(...rows.map((row) => row.id))
  return ids
}
