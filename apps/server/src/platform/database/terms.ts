import { chunks } from '@coop/domain'
import { sql } from 'kysely'
import type { Tx } from './database'
import type { TermRow } from './migrations/001-people'
import { insertRows } from './row-sets'

const ownerTables = { memberTerms: 'members', accountTerms: 'accounts' } as const

export type TermTable = keyof typeof ownerTables

interface TermOwner {
  societyId: string
  numberKey: string
  searchText: string
}

const OWNERS_PER_BATCH = 400

/** A word is also found from each run of letters or digits on: "td-0042" by "0042" and "42". */
function termsOf(word: string): string[] {
  if (word.includes('@')) return [word]
  const starts = [...word.matchAll(/[\p{L}\p{M}]+|\d+/gu)].map((run) => word.slice(run.index))
  return [word, ...starts, ...starts.map((start) => start.replace(/^0+(?=\d)/, ''))]
}

function termRows({ societyId, numberKey, searchText }: TermOwner): TermRow[] {
  const words = searchText.split(/\s+/).filter(Boolean)
  const terms = [...new Set(words.flatMap(termsOf))].sort()
  return terms.map((term, at) => ({
    societyId,
    term,
    numberKey,
    previousTerm: terms[at - 1] ?? '',
  }))
}

/** Makes new rows findable. Their terms go when they do. */
export async function addTerms(tx: Tx, table: TermTable, owners: TermOwner[]): Promise<void> {
  // PostgreSQL would check each term's foreign key by a plan made while the table was small.
  if (tx.engine === 'postgres' && owners.length > OWNERS_PER_BATCH) {
    await sql`analyze (skip_locked) ${sql.table(ownerTables[table])}`.execute(tx)
  }
  for (const batch of chunks(owners, OWNERS_PER_BATCH)) {
    await insertRows(tx, table, batch.flatMap(termRows))
  }
}

/** Call it after the owner's row is saved. */
export async function replaceTerms(tx: Tx, table: TermTable, owner: TermOwner): Promise<void> {
  await tx
    .deleteFrom(table)
    .where('societyId', '=', owner.societyId)
    .where('numberKey', '=', owner.numberKey)
    .execute()
  await addTerms(tx, table, [owner])
}
