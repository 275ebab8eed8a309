import type { ReactElement } from 'react'
import type { SocietyDocument } from '@coop/contracts'
import { DownloadCard } from '@/components/files/DownloadCard'
import { DetailRow, RowGroup } from '@/components/ui'
import { documentFile } from '@/hooks/useDocuments'
import { useFormat } from '@/hooks/useFormat'
import { formatFileSize } from '@/lib/fileSize'
import { categoryLooks, readerOf } from './documentLooks'

export function DocumentDetails({ document }: { document: SocietyDocument }): ReactElement {
  const format = useFormat()
  const { category, fileName, periodLabel, sizeBytes } = document
  const { name, icon } = categoryLooks[category]
  return (
    <>
      <DownloadCard
        file={documentFile(document)}
        icon={icon}
        title={`${fileName.split('.').at(-1)?.toUpperCase()} file`}
        subtitle={formatFileSize(sizeBytes)}
      />
      <RowGroup>
        <DetailRow label="Category" value={name} />
        {periodLabel !== null && <DetailRow label="Period" value={periodLabel} />}
        <DetailRow label="For" value={readerOf(document)} />
        <DetailRow label="Uploaded" value={format.dateTime(document.uploadedAt)} />
      </RowGroup>
    </>
  )
}
