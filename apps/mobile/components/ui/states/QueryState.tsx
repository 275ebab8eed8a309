import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement, ReactNode } from 'react'
import { messages } from '@coop/contracts'
import { useScreenData, type Loadable } from '@/hooks/data/useScreenData'
import { isGone } from '@/lib/errors'
import { useOnline } from '@/store/connectivity'
import { EmptyState } from './EmptyState'
import { SkeletonRows } from './Skeleton'

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title={messages.loadFailed}
      action={{ label: 'Try again', onPress: onRetry, needsInternet: true }}
    />
  )
}

interface NoDataProps {
  query: Loadable
  skeleton?: ReactNode
}

/** Stands where a query's data would be, and says why there is none. */
export function NoData({ query, skeleton = <SkeletonRows /> }: NoDataProps): ReactNode {
  const online = useOnline()
  if (isGone(query.error)) {
    return <EmptyState icon={SearchX} title="Not found" message="It may have been removed." />
  }
  if (!online) {
    const message = 'This is not saved on your device yet. It will load once you are connected.'
    return <EmptyState icon={WifiOff} title={messages.needsInternet} message={message} />
  }
  if (query.error && !query.isFetching) return <ErrorState onRetry={() => void query.refetch()} />
  return skeleton
}

interface QueryStateProps<Data> extends NoDataProps {
  query: Loadable & { data: Data | undefined }
  children: (data: Data) => ReactNode
}

/** Shows the data if there is any, even from the cache; otherwise skeleton, offline or error. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  useScreenData(query)
  if (query.data === undefined || isGone(query.error)) {
    return <NoData query={query} skeleton={skeleton} />
  }
  return children(query.data)
}
