import { router } from 'expo-router'
import Reply from 'lucide-react-native/icons/reply'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement, ReactNode } from 'react'
import type { Application } from '@coop/contracts'
import { isChangeable, isDecision, type ApplicationStatus } from '@coop/domain'
import { AttachmentCard } from '@/components/member/files/AttachmentCard'
import {
  ConfirmButton,
  RecordActions,
  RecordScreen,
  useRecordId,
} from '@/components/layout/records'
import { Badge, Button, Card, Notice, SectionLabel, Text } from '@/components/ui'
import { applicationFile, useApplication, useWithdraw } from '@/hooks/data/useApplications'
import { useIdentity } from '@/hooks/data/useIdentity'
import { statusLook, typeNameOf } from './applicationLooks'
import { AskedEntry } from './AskedEntry'
import { StatusTracker } from './StatusTracker'

const remarkKinds: Partial<Record<ApplicationStatus, 'success' | 'warning'>> = {
  approved: 'success',
  info_requested: 'warning',
  rejected: 'warning',
}

function Contents({ application }: { application: Application }): ReactElement {
  const { id, status, adminRemark, attachments } = application
  const isOwn = useIdentity().member.id === application.memberId
  // The office reads the answer beside the request, without going down to the history.
  const reply = !isOwn && application.history.at(-1)?.reply
  const { label, tone } = statusLook(application)
  return (
    <>
      <Card className="gap-2">
        <Badge label={label} tone={tone} />
        <Text role="heading" aria-level={2} variant="title" selectable>
          {application.subject}
        </Text>
        <Text variant="caption" tone="muted">
          {typeNameOf(application)} · {application.memberName}, no. {application.membershipNo}
        </Text>
        <Text variant="large" selectable>
          {application.details}
        </Text>
      </Card>
      {adminRemark !== null && isDecision(status) && (
        <Notice kind={remarkKinds[status]} message={`Remark from the office: ${adminRemark}`} />
      )}
      {application.question !== null && isOwn && (
        <Button
          icon={Reply}
          label="Reply"
          needsInternet
          onPress={() => router.push(`/applications/${id}/reply`)}
        />
      )}
      {reply && <Notice message={`The member replied: ${reply}`} />}
      <AskedEntry application={application} />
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
  /** What this reader may do with it. */
  children: (application: Application) => ReactNode
}

export function ApplicationDetail({ children }: ApplicationDetailProps): ReactElement {
  return (
    <RecordScreen title="Application" query={useApplication(useRecordId())}>
      {(application) => (
        <>
          <Contents application={application} />
          {children(application)}
          <SectionLabel title="Status history" />
          <StatusTracker application={application} />
        </>
      )}
    </RecordScreen>
  )
}

function OwnActions({ application }: { application: Application }): ReactNode {
  const { id, memberId, status } = application
  const withdraw = useWithdraw(id)
  const isOwn = useIdentity().member.id === memberId
  if (!isOwn || !isChangeable(status)) return null
  return (
    <RecordActions>
      <ConfirmButton
        icon={Undo}
        label="Withdraw"
        title="Withdraw this application?"
        message="The office will not act on it. You can make a new one at any time."
        write={withdraw}
      />
    </RecordActions>
  )
}

export function ApplicationScreen(): ReactElement {
  return (
    <ApplicationDetail>
      {(application) => <OwnActions application={application} />}
    </ApplicationDetail>
  )
}
