import { chunks } from '@coop/domain'
import { sql, type RawBuilder, type SqlBool } from 'kysely'
import type { Scope } from '../context'
import type { Tx } from './database'
import { contains } from './expressions'
import type { TermRow } from './tables'
import { insertRows } from './row-sets'

const ownerTables = { memberTerms: 'members', accountTerms: 'accounts' } as const

export type TermTable = keyof typeof ownerTables

interface TermOwner {
  societyId: string
  numberKey: string
  searchText: string
}

const OWNERS_PER_BATCH = 400
export const LAST_CHARACTER = '\u{10FFFF}'

/** A word is also found from each run of letters or digits on: "td-0042" by "0042" and "42". */
function termsOfWord(word: string): string[] {
  if (word.includes('@')) return [word]
  const starts = [...word.matchAll(/[\p{L}\p{M}]+|\d+/gu)].map((run) => word.slice(run.index))
  return [word, ...starts, ...starts.map((start) => start.replace(/^0+(?=\d)/, ''))]
}

export function termsOf(searchText: string): string[] {
  return searchText.split(/\s+/).filter(Boolean).flatMap(termsOfWord)
}

function termRows({ societyId, numberKey, searchText }: TermOwner): TermRow[] {
  const terms = [...new Set(termsOf(searchText))].sort()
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

/** Ties a row of terms, under that alias, to the row of its owner. */
export function isOwnedTerm(terms: TermTable, alias: string): RawBuilder<SqlBool> {
  const [owner, term] = [sql.table(ownerTables[terms]), sql.table(alias)]
  return sql`${owner}."societyId" = ${term}."societyId" and ${owner}."numberKey" = ${term}."numberKey"`
}

/** The first term that starts with `word`, or null, of the owner's row in the query around it. */
export function firstTerm(terms: TermTable, word: string): RawBuilder<string | null> {
  return sql`(
    select min(own.term) from ${sql.table(terms)} as own where ${isOwnedTerm(terms, 'own')}
      and own.term >= ${word} and own.term < ${word + LAST_CHARACTER})`
}

/** Whether it has one. A look at the owner's own text turns most rows down more cheaply. */
export function hasTerm(terms: TermTable, word: string): RawBuilder<SqlBool> {
  const inText = contains(`${ownerTables[terms]}.searchText`, word)
  return sql`(${inText} and ${firstTerm(terms, word)} is not null)`
}

/** A select of `key` for each term that starts with `word`. `from` begins with the terms' owner. */
export function keysByTerm(
  { societyId }: Scope,
  word: string,
  { terms, key, from }: { terms: TermTable; key: string; from?: RawBuilder<unknown> }
): RawBuilder<unknown> {
  return sql`select ${sql.ref(key)} as key
    from ${sql.table(terms)} as hit cross join ${from ?? sql.table(ownerTables[terms])}
    where hit."societyId" = ${societyId} and ${isOwnedTerm(terms, 'hit')}
      and hit.term >= ${word} and hit.term < ${word + LAST_CHARACTER}
      and hit."previousTerm" < ${word}`
}
