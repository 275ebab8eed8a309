import FileText from 'lucide-react-native/icons/file-text'
import Upload from 'lucide-react-native/icons/upload'
import { useState, type ReactElement } from 'react'
import type { SocietyDocument } from '@coop/contracts'
import { Screen, TwoPane } from '@/components/layout'
import { Button, ListRow, PagedList, SearchField } from '@/components/ui'
import { useDocumentSearch } from '@/hooks/useDocuments'
import { useFormat } from '@/hooks/useFormat'
import { useOpen } from '@/hooks/usePane'
import { categoryLooks, documentCaption, readerOf } from './documentLooks'

export const OFFICE_DOCUMENTS = '/admin/documents'

export const officeHrefOf = ({ id }: SocietyDocument): string => `${OFFICE_DOCUMENTS}/${id}`

const nothingYet = {
  title: 'No documents yet',
  message: 'Upload a report, receipt, form or notice, for the whole society or for one member.',
}
const nothingFound = { title: 'Nothing found', message: 'Try a title, a period or a member.' }

function OfficeDocumentList(): ReactElement {
  const [search, setSearch] = useState('')
  const documents = useDocumentSearch(search)
  const format = useFormat()
  const open = useOpen()
  const upload = (): void => open(`${OFFICE_DOCUMENTS}/new`)
  return (
    <Screen
      title="Documents"
      back="/admin"
      scroll={false}
      actions={<Button icon={Upload} label="Add" needsInternet onPress={upload} />}
    >
      <PagedList
        query={documents}
        keyOf={({ id }) => id}
        hrefOf={officeHrefOf}
        header={<SearchField label="Search documents" value={search} onChange={setSearch} />}
        empty={{ icon: FileText, ...(search ? nothingFound : nothingYet) }}
        renderRow={(document) => (
          <ListRow
            href={officeHrefOf(document)}
            icon={categoryLooks[document.category].icon}
            title={document.title}
            subtitle={`${readerOf(document)} · ${documentCaption(document, format)}`}
          />
        )}
      />
    </Screen>
  )
}

export function OfficeDocumentsLayout(): ReactElement {
  return <TwoPane base={OFFICE_DOCUMENTS} list={<OfficeDocumentList />} />
}
