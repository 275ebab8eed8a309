import type { AccountStatus, Month, Position, Recovery } from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { contains, firstTwoFields } from '../../platform/database/expressions'
import type { SheetRecord } from '../../platform/database/tables'
import { prepared } from '../../platform/database/prepared'
import { BATCH_ROWS, inBatches, rowSet } from '../../platform/database/row-sets'

/** A row of a sheet or of a file, with its member and account as they are today. */
export interface SheetLine extends Recovery {
  line: number
  memberId: string
  membershipNo: string
  fullName: string
  accountId: string | null
  accountNo: string
}

export interface SavedLine extends SheetLine {
  id: string
  sheetId: string
  place: number
  month: Month
  /** What is stored, where `accountId` and `accountNo` are what that leads to today. */
  linkedId: string | null
  numberKey: string
  schemeName: string | null
  accountStatus: AccountStatus | null
  transactionId: string | null
  position: Position | null
}

/** An account that has come by a row's number since, unless it has a row of its own that month. */
const takesUnlinkedRow = sql<boolean>`
  named."memberId" = "recoveryRows"."memberId" and named."numberKey" = "recoveryRows"."numberKey"
  and not exists (
    select 1 from "recoveryRows" as own
    where own."accountId" = named.id and own.month = "recoveryRows".month
  )`

const accountIdToday = sql<string>`coalesce("recoveryRows"."accountId", (
  select id from accounts as named
  where named."societyId" = "recoveryRows"."societyId" and ${takesUnlinkedRow}
))`

// As a join, PostgreSQL reads all of a newly posted sheet's credits for each row.
const ofCredit = (column: 'id' | 'position'): RawBuilder<unknown> => sql`(
  select credit.${sql.id(column)} from transactions as credit
  where credit."sheetId" = "recoveryRows"."sheetId" and credit."accountId" = accounts.id)`

const savedLines = (db: Db) =>
  db
    .selectFrom('recoveryRows')
    // Left joins keep the planner from starting anywhere but at the rows.
    .leftJoin('members', 'members.id', 'recoveryRows.memberId')
    .leftJoin('accounts', (join) => join.on('accounts.id', '=', accountIdToday))
    .select(['recoveryRows.id', 'recoveryRows.sheetId', 'recoveryRows.memberId', 'month'])
    .select(['place', 'line'])
    .select(['due', 'recovered', 'recoveryRows.accountId as linkedId', 'recoveryRows.numberKey'])
    .select(['membershipNo', 'fullName', 'accounts.id as accountId', 'schemeName'])
    .select(sql<string>`coalesce(accounts."accountNo", "recoveryRows"."accountNo")`.as('accountNo'))
    .select('accounts.status as accountStatus')
    .select([ofCredit('id').as('transactionId'), ofCredit('position').as('position')])
    .$castTo<SavedLine>()

type OwnMonths = Scope & { memberId: string; from: Month; to: Month }

/** In no order. */
export const selectOwnLines: (db: Db, months: OwnMonths) => Promise<SavedLine[]> = prepared(
  (db, months: OwnMonths) =>
    savedLines(db)
      .where('recoveryRows.societyId', '=', months.societyId)
      .where('recoveryRows.memberId', '=', months.memberId)
      .where('month', '>=', months.from)
      .where('month', '<=', months.to)
)

// A member's search text goes on to their contact details, which a row does not show.
const rowText = (db: Db): RawBuilder<string> => sql`(
  select ${firstTwoFields(db, 'searchText')}
  from members as holder where holder.id = "recoveryRows"."memberId"
) || ' ' || coalesce(
  (select "searchText" from accounts as held where held.id = ${accountIdToday}),
  "recoveryRows"."searchText"
)`

export interface LineFilter {
  /** Each is somewhere in the row's text. */
  words?: string[]
  outstandingOnly?: boolean
  memberIds?: string[] | null
}

/** Without its end, PostgreSQL would join the whole of a sheet for each page. */
interface Stretch {
  after: number
  upTo: number
  limit: number
}

export function selectLines(
  db: Db,
  sheet: SheetRecord,
  { words = [], outstandingOnly, memberIds }: LineFilter,
  { after, upTo, limit }: Stretch
): Promise<SavedLine[]> {
  let query = savedLines(db).where('place', '>', after).where('place', '<=', upTo)
  // The sheet is within the scope. Naming its society too has PostgreSQL read every month's rows.
  query = memberIds
    ? query
        .where('recoveryRows.societyId', '=', sheet.societyId)
        .where('recoveryRows.memberId', 'in', memberIds)
        .where('month', '=', sheet.month)
    : query.where('recoveryRows.sheetId', '=', sheet.id)
  if (outstandingOnly) query = query.whereRef('due', '>', 'recovered')
  for (const word of words) query = query.where(contains(rowText(db), word))
  return query.orderBy('place').limit(limit).execute()
}

export async function selectAllLines(db: Db, sheet: SheetRecord): Promise<SavedLine[]> {
  const lines: SavedLine[] = []
  for (let after = 0; after < sheet.rowCount; after += BATCH_ROWS) {
    const stretch = { after, upTo: after + BATCH_ROWS, limit: BATCH_ROWS }
    lines.push(...(await selectLines(db, sheet, {}, stretch)))
  }
  return lines
}

/** Stores the account that each row leads to today, so that it survives renumbering. */
export async function linkLines(tx: Tx, sheet: SheetRecord, lines: SavedLine[]): Promise<void> {
  const links = lines
    .filter((line) => line.accountId !== line.linkedId)
    .map(({ place, accountId }) => ({ place, accountId }))
  await inBatches(links, async (batch) => {
    const { rows } = await sql`
      update "recoveryRows" set "accountId" = link."accountId"
      from ${rowSet(tx, batch)} as link
      where "sheetId" = ${sheet.id} and "recoveryRows".place = link.place`.execute(tx)
    return rows
  })
}

/** Those never posted, and those with a row that has come by an account since. */
export async function selectWaitingSheetIds(db: Db, { societyId }: Scope): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from "recoverySheets" where "societyId" = ${societyId} and "postedOn" is null
    union all
    select distinct "sheetId" from "recoveryRows"
    where "societyId" = ${societyId} and "accountId" is null and "hadAccount" = 1
      and recovered > 0 and ${accountIdToday} is not null`.execute(db)
  return new Set(rows.map((row) => row.id))
}

export interface MonthSpan {
  first: Month | null
  last: Month | null
}

type NamedAccount = Scope & { id: string; memberId: string; numberKey: string }

/** The first and last months that name an account: one span by its id, and one by its number. */
export const selectNamedSpans: (db: Db, account: NamedAccount) => Promise<MonthSpan[]> = prepared(
  (db, { id, memberId, numberKey }: NamedAccount) => {
    const own = db.selectFrom('recoveryRows').select('month').where('memberId', '=', memberId)
    const spanOf = (rows: typeof own) =>
      db.selectNoFrom([
        rows.orderBy('month').limit(1).as('first'),
        rows.orderBy('month', 'desc').limit(1).as('last'),
      ])
    return spanOf(own.where('accountId', '=', id)).unionAll(
      spanOf(own.where('accountId', 'is', null).where('numberKey', '=', numberKey))
    )
  }
)
