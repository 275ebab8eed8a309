import MessageQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import type { ReactElement } from 'react'
import type { Home } from '@coop/contracts'
import { RowGroup } from '@/components/ui/display/Card'
import { ListRow } from '@/components/ui/lists/ListRow'

export function WaitingApplications(props: {
  applications: Home['waitingApplications']
}): ReactElement {
  return (
    <RowGroup>
      {props.applications.map(({ id, subject }) => (
        <ListRow
          key={id}
          href={`/applications/${id}`}
          icon={MessageQuestion}
          tone="warning"
          title="The office needs your answer"
          subtitle={subject}
        />
      ))}
    </RowGroup>
  )
}
