import type { Answers, ImportKind, ImportOutcome } from '@coop/contracts'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Screen } from '@/components/layout'
import {
  ANSWER_FIRST,
  areAnswered,
  hasOneReading,
  QuestionList,
} from '@/components/office/batches/QuestionList'
import { ChosenTable } from '@/components/office/tables/ChosenTable'
import { RefusedFile } from '@/components/office/tables/RefusedFile'
import { Button, Notice, SectionLabel } from '@/components/ui'
import { useImportPreview, useSaveImport } from '@/hooks/data/useImports'
import type { MatchedFile, TableFile } from '@/hooks/data/useTableFile'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { messageOf } from '@/lib/errors'
import { contentsOf, IMPORTS } from './importGuides'
import { ImportPreview } from './ImportPreview'
import { ImportProgressCard } from './ImportProgressCard'

interface ImportReviewProps {
  kind: ImportKind
  file: TableFile
  matched: MatchedFile
  frame: { title: string; back: string }
}

interface SaveProps {
  preview: ImportOutcome
  answers: Answers
  saving: ReturnType<typeof useSaveImport>
}

function SaveImport({ preview, answers, saving }: SaveProps): ReactElement {
  const contents = contentsOf(preview)
  if (saving.isPending || saving.isSuccess) {
    return <ImportProgressCard label={`Saving ${contents}…`} />
  }
  const isReady = areAnswered(preview.questions, answers)
  const onSuccess = ({ id }: ImportOutcome): void => router.replace(`${IMPORTS}/${id}`)
  return (
    <>
      {saving.error && (
        <Notice kind="error" message={`${messageOf(saving.error)} No file is imported twice.`} />
      )}
      <Button
        label={isReady ? `Import ${contents}` : ANSWER_FIRST}
        disabled={!isReady}
        needsInternet
        submits
        onPress={() => saving.mutate(answers, { onSuccess })}
      />
    </>
  )
}

/** What a matched file would do: its questions, then its errors or its preview. */
export function ImportReview({ kind, file, matched, frame }: ImportReviewProps): ReactElement {
  const { isWide } = useBreakpoint()
  const [answers, setAnswers] = useState<Answers>({})
  const saving = useSaveImport(kind, matched)
  const isSaving = saving.isPending || saving.isSuccess
  const checking = useImportPreview(kind, matched, { answers, enabled: !isSaving })
  const { preview, refusal } = checking.data ?? {}
  const questions = (preview ?? refusal)?.questions ?? []
  // A refresh of the same preview, as on reconnecting, leaves it and its button in place.
  const isNew = checking.isPlaceholderData || (checking.isFetching && !checking.data)
  const isChecking = !isSaving && (checking.isPending || isNew)

  const top = !isSaving && (
    <>
      <ChosenTable file={file} />
      {questions.length > 0 && <SectionLabel title="Questions" />}
      <QuestionList questions={questions} answers={answers} onChange={setAnswers} />
    </>
  )
  if (refusal && refusal.code !== 'confirmation_required' && !isChecking) {
    return (
      <RefusedFile {...{ frame, file, refusal }} header={top}>
        {refusal.code === 'already_imported' && !isWide && (
          <Button label="See past imports" onPress={() => router.dismissTo(IMPORTS)} />
        )}
      </RefusedFile>
    )
  }

  return (
    <Screen {...frame} narrow subtitle={saving.isIdle ? 'Nothing is saved yet' : undefined}>
      {top}
      {isChecking && <ImportProgressCard label="Checking every row…" />}
      {!isChecking && checking.error && !preview && (
        <Notice kind="error" message={messageOf(checking.error)}>
          <Button
            variant="secondary"
            label="Try again"
            needsInternet
            onPress={() => void checking.refetch()}
          />
        </Notice>
      )}
      {!isChecking && preview && hasOneReading(questions) && (
        <ImportPreview preview={preview}>
          <SaveImport {...{ preview, answers, saving }} />
        </ImportPreview>
      )}
    </Screen>
  )
}
