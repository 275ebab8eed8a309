import type { MinorUnits, Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { AccountRow, TransactionRow } from '../../platform/database/tables'

const ACCOUNTS_PER_READ = 500
const TRANSACTIONS_PER_READ = 2000

export type ReportAccount = Pick<
  AccountRow,
  'numberKey' | 'accountNo' | 'schemeName' | 'type' | 'status' | 'openedOn' | 'balanceDate'
> & { membershipNo: string; fullName: string; balance: MinorUnits | null }

export type ReportTransaction = Pick<
  TransactionRow,
  | 'position'
  | 'kind'
  | 'amount'
  | 'balanceAfter'
  | 'reference'
  | 'description'
  | 'category'
  | 'version'
  | 'postedAt'
> & { numberKey: string; postedBy: string | null }

/** Every account in number order, a batch at a time, with its balance at a position. */
export async function* accountsAt(
  db: Db,
  { societyId }: Scope,
  position: Position
): AsyncGenerator<ReportAccount[]> {
  for (let afterKey = ''; ;) {
    const { rows } = await sql<ReportAccount>`
      select a."numberKey", a."accountNo", a."schemeName", a.type, a.status, a."openedOn",
        a."balanceDate", members."membershipNo", members."fullName", (
          select "balanceAfter" from transactions
          where "accountId" = a.id and position <= ${position} order by position desc limit 1
        ) as balance
      from accounts as a cross join members
      where a."societyId" = ${societyId} and a."numberKey" > ${afterKey}
        and members.id = a."memberId"
      order by a."numberKey" limit ${ACCOUNTS_PER_READ}`.execute(db)
    const last = rows.at(-1)
    if (!last) return
    yield rows
    afterKey = last.numberKey
  }
}

/** The rows of a run of accounts between two positions, by account and then in ledger order. */
export async function* transactionsOf(
  db: Db,
  { societyId }: Scope,
  accounts: ReportAccount[],
  span: { after: Position; before: Position }
): AsyncGenerator<ReportTransaction[]> {
  const lastKey = accounts.at(-1)?.numberKey ?? ''
  let at = { numberKey: accounts[0]?.numberKey ?? '', position: span.after }
  for (;;) {
    const { rows } = await sql<ReportTransaction>`
      select a."numberKey", t.position, t.kind, t.amount, t."balanceAfter", t.reference,
        t.description, t.category, t.version, t."postedAt",
        (select "fullName" from members where id = t."postedBy") as "postedBy"
      from accounts as a cross join transactions as t
      where a."societyId" = ${societyId} and a."numberKey" between ${at.numberKey} and ${lastKey}
        and t."accountId" = a.id and t.position < ${span.before}
        and t.position > case when a."numberKey" = ${at.numberKey}
          then cast(${at.position} as bigint) else cast(${span.after} as bigint) end
      order by a."numberKey", t.position limit ${TRANSACTIONS_PER_READ}`.execute(db)
    yield rows
    const last = rows[TRANSACTIONS_PER_READ - 1]
    if (!last) return
    at = last
  }
}
