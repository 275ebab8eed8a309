import FileText from 'lucide-react-native/icons/file-text'
import { useState, type ReactElement } from 'react'
import { TwoPane } from '@/components/layout'
import { RecordList } from '@/components/layout/records'
import { AddButton, ListRow, SearchField } from '@/components/ui'
import { useDocumentSearch } from '@/hooks/data/useDocuments'
import { useFormat } from '@/hooks/ui/useFormat'
import {
  categoryLooks,
  documentCaption,
  documentName,
  readerOf,
} from '@/components/member/documents/documentLooks'

const nothingYet = {
  title: 'No documents yet',
  message: 'Upload a report, receipt, form or notice, for the whole society or for one member.',
}
const nothingFound = { title: 'Nothing found', message: 'Try a title, a period or a member.' }

function OfficeDocumentList(): ReactElement {
  const [search, setSearch] = useState('')
  const documents = useDocumentSearch(search)
  const format = useFormat()
  return (
    <RecordList
      title="Documents"
      back="/admin"
      actions={<AddButton label="Add" name="Add document" href="/admin/documents/new" />}
      query={documents}
      filter={<SearchField label="Search documents" value={search} onChange={setSearch} />}
      empty={{ icon: FileText, ...(search ? nothingFound : nothingYet) }}
      renderRow={(document, href) => (
        <ListRow
          href={href}
          icon={categoryLooks[document.category].icon}
          title={documentName(document)}
          subtitle={`${readerOf(document)} · ${documentCaption(document, format)}`}
        />
      )}
    />
  )
}

export function OfficeDocumentsLayout(): ReactElement {
  return <TwoPane base="/admin/documents" list={<OfficeDocumentList />} />
}
