import type { PastImport } from '@coop/contracts'
import { router, useLocalSearchParams } from 'expo-router'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Screen } from '@/components/layout'
import { Button, confirm, Notice, QueryState } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useCodeBatches, usePastImport, useUndoImport } from '@/hooks/data/useImports'
import { messageOf } from '@/lib/errors'
import { CodeBatchCard } from './CodeBatchCard'
import { ControlTotals } from './ControlTotals'
import { contentsOf, importGuides, IMPORTS } from './importGuides'

function ImportedCodes({ id }: { id: string }): ReactNode {
  return (
    <QueryState query={useCodeBatches()}>
      {({ batches }) => {
        const batch = batches.find((each) => each.id === id)
        return batch && <CodeBatchCard batch={batch} />
      }}
    </QueryState>
  )
}

function UndoImport({ past }: { past: PastImport }): ReactElement {
  const undo = useUndoImport(past.id)
  const [problem, setProblem] = useState<string>()
  const askAndUndo = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This removes what is left of its ${contentsOf(past)}, and is kept as a correction. The file can then be imported again.`,
      confirmLabel: 'Undo import',
      destructive: true,
    })
    if (!agreed) return
    setProblem(undefined)
    await undo.save().catch((error: unknown) => setProblem(messageOf(error)))
  }
  return (
    <>
      {problem !== undefined && <Notice kind="error" message={problem} />}
      <Button
        variant="caution"
        icon={Undo}
        label="Undo import"
        busy={undo.busy}
        needsInternet
        onPress={() => void askAndUndo()}
      />
    </>
  )
}

function Details({ past }: { past: PastImport }): ReactElement {
  const format = useFormat()
  // A register has brought its accounts with it.
  const { next } = importGuides[past.schemes.length > 0 ? 'accounts' : past.kind]
  const imported = `Imported by ${past.importedBy} on ${format.dateTime(past.importedAt)}.`
  if (past.undoneAt) {
    const undone = `Undone by ${past.undoneBy} on ${format.dateTime(past.undoneAt)}.`
    return (
      <>
        <Notice kind="warning" message={`${undone}\n${imported}`} />
        <ControlTotals totals={past} />
      </>
    )
  }
  return (
    <>
      <Notice kind="success" message={imported} />
      <ControlTotals totals={past} />
      {past.kind === 'members' && <ImportedCodes id={past.id} />}
      <Button
        variant="secondary"
        label={next ? `Next: import ${next}` : 'Import more transactions'}
        onPress={() => router.replace(`${IMPORTS}/${next ?? past.kind}`)}
      />
      <UndoImport past={past} />
    </>
  )
}

export function PastImportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = usePastImport(id)
  return (
    <Screen
      title={query.data ? `Import of ${query.data.kind}` : 'Import'}
      subtitle={query.data?.fileName}
      back={IMPORTS}
      narrow
    >
      <QueryState query={query}>{(past) => <Details key={past.id} past={past} />}</QueryState>
    </Screen>
  )
}
