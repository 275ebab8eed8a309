import MailCheck from 'lucide-react-native/icons/mail-check'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import MailX from 'lucide-react-native/icons/mail-x'
import type { ReactElement } from 'react'
import type { MailStatus } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { EmptyState, ListRow, Notice, QueryState, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useMailStatus } from '@/hooks/data/useOffice'

function Verdict({ configured, failures }: MailStatus): ReactElement {
  if (!configured) {
    const message =
      'No activation or password code reaches a member by e-mail. Ask whoever runs the server to set SMTP_URL. Until then, hand out activation codes yourself, and use Reset sign-in for a forgotten password.'
    return (
      <EmptyState icon={MailWarning} tone="warning" title="Mail is not set up" message={message} />
    )
  }
  if (failures.length === 0) {
    const message = 'None has failed in the last 30 days.'
    return <EmptyState icon={MailCheck} tone="credit" title="Mail is set up" message={message} />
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
