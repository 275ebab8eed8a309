import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { Screen } from '@/components/layout'
import { PagedList, type EmptyStateProps } from '@/components/ui'
import type { Paged } from '@/hooks/data/usePagedQuery'
import { useCloseOnChange, useRecordPaths } from '@/hooks/ui/useRecordPaths'

export type ListHeader = Pick<ComponentProps<typeof Screen>, 'back' | 'actions'>

interface RecordListProps<Item> extends ListHeader {
  title: string
  query: Paged<Item>
  empty: EmptyStateProps
  /** Tabs, chips or a search field, above the rows. */
  filter?: ReactNode
  /** The chosen tab or chip. On a tablet, a new one opens its own first record. */
  view?: string
  renderRow: (item: Item, href: string) => ReactElement
}

/** The list of a `TwoPane` folder whose records open at their ids. */
export function RecordList<Item extends { id: string }>(
  props: RecordListProps<Item>
): ReactElement {
  const { query, empty, filter, view, renderRow, ...header } = props
  const { pathOf } = useRecordPaths()
  useCloseOnChange(view)
  return (
    <Screen scroll={false} {...header}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        hrefOf={({ id }) => pathOf(id)}
        header={filter}
        empty={empty}
        renderRow={(item) => renderRow(item, pathOf(item.id))}
      />
    </Screen>
  )
}
