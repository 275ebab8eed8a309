import type { Account, AccountSearch } from '@coop/contracts'
import type { Position } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { contains, searchWords } from '../../platform/database/expressions'
import type { AccountRow } from '../../platform/database/migrations/002-ledger'
import { prepared } from '../../platform/database/prepared'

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

export const selectAccount: (db: Db, key: Scope & { id: string }) => Promise<HeldAccountRow[]> =
  prepared((db, key: Scope & { id: string }) =>
    heldAccounts(db, key).where('accounts.id', '=', key.id)
  )

export function selectAccountByNumber(
  db: Db,
  scope: Scope,
  numberKey: string
): Promise<HeldAccountRow | undefined> {
  return heldAccounts(db, scope).where('accounts.numberKey', '=', numberKey).executeTakeFirst()
}

export function searchAccountRows(
  db: Db,
  scope: Scope,
  { q, status, memberId, limit }: AccountSearch,
  afterKey = ''
): Promise<HeldAccountRow[]> {
  let query = heldAccounts(db, scope).where('accounts.numberKey', '>', afterKey)
  if (status) query = query.where('accounts.status', '=', status)
  if (memberId) query = query.where('accounts.memberId', '=', memberId)
  for (const word of searchWords(q)) {
    const holders = db
      .selectFrom('members as holders')
      .select('holders.id')
      .where('holders.societyId', '=', scope.societyId)
      .where(contains('holders.searchText', word))
    query = query.where((any) =>
      any.or([contains('accounts.searchText', word), any('accounts.memberId', 'in', holders)])
    )
  }
  return query
    .orderBy('accounts.numberKey')
    .limit(limit + 1)
    .execute()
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

/** Leaves the balance and its counters to the ledger. */
export async function updateAccountRow(tx: Tx, row: AccountRow): Promise<void> {
  const { memberId, accountNo, numberKey, schemeName, searchText } = row
  const { type, openedOn, balanceDate, status, importId } = row
  await tx
    .updateTable('accounts')
    .set({ memberId, accountNo, numberKey, schemeName, searchText })
    .set({ type, openedOn, balanceDate, status, importId })
    .where('societyId', '=', row.societyId)
    .where('id', '=', row.id)
    .execute()
}

export async function deleteAccountRow(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx.deleteFrom('accounts').where('societyId', '=', societyId).where('id', '=', id).execute()
}
