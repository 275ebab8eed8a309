import { useState, type ReactElement, type ReactNode } from 'react'
import { ApiError } from '@coop/client'
import type { Answers, OfficeSheetDetail, SheetOutcome, SheetPosting } from '@coop/contracts'
import { countOf, isCalendarDate, type CalendarDate } from '@coop/domain'
import { areAnswered, QuestionList } from '@/components/office/batches/QuestionList'
import { WorkCard } from '@/components/office/tables/WorkCard'
import { Button, DateInput, FieldFrame, NoData, Notice, Text } from '@/components/ui'
import type { ButtonProps } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { usePostingStep, useRedatingStep, useSheetRemoval } from '@/hooks/data/useOfficeSheets'
import { useUndoStep, type PreviewedStep } from '@/hooks/data/useOfficeSheets'
import { isPassing } from '@/lib/errors'
import { EffectSummary } from './EffectSummary'
import { LoansLeftOut, Matching } from './PostingChoices'

interface StepProps {
  sheet: OfficeSheetDetail
  onDone: () => void
}

interface StepPreviewProps extends StepProps, Pick<ButtonProps, 'label' | 'variant'> {
  step: PreviewedStep
  /** What the office can choose, once it has seen the preview. */
  choices?: (seen: SheetOutcome) => ReactNode
}

const CREDIT_AS_WELL = {
  message: 'Are the deductions that you did not match other money, to be credited as well?',
  rows: [],
}

const dateFaultOf = (error: Error | null): string | undefined =>
  error instanceof ApiError ? error.fields.date : undefined

/** The button works only on a preview that is current, answered and has nothing blocked. */
function StepPreview({ step, sheet, onDone, choices, ...button }: StepPreviewProps): ReactElement {
  const { preview, commit } = step
  const [answers, setAnswers] = useState<Answers>({})
  const seen = preview.isFetching || preview.error ? undefined : preview.data
  const fault = preview.isFetching ? null : preview.error
  const refusal = fault instanceof ApiError && !isPassing(fault) ? fault : undefined
  // `Matching` has just listed the credits that are in doubt.
  const questions = (seen?.questions ?? []).map((question) =>
    choices && question.topic === 'already_there' ? { ...question, ...CREDIT_AS_WELL } : question
  )
  const working = (verb: string): ReactElement => (
    <WorkCard label={`${verb} ${countOf(sheet.rowCount, 'row')}…`} />
  )
  return (
    <>
      {seen && choices?.(seen)}
      <QuestionList questions={questions} answers={answers} onChange={setAnswers} />
      {seen && <EffectSummary effect={seen} />}
      {refusal && !dateFaultOf(refusal) && <Notice kind="error" message={refusal.message} />}
      {!seen && !refusal && preview.isEnabled && (
        <NoData query={preview} skeleton={working('Checking')} />
      )}
      {commit.busy && working('Saving')}
      <Button
        {...button}
        needsInternet
        submits
        busy={commit.busy}
        disabled={!seen || seen.blocked.count > 0 || !areAnswered(questions, answers)}
        onPress={() => seen && void commit.run({ seen, answers }).then((done) => done && onDone())}
        className="min-h-12"
      />
    </>
  )
}

interface PostingDateProps {
  step: PreviewedStep
  hint: string
  value: CalendarDate
  onChange: (date: CalendarDate) => void
}

function PostingDate({ step, hint, ...input }: PostingDateProps): ReactElement {
  const label = 'Posting date'
  const error = isCalendarDate(input.value) ? dateFaultOf(step.preview.error) : 'Enter a real date'
  return (
    <FieldFrame {...{ label, hint, error }}>
      <DateInput {...input} label={label} max={useFormat().today()} invalid={!!error} />
    </FieldFrame>
  )
}

export function PostingForm(props: StepProps): ReactElement {
  const [posting, setPosting] = useState<SheetPosting>({ date: props.sheet.suggestedDate })
  const onChange = (changes: Partial<SheetPosting>): void => setPosting({ ...posting, ...changes })
  const step = usePostingStep(props.sheet.id, posting)
  return (
    <>
      <PostingDate
        step={step}
        hint="The day on which the credits appear in the accounts."
        value={posting.date}
        onChange={(date) => onChange({ date })}
      />
      <StepPreview
        {...props}
        step={step}
        label="Post"
        choices={(seen) => (
          <>
            <LoansLeftOut {...{ seen, posting, onChange }} />
            <Matching {...{ seen, posting, onChange }} />
          </>
        )}
      />
    </>
  )
}

export function RedatingForm({ from, ...props }: StepProps & { from: CalendarDate }): ReactElement {
  const [date, setDate] = useState(from)
  const step = useRedatingStep(props.sheet.id, from, date)
  const hint = 'Choose the new date. Members will see these credits as corrected.'
  return (
    <>
      <PostingDate step={step} hint={hint} value={date} onChange={setDate} />
      <StepPreview {...props} step={step} label="Change date" />
    </>
  )
}

export function UndoForm(props: StepProps): ReactElement {
  const step = useUndoStep(props.sheet.id)
  return (
    <>
      <Text tone="muted">
        All that this sheet posted is taken back. Its rows stay, so you can correct them and post
        again.
      </Text>
      <StepPreview {...props} step={step} label="Undo posting" variant="danger" />
    </>
  )
}

export function RemovalForm(props: StepProps): ReactElement {
  const step = useSheetRemoval(props.sheet.id)
  return (
    <>
      <Text tone="muted">
        Members will no longer see this sheet. Any credits from it are taken back, and kept as
        corrections.
      </Text>
      <StepPreview {...props} step={step} label="Delete sheet" variant="danger" />
    </>
  )
}
