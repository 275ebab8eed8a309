import { notifyManager, QueryClient } from '@tanstack/react-query'
import { isPassing } from './errors'

// By default a button learns that it is busy from a timer, which a second press can overtake.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify))

export const FRESH_FOR_MS = 30_000

export const homeKey = ['home']

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean }
  }
}

/** Spread into a query's options to keep its answer on the device, encrypted, for offline use. */
export const keptOffline = { meta: { persist: true }, gcTime: Infinity } as const

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_FOR_MS,
        retry: (failures, error) => failures < 1 && isPassing(error),
        retryDelay: 500,
      },
      // A write is never queued to go out later, when nobody is watching for its answer.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}
