import type { ReactElement } from 'react'
import { ListRow, RowGroup } from '@/components/ui'

export interface ColumnHelp {
  name: string
  hint: string
  optional?: boolean
}

/** Names the columns that a file needs. */
export function ColumnGuide({ columns }: { columns: readonly ColumnHelp[] }): ReactElement {
  return (
    <RowGroup>
      {columns.map(({ name, hint, optional }) => (
        <ListRow key={name} title={name} subtitle={hint} note={optional ? 'Optional' : undefined} />
      ))}
    </RowGroup>
  )
}
