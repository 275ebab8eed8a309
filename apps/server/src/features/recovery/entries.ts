import { dateAt, monthName, type CalendarDate, type MinorUnits } from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { SheetRecord, TransactionRow } from '../../platform/database/tables'
import { forEachPaced, groupPaced } from '../../platform/pacing'
import { entryOf, type LedgerChange, type LedgerEntry, type Posting } from '../ledger/service'
import { selectSheetEntries } from './entry-queries'
import type { Line } from './line-queries'
import type { RowEdit } from './line-writes'

/** What a posted row has in the ledger, in the order in which it is posted. */
export interface Entries {
  /** A loan's interest. */
  charge?: TransactionRow
  credit?: TransactionRow
  /** What was recovered beyond what a loan owed, in another of the member's accounts. */
  excess?: TransactionRow
}

/** The accounts that these rows may post to. */
export async function accountIdsOf(lines: readonly (Line | null)[]): Promise<string[]> {
  const ids = new Set<string>()
  await forEachPaced(lines, (line) => {
    if (line?.accountId) ids.add(line.accountId)
    if (line?.excessAccountId) ids.add(line.excessAccountId)
  })
  return [...ids]
}

/** By row id. */
export async function readEntries(
  db: Db,
  sheet: SheetRecord,
  lines: readonly Line[]
): Promise<Map<string, Entries>> {
  const posted = lines.filter((line) => line.posted)
  const rows = await selectSheetEntries(db, sheet, await accountIdsOf(posted))
  const byAccount = await groupPaced(rows, (row): string | null => row.accountId)
  // Each is taken once: two loans may have sent the same excess to one deposit.
  function take(id: string | null, fits: (row: TransactionRow) => boolean): Entries['credit'] {
    const at = byAccount.get(id)?.findIndex(fits) ?? -1
    return at < 0 ? undefined : byAccount.get(id)?.splice(at, 1)[0]
  }
  const entries = new Map<string, Entries>()
  await forEachPaced(posted, ({ id, accountId, excess, excessAccountId }) => {
    entries.set(id, {
      charge: take(accountId, (row) => row.kind === 'debit'),
      credit: take(accountId, (row) => row.kind === 'credit' && row.forMonth !== null),
      excess: take(excessAccountId, (row) => row.forMonth === null && row.amount === excess),
    })
  })
  return entries
}

function wantedFor(line: Line, date: CalendarDate): Partial<Record<keyof Entries, Posting>> {
  const { month, sheetId, interest, recovered, excess } = line
  function posting(
    accountId: string | null,
    amount: MinorUnits | null,
    details: Pick<LedgerEntry, 'description'> & Partial<LedgerEntry>
  ): Posting | undefined {
    if (!accountId || !amount) return undefined
    const usual = { kind: 'credit', reference: `Sheet ${month}`, forMonth: month } as const
    return { action: 'post', accountId, sheetId, entry: { ...usual, date, amount, ...details } }
  }
  const description = `Salary recovery, ${monthName(month)}`
  return {
    charge: posting(line.accountId, interest, {
      kind: 'debit',
      category: 'interest',
      description: `Interest for ${monthName(month)}`,
    }),
    credit: posting(line.accountId, recovered - excess, { description }),
    excess: posting(line.excessAccountId, excess, {
      forMonth: null,
      description: `${description}: left over from ${line.currentNo}`,
    }),
  }
}

/** An entry that was matched to a row came from elsewhere, and stays when the row lets it go. */
export type IsOwn = (entry: TransactionRow) => boolean

function changesFor(
  row: TransactionRow | undefined,
  wanted: Posting | undefined,
  isOwn: IsOwn,
  keepsMonth = false
): LedgerChange[] {
  if (!row) return wanted ? [wanted] : []
  if (wanted?.accountId === row.accountId) {
    const { amount, forMonth } = wanted.entry
    if (amount === row.amount && row.sheetId) return []
    const entry = { ...entryOf(row), amount, forMonth }
    return [{ action: 'edit', row, entry, sheetId: wanted.sheetId }]
  }
  const release = {
    entry: { ...entryOf(row), ...(!keepsMonth && { forMonth: null }) },
    sheetId: null,
  }
  const leaving: LedgerChange = isOwn(row)
    ? { action: 'delete', row }
    : { action: 'edit', row, ...release }
  return wanted ? [leaving, wanted] : [leaving]
}

/** What takes a row's entries to those that it should have. A new one joins the others' date. */
export function changesOfRow(
  held: Entries,
  { before, after }: RowEdit,
  postingDate: CalendarDate | null,
  isOwn: IsOwn
): LedgerChange[] {
  const dated = [held.credit, held.charge, held.excess].find((row) => row && isOwn(row))
  const date = dated ? dateAt(dated.position) : postingDate
  const wanted = after?.posted && date ? wantedFor(after, date) : {}
  // Interest comes before the credit that pays it, so a credit that had none is posted afresh.
  const isOvertaken = wanted.charge && !held.charge && held.credit && isOwn(held.credit)
  return [
    ...changesFor(held.charge, wanted.charge, isOwn),
    ...(isOvertaken ? changesFor(held.credit, undefined, isOwn) : []),
    ...changesFor(
      isOvertaken ? undefined : held.credit,
      wanted.credit,
      isOwn,
      before?.matchHadMonth === 1
    ),
    ...changesFor(held.excess, wanted.excess, isOwn),
  ]
}
