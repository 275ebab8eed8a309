import {
  addTotals,
  lowestBalanceFor,
  MAX_LIFETIME_CREDITS,
  MAX_MONEY,
  planLedger,
  type Position,
  type Shift,
  type Totals,
} from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { insertRows } from '../../platform/database/row-sets'
import { forEachPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { moveTotals, type BalanceMove } from '../accounts/service'
import { LedgerRefusal, type LedgerChange, type LedgerProblem } from './changes'
import { recordCorrections } from './corrections'
import { draftChanges, type AccountDraft, type Draft } from './draft'
import * as queries from './queries'
import { balanceProblem, limitFault, type BadBalance } from './rules'
import { sliceByAccount } from './slices'

interface Writes {
  removedIds: string[]
  shifts: (Shift & { accountId: string })[]
  added: TransactionRow[]
  counters: queries.AccountCounters[]
  moves: BalanceMove[]
  /** Where rows that were already there have moved, and so need checking. */
  stretches: (queries.Place & { lowest: number })[]
  badBalances: Map<string, BadBalance>
}

type TotalsAt = (share: AccountDraft, position: Position) => Totals

const NOTHING: Totals = { balance: 0, credits: 0 }

/** A row that goes after all others starts from the account's totals, and needs no look-up. */
async function lookUpTotals(tx: Tx, shares: AccountDraft[]): Promise<TotalsAt> {
  const places: queries.Place[] = []
  await forEachPaced(shares, ({ account, steps }) => {
    for (const { action, position } of steps) {
      if (action === 'add' && position < account.lastPosition) {
        places.push({ accountId: account.id, position })
      }
    }
  })
  const known = new Map<string, Totals>()
  await forEachPaced(await queries.selectTotalsAt(tx, places), (row) => {
    known.set(row.accountId + row.position, row)
  })
  return ({ account }, position) =>
    position < account.lastPosition ? (known.get(account.id + position) ?? NOTHING) : account
}

/** Adds one account's part to `writes`. False if its totals would outgrow exact arithmetic. */
function planAccount(share: AccountDraft, totalsAt: TotalsAt, writes: Writes): boolean {
  const { account, steps, postings } = share
  const { id: accountId } = account
  const plan = planLedger(steps, account.lastPosition, (position) => totalsAt(share, position))
  const totals = addTotals(account, plan.change)
  if (Math.max(totals.credits, totals.credits - totals.balance) > MAX_LIFETIME_CREDITS) return false

  const lowest = lowestBalanceFor(account.type)
  let { lastPosition } = account
  for (const { step, totals: after } of plan.added) {
    step.row.balanceAfter = after.balance
    step.row.creditsAfter = after.credits
    writes.added.push(step.row)
    lastPosition = Math.max(lastPosition, step.position)
    const allowed = after.balance >= lowest && after.balance <= MAX_MONEY
    if (!allowed && !writes.badBalances.has(accountId)) {
      writes.badBalances.set(accountId, { position: step.position, balance: after.balance })
    }
  }
  for (const step of steps) if (step.action === 'remove') writes.removedIds.push(step.row.id)
  for (const shift of plan.shifts) writes.shifts.push({ accountId, ...shift })
  if (plan.shifts[0]) writes.stretches.push({ accountId, position: plan.shifts[0].after, lowest })
  writes.counters.push({ id: accountId, ...totals, postings, lastPosition })
  writes.moves.push({ accountId, by: plan.change.balance })
  return true
}

async function planWrites(tx: Tx, { caller }: Context, draft: Draft): Promise<Writes> {
  const shares = [...draft.accounts.values()].filter((share) => !share.faulty)
  const totalsAt = await lookUpTotals(tx, shares)
  const writes: Writes = {
    removedIds: [],
    shifts: [],
    added: [],
    counters: [],
    moves: [],
    stretches: [],
    badBalances: new Map(),
  }
  await forEachPaced(shares, (share) => {
    if (planAccount(share, totalsAt, writes)) return
    const index = share.steps.at(-1)?.index ?? 0
    draft.problems.push({ index, ...limitFault(share.account, caller.society) })
  })
  return writes
}

async function addBalanceProblems(
  tx: Tx,
  context: Context,
  draft: Draft,
  writes: Writes
): Promise<void> {
  const { badBalances } = writes
  for (const bad of await queries.selectBadBalances(tx, writes.stretches)) {
    const known = badBalances.get(bad.accountId)
    if (!known || bad.position < known.position) badBalances.set(bad.accountId, bad)
  }
  await forEachPaced(badBalances, ([accountId, bad]) => {
    const { account, steps } = found(draft.accounts.get(accountId), 'account')
    draft.problems.push(balanceProblem(account, steps, bad, context.caller.society))
  })
}

/** Told how many of the changes have been dealt with. */
type OnProgress = (done: number) => void

type SaveSlice = (changes: LedgerChange[], draft: Draft, writes: Writes) => Promise<void>

/** After a faulty slice the rest are only checked, so that the refusal lists every problem. */
async function runChanges(
  tx: Tx,
  context: Context,
  changes: readonly LedgerChange[],
  { save, onProgress }: { save?: SaveSlice; onProgress?: OnProgress }
): Promise<string[]> {
  const ids = new Array<string>(changes.length)
  const problems: LedgerProblem[] = []
  let done = 0
  for (const slice of await sliceByAccount(changes)) {
    const sliced = slice.map(([, change]) => change)
    const draft = await draftChanges(tx, context, sliced)
    const writes = await planWrites(tx, context, draft)
    await queries.deleteTransactions(tx, writes.removedIds)
    await queries.shiftBalances(tx, writes.shifts)
    await addBalanceProblems(tx, context, draft, writes)
    for (const problem of draft.problems) {
      problems.push({ ...problem, index: slice[problem.index]?.[0] ?? 0 })
    }
    if (problems.length === 0) await save?.(sliced, draft, writes)
    slice.forEach(([index], at) => (ids[index] = draft.ids[at] ?? ''))
    done += slice.length
    onProgress?.(done)
  }
  const [first, ...rest] = problems.sort((left, right) => left.index - right.index)
  if (first) throw new LedgerRefusal([first, ...rest])
  return ids
}

/** Refuses what `applyChanges` would, for a preview. Its write must roll back. */
export async function checkChanges(
  tx: Tx,
  context: Context,
  changes: readonly LedgerChange[],
  onProgress?: OnProgress
): Promise<void> {
  await runChanges(tx, context, changes, { onProgress })
}

/**
 * The one way that transactions and balances change: any mix of postings, edits and deletions,
 * over any accounts. Postings on one day keep the order given. It gives each change's transaction
 * id, or throws a `LedgerRefusal` with every problem, which must be let roll the write back.
 */
export function applyChanges(
  tx: Tx,
  context: Context,
  changes: readonly LedgerChange[],
  { reason = null, onProgress }: { reason?: string | null; onProgress?: OnProgress } = {}
): Promise<string[]> {
  const save: SaveSlice = async (sliced, { accounts }, writes) => {
    await insertRows(tx, 'transactions', writes.added)
    await moveTotals(tx, context.caller, writes.moves)
    await queries.saveCounters(tx, writes.counters)
    await recordCorrections(tx, context, { changes: sliced, accounts, reason })
  }
  return runChanges(tx, context, changes, { save, onProgress })
}
