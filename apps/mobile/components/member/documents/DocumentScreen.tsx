import type { ReactElement, ReactNode } from 'react'
import type { SocietyDocument } from '@coop/contracts'
import { DownloadCard } from '@/components/member/files/DownloadCard'
import { DeleteButton, RecordActions, RecordScreen, useRecordId } from '@/components/layout/records'
import { DetailRow, RowGroup } from '@/components/ui'
import { documentFile, useDeleteDocument, useDocument } from '@/hooks/data/useDocuments'
import { useFormat } from '@/hooks/ui/useFormat'
import { formatFileSize } from '@/lib/fileSize'
import { categoryLooks, readerOf } from './documentLooks'

function DocumentDetails({ document }: { document: SocietyDocument }): ReactElement {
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

export function DocumentScreen({ actions }: { actions?: ReactNode }): ReactElement {
  const query = useDocument(useRecordId())
  return (
    <RecordScreen title={query.data?.title ?? 'Document'} query={query}>
      {(document) => (
        <>
          <DocumentDetails document={document} />
          {actions}
        </>
      )}
    </RecordScreen>
  )
}

export function OfficeDocumentScreen(): ReactElement {
  const actions = (
    <RecordActions>
      <DeleteButton
        title="Delete this document?"
        message="Members will no longer see it, and its file is removed. This can't be undone."
        write={useDeleteDocument(useRecordId())}
      />
    </RecordActions>
  )
  return <DocumentScreen actions={actions} />
}
