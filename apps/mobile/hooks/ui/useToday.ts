import { useSyncExternalStore } from 'react'
import type { CalendarDate } from '@coop/domain'
import { useFormat } from './useFormat'

const CHECK_EVERY_MS = 30_000

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS)
  return () => clearInterval(timer)
}

/** The society's date, which moves on while a screen is left open overnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watchClock, useFormat().today)
}
