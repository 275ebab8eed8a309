import type { Movement, Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { BatchRow, ImportRow } from '../../platform/database/tables'
import { inBatches, inPages, rowSet } from '../../platform/database/row-sets'

export type Probe = Movement & { line: number; accountId: string; from: Position; to: Position }

export type ImportRecord = ImportRow &
  Pick<BatchRow, 'postedBy' | 'postedAt' | 'undoneBy' | 'undoneAt'>

const importsOf = (db: Db, { societyId }: Scope) =>
  db
    .selectFrom('imports')
    .innerJoin('batches', (join) =>
      join.onRef('batches.societyId', '=', 'imports.societyId').onRef('sourceId', '=', 'imports.id')
    )
    .selectAll('imports')
    .select(['postedBy', 'postedAt', 'undoneBy', 'undoneAt'])
    .where('imports.societyId', '=', societyId)

export function selectImport(db: Db, scope: Scope, id: string): Promise<ImportRecord | undefined> {
  return importsOf(db, scope).where('imports.id', '=', id).executeTakeFirst()
}

export function selectSameFile(
  db: Db,
  file: Pick<ImportRow, 'societyId' | 'kind' | 'fingerprint'>
): Promise<ImportRecord | undefined> {
  return importsOf(db, file)
    .where('imports.kind', '=', file.kind)
    .where('fingerprint', '=', file.fingerprint)
    .where('undoneAt', 'is', null)
    .executeTakeFirst()
}

export function selectImports(
  db: Db,
  scope: Scope,
  page: { beforeId: string | undefined; limit: number }
): Promise<ImportRecord[]> {
  let query = importsOf(db, scope)
  if (page.beforeId) query = query.where('imports.id', '<', page.beforeId)
  return query.orderBy('imports.id', 'desc').limit(page.limit).execute()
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

/** The credits from recovery sheets that each probe describes, unless they have been reversed. */
export function selectSheetCredits(
  db: Db,
  probes: Probe[]
): Promise<{ line: number; position: Position }[]> {
  return inBatches(probes, async (batch) => {
    const { rows } = await sql<{ line: number; position: Position }>`
      select probe.line, twin.position
      from ${rowSet(db, batch)} as probe
      cross join transactions as twin
      where twin."accountId" = probe."accountId"
        and twin.position between probe."from" and probe."to"
        and twin.kind = probe.kind and twin.amount = probe.amount
        and twin."sheetId" is not null and twin."reversedById" is null
      order by probe.line, twin.position`.execute(db)
    return rows
  })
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
    .where('accounts.importId', 'is distinct from', importId)
    .limit(1)
    .executeTakeFirst()
}

/** How many of an import's members or accounts are left, how many are edited, and one of those. */
export function countImported(
  db: Db,
  { societyId }: Scope,
  { id, table }: { id: string; table: 'members' | 'accounts' }
): Promise<{ all: number; edited: number; first: string | null }> {
  const number = sql.ref(table === 'members' ? 'membershipNo' : 'accountNo')
  const edited = sql`filter (where "editedSinceImport" = 1)`
  return db
    .selectFrom(table)
    .select([sql<number>`count(*)`.as('all'), sql<number>`count(*) ${edited}`.as('edited')])
    .select(sql<string | null>`min(${number}) ${edited}`.as('first'))
    .where((row) => row.and({ societyId, importId: id }))
    .executeTakeFirstOrThrow()
}

export async function deleteImportedMembers(
  tx: Tx,
  { societyId }: Scope,
  importId: string
): Promise<void> {
  await tx
    .deleteFrom('members')
    .where((row) => row.and({ societyId, importId }))
    .execute()
}

/** One of the import's accounts that has a transaction other than its opening balance. */
export function selectAccountPostedTo(
  db: Db,
  { societyId }: Scope,
  importId: string
): Promise<{ accountNo: string } | undefined> {
  const batch = db.selectFrom('batches').select('id').where('sourceId', '=', importId)
  return db
    .selectFrom('accounts')
    .select('accountNo')
    .where((row) => row.and({ societyId, importId }))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('transactions')
          .select('position')
          .whereRef('accountId', '=', 'accounts.id')
          .where('batchId', 'is distinct from', batch)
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
