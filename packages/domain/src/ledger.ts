import { MAX_MONEY, type MinorUnits } from './money'
import { LAST_POSITION, type Position } from './position'
import type { AccountType, TransactionKind } from './statuses'

/** Keeps an account's lifetime credits, and so its debits too, exact in a JavaScript number. */
export const MAX_LIFETIME_CREDITS: MinorUnits = 8_000_000_000_000_000

/** Running totals. Debits so far are `credits - balance`. */
export interface Totals {
  balance: MinorUnits
  credits: MinorUnits
}

export interface Movement {
  kind: TransactionKind
  amount: MinorUnits
}

/** A row leaving or entering an account. An edit is one of each. */
export interface LedgerStep extends Movement {
  position: Position
  action: 'remove' | 'add'
}

/** Rows strictly between `after` and `before` move by these totals. */
export interface Shift extends Totals {
  after: Position
  before: Position
}

export interface LedgerPlan<Step> {
  added: { step: Step; totals: Totals }[]
  shifts: Shift[]
  /** How far the account's own totals move. */
  change: Totals
}

export function signedAmount({ kind, amount }: Movement): MinorUnits {
  return kind === 'credit' ? amount : -amount
}

export function effectOf(step: LedgerStep): Totals {
  const direction = step.action === 'add' ? 1 : -1
  return {
    balance: direction * signedAmount(step),
    credits: step.kind === 'credit' ? direction * step.amount : 0,
  }
}

export function addTotals(left: Totals, right: Totals): Totals {
  return { balance: left.balance + right.balance, credits: left.credits + right.credits }
}

export function lowestBalanceFor(type: AccountType): MinorUnits {
  return type === 'deposit' ? 0 : -MAX_MONEY
}

/**
 * Works out what a set of steps does to one account without reading its history: the rows
 * between two steps all move by the same amount. `totalsAt` gives the totals as they stand now
 * at an added row's position, and no row lies beyond `lastPosition`.
 */
export function planLedger<Step extends LedgerStep>(
  steps: readonly Step[],
  lastPosition: Position,
  totalsAt: (position: Position) => Totals
): LedgerPlan<Step> {
  const ordered = [...steps].sort(
    (left, right) => left.position - right.position || (left.action === 'remove' ? -1 : 1)
  )
  const plan: LedgerPlan<Step> = { added: [], shifts: [], change: { balance: 0, credits: 0 } }
  ordered.forEach((step, index) => {
    plan.change = addTotals(plan.change, effectOf(step))
    if (step.action === 'add') {
      plan.added.push({ step, totals: addTotals(totalsAt(step.position), plan.change) })
    }
    const before = ordered[index + 1]?.position ?? LAST_POSITION
    const moves = plan.change.balance !== 0 || plan.change.credits !== 0
    if (moves && step.position < lastPosition && before - step.position > 1) {
      plan.shifts.push({ after: step.position, before, ...plan.change })
    }
  })
  return plan
}
