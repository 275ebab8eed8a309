import { arrearsIn, chunks, demandFor, groupBy, type AccountBooks } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { BATCH_ROWS, inBatches, rowSet, textSet } from '../../platform/database/row-sets'
import type { SheetRowRecord } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { readBooks, toMonthRow } from './books'
import { rowColumns, selectTermsAccounts, type UnsettledRow } from './queries'

type EarlierRow = UnsettledRow & Pick<SheetRowRecord, 'sheetId' | 'place'>
type Split = Pick<SheetRowRecord, 'sheetId' | 'place' | 'usual' | 'carried' | 'arrears'>

/** Oldest first: the rows that count now, but were made when their savings account had no terms. */
async function selectEarlierRows(tx: Tx, ids: string[]): Promise<EarlierRow[]> {
  const columns = [...rowColumns, 'sheetId', 'place'].map((name) => sql.id('own', name))
  const { rows } = await sql<EarlierRow>`
    select ${sql.join(columns)} from accounts cross join "recoveryRows" as own
    where accounts.id in ${textSet(tx, ids)} and type <> 'loan' and own."accountId" = accounts.id
      and month >= "firstMonth" and usual = 0 and carried = 0 and "isHistory" = 0
    order by month`.execute(tx)
  return rows
}

/** Each row is read against the books as they stood in its own month. */
function splitsOf(books: AccountBooks, earlier: EarlierRow[]): Split[] {
  const known = new Map(books.rows.map((row) => [row.month, row]))
  return earlier.flatMap((row) => {
    const { sheetId, place, month } = row
    const rows = [...known.values()].filter((other) => other.month < month)
    const otherMoney = books.otherMoney.filter(
      (money) => money.month <= month && money.forMonth !== month
    )
    const demand = demandFor({ ...books, rows, otherMoney }, month)
    if (!demand?.usual) return []
    const arrears = arrearsIn(row.due, demand)
    known.set(month, { ...toMonthRow(row), arrears })
    return { sheetId, place, usual: demand.usual, carried: demand.carried, arrears }
  })
}

/**
 * Tells the arrears from the month's own amount, once, in rows that have just begun to count.
 * Otherwise a month that was made up long ago would be asked for again.
 */
export async function splitEarlierRows(tx: Tx, scope: Scope, ids: string[]): Promise<void> {
  const earlier = await inBatches(ids, (batch) => selectEarlierRows(tx, batch))
  const byAccount = groupBy(earlier, (row) => row.accountId ?? '')
  const accounts = await selectTermsAccounts(tx, scope, [...byAccount.keys()])
  const splits: Split[] = []
  await forEachPaced(await readBooks(tx, accounts), ([id, books]) => {
    splits.push(...splitsOf(books, byAccount.get(id) ?? []))
  })
  for (const batch of chunks(splits, BATCH_ROWS)) {
    await sql`
      update "recoveryRows" set usual = given.usual, carried = given.carried, arrears = given.arrears
      from ${rowSet(tx, batch)} as given
      where "recoveryRows"."sheetId" = given."sheetId" and "recoveryRows".place = given.place`.execute(
      tx
    )
  }
}
