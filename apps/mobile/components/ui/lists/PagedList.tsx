import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { messages } from '@coop/contracts'
import type { Paged } from '@/hooks/data/usePagedQuery'
import { useOpenFirst } from '@/hooks/ui/usePane'
import { useScreenData } from '@/hooks/data/useScreenData'
import { isGone } from '@/lib/errors'
import { colors } from '@/lib/theme'
import { useOnline } from '@/store/connectivity'
import { CardList, type CardListProps } from './CardList'
import { EmptyState, type EmptyStateProps } from '../states/EmptyState'
import { ErrorState, NoData } from '../states/QueryState'
import { Text } from '../display/Text'

interface PagedListProps<Item> extends Omit<
  CardListProps<Item>,
  'items' | 'placeholder' | 'onEndReached'
> {
  query: Paged<Item>
  empty: EmptyStateProps
  /** In a list pane: the address of an item, so that the first opens by itself on a tablet. */
  hrefOf?: (item: Item) => string
}

function NextPage<Item>({ query }: { query: Paged<Item> }): ReactNode {
  const online = useOnline()
  if (!query.hasMore) return null
  if (!online) {
    return (
      <Text variant="caption" tone="muted" className="py-2 text-center">
        {messages.needsInternet} to show more
      </Text>
    )
  }
  if (query.error && !query.isFetching) return <ErrorState onRetry={query.loadMore} />
  return <ActivityIndicator aria-label="Loading more" color={colors.link} className="py-3" />
}

/** A `CardList` over a paged query, with its loading, empty, error and offline states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, empty, hrefOf, footer, ...list } = props
  const items = isGone(query.error) ? undefined : query.items
  const first = items?.[0]
  useScreenData(query)
  useOpenFirst(first === undefined ? undefined : hrefOf?.(first), !query.isFetching)
  return (
    <CardList
      {...list}
      items={items ?? []}
      placeholder={items ? <EmptyState {...empty} /> : <NoData query={query} />}
      // A list that failed to load is always at its end, and would ask again without a pause.
      onEndReached={items && query.loadMore}
      footer={
        <>
          <NextPage query={query} />
          {footer}
        </>
      }
    />
  )
}
