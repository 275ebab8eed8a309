import type { AccountFacts, HeldAccount, HeldAccountFacts } from '@coop/contracts'
import {
  keepsItsRate,
  NO_TOTALS,
  numberKeyOf,
  searchTextOf,
  termsInForce,
  toDecimal,
  toOptionalDecimal,
} from '@coop/domain'
import type { Caller, Context, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { found } from '../../platform/refusal'
import { countInSchemes, type SchemeRecord } from '../schemes/service'
import { setFirstMonths, splitEarlierRows, withStandings } from '../standing/service'
import { maturesOnOf, maturityValueOf } from './maturity'
import { deleteAccountRows, selectAccount, updateAccountRow } from './queries'
import type { AccountRecord, HeldAccountRow } from './queries'
import { linkSheetRows, releaseSheetRows } from './sheet-queries'

export function toAccount(row: AccountRecord): AccountFacts {
  const terms = termsInForce(row)
  return {
    id: row.id,
    memberId: row.memberId,
    accountNo: row.accountNo,
    schemeId: row.schemeId,
    schemeName: row.schemeName,
    type: row.type,
    openedOn: row.openedOn,
    balanceDate: row.balanceDate,
    status: row.status,
    balance: toDecimal(row.balance),
    revision: row.revision,
    monthlyAmount: toOptionalDecimal(terms.monthlyAmount),
    ratePercent: terms.ratePercent,
    ownMonthlyAmount: toOptionalDecimal(row.monthlyAmount),
    ownRatePercent: row.ratePercent,
    firstMonth: row.firstMonth,
    termMonths: row.termMonths,
    maturesOn: maturesOnOf(row),
    maturityValue: toOptionalDecimal(maturityValueOf(row)),
    ownMaturesOn: row.maturesOn,
    ownMaturityValue: toOptionalDecimal(row.maturityValue),
    principal: toOptionalDecimal(row.principal),
    instalments: row.instalments,
    repayment: row.repayment,
  }
}

export function toHeldAccount(row: HeldAccountRow): HeldAccountFacts {
  return { ...toAccount(row), memberName: row.memberName, membershipNo: row.membershipNo }
}

/** With its standing. Give it the snapshot or the write that the row was read in. */
export async function showAccount(
  db: Db,
  context: Context,
  row: HeldAccountRow
): Promise<HeldAccount> {
  const [account] = await withStandings(db, context, [toHeldAccount(row)])
  return found(account, 'account')
}

function keysOf(
  account: Pick<AccountRow, 'accountNo' | 'schemeName'>
): Pick<AccountRow, 'numberKey' | 'searchText'> {
  const { accountNo, schemeName } = account
  return { numberKey: numberKeyOf(accountNo), searchText: searchTextOf(accountNo, schemeName) }
}

/** The one gate to an account: its holder and the society's administrators get through. */
export async function requireAccount(db: Db, caller: Caller, id: string): Promise<HeldAccountRow> {
  const row = await selectAccount(db, { societyId: caller.societyId, id })
  const visible = caller.member.role === 'admin' || row?.memberId === caller.member.id
  return found(visible ? row : null, 'account')
}

export type AccountDetails = Pick<AccountRow, 'memberId' | 'accountNo' | 'openedOn'> &
  Partial<Pick<AccountRow, 'importId' | 'balanceDate' | TermName>>

export type TermName =
  | 'monthlyAmount'
  | 'firstMonth'
  | 'ratePercent'
  | 'termMonths'
  | 'maturesOn'
  | 'maturityValue'
  | 'principal'
  | 'instalments'
  | 'repayment'

/** An empty account, not yet saved. */
export function newAccountRow(scheme: SchemeRecord, details: AccountDetails): AccountRow {
  const { memberId, accountNo, openedOn, termMonths = null } = details
  const { societyId, name: schemeName, type } = scheme
  const copiedRate = keepsItsRate({ type, termMonths }) ? scheme.ratePercent : null
  return {
    ...{ id: newId(), societyId, memberId, accountNo, schemeId: scheme.id, schemeName, type },
    ...keysOf({ accountNo, schemeName }),
    ...NO_TOTALS,
    openedOn,
    balanceDate: details.balanceDate ?? null,
    status: 'active',
    monthlyAmount: details.monthlyAmount ?? null,
    firstMonth: details.firstMonth ?? null,
    ratePercent: details.ratePercent ?? copiedRate,
    termMonths,
    maturesOn: details.maturesOn ?? null,
    maturityValue: details.maturityValue ?? null,
    principal: details.principal ?? null,
    instalments: details.instalments ?? null,
    repayment: details.repayment ?? null,
    postings: 0,
    lastPosition: 0,
    revision: 0,
    importId: details.importId ?? null,
    editedSinceImport: 0,
  }
}

/** The one way that accounts are added. The caller has checked numbers, holders and dates. */
export async function addAccounts(tx: Tx, rows: AccountRow[]): Promise<void> {
  await insertRows(tx, 'accounts', rows)
  const ids = rows.map((row) => row.id)
  await countInSchemes(tx, ids, 1)
  if (!rows[0]) return
  await setFirstMonths(tx, rows[0], ids)
  await linkSheetRows(tx, ids)
  await splitEarlierRows(tx, rows[0], ids)
}

export async function saveAccount(tx: Tx, account: AccountRow): Promise<void> {
  const row = { ...account, ...keysOf(account) }
  await countInSchemes(tx, [row.id], -1)
  await updateAccountRow(tx, row)
  await countInSchemes(tx, [row.id], 1)
  await setFirstMonths(tx, row, [row.id])
  await releaseSheetRows(tx, row)
  await linkSheetRows(tx, [row.id])
  await splitEarlierRows(tx, row, [row.id])
}

/** The one way that accounts are deleted. It fails on one that still has transactions. */
export async function removeAccounts(tx: Tx, scope: Scope, ids: string[]): Promise<void> {
  await countInSchemes(tx, ids, -1)
  await deleteAccountRows(tx, scope, ids)
}
