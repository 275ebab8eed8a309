import type { ReactElement, ReactNode } from 'react'
import { Screen } from '@/components/layout'
import { QueryState } from '@/components/ui'
import { UntilEdited } from '@/components/ui/fields/UntilEdited'
import { useRecordId, useRecordPaths } from '@/hooks/ui/useRecordPaths'
import type { Loadable } from '@/hooks/data/useScreenData'

interface RecordScreenProps<Item> {
  title: string
  query: Loadable & { data: Item | undefined }
  /** It holds the record's form. Back then leads to the record, and not to the list. */
  editing?: boolean
  children: (item: Item) => ReactNode
}

export function RecordScreen<Item>(props: RecordScreenProps<Item>): ReactElement {
  const { title, query, editing, children } = props
  const { list, pathOf } = useRecordPaths()
  const id = useRecordId()
  return (
    <Screen title={title} back={editing ? pathOf(id) : list} narrow>
      <QueryState query={query}>
        {(item) => (editing ? <UntilEdited item={item}>{children}</UntilEdited> : children(item))}
      </QueryState>
    </Screen>
  )
}

export function NewRecordScreen(props: { title: string; children: ReactNode }): ReactElement {
  return <Screen {...props} back={useRecordPaths().list} narrow />
}
