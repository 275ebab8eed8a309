import { POSTINGS_PER_ACCOUNT, type MinorUnits, type Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Db } from '../../platform/database/database'
import { BATCH_ROWS, textSet } from '../../platform/database/row-sets'
import type { AccountRow, InterestRunRow } from '../../platform/database/tables'

const columns = [
  ...['accounts.id', 'memberId', 'accountNo', 'accounts.numberKey', 'accounts.status'],
  ...['openedOn', 'balanceDate', 'ratePercent', 'termMonths', 'revision'],
] as const

export type SchemeAccount = { memberName: string } & Pick<
  AccountRow,
  | 'id'
  | 'memberId'
  | 'accountNo'
  | 'numberKey'
  | 'status'
  | 'openedOn'
  | 'balanceDate'
  | 'ratePercent'
  | 'termMonths'
  | 'revision'
>

const accountsOf = (db: Db, { societyId }: InterestRunRow) =>
  db
    .selectFrom('accounts')
    .innerJoin('members', 'members.id', 'accounts.memberId')
    .select(columns)
    .select('fullName as memberName')
    .where('accounts.societyId', '=', societyId)

/** All of a scheme's accounts, in number order. */
export async function selectSchemeAccounts(
  db: Db,
  run: InterestRunRow,
  schemeId: string
): Promise<SchemeAccount[]> {
  const accounts: SchemeAccount[] = []
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: SchemeAccount[] = await accountsOf(db, run)
      .where('schemeId', '=', schemeId)
      .where('accounts.numberKey', '>', after)
      .orderBy('accounts.numberKey')
      .limit(BATCH_ROWS)
      .execute()
    accounts.push(...rows)
    after = rows[BATCH_ROWS - 1]?.numberKey
  }
  return accounts
}

export function selectAccountsById(
  db: Db,
  run: InterestRunRow,
  ids: string[]
): Promise<SchemeAccount[]> {
  return accountsOf(db, run).where('accounts.id', 'in', textSet(db, ids)).execute()
}

/** Rows strictly between `after` and `before`. Those past `lastDay` are on the period's last day. */
export interface Bounds {
  after: Position
  lastDay: Position
  before: Position
}

/** One probe for each account, however long its history. */
export async function selectBalancesBefore(
  db: Db,
  accountIds: string[],
  { after }: Bounds
): Promise<{ id: string; balance: MinorUnits | null }[]> {
  const { rows } = await sql<{ id: string; balance: MinorUnits | null }>`
    select id, (
      select "balanceAfter" from transactions
      where "accountId" = accounts.id and position <= ${after} order by position desc limit 1
    ) as balance
    from accounts where id in ${textSet(db, accountIds)}`.execute(db)
  return rows
}

/** Each day's change. Interest and dividends on the last day are left out, so runs do not feed each other. */
export async function selectDailyChanges(
  db: Db,
  accountIds: string[],
  { after, lastDay, before }: Bounds
): Promise<{ id: string; at: Position; by: MinorUnits }[]> {
  const { rows } = await sql<{ id: string; at: Position; by: MinorUnits }>`
    select "accountId" as id, min(position) as at,
      cast(sum(case kind when 'credit' then amount else -amount end) as bigint) as "by"
    from transactions
    where "accountId" in ${textSet(db, accountIds)} and position > ${after} and position < ${before}
      and (position < ${lastDay} or "countsAs" not in ('interest', 'dividend'))
    group by "accountId", position / ${sql.lit(POSTINGS_PER_ACCOUNT)}
    order by "accountId", min(position)`.execute(db)
  return rows
}
