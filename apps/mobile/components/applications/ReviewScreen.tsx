import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { remarkProblem, remarkSchema, type Application } from '@coop/contracts'
import { decisions, isDecidable, isDecision, isWaiting, type Decision } from '@coop/domain'
import { DeleteButton } from '@/components/records'
import { Button, Card, ChoiceField, Form, Sheet, TextField, type Option } from '@/components/ui'
import { useDecide, useDeleteApplication, useEditRemark } from '@/hooks/useApplications'
import { useZodForm } from '@/hooks/useZodForm'
import { ApplicationDetail } from './ApplicationDetail'

const decisionOptions: Option<Decision>[] = [
  { value: 'approved', label: 'Approve' },
  { value: 'rejected', label: 'Reject' },
  { value: 'info_requested', label: 'Request info' },
  { value: 'under_review', label: 'Mark under review' },
]

const decisionFormSchema = remarkSchema
  .extend({ status: z.string().pipe(z.enum(decisions, 'Choose a decision')) })
  .superRefine(({ status, remark }, context) => {
    const message = remarkProblem(status, remark)
    if (message) context.addIssue({ code: 'custom', path: ['remark'], message })
  })

interface PartProps {
  application: Application
  onDone: () => void
}

function DecisionForm({ application: { id, version }, onDone }: PartProps): ReactElement {
  const form = useZodForm(decisionFormSchema, { status: '', remark: '' })
  const decide = useDecide(id)
  return (
    <Form
      form={form}
      submitLabel="Save decision"
      onSubmit={async (values) => {
        await decide.save({ ...values, version })
        form.reset()
        onDone()
      }}
    >
      <ChoiceField
        control={form.control}
        name="status"
        label="Decision"
        options={decisionOptions}
      />
      <TextField
        control={form.control}
        name="remark"
        label="Remark"
        hint="The member sees this. Rejecting or requesting info needs one."
        multiline
      />
    </Form>
  )
}

function RemarkForm({ application, onDone }: PartProps): ReactElement {
  const form = useZodForm(remarkSchema, { remark: application.adminRemark ?? '' })
  const edit = useEditRemark(application.id)
  return (
    <Form
      form={form}
      submitLabel="Save remark"
      onSubmit={(values) => edit.save(values).then(onDone)}
    >
      <TextField control={form.control} name="remark" label="Remark" multiline />
    </Form>
  )
}

function Review({ application }: { application: Application }): ReactElement {
  const { id, status, history } = application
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
      {isWaiting(status) && (
        <Card>
          <DecisionForm application={application} onDone={close} />
        </Card>
      )}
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
