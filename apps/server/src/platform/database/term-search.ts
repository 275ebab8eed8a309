import { numberKeyOf } from '@coop/domain'
import { sql, type RawBuilder, type SqlBool } from 'kysely'
import { z } from 'zod'
import type { Scope } from '../context'
import { readCursor } from '../paging'
import type { Database } from './database'
import { searchWords } from './expressions'
import { fewKeys, type Candidates } from './narrowing'
import { textSet } from './row-sets'
import {
  firstTerm,
  hasTerm,
  isOwnedTerm,
  keysByTerm,
  LAST_CHARACTER,
  type TermTable,
} from './terms'

// Hits come in the order of the terms' index, so a page costs the same in a society of any size,
// and a whole word comes before the longer words that start with it.

const placeSchema = z.tuple([z.string(), z.string(), z.string()])
type Place = z.infer<typeof placeSchema>

export interface TermSearch {
  /** The word that is looked up, as the start of a term. */
  lead: string
  /** Each must start a term of the same row. */
  otherWords: string[]
  /** The row with the whole search as its number comes first. */
  exactKey: string
  after: Place | undefined
}

export type Hit<Row> = Row & { hitTerm: string; hitKey: string }

interface TermSource {
  terms: TermTable
  /** The table that the terms belong to comes first. */
  from: RawBuilder<unknown>
}

interface HitQuery {
  /** The table whose rows are found. It comes first in `from`. */
  table: string
  from: RawBuilder<unknown>
  columns: RawBuilder<unknown>
  /** What ties the tables in `from` together. */
  joins: RawBuilder<SqlBool>[]
  /** Conditions on the table's own columns, each served by an index. */
  filters: RawBuilder<SqlBool>[]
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

/** A query, and what a search asks of its rows beside the lead. */
interface Plan extends HitQuery {
  wanted: RawBuilder<SqlBool>[]
  /** Whether `wanted` names a few rows, which are then read before their terms. */
  narrowed: boolean
}

/** The rows that each filter, and each word but the lead, would leave. */
function candidatesOf(scope: Scope, search: TermSearch, query: HitQuery): Candidates[] {
  const key = `${query.table}.numberKey`
  const byFilter = query.filters.map((filter) => [
    sql`select "numberKey" as key from ${sql.table(query.table)}
      where "societyId" = ${scope.societyId} and ${filter}`,
  ])
  const byWord = search.otherWords.map((word) =>
    query.sources.map((source) =>
      all([keysByTerm(scope, word, { ...source, key }), ...query.joins])
    )
  )
  return [...byFilter, ...byWord]
}

function exactHit(scope: Scope, search: TermSearch, plan: Plan): RawBuilder<unknown> {
  const table = sql.table(plan.table)
  const isExact = sql`${table}."societyId" = ${scope.societyId}
    and ${table}."numberKey" = ${search.exactKey}`
  return sql`select ${plan.columns}, cast(${search.lead} as text) as "hitTerm", '' as "hitKey"
    from ${plan.from} where ${all([isExact, ...plan.joins, ...plan.wanted])}`
}

function termHits(
  scope: Scope,
  { lead, exactKey, after = [lead, '', ''] }: TermSearch,
  plan: Plan,
  source: TermSource
): RawBuilder<unknown> {
  const [table, terms] = [sql.table(plan.table), sql.table(source.terms)]
  const [own] = plan.sources
  // An owner with several terms that match is given once, for the first of them.
  const isHit = plan.narrowed
    ? sql`hit.term = ${firstTerm(source.terms, lead)}`
    : sql`(hit.term, hit."numberKey") >= (${after[0]}, ${after[1]})
        and hit.term < ${lead + LAST_CHARACTER} and hit."previousTerm" < ${lead}`
  const conditions = [
    sql`hit."societyId" = ${scope.societyId}`,
    isHit,
    isOwnedTerm(source.terms, 'hit'),
    // As an expression, so that the index is entered by the condition above and not by this one.
    sql`(hit.term || '', hit."numberKey", ${table}.id) > (${sql.join(after)})`,
    sql`${table}."numberKey" != ${exactKey}`,
    ...plan.joins,
    ...plan.wanted,
  ]
  if (source !== own) conditions.push(sql`${firstTerm(own.terms, lead)} is null`)
  const from = plan.narrowed
    ? sql`${plan.from} cross join ${terms} as hit`
    : sql`${terms} as hit cross join ${source.from}`
  // An own term has one row. Sorting by its id too would tempt SQLite to walk the table by id.
  const thenById = source === own ? sql`` : sql`, ${table}.id`
  return sql`select * from (
    select ${plan.columns}, hit.term as "hitTerm", hit."numberKey" as "hitKey"
    from ${from} where ${all(conditions)}
    order by hit.term, hit."numberKey" ${thenById} limit ${plan.limit}) as found`
}

export async function selectHits<Row>(
  db: Database,
  scope: Scope,
  search: TermSearch,
  query: HitQuery
): Promise<Hit<Row>[]> {
  const keys = await fewKeys(db.read, candidatesOf(scope, search, query))
  if (keys?.length === 0) return []
  const hasWord = (word: string): RawBuilder<SqlBool> => {
    const tests = query.sources.map((source) => hasTerm(source.terms, word))
    return sql`(${sql.join(tests, sql` or `)})`
  }
  const wanted = [...query.filters, ...search.otherWords.map(hasWord)]
  if (keys) wanted.push(sql`${sql.table(query.table)}."numberKey" in ${textSet(db.read, keys)}`)
  const plan: Plan = { ...query, wanted, narrowed: keys !== null }

  const parts = query.sources.map((source) => termHits(scope, search, plan, source))
  if (!search.after) parts.push(exactHit(scope, search, plan))
  const hits = sql<Hit<Row>>`
    select * from (${sql.join(parts, sql` union all `)}) as hits
    order by "hitTerm", "hitKey", id limit ${query.limit}`
  // Common words that seldom meet can have thousands of rows rejected before a page is full.
  const isLong = wanted.length > 0 && !plan.narrowed
  const { rows } = await (isLong ? db.scan((scan) => hits.execute(scan)) : hits.execute(db.read))
  return rows
}
