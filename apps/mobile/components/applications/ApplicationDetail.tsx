import { useLocalSearchParams } from 'expo-router'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement, ReactNode } from 'react'
import type { Application } from '@coop/contracts'
import { isChangeable, isDecision, type ApplicationStatus } from '@coop/domain'
import { AttachmentCard } from '@/components/files/AttachmentCard'
import { Screen } from '@/components/layout'
import { Badge, Card, Notice, QueryState, RecordActions, SectionLabel, Text } from '@/components/ui'
import { applicationFile, useApplication, useWithdraw } from '@/hooks/useApplications'
import { useIdentity } from '@/hooks/useIdentity'
import { applicationTypeNames, statusLooks } from './applicationLooks'
import { StatusTracker } from './StatusTracker'

const remarkKinds: Partial<Record<ApplicationStatus, 'success' | 'warning'>> = {
  approved: 'success',
  info_requested: 'warning',
  rejected: 'warning',
}

function Contents({ application }: { application: Application }): ReactElement {
  const { id, status, adminRemark, attachments } = application
  const { label, tone } = statusLooks[status]
  return (
    <>
      <Card className="gap-2">
        <Badge label={label} tone={tone} />
        <Text role="heading" aria-level={2} variant="title" selectable>
          {application.subject}
        </Text>
        <Text variant="caption" tone="muted">
          {applicationTypeNames[application.type]} · {application.memberName}, no.{' '}
          {application.membershipNo}
        </Text>
        <Text variant="large" selectable>
          {application.details}
        </Text>
      </Card>
      {adminRemark !== null && isDecision(status) && (
        <Notice kind={remarkKinds[status]} message={`Remark from the office: ${adminRemark}`} />
      )}
      {attachments.map((attachment) => (
        <AttachmentCard
          key={attachment.id}
          attachment={attachment}
          file={applicationFile(id, attachment.id)}
        />
      ))}
    </>
  )
}

interface ApplicationDetailProps {
  back: string
  /** What this reader may do with it. */
  children: (application: Application) => ReactNode
}

export function ApplicationDetail({ back, children }: ApplicationDetailProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <Screen title="Application" back={back} narrow>
      <QueryState query={useApplication(id)}>
        {(application) => (
          <>
            <Contents application={application} />
            {children(application)}
            <SectionLabel title="Status history" />
            <StatusTracker application={application} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}

function OwnActions({ application }: { application: Application }): ReactNode {
  const { id, memberId, status } = application
  const withdraw = useWithdraw(id)
  const isOwn = useIdentity().member.id === memberId
  if (!isOwn || !isChangeable(status)) return null
  return (
    <>
      {status === 'info_requested' && (
        <Text tone="muted">To reply, edit the application. It then goes back to the office.</Text>
      )}
      <RecordActions
        editHref={`/applications/${id}/edit`}
        icon={Undo}
        label="Withdraw"
        question={{
          title: 'Withdraw this application?',
          message: 'The office will not act on it. You can make a new one at any time.',
        }}
        write={withdraw}
      />
    </>
  )
}

export function ApplicationScreen(): ReactElement {
  return (
    <ApplicationDetail back="/applications">
      {(application) => <OwnActions application={application} />}
    </ApplicationDetail>
  )
}
