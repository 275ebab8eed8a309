import type { BookDay, DayEntriesQuery, DayEntry, Page } from '@coop/contracts'
import {
  bookOf,
  chunks,
  dateAt,
  groupBy,
  toDecimal,
  type Book,
  type TransactionKind,
} from '@coop/domain'
import { z } from 'zod'
import type { Context, Scope } from '../../platform/context'
import type { CsvRow, CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import { readAhead } from '../../platform/pacing'
import { integerKey, readCursor, textKey, toPage } from '../../platform/paging'
import { boundsOf } from '../history/service'
import {
  selectDayEntries,
  selectDaySums,
  type DayEntryRow,
  type EntryKey,
  type Span,
} from './day-queries'
import type { ReportScope } from './figures'

const ENTRIES_PER_READ = 1000
/** Each run of days looks into every account, and its entries wait in memory to be put in order. */
const ENTRIES_PER_RUN = 50_000

const entryKey = z.tuple([textKey, integerKey])
const keyOf = ({ numberKey, position }: DayEntryRow): EntryKey => [numberKey, position]

function toDayEntry({ numberKey: _key, position, ...row }: DayEntryRow): DayEntry {
  return Object.assign(row, { date: dateAt(position), amount: toDecimal(row.amount) })
}

export async function bookDays(db: Db, scope: ReportScope): Promise<BookDay[]> {
  const sums = await selectDaySums(db, { ...scope, ...boundsOf(scope) })
  return Array.from(
    groupBy(sums, ({ day }) => day),
    ([day, parts]) => {
      const sumOf = (book: Book, kind: TransactionKind): string =>
        toDecimal(
          parts
            .filter((part) => bookOf(part.type) === book && part.kind === kind)
            .reduce((sum, { units }) => sum + BigInt(units), 0n)
        )
      return {
        date: dateAt(day),
        entries: parts.reduce((sum, { entries }) => sum + entries, 0),
        savings: { debits: sumOf('savings', 'debit'), credits: sumOf('savings', 'credit') },
        loans: { debits: sumOf('loans', 'debit'), credits: sumOf('loans', 'credit') },
      }
    }
  )
}

export async function listDayEntries(
  { db, caller }: Context,
  { date, cursor, limit }: DayEntriesQuery
): Promise<Page<DayEntry>> {
  const span = { societyId: caller.societyId, ...boundsOf({ from: date, to: date }) }
  const page = { afterKey: readCursor(cursor, entryKey), limit: limit + 1 }
  const rows = await db.scan((reader) => selectDayEntries(reader, span, page))
  return toPage(rows, limit, keyOf, toDayEntry)
}

async function* pagesOf(db: Db, span: Span): AsyncGenerator<DayEntry[]> {
  let last: DayEntryRow | undefined
  do {
    const page = { afterKey: last && keyOf(last), limit: ENTRIES_PER_READ }
    const rows = await selectDayEntries(db, span, page)
    yield rows.map(toDayEntry)
    last = rows[ENTRIES_PER_READ - 1]
  } while (last)
}

/** The entries of these days in order. A run's first day may be of any size, so it never waits. */
export async function* entriesOf(
  db: Db,
  { societyId }: Scope,
  days: BookDay[]
): AsyncGenerator<DayEntry[]> {
  let seen = 0
  const runs = groupBy(days, ({ entries }) => Math.floor((seen += entries) / ENTRIES_PER_RUN))
  for (const run of runs.values()) {
    const span = { societyId, ...boundsOf({ from: run[0]?.date, to: run.at(-1)?.date }) }
    const waiting = new Map(run.slice(1).map(({ date }) => [date, [] as DayEntry[]]))
    for await (const entries of readAhead(pagesOf(db, span))) {
      const first: DayEntry[] = []
      for (const entry of entries) (waiting.get(entry.date) ?? first).push(entry)
      yield first
    }
    for (const entries of waiting.values()) yield* chunks(entries, ENTRIES_PER_READ)
  }
}

const header = [
  ...['Date', 'Membership No', 'Member', 'Account No', 'Scheme', 'Type'],
  ...['Category', 'Description', 'Reference', 'Debit', 'Credit'],
]

export function dayBookCsv(db: Db, scope: ReportScope): CsvTable {
  async function* batches(): AsyncGenerator<CsvRow[]> {
    for await (const entries of entriesOf(db, scope, await bookDays(db, scope))) {
      yield entries.map(({ date, kind, amount, ...entry }) => [
        ...[{ date }, entry.membershipNo, entry.fullName, entry.accountNo, entry.schemeName],
        ...[entry.type, entry.category, entry.description, entry.reference],
        ...(kind === 'debit' ? [{ amount }, null] : [null, { amount }]),
      ])
    }
  }
  return { header, batches: batches() }
}
