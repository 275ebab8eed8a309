import type { MinorUnits, Month, Position, Rounding } from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { inBatches, inPages, textSet } from '../../platform/database/row-sets'
import type { AccountRow, SheetRowRecord, TransactionRow } from '../../platform/database/tables'

const termColumns = [
  ...['accountNo', 'memberId', 'schemeId', 'schemeName', 'status', 'openedOn', 'balanceDate'],
  ...['firstMonth', 'termMonths', 'maturesOn'],
  ...['principal', 'instalments', 'repayment', 'interestNet'],
] as const
const sharedColumns = ['id', 'type', 'balance', 'monthlyAmount', 'ratePercent'] as const

/** An account with all that its monthly payments depend on. */
export type TermsAccount = Pick<
  AccountRow,
  (typeof termColumns)[number] | (typeof sharedColumns)[number]
> & {
  schemeMonthlyAmount: MinorUnits | null
  schemeRatePercent: string | null
  roundTo: Rounding
}

const ofScheme = <Value>(column: string) =>
  sql<Value>`(select ${sql.id(column)} from schemes where schemes.id = accounts."schemeId")`

const termsAccounts = (db: Db) =>
  db
    .selectFrom('accounts')
    .select([...termColumns, ...sharedColumns])
    .select(ofScheme<MinorUnits | null>('monthlyAmount').as('schemeMonthlyAmount'))
    .select(ofScheme<string | null>('ratePercent').as('schemeRatePercent'))
    .select(ofScheme<Rounding>('roundTo').as('roundTo'))

export async function selectTermsAccounts(
  db: Db,
  { societyId }: Scope,
  ids: readonly string[]
): Promise<TermsAccount[]> {
  // Naming the society in SQL has PostgreSQL read all of its accounts for each batch.
  const rows = await inBatches(ids, (batch) =>
    termsAccounts(db).select('societyId').where('id', 'in', textSet(db, batch)).execute()
  )
  return rows.filter((row) => row.societyId === societyId)
}

export async function selectAllTermsAccounts(
  db: Db,
  scope: Scope,
  only = sql<boolean>`true`
): Promise<TermsAccount[]> {
  const accounts: TermsAccount[] = []
  const query = termsAccounts(db).where('societyId', '=', scope.societyId).where(only)
  for await (const page of inPages(query, 'id')) accounts.push(...page)
  return accounts
}

/** Spelled as in the index of these rows, which is used only for these very words. */
const IS_UNSETTLED = sql<boolean>`(posted = 0 or recovered - excess <> due - arrears)`

/**
 * A sieve that every account which is behind passes: its rows fall short in all, or money for one
 * of its months was taken back. Other money can only lower what it is behind.
 */
export const MAY_BE_BEHIND = sql<boolean>`status = 'active' and ((
    select sum(due - arrears - recovered + excess) from "recoveryRows"
    where "accountId" = accounts.id and month >= "firstMonth" and ${IS_UNSETTLED}
      and answered = 1 and "isHistory" = 0
  ) > 0 or exists (
    select 1 from transactions
    where "accountId" = accounts.id and "forMonth" is not null and "sheetId" is null
      and category = 'reversal'
  ))`

// Every id below has come through a query that took the caller's scope.

export const rowColumns = [
  ...['accountId', 'month', 'due', 'arrears', 'interest'],
  ...['answered', 'recovered', 'excess', 'posted'],
] as const
export type UnsettledRow = Pick<SheetRowRecord, (typeof rowColumns)[number]>

/** All but the posted rows that recovered just their own amount, which change nothing. */
export function selectUnsettledRows(db: Db, ids: string[]): Promise<UnsettledRow[]> {
  return db
    .selectFrom('recoveryRows')
    .select(rowColumns)
    .where('accountId', 'in', textSet(db, ids))
    .where(IS_UNSETTLED)
    .where('isHistory', '=', 0)
    .execute()
}

export interface MoneyForMonth {
  accountId: string
  forMonth: Month
  position: Position
  /** Below zero for the reversal of a credit. */
  amount: MinorUnits
  hasRow: 0 | 1
}

const SIGNED_AMOUNT = sql<MinorUnits>`case kind when 'credit' then amount else -amount end`

/** The payments for a salary month that came from no sheet, and the reversals of sheets' entries. */
export async function selectMoneyForMonths(db: Db, ids: string[]): Promise<MoneyForMonth[]> {
  const { rows } = await sql<MoneyForMonth>`
    select "accountId", "forMonth", position, ${SIGNED_AMOUNT} as amount, (
      select count(*) from "recoveryRows" as own
      where own."accountId" = transactions."accountId" and own.month = "forMonth"
        and own."isHistory" = 0
    ) as "hasRow"
    from transactions
    where "accountId" in ${textSet(db, ids)} and "forMonth" is not null and "sheetId" is null
      and case when category = 'reversal' then (
        select "sheetId" from transactions as original where original.id = transactions."reversesId"
      ) is not null else kind = 'credit' and "reversedById" is null end`.execute(db)
  return rows
}

export type LoanEntry = Pick<
  TransactionRow,
  'accountId' | 'position' | 'amount' | 'category' | 'forMonth'
>

/** Oldest first within a loan, without reversed pairs, and with debits below zero. */
export function selectLoanEntries(db: Db, ids: string[]): Promise<LoanEntry[]> {
  return db
    .selectFrom('transactions')
    .select(['accountId', 'position', 'category', 'forMonth', SIGNED_AMOUNT.as('amount')])
    .where('accountId', 'in', textSet(db, ids))
    .where('reversesId', 'is', null)
    .where('reversedById', 'is', null)
    .orderBy('accountId')
    .orderBy('position')
    .execute()
}

const lastPostedMonth = ({ societyId }: Scope): RawBuilder<Month | null> => sql`(
  select month from "recoverySheets" where "societyId" = ${societyId} and "postedOn" is not null
  order by month desc limit 1)`

export async function selectLastPostedMonth(db: Db, scope: Scope): Promise<Month | null> {
  const row = await db.selectNoFrom(lastPostedMonth(scope).as('month')).executeTakeFirstOrThrow()
  return row.month
}

export interface LastMonths {
  id: string
  lastRow: Month | null
  lastPosted: Month | null
}

/** For each account, the month of its latest row and that of the society's latest posted sheet. */
export async function selectUnpostedMonths(db: Db, { societyId }: Scope): Promise<Month[]> {
  const sheets = await db
    .selectFrom('recoverySheets')
    .select('month')
    .where('societyId', '=', societyId)
    .where('postedOn', 'is', null)
    .execute()
  return sheets.map(({ month }) => month)
}

export async function selectLastMonths(db: Db, scope: Scope, ids: string[]): Promise<LastMonths[]> {
  const { rows } = await sql<LastMonths>`
    select id, ${lastPostedMonth(scope)} as "lastPosted", (
      select month from "recoveryRows" where "accountId" = accounts.id order by month desc limit 1
    ) as "lastRow"
    from accounts where id in ${textSet(db, ids)}`.execute(db)
  return rows
}
