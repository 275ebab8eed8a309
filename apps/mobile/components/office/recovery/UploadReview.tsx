import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import type { Answers, UploadOutcome } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { areAnswered, QuestionList } from '@/components/office/batches/QuestionList'
import { RowErrorList } from '@/components/office/tables/RowErrorList'
import { WorkCard } from '@/components/office/tables/WorkCard'
import { FileChooser, NoData, toast } from '@/components/ui'
import { useSaveUpload, useUploadPreview, type SheetFile } from '@/hooks/data/useOfficeSheets'
import { messageOf } from '@/lib/errors'
import { fileRules, type PickedFile } from '@/lib/pickedFile'
import { UploadPreview } from './UploadPreview'

interface UploadReviewProps {
  file: SheetFile
  frame: { title: string; back: string }
  /** The month and the file, as chosen. */
  choices: ReactNode
  onPick: (file: PickedFile) => void
}

/** What a matched file would do: its questions, then its errors or its preview. */
export function UploadReview({ file, frame, choices, onPick }: UploadReviewProps): ReactElement {
  const [answers, setAnswers] = useState<Answers>({})
  const [isSaving, setSaving] = useState(false)
  const { save } = useSaveUpload(file)
  const checking = useUploadPreview(file, { answers, enabled: !isSaving })
  const isSettled = !isSaving && !checking.isFetching && !checking.error
  const { preview, refusal } = (isSettled && checking.data) || {}
  const questions = (checking.data?.preview ?? checking.data?.refusal)?.questions ?? []
  const top = !isSaving && (
    <>
      {choices}
      <QuestionList questions={questions} answers={answers} onChange={setAnswers} />
    </>
  )
  const saveAsSeen = (seen: UploadOutcome): void => {
    setSaving(true)
    save({ seen, answers }).then(
      ({ id }) => router.dismissTo(`/admin/recovery/${id}`),
      (error: unknown) => {
        toast(messageOf(error), 'error')
        setSaving(false)
      }
    )
  }
  if (refusal && refusal.code !== 'confirmation_required') {
    const again = { label: 'Choose file again', rules: fileRules.table, onPick }
    return (
      <Screen {...frame} narrow scroll={false}>
        <RowErrorList
          message={refusal.message}
          rows={refusal.rows}
          header={
            <>
              {top}
              <FileChooser {...again} needsInternet />
            </>
          }
        />
      </Screen>
    )
  }
  // Until each choice is made, the totals are those of only one reading.
  const hasOneReading = questions.every(({ choices, answer }) => !choices || answer !== null)
  return (
    <Screen {...frame} narrow>
      {top}
      {isSaving && <WorkCard label="Saving the sheet…" />}
      {!isSaving && !preview && !refusal && (
        <NoData query={checking} skeleton={<WorkCard label="Checking every row…" />} />
      )}
      {preview && hasOneReading && (
        <UploadPreview
          preview={preview}
          isAnswered={areAnswered(questions, answers)}
          onSave={() => saveAsSeen(preview)}
        />
      )}
    </Screen>
  )
}
