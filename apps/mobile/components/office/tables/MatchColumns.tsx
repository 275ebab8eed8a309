import { SKIP, type ColumnMatch, type ColumnUse } from '@coop/contracts'
import { countOf, isCalendarDate } from '@coop/domain'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button, DateInput, FieldFrame, Notice } from '@/components/ui'
import { SectionLabel, Stretch, Text } from '@/components/ui'
import type { TableFile } from '@/hooks/data/useTableFile'
import { useTextRoom } from '@/hooks/ui/usePane'
import { useToday } from '@/hooks/ui/useToday'
import { isPassing, messageOf } from '@/lib/errors'
import { ColumnCard } from './ColumnCard'
import { ColumnChooser } from './ColumnChooser'
import { ChooseAgain } from './RefusedFile'
import { HeadingRowChoice, TabChoice } from './TablePlace'
import { UploadProgress } from './UploadProgress'

const CARD_WIDTH = 160
const GUTTERS = 32

interface StepProps {
  file: TableFile
  match: ColumnMatch
}

function Columns({ file, match }: StepProps): ReactElement {
  const { mapping, setMapping } = file
  const [openLetter, setOpenLetter] = useState<string>()
  const across = Math.min(4, Math.max(1, Math.floor((useTextRoom() - GUTTERS) / CARD_WIDTH)))
  // A choice shows at once, before the server has looked at it.
  const columns = match.columns.map((column) => {
    return { ...column, use: mapping.columns?.[column.letter] ?? column.use }
  })
  const open = columns.find(({ letter }) => letter === openLetter)
  const choose = (letter: string, use: ColumnUse): void => {
    const others = Object.entries(mapping.columns ?? {}).filter(([, u]) => u === SKIP || u !== use)
    setMapping({ ...mapping, columns: { ...Object.fromEntries(others), [letter]: use } })
    setOpenLetter(undefined)
  }
  return (
    <View className="-m-1 flex-row flex-wrap">
      {columns.map((column) => (
        <View key={column.letter} className="p-1" style={{ width: `${100 / across}%` }}>
          <ColumnCard
            column={column}
            fields={match.fields}
            onPress={() => setOpenLetter(column.letter)}
          />
        </View>
      ))}
      {open && (
        <ColumnChooser
          column={open}
          match={match}
          onChoose={(use) => choose(open.letter, use)}
          onClose={() => setOpenLetter(undefined)}
        />
      )}
    </View>
  )
}

function Step({ file, match }: StepProps): ReactElement {
  const { mapping, setMapping, columns } = file
  const today = useToday()
  const [typedDate, setTypedDate] = useState<string>()
  const [dateError, setDateError] = useState<string>()
  const date = match.balances ? (typedDate ?? match.balances.date ?? '') : ''
  const accept = (): void => {
    if (!date || (isCalendarDate(date) && date <= today)) file.accept(date || undefined)
    else setDateError('Enter a real date that is not after today')
  }
  const place = { match, mapping, onChange: setMapping }
  const open = match.columns.filter(({ use, holdsAmounts }) => use === null && holdsAmounts).length
  return (
    <>
      {match.tabs.length > 1 && <TabChoice {...place} />}
      <SectionLabel title="Match columns" />
      <Text tone="muted">
        {open > 0
          ? `${countOf(open, 'column has', 'columns have')} figures that are not read yet. Press a column to say what it is.`
          : 'Check what each column is taken for. Press a column to change it.'}
      </Text>
      <Columns file={file} match={match} />
      <View className="flex-row flex-wrap gap-3">
        <Stretch from={200}>
          <HeadingRowChoice {...place} />
        </Stretch>
        {match.balances && (
          <Stretch from={200}>
            <FieldFrame
              label="Date of the balances"
              hint="Earlier transactions will be refused."
              error={dateError}
            >
              <DateInput
                label="Date of the balances"
                max={today}
                value={date}
                invalid={dateError !== undefined}
                onChange={(typed) => {
                  setTypedDate(typed)
                  setDateError(undefined)
                }}
              />
            </FieldFrame>
          </Stretch>
        )}
      </View>
      {match.problems.map((problem) => (
        <Notice key={problem} kind="warning" message={problem} />
      ))}
      <Button
        label="Continue"
        needsInternet
        submits
        busy={columns.isFetching}
        disabled={match.problems.length > 0}
        onPress={accept}
      />
    </>
  )
}

/** Everything between choosing a file and `file.matched`: sending it, and matching its columns. */
export function MatchColumns({ file }: { file: TableFile }): ReactElement {
  const { picked, sendError, columns } = file
  const error = sendError ?? (columns.isFetching ? null : columns.error)
  if (error) {
    const retry = (): void => void (sendError && picked ? file.choose(picked) : columns.refetch())
    return (
      <Notice kind="error" message={messageOf(error)}>
        <View className="flex-row flex-wrap items-start gap-2">
          {isPassing(error) && (
            <Button variant="secondary" label="Try again" needsInternet onPress={retry} />
          )}
          <ChooseAgain file={file} />
        </View>
      </Notice>
    )
  }
  if (!columns.data) return <UploadProgress fraction={file.sent} label="Opening the file…" />
  return <Step file={file} match={columns.data} />
}
