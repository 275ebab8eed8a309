import { ApiError } from '@coop/client'
import type { ImportKind, ImportOutcome } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { RowErrorList } from '@/components/office/tables/RowErrorList'
import { Button, ChosenFileRow, confirm, FileChooser, Notice, RowGroup } from '@/components/ui'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { useSendImport, type Sending } from '@/hooks/data/useImports'
import { messageOf } from '@/lib/errors'
import { fileRules, type PickedFile } from '@/lib/pickedFile'
import { importGuides, IMPORTS } from './importGuides'
import { ImportPreview } from './ImportPreview'
import { ImportProgressCard } from './ImportProgressCard'
import { ImportStart } from './ImportStart'

/** The server has judged the file itself, so sending it again would not help. */
const isAboutFile = (error: Error | null): error is ApiError =>
  error instanceof ApiError && [400, 409, 413, 422].includes(error.status)

interface SaveProps {
  file: PickedFile
  preview: ImportOutcome
  saving: Sending
}

function SaveImport({ file, preview, saving }: SaveProps): ReactElement {
  const rows = countOf(preview.rowCount, importGuides[preview.kind].noun)
  const save = async (): Promise<void> => {
    const { warning } = preview
    const question = { title: 'Import them anyway?', confirmLabel: 'Import anyway' }
    if (warning && !(await confirm({ ...question, message: warning }))) return
    const onSuccess = ({ id }: ImportOutcome): void => router.replace(`${IMPORTS}/${id}`)
    saving.mutate({ file, confirm: warning !== null }, { onSuccess })
  }
  if (saving.isPending || saving.isSuccess) {
    return <ImportProgressCard sent={saving.sent} label={`Saving ${rows}…`} />
  }
  return (
    <>
      {saving.error && (
        <Notice kind="error" message={`${messageOf(saving.error)} No file is imported twice.`} />
      )}
      <Button label={`Import ${rows}`} needsInternet submits onPress={() => void save()} />
    </>
  )
}

export function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  const { isWide } = useBreakpoint()
  const checking = useSendImport(kind)
  const saving = useSendImport(kind)
  const file = checking.variables?.file
  const frame = { title: `Import ${kind}`, back: IMPORTS, narrow: true }
  const check = (picked: PickedFile): void => {
    saving.reset()
    checking.mutate({ file: picked, dryRun: true })
  }
  if (!file) {
    return (
      <Screen {...frame}>
        <ImportStart kind={kind} onPick={check} />
      </Screen>
    )
  }

  const chosen = (
    <RowGroup>
      <ChosenFileRow file={file} onRemove={checking.reset} />
    </RowGroup>
  )
  const refusal = [checking.error, saving.error].find(isAboutFile)
  if (refusal) {
    const again = (
      <FileChooser label="Choose file again" rules={fileRules.table} onPick={check} needsInternet />
    )
    return (
      <Screen {...frame} scroll={false}>
        <RowErrorList
          message={refusal.message}
          rows={refusal.rows}
          header={
            <>
              {chosen}
              {again}
              {refusal.code === 'already_imported' && !isWide && (
                <Button label="See past imports" onPress={() => router.dismissTo(IMPORTS)} />
              )}
            </>
          }
        />
      </Screen>
    )
  }

  return (
    <Screen {...frame} subtitle={saving.isIdle ? 'Nothing is saved yet' : undefined}>
      {!saving.isPending && chosen}
      {checking.isPending && (
        <ImportProgressCard sent={checking.sent} label="Checking every row…" />
      )}
      {checking.error && (
        <Notice kind="error" message={messageOf(checking.error)}>
          <Button variant="secondary" label="Try again" needsInternet onPress={() => check(file)} />
        </Notice>
      )}
      {checking.data && (
        <ImportPreview preview={checking.data}>
          <SaveImport file={file} preview={checking.data} saving={saving} />
        </ImportPreview>
      )}
    </Screen>
  )
}
