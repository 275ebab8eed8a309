import Send from 'lucide-react-native/icons/send'
import { useState, type ReactElement, type ReactNode } from 'react'
import type { Application } from '@coop/contracts'
import { hasRole } from '@coop/domain'
import { TwoPane } from '@/components/layout'
import { RecordList, type ListHeader } from '@/components/layout/records'
import { AddButton, Chips, ListRow, SegmentedTabs, type Option } from '@/components/ui'
import { useApplications, type ApplicationView } from '@/hooks/data/useApplications'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { statusLook, statusLooks, typeNameOf } from './applicationLooks'

const whoseOptions: Option<ApplicationView>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'All members' },
]

const statusOptions: Option<ApplicationView>[] = [
  { value: 'waiting', label: 'Waiting' },
  ...(['info_requested', 'approved', 'rejected'] as const).map((value) => ({
    value,
    label: statusLooks[value].label,
  })),
  { value: 'all', label: 'All' },
]

function emptyWords(view: ApplicationView): { title: string; message: string } {
  const title = 'No applications yet'
  if (view === 'mine') {
    return { title, message: 'Choose New to ask for a loan, a withdrawal or a change of details.' }
  }
  if (view === 'all') return { title, message: 'What members submit will show here.' }
  return {
    title: view === 'waiting' ? 'Nothing is waiting' : 'None with this status',
    message: 'Choose All to see the others.',
  }
}

interface ApplicationListProps extends ListHeader {
  view: ApplicationView
  filter: ReactNode
}

function ApplicationList({ view, ...frame }: ApplicationListProps): ReactElement {
  const format = useFormat()
  const subtitleOf = (application: Application): string => {
    const facts = `${typeNameOf(application)} · ${format.dateOf(application.submittedAt)}`
    return view === 'mine' ? facts : `${application.memberName}\n${facts}`
  }
  return (
    <RecordList
      {...frame}
      title="Applications"
      query={useApplications(view)}
      view={view}
      empty={{ icon: Send, ...emptyWords(view) }}
      renderRow={(application, href) => {
        const { icon, tone, label } = statusLook(application)
        return (
          <ListRow
            {...{ icon, tone }}
            title={application.subject}
            subtitle={subtitleOf(application)}
            status={{ label, tone }}
            href={href}
          />
        )
      }}
    />
  )
}

function OwnList(): ReactElement {
  const reviews = hasRole(useIdentity().member.role, 'board')
  const [view, setView] = useState<ApplicationView>('mine')
  const tabs = (
    <SegmentedTabs label="Whose" options={whoseOptions} value={view} onChange={setView} />
  )
  return (
    <ApplicationList
      back="/more"
      actions={<AddButton label="New" name="New application" href="/applications/new" />}
      view={reviews ? view : 'mine'}
      filter={reviews && tabs}
    />
  )
}

function Queue(): ReactElement {
  const [view, setView] = useState<ApplicationView>('waiting')
  const chips = <Chips label="Status" options={statusOptions} value={view} onChange={setView} />
  return <ApplicationList back="/admin" view={view} filter={chips} />
}

export function ApplicationsLayout(): ReactElement {
  return <TwoPane base="/applications" list={<OwnList />} />
}

export function AdminApplicationsLayout(): ReactElement {
  return <TwoPane base="/admin/applications" list={<Queue />} />
}
