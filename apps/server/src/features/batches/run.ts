import { isDeepStrictEqual } from 'node:util'
import type { BatchKind, BatchOptions, BatchTotal, Question } from '@coop/contracts'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { isConflict } from '../../platform/database/failures'
import type { AccountRow, BatchRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { pause } from '../../platform/pacing'
import { Questions } from '../../platform/questions'
import { Turns } from '../../platform/turns'
import * as ledger from '../ledger/service'
import { saveBatch, selectBatchOf } from './queries'

/** What the ledger makes of a plan. */
export interface Review {
  totals: BatchTotal[]
  questions: Question[]
  problems: ledger.LedgerProblem[]
  /** The transaction that each change is about. */
  ids: string[]
}

/** What an import, a sheet or a run would do. Making it only reads. */
export interface Plan<Outcome> {
  /** Its new entries join the batch that this source has, or start one. Null keeps no record. */
  source: { kind: BatchKind; id: string; title: string } | null
  changes: readonly ledger.LedgerChange[]
  /** Kept with each edit and deletion. */
  reason?: string | null
  /** Set, the source's batch is marked as undone, and this is listed with the corrections. */
  undoes?: string
  /** With `undoes`, each entry is listed as a correction of its own instead. */
  listsEach?: boolean
  /** Accounts that `before` adds, and that the changes may name. */
  newAccounts?: readonly AccountRow[]
  /**
   * The reply, to a preview and to a save alike. It may throw a refusal in its own words. If it
   * does not, a save with problems gets the ledger's.
   */
  conclude(review: Review): Outcome
  /** Whether what it read, beyond the accounts that it changes, is still so inside the write. */
  stillHolds?(tx: Tx): Promise<boolean>
  /** Its own writes, before and after the ledger's. */
  before?(tx: Tx): Promise<void>
  after?(tx: Tx, review: Review): Promise<void>
  committed?(): void
}

/** It may be called again if the books change meanwhile, so it must change nothing. */
export type Planner<Outcome> = (db: Db, questions: Questions) => Promise<Plan<Outcome>>

export interface RunOptions extends Partial<BatchOptions> {
  /** Told how many of the changes each stage has dealt with. */
  onProgress?(stage: 'checking' | 'saving', done: number): void
}

interface Prepared<Outcome> {
  outcome: Outcome
  stillHolds(tx: Tx): Promise<boolean>
  write(tx: Tx): Promise<void>
  committed?(): void
}

/** After this many plans that went stale, the next is made inside the write. */
const TRIES_OUTSIDE = 2

// A society plans one batch at a time, which bounds the memory and the readers that it takes.
const turns = new Turns()

function recordOf(
  { caller, clock }: Context,
  { source, undoes }: Plan<unknown>,
  earlier: BatchRow | undefined
): BatchRow | undefined {
  const [name, now] = [caller.member.fullName, clock.now()]
  if (undoes) return earlier && { ...earlier, undoneBy: name, undoneAt: now }
  if (earlier || !source) return earlier
  const { kind, id: sourceId, title } = source
  return {
    ...{ id: newId(), societyId: caller.societyId, kind, sourceId, title, totals: '[]' },
    ...{ postedById: caller.member.id, postedBy: name, postedAt: now },
    ...{ undoneBy: null, undoneAt: null },
  }
}

function withTotals(record: BatchRow, more: BatchTotal[]): BatchRow {
  const tally = new ledger.SchemeTally([...(JSON.parse(record.totals) as BatchTotal[]), ...more])
  return { ...record, totals: JSON.stringify(tally.totals) }
}

async function prepare<Outcome>(
  db: Db,
  context: Context,
  options: RunOptions,
  planner: Planner<Outcome>
): Promise<Prepared<Outcome>> {
  const { dryRun, onProgress } = options
  const questions = new Questions(options)
  const plan = await planner(db, questions)
  const { source, undoes, reason, newAccounts } = plan
  const readBatch = async (reader: Db): Promise<BatchRow | undefined> =>
    source ? selectBatchOf(reader, context.caller, source.id) : undefined
  const earlier = await readBatch(db)
  const record = recordOf(context, plan, earlier)
  const undoAction = source?.kind === 'import' ? 'undo_import' : 'undo_batch'
  const undo = undoes && !plan.listsEach ? undoAction : undefined
  const posting = await ledger.planChanges(db, context, plan.changes, {
    ...{ reason, undo, newAccounts, batchId: record?.id },
    dryRun: dryRun || !questions.areAnswered,
    onProgress: (done) => onProgress?.('checking', done),
  })
  const { totals, problems, ids } = posting
  const review = { totals, problems, ids, questions: questions.asked }
  // The lock has one answer, whatever words a feature has for its other problems.
  if (!dryRun) ledger.refuseProblems(problems.filter(({ code }) => code === 'books_locked'))
  await pause()
  const outcome = plan.conclude(review)
  if (!dryRun) {
    ledger.refuseProblems(problems)
    questions.refuseIfUnanswered()
  }

  return {
    outcome,
    committed: plan.committed,
    stillHolds: async (tx) =>
      isDeepStrictEqual(await readBatch(tx), earlier) &&
      (await ledger.stillHolds(tx, context, posting)) &&
      (await plan.stillHolds?.(tx)) !== false,
    async write(tx) {
      onProgress?.('saving', 0)
      if (record) await saveBatch(tx, undoes ? record : withTotals(record, totals))
      await plan.before?.(tx)
      await ledger.writePlan(tx, posting, (done) => onProgress?.('saving', done))
      if (undo && undoes) await ledger.recordEvent(tx, context, undo, undoes)
      await plan.after?.(tx, review)
    },
  }
}

/** False if the books have changed under the plan, in which case nothing is written. */
function tryToWrite({ db, caller }: Context, prepared: Prepared<unknown>): Promise<boolean> {
  const writing = db.write(caller.societyId, async (tx) => {
    if (!(await prepared.stillHolds(tx))) return false
    await prepared.write(tx)
    return true
  })
  return writing.catch((error: unknown) => (isConflict(error) ? false : Promise.reject(error)))
}

async function save<Outcome>(
  context: Context,
  prepareOn: (db: Db) => Promise<Prepared<Outcome>>
): Promise<Prepared<Outcome>> {
  const { db, caller } = context
  for (let tries = 0; tries < TRIES_OUTSIDE; tries++) {
    const prepared = await db.scan(prepareOn)
    if (await tryToWrite(context, prepared)) return prepared
  }
  return db.write(caller.societyId, async (tx) => {
    const prepared = await prepareOn(tx)
    await prepared.write(tx)
    return prepared
  })
}

/**
 * Previews a plan, or posts it whole. Planning reads a snapshot and holds nobody up. The writer is
 * held only to see that the plan still holds and to write it; if it does not, it is made again.
 */
export function runBatch<Outcome>(
  context: Context,
  options: RunOptions,
  planner: Planner<Outcome>
): Promise<Outcome> {
  const prepareOn = (db: Db): Promise<Prepared<Outcome>> => prepare(db, context, options, planner)
  return turns.take(context.caller.societyId, async () => {
    if (options.dryRun) return (await context.db.scan(prepareOn)).outcome
    const { outcome, committed } = await save(context, prepareOn)
    committed?.()
    return outcome
  })
}
