import { formatMonth, groupBy, nameKeyOf, toDecimal } from '@coop/domain'
import { sql } from 'kysely'
import { newId } from '../../ids'
import type { Tx } from '../database'
import { exactSum } from '../expressions'

// Columns are named here as they stood at this migration, whatever later ones make of them.

/** Spellings that differ only in case or spacing become one scheme, under the commonest. */
async function makeSchemes(tx: Tx): Promise<void> {
  const { rows } = await sql<{ societyId: string; name: string; type: string }>`
    select "societyId", "schemeName" as name, type from accounts
    group by "societyId", "schemeName", type order by count(*) desc, min(id)`.execute(tx)
  const schemes = groupBy(rows, (row) => [row.societyId, row.type, nameKeyOf(row.name)].join('\n'))
  for (const spellings of schemes.values()) {
    const [chosen] = spellings
    if (!chosen) continue
    const [id, { societyId, name, type }] = [newId(), chosen]
    const inScheme = sql`"societyId" = ${societyId} and type = ${type}
      and "schemeName" in (${sql.join(spellings.map((spelling) => spelling.name))})`
    await sql`
      insert into schemes (id, "societyId", name, "nameKey", type, compulsory, "roundTo",
        "activeAccounts", "closedAccounts", balance)
      select ${id}, ${societyId}, ${name}, ${nameKeyOf(name)}, ${type}, 0, '0.01',
        count(*) filter (where status = 'active'), count(*) filter (where status = 'closed'),
        sum(balance)
      from accounts where ${inScheme}`.execute(tx)
    await sql`update accounts set "schemeId" = ${id}, "schemeName" = ${name}
      where ${inScheme}`.execute(tx)
  }
}

async function totalBatches(tx: Tx): Promise<void> {
  const batches = await sql<{ id: string; kind: string; title: string }>`
    select id, kind, title from batches where "undoneAt" is null`.execute(tx)
  for (const { id, kind, title } of batches.rows) {
    const { rows } = await sql<{ credits: string; debits: string }>`
      select "schemeId", "schemeName", count(*) as entries,
        ${exactSum('credit')} as credits, ${exactSum('debit')} as debits
      from (
        select "accountId", case kind when 'credit' then amount else 0 end as credit,
          case kind when 'debit' then amount else 0 end as debit
        from transactions where "batchId" = ${id}
      ) as entry cross join accounts
      where accounts.id = entry."accountId"
      group by "schemeId", "schemeName" order by "schemeName"`.execute(tx)
    const totals = rows.map((row) => ({
      ...row,
      credits: toDecimal(BigInt(row.credits)),
      debits: toDecimal(BigInt(row.debits)),
    }))
    const named = kind === 'sheet' ? `${formatMonth(title)} recovery sheet` : title
    await sql`update batches set totals = ${JSON.stringify(totals)}, title = ${named}
      where id = ${id}`.execute(tx)
  }
}

export async function convertBooks(tx: Tx): Promise<void> {
  await makeSchemes(tx)
  await totalBatches(tx)
}
