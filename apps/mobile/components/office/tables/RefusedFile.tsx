import type { RowError } from '@coop/contracts'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Screen } from '@/components/layout'
import { CardList, FileChooser, Notice, SectionLabel, Text } from '@/components/ui'
import type { TableFile } from '@/hooks/data/useTableFile'
import { fileRules } from '@/lib/pickedFile'

interface RefusedFileProps {
  frame: { title: string; back: string }
  file: TableFile
  refusal: { message: string; rows: readonly RowError[] }
  /** The file and its questions. */
  header: ReactNode
  /** Another way on, besides choosing the file again. */
  children?: ReactNode
}

export function ChooseAgain({ file }: { file: TableFile }): ReactElement {
  return (
    <FileChooser
      label="Choose file again"
      rules={fileRules.table}
      onPick={file.choose}
      needsInternet
    />
  )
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

/** All that is wrong with a file, with each column named by the file's own heading. */
export function RefusedFile(props: RefusedFileProps): ReactElement {
  const {
    frame,
    file,
    refusal: { message, rows },
  } = props
  const items = useMemo(() => rows.map((row, index) => ({ row, key: String(index) })), [rows])
  const headingOf = (field: string | null): string | null =>
    (field && file.columns.data?.columns.find(({ use }) => use === field)?.heading) || field
  return (
    <Screen {...frame} narrow scroll={false}>
      <CardList
        items={items}
        keyOf={({ key }) => key}
        renderRow={({ row }) => <ErrorRow {...row} column={headingOf(row.column)} />}
        header={
          <>
            <Notice kind="error" message={message}>
              <ChooseAgain file={file} />
              {props.children}
            </Notice>
            {props.header}
            {rows.length > 0 && <SectionLabel title="Problems" />}
          </>
        }
      />
    </Screen>
  )
}
