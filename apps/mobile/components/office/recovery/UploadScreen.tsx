import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ApiError } from '@coop/client'
import { addMonths, countOf, formatMonth, isMonth, monthOf, type Month } from '@coop/domain'
import { Screen } from '@/components/layout'
import { ColumnGuide } from '@/components/office/tables/ColumnGuide'
import { RowErrorList } from '@/components/office/tables/RowErrorList'
import { UploadProgress } from '@/components/office/tables/UploadProgress'
import {
  Button,
  Card,
  ChosenFileRow,
  FieldFrame,
  FileChooser,
  Notice,
  RowGroup,
  SectionLabel,
  Stepper,
} from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useOfficeSheets, useSheetUpload } from '@/hooks/data/useOfficeSheets'
import { messageOf } from '@/lib/errors'
import { fileRules, type PickedFile } from '@/lib/pickedFile'
import { UploadPreview } from './UploadPreview'

const columns = [
  { name: 'membershipNo', hint: "The member's number, with any leading zeros" },
  { name: 'accountNo', hint: 'A scheme account, or a loan number, which is shown but not posted' },
  { name: 'due', hint: 'What was to be deducted this month' },
  { name: 'recovered', hint: 'What was deducted. Enter 0 for nothing' },
]

/** The month after the newest sheet, as far as this one. The very first is most likely last month. */
function likelyMonth(newest: Month | undefined, now: Month): Month {
  if (!newest) return addMonths(now, -1)
  return newest < now ? addMonths(newest, 1) : now
}

interface ChoicesProps {
  month: Month
  file: PickedFile | null
  busy: boolean
  onChange: (month: Month, file: PickedFile | null) => void
}

function Choices({ month, file, busy, onChange }: ChoicesProps): ReactElement {
  const latest = addMonths(monthOf(useFormat().today()), 1)
  const taken = useOfficeSheets().items?.some((sheet) => sheet.month === month)
  const stepBy = (months: number): (() => void) | undefined =>
    busy || addMonths(month, months) > latest
      ? undefined
      : () => onChange(addMonths(month, months), file)
  const hint = taken
    ? 'This month has a sheet. You will see the differences before it is replaced.'
    : 'The month of the salary, even if the money is credited in the next.'
  return (
    <>
      <FieldFrame label="Salary month" hint={hint}>
        <Card className="px-1 py-0.5">
          <Stepper
            label={formatMonth(month)}
            unit="month"
            onPrevious={stepBy(-1)}
            onNext={stepBy(1)}
          />
        </Card>
      </FieldFrame>
      {file && (
        <RowGroup>
          <ChosenFileRow file={file} onRemove={() => onChange(month, null)} />
        </RowGroup>
      )}
      <FileChooser
        rules={fileRules.table}
        variant={file ? 'secondary' : 'primary'}
        label={file ? 'Choose another file' : 'Choose file'}
        disabled={busy}
        needsInternet
        onPick={(picked) => onChange(month, picked)}
      />
    </>
  )
}

export function UploadScreen(): ReactElement {
  const asked = useLocalSearchParams<{ month?: string }>().month ?? ''
  const likely = likelyMonth(useOfficeSheets().items?.[0]?.month, monthOf(useFormat().today()))
  const [chosen, setChosen] = useState<{ month: Month; file: PickedFile | null }>()
  const { month, file } = chosen ?? { month: isMonth(asked) ? asked : likely, file: null }
  const { check, forget, save, preview, error, progress } = useSheetUpload()

  const choose: ChoicesProps['onChange'] = (month, file) => {
    setChosen({ month, file })
    if (file) check({ month, file })
    else forget()
  }
  const choices = <Choices {...{ month, file }} busy={progress !== null} onChange={choose} />
  const screen = { title: 'Upload a sheet', back: '/admin/recovery', narrow: true }

  if (error instanceof ApiError && error.rows.length > 0) {
    return (
      <Screen {...screen} scroll={false}>
        <RowErrorList message={error.message} rows={error.rows} header={choices} />
      </Screen>
    )
  }
  return (
    <Screen {...screen}>
      {choices}
      {progress !== null && (
        <UploadProgress
          fraction={progress}
          label={preview ? `Saving ${countOf(preview.rowCount, 'row')}…` : 'Checking the rows…'}
        />
      )}
      {error && (
        <Notice kind="error" message={messageOf(error)}>
          <Button
            label="Try again"
            variant="secondary"
            needsInternet
            onPress={() => choose(month, file)}
            className="self-start"
          />
        </Notice>
      )}
      {preview && progress === null && (
        <UploadPreview
          preview={preview}
          onSave={() => save((id) => router.dismissTo(`/admin/recovery/${id}`))}
        />
      )}
      {!file && (
        <>
          <SectionLabel title="Columns" />
          <ColumnGuide columns={columns} />
        </>
      )}
    </Screen>
  )
}
