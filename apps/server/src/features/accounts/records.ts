import type { Account, HeldAccount, NewAccount } from '@coop/contracts'
import { numberKeyOf, searchTextOf, toDecimal, type CalendarDate } from '@coop/domain'
import type { Caller, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { addTerms, replaceTerms } from '../../platform/database/terms'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { deleteAccountRows, selectAccount, updateAccountRow, type HeldAccountRow } from './queries'
import { markSheetRows, releaseSheetRows } from './sheet-queries'
import { countInTotals } from './total-queries'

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

function keysOf(account: NewAccount): Pick<AccountRow, 'numberKey' | 'searchText'> {
  const { accountNo, schemeName } = account
  return { numberKey: numberKeyOf(accountNo), searchText: searchTextOf(accountNo, schemeName) }
}

/** The one gate to an account: its holder and the society's administrators get through. */
export async function requireAccount(db: Db, caller: Caller, id: string): Promise<HeldAccountRow> {
  const row = await selectAccount(db, { societyId: caller.societyId, id })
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
  await addTerms(tx, 'accountTerms', rows)
  const ids = rows.map((row) => row.id)
  await countInTotals(tx, origin, ids, 1)
  await markSheetRows(tx, ids)
  return ids
}

export async function saveAccount(tx: Tx, account: AccountRow): Promise<void> {
  const row = { ...account, ...keysOf(account) }
  await countInTotals(tx, row, [row.id], -1)
  await updateAccountRow(tx, row)
  await countInTotals(tx, row, [row.id], 1)
  await replaceTerms(tx, 'accountTerms', row)
  await releaseSheetRows(tx, row)
  await markSheetRows(tx, [row.id])
}

/** The one way that accounts are deleted. It fails on one that still has transactions. */
export async function removeAccounts(tx: Tx, scope: Scope, ids: string[]): Promise<void> {
  await countInTotals(tx, scope, ids, -1)
  await deleteAccountRows(tx, scope, ids)
}
