import type { LockChange } from '@coop/contracts'
import { dateAt, formatDate, type CalendarDate } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { fieldRefusal } from '../../platform/refusal'
import { selectFirstPosition } from '../accounts/service'
import { recordEvent } from './corrections'
import { selectLock, updateLock } from './queries'

export function setLock(
  context: Context,
  { through, reason }: LockChange
): Promise<{ through: CalendarDate | null }> {
  const { db, caller } = context
  const day = (date: CalendarDate): string => formatDate(date, caller.society.dateOrder)
  if (through && through > todayFor(context)) {
    throw fieldRefusal('date_out_of_range', 'through', "The books can't be locked beyond today")
  }
  return db.write(caller.societyId, async (tx) => {
    const current = await selectLock(tx, caller)
    if (current && (through ?? '') < current) {
      if (!reason) throw fieldRefusal('refused', 'reason', 'Say why the lock is being moved back')
      const moved = through
        ? `The lock was moved back from ${day(current)} to ${day(through)}`
        : `The lock through ${day(current)} was taken off`
      await recordEvent(tx, context, 'unlock', `${moved}: ${reason}`)
    }
    await updateLock(tx, caller, through)
    return { through }
  })
}

/** An account takes its entries with it, which would change both schemes' figures for locked days. */
export async function refuseLockedMove(
  tx: Tx,
  { caller }: Context,
  account: AccountRow,
  before?: AccountRow
): Promise<void> {
  if (!before || before.schemeId === account.schemeId) return
  const [lock, first] = [await selectLock(tx, caller), await selectFirstPosition(tx, account)]
  if (!lock || first === undefined || dateAt(first) > lock) return
  const message =
    `The books are locked through ${formatDate(lock, caller.society.dateOrder)}, so this account ` +
    `must stay in ${before.schemeName}. Open a new account and transfer the balance to it.`
  throw fieldRefusal('books_locked', 'schemeId', message)
}
