import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { type Application } from '@coop/contracts'
import { isDecidable, isDecision, isWaiting } from '@coop/domain'
import { DeleteButton } from '@/components/layout/records'
import { Button, Notice, Sheet } from '@/components/ui'
import { useDeleteApplication } from '@/hooks/data/useApplications'
import { useIdentity } from '@/hooks/data/useIdentity'
import { ApplicationDetail } from '@/components/member/applications/ApplicationDetail'
import { ApplicantLinks } from '@/components/office/loans/ApplicantLinks'
import { DecisionForm, RemarkForm } from './decisionForms'

function Review({ application }: { application: Application }): ReactElement {
  const { id, status, history } = application
  const isOwn = useIdentity().member.id === application.memberId
  const [sheet, setSheet] = useState<'decision' | 'remark' | null>(null)
  const close = (): void => setSheet(null)
  const opener = (label: string, name: typeof sheet): ReactElement => (
    <Button
      variant="secondary"
      icon={Pencil}
      label={label}
      needsInternet
      onPress={() => setSheet(name)}
      className="grow"
    />
  )
  return (
    <>
      {isOwn && isWaiting(status) && (
        <Notice message="This is your own application. If the society has another administrator, they must decide it." />
      )}
      <ApplicantLinks application={application} />
      <DecisionForm inline application={application} onDone={close} />
      <View className="flex-row flex-wrap gap-3">
        {!isWaiting(status) && isDecidable(status) && opener('Change decision', 'decision')}
        {history.some((change) => isDecision(change.status)) && opener('Edit remark', 'remark')}
        <DeleteButton
          title="Delete this application?"
          message="Its history and attachments go too, and the member will no longer see it."
          write={useDeleteApplication(id)}
        />
      </View>
      <Sheet title="Change decision" visible={sheet === 'decision'} onClose={close}>
        <DecisionForm application={application} onDone={close} />
      </Sheet>
      <Sheet title="Edit remark" visible={sheet === 'remark'} onClose={close}>
        <RemarkForm application={application} onDone={close} />
      </Sheet>
    </>
  )
}

export function ReviewScreen(): ReactElement {
  return (
    <ApplicationDetail>
      {(application) => <Review key={application.id} application={application} />}
    </ApplicationDetail>
  )
}
