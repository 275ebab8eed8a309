import { router, useLocalSearchParams } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement, ReactNode } from 'react'
import type { Director } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { Card, ListRow, QueryState, RecordActions, RowGroup, Text } from '@/components/ui'
import { useDeleteDirector, useDirector } from '@/hooks/useBoard'
import { useFormat } from '@/hooks/useFormat'
import { contactsOf, termText } from './directorFacts'
import { Portrait } from './Portrait'

function DirectorCard({ director }: { director: Director }): ReactElement {
  const format = useFormat()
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
        <Text tone="muted" className="text-center">
          {termText(director, format)}
        </Text>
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

function DirectorDetail({
  id,
  back,
  children,
}: {
  id: string
  back: string
  children?: ReactNode
}): ReactElement {
  return (
    <Screen title="Director" back={back} narrow>
      <QueryState query={useDirector(id)}>
        {(director) => (
          <>
            <DirectorCard director={director} />
            {children}
          </>
        )}
      </QueryState>
    </Screen>
  )
}

export function DirectorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <DirectorDetail id={id} back="/board" />
}

export function AdminDirectorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <DirectorDetail id={id} back="/admin/board">
      <RecordActions
        editHref={`/admin/board/${id}/edit`}
        icon={Trash}
        label="Delete"
        question={{
          title: 'Delete this director?',
          message: 'They will leave this list. Their sign-in and its role are not changed.',
        }}
        write={useDeleteDirector(id)}
        onDone={() => router.dismissTo('/admin/board')}
      />
    </DirectorDetail>
  )
}
