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

/** An entry's place in the day book. */
export type DayKey = [day: Position, numberKey: string, position: Position]

export interface DayEntryRow extends Omit<DayEntry, 'date' | 'amount'> {
  day: Position
  numberKey: string
  position: Position
  amount: MinorUnits
}

/** No index has this order, so each call sorts its whole span: keep the span short. */
export async function selectDayEntries(
  db: Db,
  span: Span,
  { afterKey: [day, numberKey, position] = [0, '', 0], limit }: { afterKey?: DayKey; limit: number }
): Promise<DayEntryRow[]> {
  const { rows } = await sql<DayEntryRow>`
    select entry.*, members."membershipNo", members."fullName" from (
      select ${DAY} as day, a."numberKey", t.position, t.id, t."accountId", a."accountNo",
        a."schemeName", a.type, a."memberId", t.category, t.kind, t.amount, t.description,
        t.reference
      from ${movements(span)} and (${DAY}, a."numberKey", t.position) > (${day}, ${numberKey}, ${position})
      order by 1, 2, 3 limit ${sql.lit(limit)}
    ) as entry cross join members
    where members.id = entry."memberId"
    order by entry.day, entry."numberKey", entry.position`.execute(db)
  return rows
}
