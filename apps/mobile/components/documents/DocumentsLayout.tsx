import FileText from 'lucide-react-native/icons/file-text'
import { useState, type ReactElement } from 'react'
import { documentTabs, type DocumentTab, type SocietyDocument } from '@coop/contracts'
import { DownloadButton } from '@/components/files/DownloadButton'
import { Screen, TwoPane } from '@/components/layout'
import { ListRow, PagedList, SegmentedTabs } from '@/components/ui'
import { documentFile, useDocuments } from '@/hooks/useDocuments'
import { useFormat } from '@/hooks/useFormat'
import { documentCaption, tabNames } from './documentLooks'

const tabs = documentTabs.map((value) => ({ value, label: tabNames[value] }))

const emptyTexts = {
  reports: {
    title: 'No reports yet',
    message: 'Reports and receipts from the office will be here. Statements are under Accounts.',
  },
  forms: {
    title: 'No forms or notices yet',
    message: 'Forms, templates and notices from the office will be here.',
  },
}

const hrefOf = ({ id }: SocietyDocument): string => `/documents/${id}`

function DocumentList(): ReactElement {
  const [tab, setTab] = useState<DocumentTab>('reports')
  // Both are fetched, so that the other tab opens at once, and offline.
  const lists = { reports: useDocuments('reports'), forms: useDocuments('forms') }
  const format = useFormat()
  return (
    <Screen title="Documents" back="/more" scroll={false}>
      <PagedList
        query={lists[tab]}
        keyOf={({ id }) => id}
        hrefOf={hrefOf}
        header={<SegmentedTabs label="Documents" options={tabs} value={tab} onChange={setTab} />}
        empty={{ icon: FileText, ...emptyTexts[tab] }}
        renderRow={(document) => (
          <ListRow
            href={hrefOf(document)}
            title={document.title}
            subtitle={documentCaption(document, format)}
            actions={<DownloadButton file={documentFile(document)} name={document.title} />}
          />
        )}
      />
    </Screen>
  )
}

export function DocumentsLayout(): ReactElement {
  return <TwoPane base="/documents" list={<DocumentList />} />
}
