import FileBadge from 'lucide-react-native/icons/file-badge'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { countOf, formatCount } from '@coop/domain'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { ListRow, ProgressBar, RowGroup, Text, type Icon } from '@/components/ui'
import { useDownload } from '@/hooks/data/useDownload'
import { balancesFile, transactionsFile } from '@/hooks/data/useOffice'
import { everyYearFile, useEveryYearProgress } from '@/hooks/data/useReports'
import { useFormat } from '@/hooks/ui/useFormat'
import type { RemoteFile } from '@/lib/downloads'
import type { ReportTabProps } from './AuditDownloads'

interface FileRowProps {
  title: string
  subtitle: string
  file: RemoteFile
  icon?: Icon
}

function FileRow({ file, icon = FileSpreadsheet, ...row }: FileRowProps): ReactElement {
  return <ListRow {...row} icon={icon} actions={<DownloadButton file={file} name={row.title} />} />
}

function PrintingProgress(): ReactElement {
  const progress = useEveryYearProgress()
  const words = progress
    ? `${formatCount(progress.done)} of ${countOf(progress.total, 'member')} done`
    : 'Making the file'
  return (
    <View className="gap-2 px-3.5 py-3">
      <Text tone="muted">{words}</Text>
      <ProgressBar
        value={progress?.total ? progress.done / progress.total : 0}
        label="Members done"
      />
    </View>
  )
}

export function FilesTab({ range, header }: ReportTabProps): ReactElement {
  const format = useFormat()
  const today = format.today()
  const lastDay = range.to && range.to < today ? range.to : today
  const everyYear = everyYearFile(range)
  const isPrinting = useDownload(everyYear).progress !== undefined
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-6">
      {header}
      {range.from && (
        <RowGroup>
          <FileRow
            icon={FileBadge}
            title="Every member’s statement"
            subtitle="PDF to print, with each member’s interest certificate on a page of its own"
            file={everyYear}
          />
          {isPrinting && <PrintingProgress />}
        </RowGroup>
      )}
      <RowGroup>
        <FileRow
          title="Balances"
          subtitle={`CSV of every account’s balance at the end of ${format.date(lastDay)}`}
          file={balancesFile(lastDay)}
        />
        <FileRow
          title="Transactions"
          subtitle="CSV, account by account, with running balances and who posted each"
          file={transactionsFile(range)}
        />
      </RowGroup>
    </ScrollView>
  )
}
