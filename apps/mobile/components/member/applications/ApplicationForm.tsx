import { useLocalSearchParams } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import {
  MAX_DETAILS_LENGTH,
  newApplicationSchema,
  type Application,
  type NewApplication,
} from '@coop/contracts'
import { applicationTypes, countOf } from '@coop/domain'
import { NewRecordScreen, RecordForm, RecordScreen, useRecordId } from '@/components/layout/records'
import { ChoiceField, QueryState, TextField } from '@/components/ui'
import { useApplication } from '@/hooks/data/useApplications'
import { useSubmitApplication, type AttachmentsDraft } from '@/hooks/data/useSubmitApplication'
import { useTransaction } from '@/hooks/data/useTransaction'
import { useFormat } from '@/hooks/ui/useFormat'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { applicationTypeNames } from './applicationLooks'
import { EntryCard } from './AskedEntry'
import { AttachmentsField } from './AttachmentsField'
import { FormNotice } from './FormNotice'

const typeOptions = applicationTypes.map((value) => ({ value, label: applicationTypeNames[value] }))

const formSchema = newApplicationSchema.extend({
  type: z.enum(applicationTypes, 'Choose a type'),
  attachments: z.custom<AttachmentsDraft>(),
})

function roomLeft(details: string): string {
  const left = MAX_DETAILS_LENGTH - details.length
  return `${countOf(Math.abs(left), 'character')} ${left < 0 ? 'too many' : 'left'}`
}

interface ApplicationFormProps {
  start: Partial<NewApplication>
  /** The one that is being edited. */
  application?: Application
  /** Above the fields. */
  children?: ReactNode
}

function ApplicationForm({ start, application, children }: ApplicationFormProps): ReactElement {
  const attachments = { files: application?.attachments ?? [], dropped: [] }
  const form = useZodForm(formSchema, { ...start, attachments })
  const { control } = form
  const { submit, sending } = useSubmitApplication(application)
  const isAboutEntry = !!(start.transactionId ?? application?.transactionId)
  return (
    <RecordForm form={form} submitLabel={application ? 'Send changes' : 'Submit'} save={submit}>
      {children}
      {!isAboutEntry && (
        <ChoiceField control={control} name="type" label="Type" options={typeOptions} />
      )}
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
        sending={sending}
      />
    </RecordForm>
  )
}

function EntryQuestion({ transactionId }: { transactionId: string }): ReactElement {
  const format = useFormat()
  return (
    <QueryState query={useTransaction(transactionId)}>
      {({ account, ...row }) => (
        <ApplicationForm
          start={{
            type: 'other',
            subject: `About the entry of ${format.date(row.date)}`,
            details: 'Please check this entry and explain it to me.',
            transactionId,
          }}
        >
          <EntryCard entry={{ ...account, ...row }} />
        </ApplicationForm>
      )}
    </QueryState>
  )
}

export function NewApplicationScreen(): ReactElement {
  const { transactionId } = useLocalSearchParams<{ transactionId?: string }>()
  return (
    <NewRecordScreen title={transactionId ? 'Ask about this entry' : 'New application'}>
      {transactionId ? (
        <EntryQuestion key={transactionId} transactionId={transactionId} />
      ) : (
        <ApplicationForm start={{ subject: '', details: '' }} />
      )}
    </NewRecordScreen>
  )
}

export function EditApplicationScreen(): ReactElement {
  return (
    <RecordScreen title="Edit application" query={useApplication(useRecordId())} editing>
      {(application) => {
        const { type, subject, details } = application
        return (
          <ApplicationForm start={{ type, subject, details }} application={application}>
            <FormNotice application={application} />
          </ApplicationForm>
        )
      }}
    </RecordScreen>
  )
}
