import { importKinds, type PastImport } from '@coop/contracts'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { ListRow, PagedList, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { usePastImports } from '@/hooks/data/useImports'
import { useOpenFirst } from '@/hooks/ui/usePane'
import { contentsOf, importGuides, IMPORTS } from './importGuides'

function PastImportRow({ past }: { past: PastImport }): ReactElement {
  const format = useFormat()
  return (
    <ListRow
      title={past.fileName}
      subtitle={`${contentsOf(past)} · ${format.when(past.importedAt)}`}
      badge={past.undoneAt ? { label: 'Undone', tone: 'warning' } : undefined}
      href={`${IMPORTS}/${past.id}`}
    />
  )
}

function Steps(): ReactElement {
  return (
    <>
      <RowGroup>
        {importKinds.map((kind) => {
          const { title, summary, icon } = importGuides[kind]
          return (
            <ListRow
              key={kind}
              title={title}
              subtitle={summary}
              icon={icon}
              href={`${IMPORTS}/${kind}`}
            />
          )
        })}
        <ListRow
          title="Activation codes"
          subtitle="Slips for new members"
          icon={KeyRound}
          href={`${IMPORTS}/codes`}
        />
      </RowGroup>
      <SectionLabel title="Past imports" />
    </>
  )
}

export function ImportList(): ReactElement {
  useOpenFirst(`${IMPORTS}/members`)
  return (
    <Screen title="Import" subtitle="From Excel or CSV files" scroll={false} back="/admin">
      <PagedList
        query={usePastImports()}
        keyOf={({ id }) => id}
        header={<Steps />}
        renderRow={(past) => <PastImportRow past={past} />}
        empty={{
          title: 'Nothing imported yet',
          message: 'Start with your members.',
          icon: FileSpreadsheet,
        }}
      />
    </Screen>
  )
}
