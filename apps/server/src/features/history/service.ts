import {
  limits,
  type HistoryPage,
  type HistoryQuery,
  type Page,
  type RecentHistory,
  type Summary,
  type Transaction,
  type TransactionDetail,
} from '@coop/contracts'
import { readHistorySearch, signedAmount, toDecimal, type DateRange } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { integerKey, readCursor, toPage } from '../../platform/paging'
import { Refusal } from '../../platform/refusal'
import { requireAccount, showAccount, type HeldAccountRow } from '../accounts/service'
import {
  listCorrections,
  requireTransaction,
  toTransaction,
  type ShownTransactionRow,
} from '../ledger/service'
import { findMemberById } from '../members/service'
import * as queries from './queries'
import { boundsOf, refuseIfBeforeBooks, scopeOf, summarise, type AccountKey } from './summary'

export { boundsOf, periodTotals, refuseIfBeforeBooks } from './summary'

/** What a phone keeps of each account for use offline: years, for a monthly saver. */
const RECENT_ROWS = 100

/** A search of more rows than this leaves the request thread. */
const QUICK_SEARCH_ROWS = 2000

function pageOfRows(rows: ShownTransactionRow[], limit: number): Page<Transaction> {
  return toPage(rows, limit, (row) => row.position, toTransaction)
}

function stretchOf(account: AccountKey, query: HistoryQuery): queries.Stretch {
  const { after, before } = boundsOf(query)
  const cursor = readCursor(query.cursor, integerKey) ?? before
  return { ...scopeOf(account), after, before: Math.min(before, cursor), limit: query.limit + 1 }
}

export async function listTransactions(
  { db, caller }: Context,
  accountId: string,
  query: HistoryQuery
): Promise<HistoryPage> {
  // Read before the rows, the revision can only be too old, which makes a client ask again.
  const account = await requireAccount(db.read, caller, accountId)
  const stretch = stretchOf(account, query)
  const search = readHistorySearch(query.q ?? '', caller.society.moneyStyle)

  function select(reader: Db): Promise<ShownTransactionRow[]> {
    if (search) return queries.selectNewestFound(reader, stretch, search, query)
    if (query.kind || query.category) return queries.selectNewestFiltered(reader, stretch, query)
    return queries.selectNewest(reader, stretch)
  }

  const isLong = search && account.postings > QUICK_SEARCH_ROWS
  const rows = await (isLong ? db.scan(select) : select(db.read))
  return { ...pageOfRows(rows, query.limit), revision: account.revision }
}

export function getSummary(context: Context, id: string, range: DateRange): Promise<Summary> {
  return context.db.snapshot(async (db) => {
    const account = await requireAccount(db, context.caller, id)
    refuseIfBeforeBooks(account, range, context.caller.society.dateOrder)
    return summarise(db, account, range, todayFor(context))
  })
}

export function getRecentHistory(context: Context, id: string): Promise<RecentHistory> {
  return context.db.snapshot(async (db) => {
    const account = await requireAccount(db, context.caller, id)
    const rows = await queries.selectNewest(db, stretchOf(account, { limit: RECENT_ROWS }))
    return {
      ...pageOfRows(rows, RECENT_ROWS),
      account: await showAccount(db, context, account),
      summary: await summarise(db, account, {}, todayFor(context)),
      hasCorrections: (await queries.selectAnyCorrection(db, scopeOf(account))).length > 0,
    }
  })
}

const isMissing = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'not_found'

/** Another member's transaction must get the very answer that a missing one does. */
function asMissingTransaction(error: unknown): never {
  throw isMissing(error) ? new Refusal('not_found', 'No such transaction') : error
}

/** A transfer may be to another member, whose account is not this one's to see. */
async function accountOfPair(
  { db, caller }: Context,
  pairedId: string
): Promise<TransactionDetail['pairedAccount']> {
  const { accountId } = await requireTransaction(db.read, caller, pairedId)
  try {
    const { id, schemeName, accountNo } = await requireAccount(db.read, caller, accountId)
    return { id, schemeName, accountNo }
  } catch (error) {
    if (isMissing(error)) return null
    throw error
  }
}

/** An entry that the caller may see, with its account. */
export async function requireVisibleEntry(
  { db, caller }: Context,
  id: string
): Promise<{ row: TransactionRow; account: HeldAccountRow }> {
  const row = await requireTransaction(db.read, caller, id)
  const account = await requireAccount(db.read, caller, row.accountId).catch(asMissingTransaction)
  return { row, account }
}

export async function getTransaction(context: Context, id: string): Promise<TransactionDetail> {
  const { db, caller } = context
  const { row, account } = await requireVisibleEntry(context, id)
  const poster = await findMemberById(db.read, caller, row.postedBy)
  const page = { limit: limits.maxPageRows }
  return {
    ...toTransaction(row),
    balanceBefore: toDecimal(row.balanceAfter - signedAmount(row)),
    postedByName: poster?.fullName ?? null,
    account: await showAccount(db.read, context, account),
    pairedAccount: row.pairedId ? await accountOfPair(context, row.pairedId) : null,
    corrections: (await listCorrections(context, { transactionId: id }, page)).items,
  }
}
