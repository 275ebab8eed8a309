import type { AccountSearch } from '@coop/contracts'
import {
  fold,
  numberKeyOf,
  type AccountRules,
  type MinorUnits,
  type Position,
  type Rate,
  type Rounding,
} from '@coop/domain'
import { sql, type SelectQueryBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow, Tables } from '../../platform/database/tables'
import { contains } from '../../platform/database/expressions'
import { prepared, preparedRow } from '../../platform/database/prepared'
import { inBatches, textSet } from '../../platform/database/row-sets'
import { hasWords, selectRanked, type Ranked } from '../../platform/database/search'

/** An account, with the terms of its scheme. */
export interface AccountRecord extends AccountRow {
  schemeMonthlyAmount: MinorUnits | null
  schemeRatePercent: Rate | null
  roundTo: Rounding
}

export type HeldAccountRow = AccountRecord & { memberName: string; membershipNo: string }

type HeldAccounts = SelectQueryBuilder<Tables, 'accounts' | 'schemes' | 'members', HeldAccountRow>
type OwnPage = Scope & { memberId: string; afterId: string; limit: number }

const accountRecords = (db: Db, { societyId }: Scope) =>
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

export const heldAccounts = (db: Db, scope: Scope): HeldAccounts =>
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

function filteredAccounts(
  db: Db,
  scope: Scope,
  { status, memberId, schemeId }: AccountSearch
): HeldAccounts {
  let query = heldAccounts(db, scope)
  if (status) query = query.where('accounts.status', '=', status)
  if (schemeId) query = query.where('accounts.schemeId', '=', schemeId)
  return memberId ? query.where('accounts.memberId', '=', memberId) : query
}

export function selectAccounts(
  db: Db,
  scope: Scope,
  filter: AccountSearch,
  afterKey = ''
): Promise<HeldAccountRow[]> {
  // For one member's few, an expression keeps SQLite from walking all accounts in number order.
  const key = filter.memberId
    ? sql<string>`(accounts."numberKey" || '')`
    : sql.ref<string>('accounts.numberKey')
  return filteredAccounts(db, scope, filter)
    .where(key, '>', afterKey)
    .orderBy(key)
    .limit(filter.limit + 1)
    .execute()
}

export function searchAccountRows(
  db: Db,
  scope: Scope,
  search: AccountSearch
): Promise<Ranked<HeldAccountRow>[]> {
  const { q = '' } = search
  const matches = filteredAccounts(db, scope, search).where(
    hasWords(q, ['accounts.searchText', 'members.searchText'])
  )
  const best = [
    sql<boolean>`accounts."numberKey" = ${numberKeyOf(q)}`,
    sql<boolean>`members."numberKey" = ${numberKeyOf(q)}`,
    contains(sql`lower("accountNo")`, fold(q)),
  ]
  return selectRanked(matches, { best, numberKey: 'accounts.numberKey' }, search)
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
