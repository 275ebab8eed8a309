import { sql } from 'kysely'
import type { Db } from '../../platform/database/database'

export interface SummedAccount {
  societyCode: string
  accountNo: string
  rows: number
  /** The position of the first row whose running totals are not the sums up to it. */
  firstWrongRow: number | null
  firstOverdrawnRow: number | null
  /** 1 or 0. */
  totalsAgree: number
  countersAgree: number
}

/**
 * Sums each account from its first row, where the ledger shifts stored totals, so the two share no
 * arithmetic. It is for the operator, and so covers every society.
 */
export async function sumAccounts(db: Db): Promise<SummedAccount[]> {
  const { rows } = await sql<SummedAccount>`
    with moves as (
      select "accountId", position, "balanceAfter", "creditsAfter",
        case kind when 'credit' then amount else -amount end as change,
        case kind when 'credit' then amount else 0 end as credit
      from transactions
    ), running as (
      select moves.*, sum(change) over so_far as balance, sum(credit) over so_far as credits
      from moves
      window so_far as (partition by "accountId" order by position rows unbounded preceding)
    ), summed as (
      select "accountId", count(*) as total, sum(change) as balance, sum(credit) as credits,
        max(position) as last_position, max(position % 100000000) as last_posting,
        min(position) filter (where balance <> "balanceAfter" or credits <> "creditsAfter") as wrong,
        min(position) filter (where balance < 0) as overdrawn
      from running group by "accountId"
    )
    select societies.code as "societyCode", a."accountNo", coalesce(s.total, 0) as "rows",
      s.wrong as "firstWrongRow",
      case a.type when 'deposit' then s.overdrawn end as "firstOverdrawnRow",
      case when a.balance = coalesce(s.balance, 0) and a.credits = coalesce(s.credits, 0)
        then 1 else 0 end as "totalsAgree",
      case when a.postings >= coalesce(s.last_posting, 0)
        and a."lastPosition" >= coalesce(s.last_position, 0) then 1 else 0 end as "countersAgree"
    from accounts as a
    join societies on societies.id = a."societyId"
    left join summed as s on s."accountId" = a.id
  `.execute(db)
  return rows
}

/** The schemes whose kept totals are not the sums of their accounts. */
export async function selectWrongSchemes(db: Db): Promise<{ code: string; schemeName: string }[]> {
  const { rows } = await sql<{ code: string; schemeName: string }>`
    select code, "schemeName" from (
      select "societyId", "schemeName", type, "activeAccounts", "closedAccounts", balance
      from "schemeTotals"
      union all
      select "societyId", "schemeName", type, case status when 'active' then -1 else 0 end,
        case status when 'closed' then -1 else 0 end, -balance
      from accounts
    ) as parts
    join societies on societies.id = parts."societyId"
    group by code, "schemeName", type
    having sum("activeAccounts") <> 0 or sum("closedAccounts") <> 0 or sum(balance) <> 0
  `.execute(db)
  return rows
}
