import { router } from 'expo-router'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement, ReactNode } from 'react'
import { messages } from '@coop/contracts'
import { useScreenData, type Loadable } from '@/hooks/data/useScreenData'
import { usePane } from '@/hooks/ui/usePane'
import { updateAction } from '@/lib/device/restart'
import { isGone, isRefusal } from '@/lib/errors'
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

function NotFound(): ReactElement {
  const pane = usePane()
  const action =
    pane?.side === 'detail'
      ? { label: 'Go to the list', onPress: () => router.dismissTo(pane.base) }
      : { label: 'Go to Home', onPress: () => router.navigate('/') }
  const message = 'It may have been removed.'
  return <EmptyState icon={SearchX} title="Not found" message={message} action={action} />
}

interface NoDataProps {
  query: Loadable
  skeleton?: ReactNode
}

/** Stands where a query's data would be, and says why there is none. */
export function NoData({ query, skeleton = <SkeletonRows /> }: NoDataProps): ReactNode {
  const online = useOnline()
  if (isGone(query.error)) return <NotFound />
  if (isRefusal(query.error, 'update_required')) {
    const message = "This version is too old for your society's server."
    return (
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title={messages.updateApp}
        message={message}
        action={updateAction}
      />
    )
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
