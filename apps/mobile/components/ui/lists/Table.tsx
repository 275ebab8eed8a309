import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { RowFrame, type RowAction } from './RowFrame'
import { Text } from '../display/Text'

export interface Column {
  title: string
  /** In points at normal text size. Columns without one share what is left. */
  width?: number
  align?: 'right'
}

function Cell({ column, children }: { column: Column; children: ReactNode }): ReactElement {
  const textScale = useTextScale()
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-2 ${column.align ? 'justify-end' : ''}`}
      style={column.width ? { minWidth: column.width * textScale } : { flex: 1 }}
    >
      {typeof children === 'string' ? (
        <Text className="max-w-full shrink">{children}</Text>
      ) : (
        children
      )}
    </View>
  )
}

export function TableHeader({ columns }: { columns: readonly Column[] }): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-4 py-2">
      {columns.map((column) => (
        <Cell key={column.title} column={column}>
          <Text variant="caption" tone="muted" strong>
            {column.title}
          </Text>
        </Cell>
      ))}
    </View>
  )
}

interface TableRowProps extends RowAction {
  columns: readonly Column[]
  cells: readonly ReactNode[]
}

export function TableRow({ columns, cells, ...action }: TableRowProps): ReactElement {
  return (
    <RowFrame {...action} className="min-h-11 flex-row items-center gap-3 px-4 py-2">
      {columns.map((column, index) => (
        <Cell key={column.title} column={column}>
          {cells[index]}
        </Cell>
      ))}
    </RowFrame>
  )
}
