import type { ImportKind } from '@coop/contracts'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { ChosenTable } from '@/components/office/tables/ChosenTable'
import { MatchColumns } from '@/components/office/tables/MatchColumns'
import { useTableFile } from '@/hooks/data/useTableFile'
import { IMPORTS } from './importGuides'
import { ImportReview } from './ImportReview'
import { ImportStart } from './ImportStart'

export function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  const file = useTableFile(kind)
  const frame = { title: `Import ${kind}`, back: IMPORTS }
  if (file.matched) return <ImportReview {...{ kind, file, frame }} matched={file.matched} />
  if (!file.picked) {
    return (
      <Screen {...frame} narrow>
        <ImportStart kind={kind} onPick={file.choose} />
      </Screen>
    )
  }
  return (
    <Screen {...frame} subtitle="Nothing is saved yet">
      <ChosenTable file={file} />
      <MatchColumns file={file} />
    </Screen>
  )
}
