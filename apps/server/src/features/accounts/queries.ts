import type { AccountSearch } from '@coop/contracts'
import type { AccountRules, MinorUnits, Position, Rate, Rounding } from '@coop/domain'
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Database, Db, Tx } from '../../platform/database/database'
import type { AccountRow, Tables } from '../../platform/database/tables'
import { prepared, preparedRow } from '../../platform/database/prepared'
import { inBatches, textSet } from '../../platform/database/row-sets'
import { selectHits, type Hit, type TermSearch } from '../../platform/database/term-search'

/** An account, with the terms of its scheme. */
export interface AccountRecord extends AccountRow {
  schemeMonthlyAmount: MinorUnits | null
  schemeRatePercent: Rate | null
  roundTo: Rounding
}

export type HeldAccountRow = AccountRecord & { memberName: string; membershipNo: string }

type AccountRecords = SelectQueryBuilder<Tables, 'accounts' | 'schemes', AccountRecord>
type OwnPage = Scope & { memberId: string; afterId: string; limit: number }

/** The society's accounts as `AccountRecord`s. */
export const accountRecords = (db: Db, { societyId }: Scope): AccountRecords =>
  db
    .selectFrom('accounts')
    .innerJoin('schemes', 'schemes.id', 'accounts.schemeId')
    .selectAll('accounts')
    .select(['schemes.monthlyAmount as schemeMonthlyAmount', 'schemes.roundTo'])
    .select('schemes.ratePercent as schemeRatePercent')
    .where('accounts.societyId', '=', societyId)

export const selectOwnAccounts: (db: Db, page: OwnPage) => Promise<AccountRecord[]> = prepared(
  (db, page: OwnPage) =>
    accountRecords(db, page)
      .where('accounts.memberId', '=', page.memberId)
      .where('accounts.id', '>', page.afterId)
      .orderBy('accounts.id')
      .limit(page.limit)
)

const heldAccounts = (db: Db, scope: Scope) =>
  accountRecords(db, scope)
    .innerJoin('members', 'members.id', 'accounts.memberId')
    .select(['members.fullName as memberName', 'members.membershipNo'])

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
  { status, memberId, schemeId, limit }: AccountSearch,
  afterKey = ''
): Promise<HeldAccountRow[]> {
  // For one member's few, an expression keeps SQLite from walking all accounts in number order.
  const key = memberId
    ? sql<string>`(accounts."numberKey" || '')`
    : sql.ref<string>('accounts.numberKey')
  let query = heldAccounts(db, scope).where(key, '>', afterKey)
  if (status) query = query.where('accounts.status', '=', status)
  if (schemeId) query = query.where('accounts.schemeId', '=', schemeId)
  if (memberId) query = query.where('accounts.memberId', '=', memberId)
  return query
    .orderBy(key)
    .limit(limit + 1)
    .execute()
}

export function searchAccountRows(
  db: Database,
  scope: Scope,
  { status, memberId, schemeId, limit }: AccountSearch,
  search: TermSearch
): Promise<Hit<HeldAccountRow>[]> {
  const joins = [
    sql<SqlBool>`members."societyId" = accounts."societyId" and members.id = accounts."memberId"`,
  ]
  const filters: RawBuilder<SqlBool>[] = []
  if (memberId) filters.push(sql`accounts."memberId" = ${memberId}`)
  if (schemeId) filters.push(sql`accounts."schemeId" = ${schemeId}`)
  if (status) filters.push(sql`accounts.status = ${status}`)
  const from = sql`accounts cross join members`
  return selectHits(db, scope, search, {
    columns: sql`accounts.*, members."fullName" as "memberName", members."membershipNo",
      (select "monthlyAmount" from schemes where id = accounts."schemeId") as "schemeMonthlyAmount",
      (select "ratePercent" from schemes where id = accounts."schemeId") as "schemeRatePercent",
      (select "roundTo" from schemes where id = accounts."schemeId") as "roundTo"`,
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

/** The position of the account's oldest row, or of its oldest row outside a range. */
export async function selectFirstPosition(
  db: Db,
  account: Scope & { id: string },
  outside?: Pick<AccountRules, 'lowest' | 'highest'>
): Promise<Position | undefined> {
  const row = await db
    .selectFrom('transactions')
    .select('position')
    .where('societyId', '=', account.societyId)
    .where('accountId', '=', account.id)
    .where(({ not, between, and }) =>
      outside ? not(between('balanceAfter', outside.lowest, outside.highest)) : and([])
    )
    .orderBy('position')
    .limit(1)
    .executeTakeFirst()
  return row?.position
}

/** Leaves the balance and its last position to the ledger. */
export async function updateAccountRow(tx: Tx, row: AccountRow): Promise<void> {
  const { memberId, accountNo, numberKey, schemeId, schemeName, searchText } = row
  const { type, openedOn, balanceDate, status, editedSinceImport } = row
  const { monthlyAmount, firstMonth, ratePercent, termMonths } = row
  const { maturesOn, maturityValue, principal, instalments, repayment } = row
  await tx
    .updateTable('accounts')
    .set({ memberId, accountNo, numberKey, schemeId, schemeName, searchText })
    .set({ type, openedOn, balanceDate, status, editedSinceImport })
    .set({ monthlyAmount, firstMonth, ratePercent, termMonths, principal, instalments, repayment })
    .set({ maturesOn, maturityValue })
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
