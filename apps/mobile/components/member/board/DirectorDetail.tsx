import type { ReactElement, ReactNode } from 'react'
import type { Director } from '@coop/contracts'
import { DeleteButton, RecordActions, RecordScreen, useRecordId } from '@/components/layout/records'
import { Card, ListRow, RowGroup, Text } from '@/components/ui'
import { useDeleteDirector, useDirector } from '@/hooks/data/useBoard'
import { contactsOf } from './directorFacts'
import { Portrait } from './Portrait'
import { Term } from './Term'

function DirectorCard({ director }: { director: Director }): ReactElement {
  const contacts = contactsOf(director)
  return (
    <>
      <Card className="items-center gap-1 py-6">
        <Portrait director={director} size={112} />
        <Text role="heading" aria-level={2} variant="title" className="mt-2 text-center">
          {director.name}
        </Text>
        <Text variant="large" tone="link" className="text-center">
          {director.position}
        </Text>
        <Term director={director} centred />
      </Card>
      {contacts.length > 0 && (
        <RowGroup>
          {contacts.map(({ action, icon, text, open }) => (
            <ListRow key={action} icon={icon} title={text} subtitle={action} onPress={open} />
          ))}
        </RowGroup>
      )}
    </>
  )
}

export function DirectorScreen({ actions }: { actions?: ReactNode }): ReactElement {
  return (
    <RecordScreen title="Director" query={useDirector(useRecordId())}>
      {(director) => (
        <>
          <DirectorCard director={director} />
          {actions}
        </>
      )}
    </RecordScreen>
  )
}

export function AdminDirectorScreen(): ReactElement {
  const actions = (
    <RecordActions>
      <DeleteButton
        title="Delete this director?"
        message="They will leave this list. Their sign-in and its role are not changed."
        write={useDeleteDirector(useRecordId())}
      />
    </RecordActions>
  )
  return <DirectorScreen actions={actions} />
}
