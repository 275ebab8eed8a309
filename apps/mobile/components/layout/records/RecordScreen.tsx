import type { ReactElement, ReactNode } from 'react'
import { Screen } from '@/components/layout'
import { QueryState } from '@/components/ui'
import { useRecordId, useRecordPaths } from '@/hooks/ui/useRecordPaths'
import type { Loadable } from '@/hooks/data/useScreenData'

interface RecordScreenProps<Item> {
  title: string
  query: Loadable & { data: Item | undefined }
  /** Back then leads to the record, and not to the list. */
  editing?: boolean
  children: (item: Item) => ReactNode
}

export function RecordScreen<Item>(props: RecordScreenProps<Item>): ReactElement {
  const { list, pathOf } = useRecordPaths()
  const id = useRecordId()
  return (
    <Screen title={props.title} back={props.editing ? pathOf(id) : list} narrow>
      <QueryState query={props.query}>{props.children}</QueryState>
    </Screen>
  )
}

export function NewRecordScreen(props: { title: string; children: ReactNode }): ReactElement {
  return <Screen {...props} back={useRecordPaths().list} narrow />
}
