import { useState, type ReactElement } from 'react'
import { ApiError } from '@coop/client'
import type { OfficeSheet, SheetOutcome } from '@coop/contracts'
import { countOf, isCalendarDate, type CalendarDate } from '@coop/domain'
import { WorkCard } from '@/components/office/tables/WorkCard'
import { Button, DateInput, FieldFrame, NoData, Text, type ButtonProps } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useDatedStep, useSheetRemoval, type PreviewedStep } from '@/hooks/data/useOfficeSheets'
import { confirmDoubles } from './confirmDoubles'
import { EffectSummary } from './EffectSummary'

interface StepProps {
  sheet: OfficeSheet
  onDone: () => void
}

interface StepPreviewProps extends Pick<ButtonProps, 'label' | 'variant'> {
  step: PreviewedStep
  rowCount: number
  onDone: () => void
}

const dateFaultOf = (error: Error | null): string | undefined =>
  error instanceof ApiError ? Object.values(error.fields)[0] : undefined

/** The button works only on a preview that is current and has nothing blocked. */
function StepPreview({ step, rowCount, onDone, ...button }: StepPreviewProps): ReactElement {
  const { preview, commit } = step
  const seen = preview.isFetching || preview.error ? undefined : preview.data
  const awaited = !seen && preview.isEnabled && !dateFaultOf(preview.error)
  const working = (verb: string): ReactElement => (
    <WorkCard label={`${verb} ${countOf(rowCount, 'row')}…`} />
  )
  const go = async (outcome: SheetOutcome): Promise<void> => {
    if ((await confirmDoubles(outcome)) && (await commit.run(outcome))) onDone()
  }
  return (
    <>
      {seen && <EffectSummary effect={seen} />}
      {awaited && <NoData query={preview} skeleton={working('Checking')} />}
      {commit.busy && working('Saving')}
      <Button
        {...button}
        needsInternet
        submits
        busy={commit.busy}
        disabled={!seen || seen.blocked.count > 0}
        onPress={() => seen && void go(seen)}
        className="min-h-12"
      />
    </>
  )
}

/** Posts the sheet or, given `from`, moves the credits of that day. */
export function PostingForm(props: StepProps & { from?: CalendarDate }): ReactElement {
  const { sheet, from, onDone } = props
  const today = useFormat().today()
  const [date, setDate] = useState(from ?? today)
  const step = useDatedStep(sheet.id, date, from)
  const error = isCalendarDate(date) ? dateFaultOf(step.preview.error) : 'Enter a real date'
  const label = 'Posting date'
  const hint = from
    ? 'Choose the new date. Members will see these credits as corrected.'
    : 'The day on which the credits appear in the accounts.'
  return (
    <>
      <FieldFrame {...{ label, hint, error }}>
        <DateInput label={label} value={date} onChange={setDate} max={today} invalid={!!error} />
      </FieldFrame>
      <StepPreview
        step={step}
        rowCount={sheet.rowCount}
        onDone={onDone}
        label={from ? 'Change date' : 'Post'}
      />
    </>
  )
}

export function RemovalForm({ sheet, onDone }: StepProps): ReactElement {
  const step = useSheetRemoval(sheet.id)
  return (
    <>
      <Text tone="muted">
        Members will no longer see this sheet. Any credits from it are taken back, and kept as
        corrections.
      </Text>
      <StepPreview
        step={step}
        rowCount={sheet.rowCount}
        onDone={onDone}
        label="Delete sheet"
        variant="danger"
      />
    </>
  )
}
