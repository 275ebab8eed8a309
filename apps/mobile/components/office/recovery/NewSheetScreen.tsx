import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { addMonths, formatMonth, isMonth, monthOf, type Month } from '@coop/domain'
import { Screen } from '@/components/layout'
import { ChosenTable } from '@/components/office/tables/ChosenTable'
import { ColumnGuide } from '@/components/office/tables/ColumnGuide'
import { MatchColumns } from '@/components/office/tables/MatchColumns'
import { Button, Card, FieldFrame, FileChooser, MonthInput } from '@/components/ui'
import { SectionLabel, SkeletonRows, Text, toast } from '@/components/ui'
import { useOfficeSheets, usePrepareSheet } from '@/hooks/data/useOfficeSheets'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useTableFile } from '@/hooks/data/useTableFile'
import { useFormat } from '@/hooks/ui/useFormat'
import { messageOf } from '@/lib/errors'
import { fileRules } from '@/lib/pickedFile'
import { UploadReview } from './UploadReview'

const columns = [
  { name: 'Membership number', hint: 'As in your register. 0073 is not 73.' },
  { name: 'Account number', hint: 'The number of the savings account or loan' },
  { name: 'Due', hint: 'What was to be deducted this month' },
  { name: 'Recovered', hint: 'What was deducted. Enter 0 for nothing' },
]

/** The month after the newest sheet. A first sheet is most likely prepared now, or uploaded late. */
function likelyMonth(newest: Month | undefined, now: Month, prepares: boolean): Month {
  if (!newest) return prepares ? now : addMonths(now, -1)
  const latest = prepares ? addMonths(now, 1) : now
  return newest < latest ? addMonths(newest, 1) : latest
}

function PrepareCard({ month, isUsual }: { month: Month; isUsual: boolean }): ReactElement {
  const { save, busy } = usePrepareSheet()
  const prepare = (): void =>
    void save(month).then(
      ({ id }) => router.dismissTo(`/admin/recovery/${id}`),
      (error: unknown) => toast(messageOf(error), 'error')
    )
  return (
    <Card className="gap-2">
      <Text strong>Work it out from the accounts</Text>
      <Text tone="muted">
        Every monthly amount and loan instalment is listed, with any arrears. No money moves yet.
      </Text>
      <Button
        label={`Prepare ${formatMonth(month)}`}
        variant={isUsual ? 'primary' : 'secondary'}
        needsInternet
        busy={busy}
        onPress={prepare}
        className="mt-1 self-start"
      />
    </Card>
  )
}

/** Starts a month, from the accounts or from a file. With `?month=`, it takes that month's file. */
export function NewSheetScreen(): ReactElement {
  const asked = useLocalSearchParams<{ month?: string }>().month ?? ''
  const now = monthOf(useFormat().today())
  const [sheets, schemes] = [useOfficeSheets(), useSchemes()]
  const hasTerms =
    schemes.data?.some((each) => !!each.monthlyAmount || each.type === 'loan') ?? false
  const [chosen, setMonth] = useState(isMonth(asked) ? asked : undefined)
  // The likely month is taken once, or saving a sheet would move it on.
  const isKnown = (sheets.items || !sheets.isFetching) && (schemes.data || !schemes.isFetching)
  if (!chosen && isKnown) setMonth(likelyMonth(sheets.items?.[0]?.month, now, hasTerms))
  const file = useTableFile('recovery')
  const frame = {
    title: asked || file.picked ? 'Upload a sheet' : 'New sheet',
    back: '/admin/recovery',
  }
  if (!chosen) {
    return (
      <Screen {...frame} narrow>
        <SkeletonRows />
      </Screen>
    )
  }

  const saved = sheets.items?.find(({ month }) => month === chosen)
  const hint = saved
    ? 'This month has a sheet. You will see what a file changes before it is saved.'
    : 'The month of the salary, even if the money is credited in the next.'
  const label = 'Salary month'
  const choices = (
    <>
      <FieldFrame {...{ label, hint }}>
        <MonthInput label={label} value={chosen} to={addMonths(now, 1)} onChange={setMonth} />
      </FieldFrame>
      <ChosenTable file={file} />
    </>
  )
  if (file.matched) {
    const matched = { ...file.matched, month: chosen }
    return <UploadReview {...{ frame, choices, file, matched }} />
  }
  if (file.picked) {
    return (
      <Screen {...frame} subtitle="Nothing is saved yet">
        {choices}
        <MatchColumns file={file} />
      </Screen>
    )
  }
  const canPrepare = !asked && !saved?.postedOn
  return (
    <Screen {...frame} narrow>
      {choices}
      {canPrepare && hasTerms && <PrepareCard month={chosen} isUsual />}
      <Card className="gap-2">
        <Text strong>Upload payroll’s file</Text>
        <Text tone="muted">
          It may have a line for each account, or a line for each member with a column for each
          scheme or only a total. You match its columns next.
        </Text>
        <FileChooser
          rules={fileRules.table}
          variant={canPrepare && hasTerms ? 'secondary' : 'primary'}
          needsInternet
          onPick={file.choose}
        />
      </Card>
      {canPrepare && !hasTerms && <PrepareCard month={chosen} isUsual={false} />}
      <SectionLabel title="Columns, with a line for each account" />
      <ColumnGuide columns={columns} />
    </Screen>
  )
}
