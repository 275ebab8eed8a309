import Send from 'lucide-react-native/icons/send'
import { useState, type ReactElement, type ReactNode } from 'react'
import type { Application } from '@coop/contracts'
import { hasRole } from '@coop/domain'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, Chips, ListRow, PagedList, SegmentedTabs, type Option } from '@/components/ui'
import { useApplications, type ApplicationView } from '@/hooks/useApplications'
import { useFormat } from '@/hooks/useFormat'
import { useIdentity } from '@/hooks/useIdentity'
import { applicationTypeNames, statusLooks } from './applicationLooks'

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

interface RowsProps {
  base: string
  view: ApplicationView
  header: ReactNode
}

function ApplicationRows({ base, view, header }: RowsProps): ReactElement {
  const format = useFormat()
  const applications = useApplications(view)
  const hrefOf = ({ id }: Application): string => `${base}/${id}`
  const subtitleOf = ({ memberName, type, submittedAt }: Application): string => {
    const facts = `${applicationTypeNames[type]} · ${format.dateOf(submittedAt)}`
    return view === 'mine' ? facts : `${memberName} · ${facts}`
  }
  return (
    <PagedList
      query={applications}
      keyOf={(application) => application.id}
      hrefOf={hrefOf}
      header={header}
      empty={{ icon: Send, ...emptyWords(view) }}
      renderRow={(application) => {
        const { icon, tone, label } = statusLooks[application.status]
        return (
          <ListRow
            {...{ icon, tone }}
            title={application.subject}
            subtitle={subtitleOf(application)}
            badge={{ label, tone }}
            href={hrefOf(application)}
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
    <Screen
      title="Applications"
      back="/more"
      scroll={false}
      actions={<AddButton label="New" name="New application" href="/applications/new" />}
    >
      <ApplicationRows
        base="/applications"
        view={reviews ? view : 'mine'}
        header={reviews && tabs}
      />
    </Screen>
  )
}

function Queue(): ReactElement {
  const [view, setView] = useState<ApplicationView>('waiting')
  const chips = <Chips label="Status" options={statusOptions} value={view} onChange={setView} />
  return (
    <Screen title="Applications" back="/admin" scroll={false}>
      <ApplicationRows base="/admin/applications" view={view} header={chips} />
    </Screen>
  )
}

export function ApplicationsLayout(): ReactElement {
  return <TwoPane base="/applications" list={<OwnList />} />
}

export function AdminApplicationsLayout(): ReactElement {
  return <TwoPane base="/admin/applications" list={<Queue />} />
}
