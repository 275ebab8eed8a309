import type { ReactElement } from 'react'
import { z } from 'zod'
import { clearable, newReplySchema, type Application } from '@coop/contracts'
import { RecordForm, RecordScreen, useRecordId } from '@/components/layout/records'
import { TextField } from '@/components/ui'
import { useApplication } from '@/hooks/data/useApplications'
import { useReply, type AttachmentsDraft } from '@/hooks/data/useSubmitApplication'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { isPicked } from '@/lib/pickedFile'
import { AttachmentsField } from './AttachmentsField'
import { FormNotice } from './FormNotice'

const formSchema = z
  .object({
    reply: clearable(newReplySchema.shape.reply),
    attachments: z.custom<AttachmentsDraft>(),
  })
  .refine(({ reply, attachments }) => !!reply || attachments.files.some(isPicked), {
    path: ['reply'],
    error: 'Write your reply, or attach a file',
  })

function ReplyForm({ application }: { application: Application }): ReactElement {
  const attachments = { files: application.attachments, dropped: [] }
  const form = useZodForm(formSchema, { reply: '', attachments })
  const { control } = form
  const { submit, sending } = useReply(application)
  return (
    <RecordForm form={form} submitLabel="Send reply" save={submit}>
      <FormNotice application={application} />
      <TextField control={control} name="reply" label="Your reply" multiline />
      <AttachmentsField
        control={control}
        name="attachments"
        label="Attachments"
        sending={sending}
      />
    </RecordForm>
  )
}

export function ReplyScreen(): ReactElement {
  return (
    <RecordScreen title="Reply to the office" query={useApplication(useRecordId())} editing>
      {(application) => <ReplyForm application={application} />}
    </RecordScreen>
  )
}
