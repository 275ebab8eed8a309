import type { CountedCategory } from './categories'
import type { MinorUnits } from './money'
import { LAST_POSITION, type Position } from './position'
import { addTotals, NO_TOTALS, totalsOfEntry, type Movement, type Totals } from './totals'

/** Keeps an account's lifetime credits, and so its debits too, exact in a JavaScript number. */
export const MAX_LIFETIME_CREDITS: MinorUnits = 8_000_000_000_000_000

/** A row leaving or entering an account. An edit is one of each. */
export interface LedgerStep extends Movement {
  position: Position
  countsAs: CountedCategory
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

export function effectOf(step: LedgerStep): Totals {
  return totalsOfEntry(step, step.action === 'add' ? 1 : -1)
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
  const plan: LedgerPlan<Step> = { added: [], shifts: [], change: NO_TOTALS }
  ordered.forEach((step, index) => {
    plan.change = addTotals(plan.change, effectOf(step))
    if (step.action === 'add') {
      plan.added.push({ step, totals: addTotals(totalsAt(step.position), plan.change) })
    }
    const before = ordered[index + 1]?.position ?? LAST_POSITION
    const passesRows = step.position < lastPosition && before - step.position > 1
    if (passesRows && Object.values(plan.change).some(Boolean)) {
      plan.shifts.push({ after: step.position, before, ...plan.change })
    }
  })
  return plan
}
