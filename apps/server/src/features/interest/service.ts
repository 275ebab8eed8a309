import type {
  BatchOptions,
  BatchTotal,
  EntryWorking,
  InterestRun,
  NewRun,
  Page,
  PageQuery,
  PaidElsewhere,
  Recalculation,
  RunEntry,
  RunOutcome,
} from '@coop/contracts'
import { dateAt, toDecimal, toWholeMinor, type Decimal } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { found, Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { entriesOf, runBatch, toBatch } from '../batches/service'
import { requireVisibleEntry } from '../history/service'
import { refuseProblems } from '../ledger/service'
import { loanChargeOf } from '../recovery/service'
import { planStep, termsOf } from './plan'
import * as queries from './queries'
import { checkPostingDate, runOf } from './terms'
import { toLoanWorking, toWorking } from './workings'

export { writeFigures } from './workings'

const PAYMENTS_SHOWN = 5

function netOf(totals: BatchTotal[]): Decimal {
  const nets = totals.map(({ credits, debits }) => toWholeMinor(credits) - toWholeMinor(debits))
  return toDecimal(nets.reduce((sum, net) => sum + net, 0n))
}

function toRun(record: queries.RunRecord): InterestRun {
  const batch = toBatch({ ...record, id: record.batchId })
  return { ...termsOf(record), id: record.id, total: netOf(batch.totals), batch }
}

async function requireRun(db: Db, { caller }: Context, id: string): Promise<queries.RunRecord> {
  return found(await queries.selectRun(db, caller, id), 'run')
}

export function postRun(
  context: Context,
  input: NewRun,
  options: BatchOptions
): Promise<RunOutcome> {
  const { date, expectedTotal } = input
  return runBatch(context, options, async (db) => {
    const asked = await runOf(db, context, input)
    return planStep(db, context, { ...asked, ...options, isNew: true, date, expectedTotal })
  })
}

export function recalculateRun(
  context: Context,
  id: string,
  { date, expectedTotal }: Recalculation,
  options: BatchOptions
): Promise<RunOutcome> {
  return runBatch(context, options, async (db) => {
    const run = await requireRun(db, context, id)
    if (run.undoneAt) throw new Refusal('refused', 'This run has been undone. Make a new one.')
    checkPostingDate(context, run, date)
    const step = { ...options, run, title: run.title, isNew: false, date, expectedTotal }
    return planStep(db, context, step)
  })
}

/** Undoing twice is harmless, so a retry after a lost reply does no more. */
export function undoRun(
  context: Context,
  id: string,
  { reason, ...options }: BatchOptions & { reason?: string | null }
): Promise<RunOutcome> {
  return runBatch(context, options, async (db) => {
    const run = await requireRun(db, context, id)
    const entries = await entriesOf(db, context.caller, id)
    const { title } = run
    return {
      source: entries && { kind: 'interest', id, title },
      undoes: entries ? (reason ? `${title}: ${reason}` : title) : undefined,
      reason,
      changes: (entries ?? []).map((row) => ({ action: 'delete', row })),
      conclude({ totals, problems }) {
        refuseProblems(problems)
        return { ...termsOf(run), id, total: netOf(totals), totals, lines: [], skipped: [] }
      },
      after: (tx) => queries.deleteWorkings(tx, run),
    }
  })
}

export async function getRun(context: Context, id: string): Promise<InterestRun> {
  return toRun(await requireRun(context.db.read, context, id))
}

export async function listRuns(
  { db, caller }: Context,
  { cursor, limit }: PageQuery
): Promise<Page<InterestRun>> {
  const beforeId = readCursor(cursor, textKey)
  const rows = await queries.selectRuns(db.read, caller, { beforeId, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.id, toRun)
}

export async function listRunEntries(
  context: Context,
  id: string,
  { cursor, limit }: PageQuery
): Promise<Page<RunEntry>> {
  const { read } = context.db
  const page = { afterId: readCursor(cursor, textKey) ?? '', limit: limit + 1 }
  const rows = await queries.selectRunEntries(read, await requireRun(read, context, id), page)
  return toPage(
    rows,
    limit,
    (row) => row.transactionId,
    ({ paidToId, amount, ...row }) => {
      return { ...row, accountId: paidToId, amount: toDecimal(amount), note: null }
    }
  )
}

export async function listPaidElsewhere(
  { db, caller }: Context,
  accountId: string
): Promise<PaidElsewhere[]> {
  const { id } = await requireAccount(db.read, caller, accountId)
  const rows = await queries.selectPaidElsewhere(db.read, id, PAYMENTS_SHOWN)
  return rows.map(({ position, amount, ...row }) => {
    return { ...row, date: dateAt(position), amount: toDecimal(amount) }
  })
}

export async function getWorking(context: Context, id: string): Promise<EntryWorking | null> {
  const { db, caller } = context
  const { row, account } = await requireVisibleEntry(context, id)
  const saved = await queries.selectWorking(db.read, caller, id)
  if (saved) return toWorking(saved)
  const charge = await loanChargeOf(db.read, row)
  return charge && toLoanWorking(charge, account.accountNo)
}
