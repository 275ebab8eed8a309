import { chunks, searchTextOf } from '@coop/domain'
import { sql } from 'kysely'
import type { Tx } from '../database'
import { BATCH_ROWS, rowSet } from '../row-sets'

const searchedTables = ['members', 'accounts', 'transactions', 'documents', 'recoveryRows']

/** Gives a new search text to each row whose `column` has one of these values. */
async function setSearchTexts(
  tx: Tx,
  [table, column]: [string, string],
  rows: { found: string; folded: string }[]
): Promise<void> {
  for (const batch of chunks(rows, BATCH_ROWS)) {
    await sql`update ${sql.table(table)} set "searchText" = given.folded
      from ${rowSet(tx, batch)} as given
      where ${sql.ref(`${table}.${column}`)} = given.found`.execute(tx)
  }
}

async function dropAccents(tx: Tx, table: string): Promise<void> {
  const { rows } = await sql<{ found: string }>`
    select distinct "searchText" as found from ${sql.table(table)}
    where octet_length("searchText") > length("searchText")`.execute(tx)
  const changed = rows
    .map(({ found }) => ({ found, folded: searchTextOf(found) }))
    .filter(({ found, folded }) => found !== folded)
  await setSearchTexts(tx, [table, 'searchText'], changed)
}

type Texts = Record<string, string | null>

async function describeCorrections(tx: Tx): Promise<void> {
  const { rows } = await sql<Texts & { id: string }>`
    select id, "accountNo", reason, "correctedBy", "oldEntry", "newEntry" from corrections
    where action != 'undo_import' or "accountId" is null`.execute(tx)
  const described = rows.map(({ id, oldEntry, newEntry, ...texts }) => {
    const entries = [oldEntry, newEntry].map((json) => JSON.parse(json ?? '{}') as Texts)
    const ofEntries = entries.flatMap((entry) => [entry.amount, entry.description, entry.reference])
    return { found: id, folded: searchTextOf(...Object.values(texts), ...ofEntries) }
  })
  await setSearchTexts(tx, ['corrections', 'id'], described)
}

export async function convertSearch(tx: Tx): Promise<void> {
  for (const table of searchedTables) await dropAccents(tx, table)
  await describeCorrections(tx)
}
