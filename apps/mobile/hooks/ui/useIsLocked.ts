import type { CalendarDate } from '@coop/domain'
import { useIdentity } from '@/hooks/data/useIdentity'

/** Whether the books are locked for a date. */
export function useIsLocked(): (date: CalendarDate | null) => boolean {
  const { lockedThrough } = useIdentity().society
  return (date) => !!date && !!lockedThrough && date <= lockedThrough
}
