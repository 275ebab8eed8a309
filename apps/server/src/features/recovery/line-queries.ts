import type { RowSearch } from '@coop/contracts'
import {
  searchWords,
  type AccountType,
  type MinorUnits,
  type Month,
  type Position,
} from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { contains, exactSum, firstTwoFields } from '../../platform/database/expressions'
import { prepared } from '../../platform/database/prepared'
import { BATCH_ROWS, inBatches, rowSet, textSet } from '../../platform/database/row-sets'
import type { SheetRecord, SheetRowRecord } from '../../platform/database/tables'
import { isFromSheet } from './entry-queries'

/** A sheet's row, with its member and account as they are today. */
export interface Line extends SheetRowRecord {
  membershipNo: string
  fullName: string
  /** `accountNo` is the number as the row was given it. */
  currentNo: string
  schemeId: string | null
  schemeName: string | null
  accountType: AccountType | null
}

export interface CreditedLine extends Line {
  transactionId: string | null
  position: Position | null
  reversedById: string | null
}

const lines = (db: Db) =>
  db
    .selectFrom('recoveryRows')
    // Left joins keep the planner from starting anywhere but at the rows.
    .leftJoin('members', 'members.id', 'recoveryRows.memberId')
    .leftJoin('accounts', 'accounts.id', 'recoveryRows.accountId')
    .selectAll('recoveryRows')
    .select(['membershipNo', 'fullName', 'schemeId', 'schemeName', 'type as accountType'])
    .select(sql<string>`coalesce(accounts."accountNo", "recoveryRows"."accountNo")`.as('currentNo'))
    .$castTo<Line>()

// As a join, PostgreSQL reads all of a newly posted sheet's credits for each row.
const ofCredit = (column: string): RawBuilder<unknown> => sql`(
  select credit.${sql.id(column)} from transactions as credit
  where ${isFromSheet('credit', sql.ref('recoveryRows.sheetId'), sql`accounts.id`)}
    and credit.kind = 'credit' and credit."forMonth" is not null)`

const creditedLines = (db: Db) =>
  lines(db)
    .select([ofCredit('id').as('transactionId'), ofCredit('position').as('position')])
    .select(ofCredit('reversedById').as('reversedById'))
    .$castTo<CreditedLine>()

type OwnMonths = Scope & { memberId: string; from: Month; to: Month }

/** In no order. */
export const selectOwnLines: (db: Db, months: OwnMonths) => Promise<CreditedLine[]> = prepared(
  (db, months: OwnMonths) =>
    creditedLines(db)
      .where('recoveryRows.societyId', '=', months.societyId)
      .where('recoveryRows.memberId', '=', months.memberId)
      .where('month', '>=', months.from)
      .where('month', '<=', months.to)
)

// A sheet is within the caller's scope. Naming its society too has PostgreSQL read every month.

// A member's search text goes on to their contact details, which a row does not show.
const rowText = (db: Db): RawBuilder<string> =>
  sql`${firstTwoFields(db, 'members.searchText')} || ' '
    || coalesce(accounts."searchText", "recoveryRows"."searchText")`

const IS_REVERSED = sql`"recoveryRows"."accountId" in (
  select "accountId" from transactions
  where "sheetId" = "recoveryRows"."sheetId" and "reversedById" is not null
    and kind = 'credit' and "forMonth" is not null)`

export type LineFilter = Omit<RowSearch, 'cursor' | 'limit'> & { memberId?: string }

export function searchLines(
  db: Db,
  sheet: SheetRecord,
  { q, outstandingOnly, exceptionsOnly, unansweredOnly, memberId }: LineFilter,
  { after = 0, limit }: { after?: number; limit: number }
): Promise<CreditedLine[]> {
  let query = creditedLines(db).where('place', '>', after)
  query = memberId
    ? query
        .where('recoveryRows.societyId', '=', sheet.societyId)
        .where('recoveryRows.memberId', '=', memberId)
        .where('month', '=', sheet.month)
    : query.where('recoveryRows.sheetId', '=', sheet.id)
  if (outstandingOnly) query = query.where(sql<boolean>`(due > recovered or ${IS_REVERSED})`)
  if (exceptionsOnly) {
    query = query.where(sql<boolean>`(answered = 1 and due <> recovered or ${IS_REVERSED})`)
  }
  if (unansweredOnly) query = query.where('answered', '=', 0)
  for (const word of searchWords(q)) query = query.where(contains(rowText(db), word))
  return query.orderBy('place').limit(limit).execute()
}

export async function selectLastPlace(db: Db, sheet: SheetRecord): Promise<number> {
  const { place } = await db
    .selectFrom('recoveryRows')
    .select(sql<number>`coalesce(max(place), 0)`.as('place'))
    .where('sheetId', '=', sheet.id)
    .executeTakeFirstOrThrow()
  return place
}

export async function selectAllLines(db: Db, sheet: SheetRecord): Promise<Line[]> {
  const all: Line[] = []
  const last = await selectLastPlace(db, sheet)
  const ofSheet = lines(db).where('sheetId', '=', sheet.id).orderBy('place')
  for (let after = 0; after < last; after += BATCH_ROWS) {
    const stretch = ofSheet.where('place', '>', after).where('place', '<=', after + BATCH_ROWS)
    all.push(...(await stretch.execute()))
  }
  return all
}

/** One or more rows of a scheme. A sum is digits, since it can outgrow a safe integer. */
export type SchemePart = Pick<Line, 'schemeId' | 'schemeName'> &
  Record<'due' | 'recovered' | 'interest', MinorUnits | string | null> & { rowCount?: number }

/** The rows with these ids count as recovering nothing. */
export async function selectSchemeParts(
  db: Db,
  sheet: SheetRecord,
  reversedIds: string[]
): Promise<SchemePart[]> {
  const { rows } = await sql<SchemePart>`
    select "schemeId", "schemeName", count(*) as "rowCount", ${exactSum('due')} as due,
      ${exactSum('interest')} as interest,
      cast(sum(recovered) filter (where own.id not in ${textSet(db, reversedIds)}) as text) as recovered
    from "recoveryRows" as own left join accounts on accounts.id = own."accountId"
    where "sheetId" = ${sheet.id} group by "schemeId", "schemeName"`.execute(db)
  return rows
}

export function selectLineBy(
  db: Db,
  sheet: Pick<SheetRecord, 'id' | 'month'>,
  column: 'id' | 'accountId',
  value: string
): Promise<Line | undefined> {
  return lines(db)
    .where('sheetId', '=', sheet.id)
    .where('month', '=', sheet.month)
    .where(`recoveryRows.${column}`, '=', value)
    .executeTakeFirst()
}

export interface RowMonths {
  id: string
  firstRow: Month | null
  lastRow: Month | null
}

/** Each of a member's accounts, with the first and last months in which it has a row. */
export async function selectRowMonths(
  db: Db,
  scope: Scope,
  memberId: string
): Promise<RowMonths[]> {
  const end = (order: string): RawBuilder<Month> => sql`(
    select month from "recoveryRows" where "accountId" = accounts.id
    order by month ${sql.raw(order)} limit 1)`
  const { rows } = await sql<RowMonths>`
    select id, ${end('asc')} as "firstRow", ${end('desc')} as "lastRow" from accounts
    where "societyId" = ${scope.societyId} and "memberId" = ${memberId} order by id`.execute(db)
  return rows
}

/** The ids of those rows whose number, though it is no account, is on a saved sheet already. */
export async function selectKnownNumbers(db: Db, given: Line[]): Promise<Set<string>> {
  const known = await inBatches(given, async (batch) => {
    const numbers = batch.map(({ id, memberId, numberKey }) => ({ id, memberId, numberKey }))
    const { rows } = await sql<{ id: string }>`
      select id from ${rowSet(db, numbers)} as given where exists (
        select 1 from "recoveryRows" as saved where saved."accountId" is null
          and saved."memberId" = given."memberId" and saved."numberKey" = given."numberKey"
      )`.execute(db)
    return rows
  })
  return new Set(known.map((row) => row.id))
}
