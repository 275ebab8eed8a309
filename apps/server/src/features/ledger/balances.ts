import {
  accountRules,
  addTotals,
  allowsBalance,
  MAX_LIFETIME_CREDITS,
  NO_TOTALS,
  openingIn,
  planLedger,
  totalsOfEntry,
  type Position,
  type Shift,
  type Totals,
} from '@coop/domain'
import type { Caller } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { mapPaced } from '../../platform/pacing'
import type { AccountDraft, Step } from './draft'
import * as queries from './queries'
import { balanceProblem, LATE_OPENING, limitFault, type BadBalance } from './rules'

/** An account's draft, with the running totals worked out. */
export interface WorkedAccount extends AccountDraft {
  totals: Totals
  added: TransactionRow[]
  shifts: Shift[]
  /** The first added row whose balance is not allowed. */
  bad: BadBalance | undefined
}

type TotalsAt = (draft: AccountDraft, position: Position) => Totals

/** A row that goes after all others starts from the account's totals, and needs no look-up. */
async function lookUpTotals(db: Db, drafts: AccountDraft[]): Promise<TotalsAt> {
  const places = drafts.flatMap(({ account, steps }) =>
    steps
      .filter(({ action, position }) => action === 'add' && position < account.lastPosition)
      .map(({ position }) => ({ accountId: account.id, position }))
  )
  const rows = await queries.selectTotalsAt(db, places)
  const known = new Map(rows.map((row) => [row.accountId + row.position, row]))
  return ({ account }, position) =>
    position < account.lastPosition ? (known.get(account.id + position) ?? NO_TOTALS) : account
}

function setTotals(row: TransactionRow, totals: Totals): TransactionRow {
  row.balanceAfter = totals.balance
  row.creditsAfter = totals.credits
  row.paymentNet = totals.paymentNet
  row.withdrawalNet = totals.withdrawalNet
  row.interestNet = totals.interestNet
  row.dividendNet = totals.dividendNet
  row.feeNet = totals.feeNet
  row.transferNet = totals.transferNet
  return row
}

/** Any row between two others would have moved the balance or the credits. */
function areNeighbours(earlier: TransactionRow, later: TransactionRow): boolean {
  const { balance, credits } = totalsOfEntry(later)
  return (
    earlier.balanceAfter + balance === later.balanceAfter &&
    earlier.creditsAfter + credits === later.creditsAfter
  )
}

/** An undone import takes out whole runs of rows, with nothing between them to move. */
function withoutEmptyShifts(shifts: Shift[], steps: Step[]): Shift[] {
  const removals = steps.filter(({ action }) => action === 'remove')
  const removed = new Map(removals.map(({ position, row }) => [position, row]))
  return shifts.filter(({ after, before }) => {
    const [earlier, later] = [removed.get(after), removed.get(before)]
    return !earlier || !later || !areNeighbours(earlier, later)
  })
}

function workOut(draft: AccountDraft, totalsAt: TotalsAt): WorkedAccount {
  const { account, steps } = draft
  const plan = planLedger(steps, account.lastPosition, (position) => totalsAt(draft, position))
  const added = plan.added.map(({ step, totals }) => setTotals(step.row, totals))
  const first = added.find((row) => !allowsBalance(account.type, row.balanceAfter))
  const bad = first && { position: first.position, balance: first.balanceAfter }
  const totals = addTotals(account, plan.change)
  const shifts = withoutEmptyShifts(plan.shifts, steps)
  return Object.assign(draft, { totals, added, shifts, bad })
}

/** No balance is above all that ever came in, or below all that ever went out. */
function mayLeaveRange(account: queries.LedgerAccount, { balance: by }: Shift): boolean {
  const most = Math.max(openingIn(account), 0) + account.credits
  return by !== 0 && !allowsBalance(account.type, by + (by > 0 ? most : account.balance - most))
}

/** For each account, the first of its present rows that the shifts would take out of range. */
async function findShiftedOut(db: Db, worked: WorkedAccount[]): Promise<Map<string, BadBalance>> {
  const stretches = worked.flatMap(({ account, shifts }) => {
    const { lowest, highest } = accountRules[account.type]
    return shifts
      .filter((shift) => mayLeaveRange(account, shift))
      .map(({ after, before, balance: by }) => {
        return { accountId: account.id, after, before, by, lowest, highest }
      })
  })
  const rows = await queries.selectBadBalances(db, stretches)
  rows.sort((left, right) => right.position - left.position)
  return new Map(rows.map((row) => [row.accountId, row]))
}

async function checkOpeningIsFirst(db: Db, draft: AccountDraft): Promise<void> {
  const { account, steps } = draft
  const opening = steps.find((step) => step.action === 'add' && step.countsAs === 'opening')
  if (!opening || account.lastPosition === 0) return
  const leaving = steps.filter((step) => step.action === 'remove').map((step) => step.row.id)
  const place = { accountId: account.id, position: opening.position }
  if (await queries.hasOtherRowUpTo(db, place, leaving)) {
    draft.problems.push({ index: opening.index, ...LATE_OPENING })
  }
}

/**
 * Works out the running totals by reading alone, and adds each account's problem with them to its
 * draft. An account that has a faulty change is left out, since its balances would prove nothing.
 */
export async function workOutBalances(
  db: Db,
  { society }: Caller,
  drafts: AccountDraft[]
): Promise<WorkedAccount[]> {
  for (const draft of drafts) await checkOpeningIsFirst(db, draft)
  const sound = drafts.filter((draft) => draft.problems.length === 0)
  const totalsAt = await lookUpTotals(db, sound)
  const worked = await mapPaced(sound, (draft) => workOut(draft, totalsAt))
  const shiftedOut = await findShiftedOut(db, worked)
  for (const { account, steps, totals, bad, problems } of worked) {
    const moved = shiftedOut.get(account.id)
    const first = moved && (!bad || moved.position < bad.position) ? moved : bad
    if (Math.max(totals.credits, totals.credits - totals.balance) > MAX_LIFETIME_CREDITS) {
      problems.push({ index: steps.at(-1)?.index ?? 0, ...limitFault(account, society) })
    } else if (first) problems.push(balanceProblem(account, steps, first, society))
  }
  return worked
}
