import type {
  Account,
  AccountChanges,
  AccountSearch,
  HeldAccount,
  NewAccount,
  Page,
  PageQuery,
} from '@coop/contracts'
import { dateAt, formatDate, numberKeyOf } from '@coop/domain'
import { withEdits } from '../../platform/changes'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { isStillReferenced } from '../../platform/database/failures'
import type { AccountRow } from '../../platform/database/tables'
import { placeOf, termSearchOf } from '../../platform/database/term-search'
import { createOnce } from '../../platform/idempotency'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import { findMemberById } from '../members/service'
import * as queries from './queries'
import {
  addAccounts,
  removeAccounts,
  requireAccount,
  saveAccount,
  toAccount,
  toHeldAccount,
} from './records'

export { selectFirstPosition, selectOwnAccounts, type HeldAccountRow } from './queries'
export { addAccounts, removeAccounts, requireAccount, toAccount, toHeldAccount } from './records'
export { moveTotals, selectSchemeTotals, type BalanceMove } from './total-queries'

async function checkDetails(
  tx: Tx,
  context: Context,
  account: NewAccount & Partial<Pick<AccountRow, 'id' | 'balanceDate'>>
): Promise<void> {
  const { caller } = context
  found(await findMemberById(tx, caller, account.memberId), 'member')
  if (account.openedOn > todayFor(context)) {
    throw fieldRefusal('date_out_of_range', 'openedOn', "The opening date can't be after today")
  }
  const { openedOn, balanceDate } = account
  if (balanceDate && (balanceDate < openedOn || balanceDate > todayFor(context))) {
    const message = "The opening balance's date must be from the account's opening date to today"
    throw fieldRefusal('date_out_of_range', 'balanceDate', message)
  }
  const twin = await queries.selectAccountByNumber(tx, caller, numberKeyOf(account.accountNo))
  if (twin && twin.id !== account.id) {
    const message = `${twin.accountNo} is already the number of an account of ${twin.memberName}`
    throw fieldRefusal('already_exists', 'accountNo', message)
  }
}

/** An edit must leave the rows that are already there within the ledger's rules. */
async function checkAgainstHistory(
  tx: Tx,
  { caller }: Context,
  current: AccountRow,
  row: AccountRow
): Promise<void> {
  const { dateOrder } = caller.society
  const first = await queries.selectFirstPosition(tx, row, 'any')
  if (first === undefined) return
  if (row.memberId !== current.memberId) {
    throw fieldRefusal('refused', 'memberId', "An account with transactions can't change hands")
  }
  for (const field of ['openedOn', 'balanceDate'] as const) {
    if ((row[field] ?? '') <= dateAt(first)) continue
    const message = `The first transaction is on ${formatDate(dateAt(first), dateOrder)}`
    throw fieldRefusal('date_out_of_range', field, `${message}, so this can't be later`)
  }
  if (row.type !== 'deposit' || current.type === 'deposit') return
  const negative = await queries.selectFirstPosition(tx, row, 'negative')
  if (negative !== undefined) {
    const message = `This account was below zero on ${formatDate(dateAt(negative), dateOrder)}`
    throw fieldRefusal('overdraft', 'type', `${message}, which a deposit can't be`)
  }
}

export async function listOwnAccounts(context: Context, page: PageQuery): Promise<Page<Account>> {
  const { societyId, member } = context.caller
  const rows = await queries.selectOwnAccounts(context.db.read, {
    societyId,
    memberId: member.id,
    afterId: readCursor(page.cursor, textKey) ?? '',
    limit: page.limit + 1,
  })
  return toPage(rows, page.limit, (row) => row.id, toAccount)
}

export async function getAccount({ db, caller }: Context, id: string): Promise<HeldAccount> {
  return toHeldAccount(await requireAccount(db.read, caller, id))
}

export async function searchAccounts(
  { db, caller }: Context,
  query: AccountSearch
): Promise<Page<HeldAccount>> {
  const search = termSearchOf(query)
  if (search) {
    const hits = await queries.searchAccountRows(db, caller, query, search)
    return toPage(hits, query.limit, placeOf, toHeldAccount)
  }
  const after = readCursor(query.cursor, textKey)
  const rows = await queries.selectAccounts(db.read, caller, query, after)
  return toPage(rows, query.limit, (row) => row.numberKey, toHeldAccount)
}

export function openAccount(
  context: Context,
  input: NewAccount,
  key?: string
): Promise<HeldAccount> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: input }, async () => {
      await checkDetails(tx, context, input)
      return found((await addAccounts(tx, caller, [input]))[0], 'account')
    })
    return toHeldAccount(await requireAccount(tx, caller, id))
  })
}

export function updateAccount(
  context: Context,
  id: string,
  changes: AccountChanges
): Promise<HeldAccount> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const current = await requireAccount(tx, caller, id)
    const row = withEdits(current, changes)
    refuseIfStale(
      changes,
      { before: toAccount(current), after: toAccount(row) },
      { memberId: `The holder was changed to ${current.memberName}` }
    )
    await checkDetails(tx, context, row)
    await checkAgainstHistory(tx, context, current, row)
    await saveAccount(tx, row)
    return toHeldAccount(await requireAccount(tx, caller, id))
  })
}

export function deleteAccount({ db, caller }: Context, id: string): Promise<void> {
  return db.write(caller.societyId, async (tx) => {
    const { accountNo } = await requireAccount(tx, caller, id)
    await removeAccounts(tx, caller, [id]).catch((error: unknown) => {
      if (!isStillReferenced(error)) throw error
      throw new Refusal('has_history', `${accountNo} has transactions. Close the account instead.`)
    })
  })
}
