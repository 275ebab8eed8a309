import { useQueryClient } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { createContext, use, useCallback, useEffect, useId, useMemo, useRef, useState } from 'react'
import { isGone } from '@/lib/errors'
import { FRESH_FOR_MS } from '@/lib/queryClient'
import { useOnline } from '@/store/connectivity'

/** The part of a query's result that loading, error and offline states need. */
export interface Loadable {
  error: Error | null
  isFetching: boolean
  isEnabled?: boolean
  dataUpdatedAt: number
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>
}

interface Source {
  updatedAt: number
  failed: boolean
  slow: boolean
  refetch: Loadable['refetch']
}

interface ScreenRefresh {
  refreshing: boolean
  refresh: () => void
}

interface ScreenData extends ScreenRefresh {
  report: (id: string, source: Source | null) => void
  hasSources: boolean
  /** When the oldest data on the screen was fetched. */
  updatedAt: number | null
  /** Some of it could not be refreshed. */
  failed: boolean
  /** Some of it has been waiting a while for an answer. */
  slow: boolean
}

const SLOW_AFTER_MS = 5000

export const ScreenDataContext = createContext<ScreenData | null>(null)

function useSlowAnswer({ isFetching, dataUpdatedAt }: Loadable): boolean {
  const [slowAt, setSlowAt] = useState<number>()
  useEffect(() => {
    if (!isFetching) return undefined
    const timer = setTimeout(() => setSlowAt(dataUpdatedAt), SLOW_AFTER_MS)
    return () => clearTimeout(timer)
  }, [isFetching, dataUpdatedAt])
  return isFetching && slowAt === dataUpdatedAt
}

/** Ties a query to the screen around it, for "Last updated" and for refreshing. */
export function useScreenData(query: Loadable): void {
  const { dataUpdatedAt, error, refetch, isEnabled = true } = query
  const id = useId()
  const report = use(ScreenDataContext)?.report
  const failed = error !== null && !isGone(error) && dataUpdatedAt > 0
  const slow = useSlowAnswer(query)
  const latestRefetch = useRef(refetch)
  useEffect(() => {
    latestRefetch.current = refetch
  })
  useEffect(() => {
    if (!isEnabled) return undefined
    report?.(id, {
      updatedAt: dataUpdatedAt,
      failed,
      slow,
      refetch: (how) => latestRefetch.current(how),
    })
    return () => report?.(id, null)
  }, [report, id, dataUpdatedAt, failed, slow, isEnabled])
}

export function useScreenRefresh(): ScreenRefresh {
  return use(ScreenDataContext) ?? { refreshing: false, refresh: () => undefined }
}

const join = (source: Source): Promise<unknown> => source.refetch({ cancelRefetch: false })

function useRefetchOnReturn(sources: Source[]): void {
  const latest = useRef(sources)
  useEffect(() => {
    latest.current = sources
  })
  useFocusEffect(
    useCallback(() => {
      const isOld = ({ updatedAt }: Source): boolean => Date.now() - updatedAt > FRESH_FOR_MS
      latest.current.filter(isOld).forEach(join)
    }, [])
  )
}

/** Gathers what `useScreenData` reports from inside one screen. */
export function useScreenSources(): ScreenData {
  const client = useQueryClient()
  const online = useOnline()
  const [byId, setById] = useState<Record<string, Source>>({})
  const [waiting, setWaiting] = useState(false)
  const report = useCallback<ScreenData['report']>((id, source) => {
    setById(({ [id]: _previous, ...others }) => (source ? { ...others, [id]: source } : others))
  }, [])
  useRefetchOnReturn(Object.values(byId))

  return useMemo(() => {
    const sources = Object.values(byId)
    const times = sources.map((source) => source.updatedAt).filter((time) => time > 0)
    const refresh = (): void => {
      setWaiting(true)
      // Everything is refreshed, so that no other screen goes on showing an older balance.
      void client.invalidateQueries()
      void Promise.all(sources.map(join)).then(() => setWaiting(false))
    }
    return {
      report,
      refresh,
      refreshing: waiting && online,
      hasSources: sources.length > 0,
      updatedAt: times.length > 0 ? Math.min(...times) : null,
      failed: sources.some((source) => source.failed),
      slow: sources.some((source) => source.slow),
    }
  }, [byId, client, online, report, waiting])
}
