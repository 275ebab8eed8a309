import { numberKeyOf } from '@coop/domain'
import { sql, type RawBuilder, type SqlBool } from 'kysely'
import { z } from 'zod'
import type { Scope } from '../context'
import { readCursor } from '../paging'
import type { Database } from './database'
import { searchWords } from './expressions'
import type { TermTable } from './terms'

// Hits come in the order of the terms' index, so a page costs the same in a society of any size,
// and a whole word comes before the longer words that start with it.

const placeSchema = z.tuple([z.string(), z.string(), z.string()])
type Place = z.infer<typeof placeSchema>

const LAST_CHARACTER = '\u{10FFFF}'

export interface TermSearch {
  /** The word that is looked up, as the start of a term. */
  lead: string
  /** Checked on each row that the lead finds. */
  otherWords: string[]
  /** The row with the whole search as its number comes first. */
  exactKey: string
  after: Place | undefined
}

export type Hit<Row> = Row & { hitTerm: string; hitKey: string }

interface TermSource {
  terms: TermTable
  /** The table that the terms belong to. It comes first in `from`. */
  owner: string
  from: RawBuilder<unknown>
}

interface HitQuery {
  /** The table whose rows are found. It comes first in `from`. */
  table: string
  from: RawBuilder<unknown>
  columns: RawBuilder<unknown>
  /** What ties the tables in `from` together. */
  joins: RawBuilder<SqlBool>[]
  wanted: RawBuilder<SqlBool>[]
  /** The table's own terms, and then those of anything else that its rows are found by. */
  sources: [own: TermSource, ...others: TermSource[]]
  limit: number
}

/** Numbers are rarer than names, and long words rarer than short ones. */
const rarity = (word: string): number => word.length + (/\d/.test(word) ? 100 : 0)

export function termSearchOf({
  q = '',
  cursor,
}: {
  q?: string
  cursor?: string
}): TermSearch | null {
  const [lead, ...otherWords] = searchWords(q).sort((left, right) => rarity(right) - rarity(left))
  if (lead === undefined) return null
  return { lead, otherWords, exactKey: numberKeyOf(q), after: readCursor(cursor, placeSchema) }
}

export function placeOf(hit: Hit<{ id: string }>): Place {
  return [hit.hitTerm, hit.hitKey, hit.id]
}

const all = (conditions: RawBuilder<unknown>[]): RawBuilder<unknown> =>
  sql.join(conditions, sql` and `)

function exactHit(scope: Scope, search: TermSearch, query: HitQuery): RawBuilder<unknown> {
  const table = sql.table(query.table)
  const isExact = sql`${table}."societyId" = ${scope.societyId}
    and ${table}."numberKey" = ${search.exactKey}`
  return sql`select ${query.columns}, cast(${search.lead} as text) as "hitTerm", '' as "hitKey"
    from ${query.from} where ${all([isExact, ...query.joins, ...query.wanted])}`
}

function termHits(
  scope: Scope,
  { lead, exactKey, after = [lead, '', ''] }: TermSearch,
  query: HitQuery,
  source: TermSource
): RawBuilder<unknown> {
  const [table, owner] = [sql.table(query.table), sql.table(source.owner)]
  const [own] = query.sources
  const end = lead + LAST_CHARACTER
  const conditions = [
    sql`hit."societyId" = ${scope.societyId}`,
    sql`(hit.term, hit."numberKey") >= (${after[0]}, ${after[1]}) and hit.term < ${end}`,
    // An owner with several terms that match is given once, for the first of them.
    sql`hit."previousTerm" < ${lead}`,
    sql`${owner}."societyId" = hit."societyId" and ${owner}."numberKey" = hit."numberKey"`,
    // As an expression, so that the index is entered by the condition above and not by this one.
    sql`(hit.term || '', hit."numberKey", ${table}.id) > (${sql.join(after)})`,
    sql`${table}."numberKey" != ${exactKey}`,
    ...query.joins,
    ...query.wanted,
  ]
  if (source !== own) {
    conditions.push(sql`(
      select min(own.term) from ${sql.table(own.terms)} as own
      where own."societyId" = ${table}."societyId" and own."numberKey" = ${table}."numberKey"
        and own.term >= ${lead} and own.term < ${end}) is null`)
  }
  // An own term has one row. Sorting by its id too would tempt SQLite to walk the table by id.
  const thenById = source === own ? sql`` : sql`, ${table}.id`
  return sql`select * from (
    select ${query.columns}, hit.term as "hitTerm", hit."numberKey" as "hitKey"
    from ${sql.table(source.terms)} as hit cross join ${source.from} where ${all(conditions)}
    order by hit.term, hit."numberKey" ${thenById} limit ${query.limit}) as found`
}

export async function selectHits<Row>(
  db: Database,
  scope: Scope,
  search: TermSearch,
  query: HitQuery
): Promise<Hit<Row>[]> {
  const parts = query.sources.map((source) => termHits(scope, search, query, source))
  if (!search.after) parts.push(exactHit(scope, search, query))
  const hits = sql<Hit<Row>>`
    select * from (${sql.join(parts, sql` union all `)}) as hits
    order by "hitTerm", "hitKey", id limit ${query.limit}`
  // A filter can reject thousands of a common word's rows before a page is full.
  const filtered = query.wanted.length > 0
  const { rows } = await (filtered ? db.scan((scan) => hits.execute(scan)) : hits.execute(db.read))
  return rows
}
