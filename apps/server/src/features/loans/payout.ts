import { dateAt } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { fieldRefusal } from '../../platform/refusal'
import { applyChanges, entryOf, LedgerRefusal, type LedgerChange } from '../ledger/service'
import { selectFirstEntry } from './queries'

async function payoutChange(
  tx: Tx,
  loan: AccountRow,
  before: AccountRow | undefined
): Promise<LedgerChange | null> {
  const { id: accountId, principal: amount, balanceDate, openedOn } = loan
  if (!amount) return null
  const row = await selectFirstEntry(tx, loan)
  if (!row && !before?.principal) {
    const details = balanceDate
      ? ({ date: balanceDate, category: 'opening', description: 'Owed at the start' } as const)
      : { date: openedOn, description: 'Loan paid out' }
    return {
      action: 'post',
      accountId,
      entry: { kind: 'debit', amount, reference: null, ...details },
    }
  }
  if (row?.kind !== 'debit' || row.amount !== before?.principal) return null
  const moves = row.category !== 'opening' && dateAt(row.position) === before.openedOn
  const entry = { ...entryOf(row), amount, ...(moves && { date: openedOn }) }
  const isSame = amount === row.amount && entry.date === dateAt(row.position)
  return isSame ? null : { action: 'edit', row, entry }
}

/**
 * Posts a new loan's principal: as its payout, or as what was owed if it is from older books. When
 * the principal or the opening date is corrected, that entry is corrected with it.
 */
export async function followPrincipal(
  tx: Tx,
  context: Context,
  loan: AccountRow,
  before?: AccountRow
): Promise<void> {
  const change = await payoutChange(tx, loan, before)
  if (!change) return
  const reason = "The loan's terms were corrected"
  await applyChanges(tx, context, [change], { reason }).catch((error: unknown) => {
    if (!(error instanceof LedgerRefusal)) throw error
    const dateField = loan.balanceDate ? 'balanceDate' : 'openedOn'
    const field = error.problems[0].field === 'date' ? dateField : 'principal'
    throw fieldRefusal(error.code, field, error.message)
  })
}
