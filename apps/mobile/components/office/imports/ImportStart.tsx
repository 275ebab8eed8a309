import { limits, type ImportKind } from '@coop/contracts'
import { countOf } from '@coop/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { ColumnGuide } from '@/components/office/tables/ColumnGuide'
import { Card, FileChooser, SectionLabel, Text } from '@/components/ui'
import { templateLink } from '@/hooks/data/useImports'
import { fileRules, type PickedFile } from '@/lib/pickedFile'
import { importGuides } from './importGuides'

interface ImportStartProps {
  kind: ImportKind
  onPick: (file: PickedFile) => void
}

export function ImportStart({ kind, onPick }: ImportStartProps): ReactElement {
  const { advice, columns } = importGuides[kind]
  const most = `${countOf(limits.tableRows, 'row')} and ${limits.tableBytes / 2 ** 20} MB`
  return (
    <>
      <Card className="gap-3">
        <Text>{advice}</Text>
        <View className="flex-row flex-wrap items-start gap-2">
          <FileChooser rules={fileRules.table} onPick={onPick} variant="primary" needsInternet />
          <DownloadButton
            label="Template"
            file={{ key: `import-template/${kind}`, getLink: () => templateLink(kind) }}
          />
        </View>
        <Text variant="caption" tone="muted">
          Excel, OpenDocument or CSV, up to {most}. You match its columns and see a preview before
          anything is saved.
        </Text>
      </Card>
      <SectionLabel title="Columns that the file can have" />
      <ColumnGuide columns={columns} />
    </>
  )
}
