import MailX from 'lucide-react-native/icons/mail-x'
import type { ReactElement } from 'react'
import type { MailStatus } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { ListRow, Notice, QueryState, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useMailStatus } from '@/hooks/useOffice'

function Verdict({ configured, failures }: MailStatus): ReactElement {
  if (!configured) {
    const message =
      'Mail is not set up, so no activation or password code reaches a member by e-mail. Ask whoever runs the server to set SMTP_URL. Until then, hand out activation codes yourself, and use Reset sign-in for a forgotten password.'
    return <Notice kind="warning" message={message} />
  }
  if (failures.length === 0) {
    return (
      <Notice kind="success" message="Mail is set up, and none has failed in the last 30 days." />
    )
  }
  const message =
    'Some mail could not be sent, and is not tried again. Check the address, or show the cause to whoever runs the server. Then make the member a new code.'
  return <Notice kind="error" message={message} />
}

function Failures({ failures }: MailStatus): ReactElement {
  const format = useFormat()
  return (
    <>
      <SectionLabel title="Latest failures" />
      <RowGroup>
        {failures.map(({ id, recipient, subject, cause, failedAt }) => (
          <ListRow
            key={id}
            icon={MailX}
            tone="debit"
            title={recipient}
            subtitle={`${subject} · ${format.dateTime(failedAt)}\n${cause}`}
          />
        ))}
      </RowGroup>
    </>
  )
}

export function MailScreen(): ReactElement {
  return (
    <Screen title="Mail" back="/admin" narrow>
      <QueryState query={useMailStatus()}>
        {(status) => (
          <>
            <Verdict {...status} />
            {status.failures.length > 0 && <Failures {...status} />}
          </>
        )}
      </QueryState>
    </Screen>
  )
}
