import type { Account, AccountSearch } from '@coop/contracts'
import type { Position } from '@coop/domain'
import { sql, type RawBuilder, type SqlBool } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Database, Db, Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { prepared, preparedRow } from '../../platform/database/prepared'
import { inBatches, textSet } from '../../platform/database/row-sets'
import { selectHits, type Hit, type TermSearch } from '../../platform/database/term-search'

export type HeldAccountRow = AccountRow & { memberName: string; membershipNo: string }

type OwnPage = Scope & { memberId: string; afterId: string; limit: number }

export const selectOwnAccounts: (
  db: Db,
  page: OwnPage
) => Promise<Pick<AccountRow, keyof Account>[]> = prepared(
  (db, { societyId, memberId, afterId, limit }: OwnPage) =>
    db
      .selectFrom('accounts')
      .select(['id', 'memberId', 'accountNo', 'schemeName', 'type', 'openedOn'])
      .select(['balanceDate', 'status', 'balance', 'revision'])
      .where('societyId', '=', societyId)
      .where('memberId', '=', memberId)
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(limit)
)

const heldAccounts = (db: Db, { societyId }: Scope) =>
  db
    .selectFrom('accounts')
    .innerJoin('members', 'members.id', 'accounts.memberId')
    .selectAll('accounts')
    .select(['members.fullName as memberName', 'members.membershipNo'])
    .where('accounts.societyId', '=', societyId)

export const selectAccount: (
  db: Db,
  key: Scope & { id: string }
) => Promise<HeldAccountRow | undefined> = preparedRow((db, key: Scope & { id: string }) =>
  heldAccounts(db, key).where('accounts.id', '=', key.id)
)

export function selectAccountByNumber(
  db: Db,
  scope: Scope,
  numberKey: string
): Promise<HeldAccountRow | undefined> {
  return heldAccounts(db, scope).where('accounts.numberKey', '=', numberKey).executeTakeFirst()
}

export function selectAccounts(
  db: Db,
  scope: Scope,
  { status, memberId, limit }: AccountSearch,
  afterKey = ''
): Promise<HeldAccountRow[]> {
  // For one member's few, an expression keeps SQLite from walking all accounts in number order.
  const key = memberId
    ? sql<string>`(accounts."numberKey" || '')`
    : sql.ref<string>('accounts.numberKey')
  let query = heldAccounts(db, scope).where(key, '>', afterKey)
  if (status) query = query.where('accounts.status', '=', status)
  if (memberId) query = query.where('accounts.memberId', '=', memberId)
  return query
    .orderBy(key)
    .limit(limit + 1)
    .execute()
}

export function searchAccountRows(
  db: Database,
  scope: Scope,
  { status, memberId, limit }: AccountSearch,
  search: TermSearch
): Promise<Hit<HeldAccountRow>[]> {
  const joins = [
    sql<SqlBool>`members."societyId" = accounts."societyId" and members.id = accounts."memberId"`,
  ]
  const filters: RawBuilder<SqlBool>[] = []
  if (memberId) filters.push(sql`accounts."memberId" = ${memberId}`)
  if (status) filters.push(sql`accounts.status = ${status}`)
  const from = sql`accounts cross join members`
  return selectHits(db, scope, search, {
    columns: sql`accounts.*, members."fullName" as "memberName", members."membershipNo"`,
    table: 'accounts',
    from,
    joins,
    filters,
    limit: limit + 1,
    sources: [
      { terms: 'accountTerms', from },
      { terms: 'memberTerms', from: sql`members cross join accounts` },
    ],
  })
}

/** The position of the account's oldest row, or of its oldest row below zero. */
export async function selectFirstPosition(
  db: Db,
  account: Scope & { id: string },
  which: 'any' | 'negative'
): Promise<Position | undefined> {
  const row = await db
    .selectFrom('transactions')
    .select('position')
    .where('societyId', '=', account.societyId)
    .where('accountId', '=', account.id)
    .$if(which === 'negative', (query) => query.where('balanceAfter', '<', 0))
    .orderBy('position')
    .limit(1)
    .executeTakeFirst()
  return row?.position
}

/** Leaves the balance and its last position to the ledger. */
export async function updateAccountRow(tx: Tx, row: AccountRow): Promise<void> {
  const { memberId, accountNo, numberKey, schemeName, searchText } = row
  const { type, openedOn, balanceDate, status, importId } = row
  await tx
    .updateTable('accounts')
    .set({ memberId, accountNo, numberKey, schemeName, searchText })
    .set({ type, openedOn, balanceDate, status, importId })
    .set((account) => ({ revision: account('revision', '+', 1) }))
    .where('societyId', '=', row.societyId)
    .where('id', '=', row.id)
    .execute()
}

export async function deleteAccountRows(tx: Tx, scope: Scope, ids: string[]): Promise<void> {
  await inBatches(ids, (batch) =>
    tx
      .deleteFrom('accounts')
      .where('societyId', '=', scope.societyId)
      .where('id', 'in', textSet(tx, batch))
      .execute()
  )
}
