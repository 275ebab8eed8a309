import { useQueryClient } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import {
  createContext,
  startTransition,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react'
import { isGone, isRefusal } from '@/lib/errors'
import { FRESH_FOR_MS } from '@/lib/queryClient'
import { useOnline, useReconnectedAt } from '@/store/connectivity'

/** The part of a query's result that loading, error and offline states need. */
export interface Loadable {
  error: Error | null
  isFetching: boolean
  isEnabled?: boolean
  dataUpdatedAt: number
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>
}

/** Why the data on a screen may be old though the device is online, the gravest first. */
const troubles = ['appTooOld', 'failed', 'slow', 'catchingUp'] as const
export type Trouble = (typeof troubles)[number]

interface Source {
  updatedAt: number
  trouble: Trouble | null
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
  trouble: Trouble | null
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

function useTrouble(query: Loadable): Trouble | null {
  const { dataUpdatedAt, error, isFetching } = query
  const slow = useSlowAnswer(query)
  const reconnectedAt = useReconnectedAt()
  const hasData = dataUpdatedAt > 0
  if (hasData && isRefusal(error, 'update_required')) return 'appTooOld'
  if (hasData && error !== null && !isGone(error)) return 'failed'
  if (slow) return 'slow'
  return hasData && isFetching && dataUpdatedAt < reconnectedAt ? 'catchingUp' : null
}

/** Ties a query to the screen around it, for "Last updated" and for refreshing. */
export function useScreenData(query: Loadable): void {
  const { dataUpdatedAt, refetch, isEnabled = true } = query
  const id = useId()
  const report = use(ScreenDataContext)?.report
  const trouble = useTrouble(query)
  const latestRefetch = useRef(refetch)
  useEffect(() => {
    latestRefetch.current = refetch
  })
  useEffect(() => {
    if (!isEnabled) return undefined
    report?.(id, {
      updatedAt: dataUpdatedAt,
      trouble,
      refetch: (how) => latestRefetch.current(how),
    })
    return () => report?.(id, null)
  }, [report, id, dataUpdatedAt, trouble, isEnabled])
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
    // A transition, so that a new screen is shown before its frame is drawn a second time.
    startTransition(() =>
      setById(({ [id]: _previous, ...others }) => (source ? { ...others, [id]: source } : others))
    )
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
      trouble: troubles.find((kind) => sources.some(({ trouble }) => trouble === kind)) ?? null,
    }
  }, [byId, client, online, report, waiting])
}
