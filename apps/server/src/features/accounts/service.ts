import { withOwnTerms } from '@coop/contracts'
import type {
  Account,
  AccountChanges,
  AccountFacts,
  AccountSearch,
  HeldAccount,
  HeldAccountFacts,
  NewAccount,
  Page,
  PageQuery,
} from '@coop/contracts'
import { keepsItsRate, monthOf } from '@coop/domain'
import { withEdits } from '../../platform/changes'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { isStillReferenced } from '../../platform/database/failures'
import { toRankedPage } from '../../platform/database/search'
import { createOnce } from '../../platform/idempotency'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { Refusal } from '../../platform/refusal'
import { refuseIfStale } from '../../platform/stale-edits'
import { withStandings } from '../standing/service'
import { checkAgainstHistory, checkDetails } from './checks'
import { chosenScheme, givenTerms } from './input'
import * as queries from './queries'
import {
  addAccounts,
  newAccountRow,
  removeAccounts,
  requireAccount,
  saveAccount,
  showAccount,
  toAccount,
  toHeldAccount,
} from './records'

export { checkDetails } from './checks'
export { depositTermsOf, maturesOnOf, maturityValueOf } from './maturity'
export { heldAccounts, selectFirstPosition, selectOwnAccounts } from './queries'
export { selectAccountByNumber } from './queries'
export type { AccountRecord, HeldAccountRow } from './queries'
export { addAccounts, newAccountRow, removeAccounts, requireAccount, saveAccount } from './records'
export { showAccount, toAccount, toHeldAccount, type AccountDetails } from './records'

/** What else a change to an account calls for, in the same write. Accounts cannot post money. */
export type Sequel = (
  tx: Tx,
  context: Context,
  saved: AccountRow,
  before?: AccountRow
) => Promise<void>

async function showPage<Shown extends AccountFacts>(
  db: Db,
  context: Context,
  page: Page<Shown>
): Promise<Page<Shown & Account>> {
  return { ...page, items: await withStandings(db, context, page.items) }
}

export function listOwnAccounts(context: Context, page: PageQuery): Promise<Page<Account>> {
  const { societyId, member } = context.caller
  const afterId = readCursor(page.cursor, textKey) ?? ''
  const own = { societyId, memberId: member.id, afterId, limit: page.limit + 1 }
  return context.db.snapshot(async (db) => {
    const rows = await queries.selectOwnAccounts(db, own)
    return showPage(
      db,
      context,
      toPage(rows, page.limit, (row) => row.id, toAccount)
    )
  })
}

export function getAccount(context: Context, id: string): Promise<HeldAccount> {
  return context.db.snapshot(async (db) =>
    showAccount(db, context, await requireAccount(db, context.caller, id))
  )
}

export async function searchAccounts(
  context: Context,
  query: AccountSearch
): Promise<Page<HeldAccount>> {
  const page = await findAccounts(context, query)
  return context.db.snapshot((db) => showPage(db, context, page))
}

async function findAccounts(
  { db, caller }: Context,
  query: AccountSearch
): Promise<Page<HeldAccountFacts>> {
  if (query.q) {
    const matches = await db.scan((scan) => queries.searchAccountRows(scan, caller, query))
    return toRankedPage(matches, query.limit, toHeldAccount)
  }
  const after = readCursor(query.cursor, textKey)
  const rows = await queries.selectAccounts(db.read, caller, query, after)
  return toPage(rows, query.limit, (row) => row.numberKey, toHeldAccount)
}

export function openAccount(
  context: Context,
  input: NewAccount,
  key?: string,
  sequel?: Sequel
): Promise<HeldAccount> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const id = await createOnce(tx, caller, { key, request: input }, async () => {
      const scheme = await chosenScheme(tx, caller, input)
      const row = newAccountRow(scheme, { ...input, ...givenTerms(input) })
      await checkDetails(tx, context, row)
      await addAccounts(tx, [row])
      await sequel?.(tx, context, row)
      return row.id
    })
    return showAccount(tx, context, await requireAccount(tx, caller, id))
  })
}

export function updateAccount(
  context: Context,
  id: string,
  changes: AccountChanges,
  sequel?: Sequel
): Promise<HeldAccount> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const current = await requireAccount(tx, caller, id)
    const scheme = await chosenScheme(tx, caller, changes, current)
    const inScheme = { schemeId: scheme.id, schemeName: scheme.name, type: scheme.type }
    const row = withEdits(current, { ...changes, ...givenTerms(changes), ...inScheme })
    if (keepsItsRate(row) && !keepsItsRate(current)) row.ratePercent ??= scheme.ratePercent
    refuseIfStale(
      changes,
      { before: withOwnTerms(toAccount(current)), after: withOwnTerms(toAccount(row)) },
      { memberId: `The holder was changed to ${current.memberName}` }
    )
    // A first month that nobody chose is found afresh for a loan's first terms, or a later opening.
    const isOutdated =
      (row.principal && !current.principal) || (row.firstMonth ?? '') < monthOf(row.openedOn)
    if (isOutdated && changes.firstMonth === undefined) row.firstMonth = null
    await checkDetails(tx, context, row)
    await checkAgainstHistory(tx, context, current, row)
    await saveAccount(tx, row)
    await sequel?.(tx, context, row, current)
    return showAccount(tx, context, await requireAccount(tx, caller, id))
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
