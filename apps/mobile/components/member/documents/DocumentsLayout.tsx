import FileText from 'lucide-react-native/icons/file-text'
import { useState, type ReactElement } from 'react'
import { documentTabs, type DocumentTab } from '@coop/contracts'
import { DownloadButton } from '@/components/member/files/DownloadButton'
import { TwoPane } from '@/components/layout'
import { RecordList } from '@/components/layout/records'
import { ListRow, SegmentedTabs } from '@/components/ui'
import { documentFile, useDocuments } from '@/hooks/data/useDocuments'
import { useFormat } from '@/hooks/ui/useFormat'
import { documentCaption, documentName, tabNames } from './documentLooks'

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

function DocumentList(): ReactElement {
  const [tab, setTab] = useState<DocumentTab>('reports')
  // Both are fetched, so that the other tab opens at once, and offline.
  const lists = { reports: useDocuments('reports'), forms: useDocuments('forms') }
  const format = useFormat()
  return (
    <RecordList
      title="Documents"
      back="/more"
      query={lists[tab]}
      view={tab}
      filter={<SegmentedTabs label="Documents" options={tabs} value={tab} onChange={setTab} />}
      empty={{ icon: FileText, ...emptyTexts[tab] }}
      renderRow={(document, href) => (
        <ListRow
          href={href}
          title={documentName(document)}
          subtitle={documentCaption(document, format)}
          actions={<DownloadButton file={documentFile(document)} name={documentName(document)} />}
        />
      )}
    />
  )
}

export function DocumentsLayout(): ReactElement {
  return <TwoPane base="/documents" list={<DocumentList />} />
}
