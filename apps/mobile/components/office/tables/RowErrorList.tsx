import type { MatchedColumn, RowError } from '@coop/contracts'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { CardList, Notice, Text } from '@/components/ui'

interface RowErrorListProps {
  /** What the server said of the file as a whole. */
  message: string
  rows: readonly RowError[]
  /** The file's columns, so that each is named by its own heading. */
  columns?: readonly MatchedColumn[]
  /** Above the message: the file, and a way to choose it again. */
  header?: ReactNode
}

function ErrorRow({ line, column, message }: RowError): ReactElement {
  return (
    <View accessible className="gap-0.5 px-3.5 py-3">
      <Text variant="caption" tone="debit" strong>
        {column ? `Line ${line} · ${column}` : `Line ${line}`}
      </Text>
      <Text selectable>{message}</Text>
    </View>
  )
}

/** All that is wrong with a file. It scrolls itself, so its `Screen` takes `scroll={false}`. */
export function RowErrorList({ message, rows, columns, header }: RowErrorListProps): ReactElement {
  const items = useMemo(() => rows.map((row, index) => ({ row, key: String(index) })), [rows])
  const headingOf = (field: string | null): string | null =>
    (field && columns?.find(({ use }) => use === field)?.heading) || field
  return (
    <CardList
      items={items}
      keyOf={({ key }) => key}
      renderRow={({ row }) => <ErrorRow {...row} column={headingOf(row.column)} />}
      header={
        <>
          {header}
          <Notice kind="error" message={message} />
        </>
      }
    />
  )
}
