import type { Account, HeldAccount, NewAccount } from '@coop/contracts'
import { numberKeyOf, searchTextOf, toDecimal, type CalendarDate } from '@coop/domain'
import type { Caller, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/migrations/002-ledger'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { selectAccount, type HeldAccountRow } from './queries'

export function toAccount(row: Pick<AccountRow, keyof Account>): Account {
  return {
    id: row.id,
    memberId: row.memberId,
    accountNo: row.accountNo,
    schemeName: row.schemeName,
    type: row.type,
    openedOn: row.openedOn,
    balanceDate: row.balanceDate,
    status: row.status,
    balance: toDecimal(row.balance),
    revision: row.revision,
  }
}

export function toHeldAccount(row: HeldAccountRow): HeldAccount {
  return { ...toAccount(row), memberName: row.memberName, membershipNo: row.membershipNo }
}

export function keysOf(account: NewAccount): Pick<AccountRow, 'numberKey' | 'searchText'> {
  const { accountNo, schemeName } = account
  return { numberKey: numberKeyOf(accountNo), searchText: searchTextOf(accountNo, schemeName) }
}

/** The one gate to an account: its holder and the society's administrators get through. */
export async function requireAccount(db: Db, caller: Caller, id: string): Promise<HeldAccountRow> {
  const [row] = await selectAccount(db, { societyId: caller.societyId, id })
  const visible = caller.member.role === 'admin' || row?.memberId === caller.member.id
  return found(visible ? row : null, 'account')
}

/** Adds empty accounts and gives their ids. The caller has checked numbers, holders and dates. */
export async function addAccounts(
  tx: Tx,
  origin: Scope & { importId?: string },
  accounts: readonly (NewAccount & { balanceDate?: CalendarDate | null })[]
): Promise<string[]> {
  const rows: AccountRow[] = []
  await forEachPaced(accounts, (account) => {
    rows.push({
      id: newId(),
      societyId: origin.societyId,
      memberId: account.memberId,
      accountNo: account.accountNo,
      schemeName: account.schemeName,
      ...keysOf(account),
      type: account.type,
      openedOn: account.openedOn,
      balanceDate: account.balanceDate ?? null,
      status: 'active',
      balance: 0,
      credits: 0,
      postings: 0,
      lastPosition: 0,
      revision: 0,
      importId: origin.importId ?? null,
    })
  })
  await insertRows(tx, 'accounts', rows)
  return rows.map((row) => row.id)
}
