import { useState, type ReactElement } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { MAX_DETAILS_LENGTH, newApplicationSchema, type Application } from '@coop/contracts'
import { applicationTypes, countOf, isChangeable } from '@coop/domain'
import {
  NewRecordScreen,
  RecordScreen,
  useRecordId,
  useRecordPaths,
} from '@/components/layout/records'
import { UploadProgress } from '@/components/office/tables/UploadProgress'
import { ChoiceField, Form, Notice, TextField } from '@/components/ui'
import { useApplication } from '@/hooks/data/useApplications'
import { UnsentFileError } from '@/hooks/data/useRecordSaver'
import { useSubmitApplication, type AttachmentsDraft } from '@/hooks/data/useSubmitApplication'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { applicationTypeNames, statusLooks } from './applicationLooks'
import { AttachmentsField } from './AttachmentsField'

const typeOptions = applicationTypes.map((value) => ({ value, label: applicationTypeNames[value] }))

const formSchema = newApplicationSchema.extend({ attachments: z.custom<AttachmentsDraft>() })

function roomLeft(details: string): string {
  const left = MAX_DETAILS_LENGTH - details.length
  return `${countOf(Math.abs(left), 'character')} ${left < 0 ? 'too many' : 'left'}`
}

function ApplicationForm({ application }: { application?: Application }): ReactElement {
  const { type = 'loan', subject = '', details = '', attachments: files = [] } = application ?? {}
  const form = useZodForm(formSchema, {
    type,
    subject,
    details,
    attachments: { files, dropped: [] },
  })
  const { control } = form
  const { isSubmitting } = useFormState({ control })
  const { submit, sending } = useSubmitApplication(application?.id)
  const { showSaved } = useRecordPaths()
  const [mayRetry, setMayRetry] = useState(false)

  const send = async (values: z.output<typeof formSchema>): Promise<void> => {
    const id = await submit(values).catch((error: unknown) => {
      if (error instanceof UnsentFileError) setMayRetry(!error.refused)
      throw error
    })
    showSaved(id)
  }

  const label = application ? 'Send changes' : 'Submit'
  return (
    <Form form={form} submitLabel={mayRetry ? 'Retry upload' : label} onSubmit={send}>
      {application && !isChangeable(application.status) && (
        <Notice
          kind="warning"
          message={`${statusLooks[application.status].label}: this can no longer be changed.`}
        />
      )}
      {application?.status === 'info_requested' && (
        <Notice kind="warning" message={`The office asks: ${application.adminRemark}`} />
      )}
      <ChoiceField control={control} name="type" label="Type" options={typeOptions} />
      <TextField control={control} name="subject" label="Subject" />
      <TextField
        control={control}
        name="details"
        label="Details"
        hint={roomLeft(useWatch({ control, name: 'details' }))}
        multiline
      />
      <AttachmentsField
        control={control}
        name="attachments"
        label="Attachments"
        disabled={isSubmitting}
      />
      {sending && <UploadProgress fraction={sending.share} label={`Checking ${sending.name}…`} />}
    </Form>
  )
}

export function NewApplicationScreen(): ReactElement {
  return (
    <NewRecordScreen title="New application">
      <ApplicationForm />
    </NewRecordScreen>
  )
}

export function EditApplicationScreen(): ReactElement {
  return (
    <RecordScreen title="Edit application" query={useApplication(useRecordId())} editing>
      {(application) => <ApplicationForm application={application} />}
    </RecordScreen>
  )
}
