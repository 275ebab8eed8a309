import { Fragment, useState, type ReactElement, type ReactNode } from 'react'
import { z } from 'zod'
import {
  remarkProblem,
  remarkSchema,
  type Application,
  type NewDecision,
  type Remark,
} from '@coop/contracts'
import { decisions, isWaiting, type Decision } from '@coop/domain'
import { Card, ChoiceField, Form, TextField, type Option } from '@/components/ui'
import { useDecide, useEditRemark } from '@/hooks/data/useApplications'
import type { Write } from '@/hooks/data/useWrite'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { isRefusal } from '@/lib/errors'

const decisionOptions: Option<Decision>[] = [
  { value: 'approved', label: 'Approve' },
  { value: 'rejected', label: 'Reject' },
  { value: 'info_requested', label: 'Request info' },
  { value: 'under_review', label: 'Mark under review' },
]

/** A question about an entry is answered in the remark. */
const answerOptions = decisionOptions.map((option) =>
  option.value === 'approved' ? { ...option, label: 'Answer' } : option
)

const decisionFormSchema = remarkSchema
  .extend({ status: z.string().pipe(z.enum(decisions, 'Choose a decision')) })
  .superRefine(({ status, remark }, context) => {
    const message = remarkProblem(status, remark)
    if (message) context.addIssue({ code: 'custom', path: ['remark'], message })
  })

const answerFormSchema = decisionFormSchema.refine(
  ({ status, remark }) => status !== 'approved' || !!remark,
  { path: ['remark'], error: 'Write your answer to the member' }
)

interface PartProps {
  application: Application
  onDone: () => void
}

/** Saves against the version that was there when typing began, until a refusal has told of another. */
function useVersionRead<Input>(
  write: Write<Input & { version: number }, unknown>,
  latest: number,
  typing: boolean
): (input: Input) => Promise<unknown> {
  const [read, setRead] = useState<number | null>(latest)
  if (!typing && read !== latest) setRead(latest)
  return (input) =>
    write.save({ ...input, version: read ?? latest }).catch((error: unknown) => {
      if (isRefusal(error, 'stale_version')) setRead(null)
      throw error
    })
}

/** `inline`, it shows while the application waits, and afterwards for as long as it holds typed text. */
export function DecisionForm(props: PartProps & { inline?: boolean }): ReactNode {
  const { application, onDone, inline } = props
  const isQuestion = application.transactionId !== null
  const form = useZodForm(isQuestion ? answerFormSchema : decisionFormSchema, {
    status: '',
    remark: '',
  })
  const { isDirty } = form.formState
  const decide = useVersionRead<NewDecision>(
    useDecide(application.id),
    application.version,
    isDirty
  )
  if (inline && !isWaiting(application.status) && !isDirty) return null
  const Frame = inline ? Card : Fragment
  return (
    <Frame>
      <Form
        form={form}
        submitLabel="Save decision"
        onSubmit={async (values) => {
          await decide(values)
          form.reset()
          onDone()
        }}
      >
        <ChoiceField
          control={form.control}
          name="status"
          label="Decision"
          options={isQuestion ? answerOptions : decisionOptions}
        />
        <TextField
          control={form.control}
          name="remark"
          label="Remark"
          hint={
            isQuestion
              ? 'The member sees this as your answer.'
              : 'The member sees this. Rejecting or requesting info needs one.'
          }
          multiline
        />
      </Form>
    </Frame>
  )
}

export function RemarkForm({ application, onDone }: PartProps): ReactElement {
  const form = useZodForm(remarkSchema, { remark: application.adminRemark ?? '' })
  const edit = useVersionRead<Remark>(useEditRemark(application.id), application.version, true)
  return (
    <Form form={form} submitLabel="Save remark" onSubmit={(values) => edit(values).then(onDone)}>
      <TextField control={form.control} name="remark" label="Remark" multiline />
    </Form>
  )
}
