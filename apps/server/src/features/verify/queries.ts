import { movementCategories, netNames, type AccountType } from '@coop/domain'
import { sql } from 'kysely'
import type { Db } from '../../platform/database/database'

export interface SummedAccount {
  societyCode: string
  accountNo: string
  rows: number
  /** The position of the first row whose running totals are not the sums up to it. */
  firstWrongRow: number | null
  type: AccountType
  lowest: number
  highest: number
  /** 1 or 0. */
  totalsAgree: number
  countersAgree: number
}

const eachNet = (write: (column: string, category: string) => string, between = ', ') =>
  sql.raw(netNames.map((name, at) => write(`"${name}"`, `${movementCategories[at]}`)).join(between))

/**
 * Sums each account from its first row, where the ledger shifts stored totals, so the two share no
 * arithmetic. It is for the operator, and so covers every society.
 */
export async function sumAccounts(db: Db): Promise<SummedAccount[]> {
  const { rows } = await sql<SummedAccount>`
    with moves as (
      select "accountId", position, "balanceAfter", "creditsAfter", "countsAs", ${eachNet((net) => net)},
        case kind when 'credit' then amount else -amount end as change,
        case when kind = 'credit' and "countsAs" <> 'opening' then amount else 0 end as credit
      from transactions
    ), parts as (
      select moves.*,
        ${eachNet((_, name) => `case "countsAs" when '${name}' then change else 0 end as ${name}`)}
      from moves
    ), running as (
      select parts.*, sum(change) over so_far as balance,
        sum(change) over so_far = "balanceAfter" and sum(credit) over so_far = "creditsAfter"
          and ${eachNet((net, name) => `sum(${name}) over so_far = ${net}`, ' and ')} as agrees
      from parts
      window so_far as (partition by "accountId" order by position rows unbounded preceding)
    ), summed as (
      select "accountId", count(*) as total, sum(change) as balance, sum(credit) as credits,
        ${eachNet((net, name) => `sum(${name}) as ${net}`)},
        max(position) as last_position, max(position % 100000000) as last_posting,
        min(position) filter (where not agrees) as wrong,
        cast(min(balance) as bigint) as lowest, cast(max(balance) as bigint) as highest
      from running group by "accountId"
    )
    select societies.code as "societyCode", a."accountNo", a.type, coalesce(s.total, 0) as "rows",
      s.wrong as "firstWrongRow", coalesce(s.lowest, 0) as lowest, coalesce(s.highest, 0) as highest,
      case when a.balance = coalesce(s.balance, 0) and a.credits = coalesce(s.credits, 0)
        and ${eachNet((net) => `a.${net} = coalesce(s.${net}, 0)`, ' and ')}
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
    select code, schemes.name as "schemeName"
    from schemes
    join societies on societies.id = schemes."societyId"
    left join accounts on accounts."schemeId" = schemes.id
    group by code, schemes.id
    having "activeAccounts" <> count(*) filter (where status = 'active')
      or "closedAccounts" <> count(*) filter (where status = 'closed')
      or schemes.balance <> coalesce(sum(accounts.balance), 0)
  `.execute(db)
  return rows
}
