import { NumberIndex } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { AccountRow, MemberRow } from '../../platform/database/tables'
import { inPages } from '../../platform/database/row-sets'

const memberColumns = ['id', 'membershipNo', 'employeeNo', 'fullName', 'status'] as const
const accountColumns = [
  ...['id', 'accountNo', 'memberId', 'schemeId', 'type', 'status'],
  ...['openedOn', 'balanceDate', 'balance', 'lastPosition'],
] as const

export type IndexedMember = Pick<MemberRow, (typeof memberColumns)[number]>
export type IndexedAccount = Pick<AccountRow, (typeof accountColumns)[number]>

/** Every member of the society, since a suggestion can be any of them. */
export async function indexMembers(db: Db, scope: Scope): Promise<NumberIndex<IndexedMember>> {
  const index = new NumberIndex<IndexedMember>()
  const query = db.selectFrom('members').select(memberColumns)
  for await (const rows of inPages(query.where('societyId', '=', scope.societyId), 'id')) {
    for (const row of rows) index.add(row.membershipNo, row)
  }
  return index
}

export async function indexAccounts(db: Db, scope: Scope): Promise<NumberIndex<IndexedAccount>> {
  const index = new NumberIndex<IndexedAccount>()
  const query = db.selectFrom('accounts').select(accountColumns)
  for await (const rows of inPages(query.where('societyId', '=', scope.societyId), 'id')) {
    for (const row of rows) index.add(row.accountNo, row)
  }
  return index
}
