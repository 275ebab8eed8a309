import type { LockChange } from '@coop/contracts'
import { formatDate, type CalendarDate } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import { fieldRefusal } from '../../platform/refusal'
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
