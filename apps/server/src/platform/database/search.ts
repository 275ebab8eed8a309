import type { Page } from '@coop/contracts'
import { searchWords } from '@coop/domain'
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely'
import { z } from 'zod'
import { readCursor, toPage } from '../paging'
import { contains } from './expressions'
import type { Tables } from './tables'

/** Whether each word of a search is somewhere in one of these columns of `searchTextOf` text. */
export function hasWords(search: string | undefined, columns: string[]): RawBuilder<SqlBool> {
  const tests = searchWords(search).map((word) => {
    const inAny = columns.map((column) => contains(column, word))
    return sql`(${sql.join(inAny, sql` or `)})`
  })
  return sql`(${sql.join([...tests, sql`1 = 1`], sql` and `)})`
}

export type Ranked<Row> = Row & { rank: number }

interface Ranking {
  /** Rows that meet the first of these come first, then those that meet the second, and so on. */
  best: RawBuilder<SqlBool>[]
  /** The unique column that orders rows of one rank. */
  numberKey: string
}

const placeKey = z.tuple([z.int(), z.string()])

/** A page of a search, and one more row. It reads every match, so run it in a `scan`. */
export function selectRanked<Table extends keyof Tables, Row>(
  matches: SelectQueryBuilder<Tables, Table, Row>,
  { best, numberKey }: Ranking,
  { cursor, limit }: { cursor?: string; limit: number }
): Promise<Ranked<Row>[]> {
  const cases = best.map((test, at) => sql`when ${test} then ${sql.lit(at)}`)
  const rank = sql<number>`case ${sql.join(cases, sql` `)} else ${sql.lit(best.length)} end`
  const after = readCursor(cursor, placeKey)
  const rest = after
    ? matches.where(
        sql<SqlBool>`(${rank}, ${sql.ref(numberKey)}) > (cast(${after[0]} as bigint), ${after[1]})`
      )
    : matches
  return rest
    .select(rank.as('rank'))
    .orderBy(sql.ref('rank'))
    .orderBy(sql.ref(numberKey))
    .limit(limit + 1)
    .$castTo<Ranked<Row>>()
    .execute() as Promise<Ranked<Row>[]>
}

export function toRankedPage<Row extends { numberKey: string }, Item>(
  rows: Ranked<Row>[],
  limit: number,
  toItem: (row: Row) => Item
): Page<Item> {
  return toPage(rows, limit, (row) => [row.rank, row.numberKey], toItem)
}
