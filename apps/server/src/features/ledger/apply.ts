import type { BatchTotal } from '@coop/contracts'
import type { CalendarDate } from '@coop/domain'
import type { CompiledQuery } from 'kysely'
import { todayFor, type Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { workOutBalances } from './balances'
import { refuseProblems, type LedgerChange, type LedgerProblem } from './changes'
import { correctionsOf, type Cause } from './corrections'
import { draftAccount, type AccountDraft } from './draft'
import * as queries from './queries'
import { SchemeTally } from './scheme-tally'
import { sliceByAccount } from './slices'
import { statementsFor } from './write-queries'

export interface PlanOptions extends Cause {
  /** The batch that new entries belong to. */
  batchId?: string
  /** Accounts that are added in the same write, before the plan is. */
  newAccounts?: readonly AccountRow[]
  /** A preview needs the problems and the totals, and nothing to write. */
  dryRun?: boolean
  /** Told how many of the changes have been dealt with. */
  onProgress?(done: number): void
}

/** All that a set of changes would do, worked out by reading alone. */
export interface LedgerPlan {
  /** The transaction that each change is about. */
  ids: string[]
  /** In the order of the changes. With any, there is nothing to write. */
  problems: LedgerProblem[]
  totals: BatchTotal[]
  /** What was read. While none of it has changed, the plan holds. */
  basis: { lockedThrough: CalendarDate | null; accounts: queries.AccountRevision[] }
  writes: { statements: CompiledQuery[]; done: number }[]
}

/**
 * Plans any mix of postings, edits and deletions, over any accounts. Postings on one day keep the
 * order given. After a problem the rest are still checked, so that every problem is listed.
 */
export async function planChanges(
  db: Db,
  context: Context,
  changes: readonly LedgerChange[],
  options: PlanOptions = {}
): Promise<LedgerPlan> {
  const { caller, clock } = context
  const lockedThrough = await queries.selectLock(db, caller)
  const batchId = options.batchId ?? null
  const setting = { caller, now: clock.now(), today: todayFor(context), lockedThrough, batchId }
  const ids = new Array<string>(changes.length)
  const basis: LedgerPlan['basis'] = { lockedThrough, accounts: [] }
  const plan: LedgerPlan = { ids, problems: [], totals: [], basis, writes: [] }
  const unsaved = new Map<string, AccountRow>()
  await forEachPaced(options.newAccounts ?? [], (account) => unsaved.set(account.id, account))
  const tally = new SchemeTally()
  let done = 0

  for await (const slice of sliceByAccount(changes)) {
    const saved = await queries.selectLedgerAccounts(db, caller, [...slice.keys()])
    const accounts = new Map(saved.map((account) => [account.id, account]))
    for (const { id, revision } of saved) basis.accounts.push({ id, revision })
    const drafts: AccountDraft[] = []
    for (const [id, own] of slice) {
      const account = found(accounts.get(id) ?? unsaved.get(id), 'account')
      drafts.push(await draftAccount(setting, account, own))
      done += own.length
    }
    const worked = await workOutBalances(db, caller, drafts)
    for (const draft of drafts) {
      tally.addSteps(draft)
      for (const { index, row } of draft.steps) ids[index] = row.id
      for (const problem of draft.problems) plan.problems.push(problem)
    }
    if (!options.dryRun && plan.problems.length === 0) {
      const corrections = await correctionsOf(context, worked, options)
      const statements: CompiledQuery[] = []
      await forEachPaced(statementsFor(db, worked, corrections), (each) => statements.push(each))
      plan.writes.push({ statements, done })
    }
    options.onProgress?.(done)
  }
  plan.problems.sort((left, right) => left.index - right.index)
  return { ...plan, totals: tally.totals }
}

/** Whether a plan that was made outside this write is still true inside it. */
export async function stillHolds(
  tx: Tx,
  context: Context,
  { basis }: LedgerPlan
): Promise<boolean> {
  if ((await queries.selectLock(tx, context.caller)) !== basis.lockedThrough) return false
  return (await queries.selectChangedAccounts(tx, basis.accounts)).length === 0
}

/** The one way that transactions and balances change. The plan must hold in this write. */
export async function writePlan(
  tx: Tx,
  plan: LedgerPlan,
  onProgress?: (done: number) => void
): Promise<void> {
  refuseProblems(plan.problems)
  for (const { statements, done } of plan.writes) {
    for (const statement of statements) await tx.executeQuery(statement)
    onProgress?.(done)
  }
}

/**
 * Plans and writes a few changes at once; many go through `batches`. It gives each change's
 * transaction id, or throws a `LedgerRefusal`.
 */
export async function applyChanges(
  tx: Tx,
  context: Context,
  changes: readonly LedgerChange[],
  cause: Cause = {}
): Promise<string[]> {
  const plan = await planChanges(tx, context, changes, cause)
  await writePlan(tx, plan)
  return plan.ids
}
