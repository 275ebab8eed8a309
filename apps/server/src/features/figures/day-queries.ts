import type { DayEntry } from '@coop/contracts'
import {
  POSTINGS_PER_ACCOUNT,
  type AccountType,
  type MinorUnits,
  type Position,
  type TransactionKind,
} from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'

/** The society's rows strictly between two positions. */
export type Span = Scope & { after: Position; before: Position }

/** The position at which a row's date begins. */
const DAY = sql`(t.position - t.position % ${sql.lit(POSTINGS_PER_ACCOUNT)})`

/** An opening entry is where the books start, and no money that moved. */
const movements = ({ societyId, after, before }: Span): RawBuilder<unknown> => sql`
  accounts as a cross join transactions as t
  where a."societyId" = ${societyId} and t."accountId" = a.id
    and t.position > ${after} and t.position < ${before} and t.category <> 'opening'`

export interface DaySum {
  day: Position
  type: AccountType
  kind: TransactionKind
  entries: number
  /** Minor units as text, since a sum can outgrow a number. */
  units: string
}

export async function selectDaySums(db: Db, span: Span): Promise<DaySum[]> {
  const { rows } = await sql<DaySum>`
    select ${DAY} as day, a.type, t.kind, count(*) as entries, cast(sum(t.amount) as text) as units
    from ${movements(span)} group by 1, 2, 3 order by 1`.execute(db)
  return rows
}

export type EntryKey = [numberKey: string, position: Position]

export interface DayEntryRow extends Omit<DayEntry, 'date' | 'amount'> {
  numberKey: string
  position: Position
  amount: MinorUnits
}

/** Account by account, which is the day book's order within one day. */
export async function selectDayEntries(
  db: Db,
  span: Span,
  { afterKey: [numberKey, position] = ['', 0], limit }: { afterKey?: EntryKey; limit: number }
): Promise<DayEntryRow[]> {
  const { rows } = await sql<DayEntryRow>`
    select entry.*, members."membershipNo", members."fullName" from (
      select a."numberKey", t.position, t.id, t."accountId", a."accountNo", a."schemeName", a.type,
        a."memberId", t.category, t.kind, t.amount, t.description, t.reference
      from ${movements(span)} and a."numberKey" >= ${numberKey}
        and (a."numberKey" > ${numberKey} or t.position > ${position})
      order by 1, 2 limit ${sql.lit(limit)}
    ) as entry cross join members
    where members.id = entry."memberId"
    order by entry."numberKey", entry.position`.execute(db)
  return rows
}
