import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import type { Answers, UploadOutcome } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { areAnswered, hasOneReading, QuestionList } from '@/components/office/batches/QuestionList'
import { RefusedFile } from '@/components/office/tables/RefusedFile'
import { WorkCard } from '@/components/office/tables/WorkCard'
import { NoData, toast } from '@/components/ui'
import { useSaveUpload, useUploadPreview, type SheetFile } from '@/hooks/data/useOfficeSheets'
import type { TableFile } from '@/hooks/data/useTableFile'
import { messageOf } from '@/lib/errors'
import { UploadPreview } from './UploadPreview'

interface UploadReviewProps {
  file: TableFile
  matched: SheetFile
  frame: { title: string; back: string }
  /** The month and the file, as chosen. */
  choices: ReactNode
}

/** What a matched file would do: its questions, then its errors or its preview. */
export function UploadReview({ file, matched, frame, choices }: UploadReviewProps): ReactElement {
  const [answers, setAnswers] = useState<Answers>({})
  const [isSaving, setSaving] = useState(false)
  const { save } = useSaveUpload(matched)
  const checking = useUploadPreview(matched, { answers, enabled: !isSaving })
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
    return <RefusedFile {...{ frame, file, refusal }} header={top} />
  }
  return (
    <Screen {...frame} narrow>
      {top}
      {isSaving && <WorkCard label="Saving the sheet…" />}
      {!isSaving && !preview && !refusal && (
        <NoData query={checking} skeleton={<WorkCard label="Checking every row…" />} />
      )}
      {preview && hasOneReading(questions) && (
        <UploadPreview
          preview={preview}
          isAnswered={areAnswered(questions, answers)}
          onSave={() => saveAsSeen(preview)}
        />
      )}
    </Screen>
  )
}
