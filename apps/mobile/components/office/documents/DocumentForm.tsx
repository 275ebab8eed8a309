import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import {
  documentCategories,
  limits,
  newDocumentSchema,
  tabOf,
  type SocietyDocument,
} from '@coop/contracts'
import { MemberPicker, type PickedMember } from '@/components/office/members/MemberPicker'
import {
  NewRecordScreen,
  RecordScreen,
  useRecordId,
  useRecordPaths,
} from '@/components/layout/records'
import { UploadProgress } from '@/components/office/tables/UploadProgress'
import { ChoiceField, FileField, Form, TextField } from '@/components/ui'
import { useDocument, useSaveDocument } from '@/hooks/data/useDocuments'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { fileRules, isPicked, type FormFile } from '@/lib/pickedFile'
import { categoryLooks, tabNames, WHOLE_SOCIETY } from '@/components/member/documents/documentLooks'

// Whom it is for has no default, so that a personal paper never reaches everyone by oversight.
const formSchema = newDocumentSchema
  .extend({
    file: z.custom<FormFile | null>().refine(Boolean, 'Choose a file'),
    readers: z.string().min(1, 'Choose who can see it'),
  })
  .refine(({ readers, memberId }) => readers !== 'member' || memberId, {
    path: ['memberId'],
    error: 'Choose a member',
  })

const categories = documentCategories.map((value) => ({ value, label: categoryLooks[value].name }))
const readerOptions = [
  { value: 'society', label: WHOLE_SOCIETY },
  { value: 'member', label: 'One member' },
]

function startingValues(document?: SocietyDocument): z.input<typeof formSchema> {
  if (!document) {
    const blanks = { title: '', periodLabel: '', readers: '', memberId: '' }
    return { ...blanks, category: 'financial_report', file: null }
  }
  const { title, category, periodLabel, memberId, fileName: name, sizeBytes } = document
  return {
    ...{ title, category, periodLabel: periodLabel ?? '', memberId: memberId ?? '' },
    readers: memberId ? 'member' : 'society',
    file: { name, sizeBytes },
  }
}

function memberOf(document?: SocietyDocument): PickedMember | null {
  const { memberId: id, memberName: fullName, membershipNo } = document ?? {}
  return id && fullName && membershipNo ? { id, fullName, membershipNo } : null
}

function DocumentForm({ document }: { document?: SocietyDocument }): ReactElement {
  const form = useZodForm(formSchema, startingValues(document))
  const { control } = form
  const [category, readers] = useWatch({ control, name: ['category', 'readers'] })
  const write = useSaveDocument(document)
  const { showSaved } = useRecordPaths()
  const [sent, setSent] = useState<number | null>(null)

  const save = async ({ file, readers, ...values }: z.output<typeof formSchema>): Promise<void> => {
    const details = { ...values, memberId: readers === 'member' ? values.memberId : null }
    const picked = file && isPicked(file) ? file : null
    setSent(picked && 0)
    const { id } = await write.save({ details, file: picked, onProgress: setSent })
    showSaved(id)
  }

  return (
    <Form form={form} submitLabel={document ? 'Save' : 'Upload'} onSubmit={save}>
      <FileField
        control={control}
        name="file"
        label="File"
        hint={`A PDF, image, CSV or office file of up to ${limits.documentBytes / 2 ** 20} MB`}
        rules={fileRules.document}
      />
      <TextField control={control} name="title" label="Title" />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        hint={`Members find it under ${tabNames[tabOf(category)]}`}
        options={categories}
      />
      <TextField
        control={control}
        name="periodLabel"
        label="Period"
        hint="Such as March 2026"
        optional
      />
      <ChoiceField
        control={control}
        name="readers"
        label="Who can see it"
        options={readerOptions}
      />
      {readers === 'member' && (
        <MemberPicker
          control={control}
          name="memberId"
          label="Member"
          initial={memberOf(document)}
        />
      )}
      {write.busy && sent !== null && <UploadProgress fraction={sent} label="Saving…" />}
    </Form>
  )
}

export function NewDocumentScreen(): ReactElement {
  return (
    <NewRecordScreen title="New document">
      <DocumentForm />
    </NewRecordScreen>
  )
}

export function EditDocumentScreen(): ReactElement {
  return (
    <RecordScreen title="Edit document" query={useDocument(useRecordId())} editing>
      {(document) => <DocumentForm document={document} />}
    </RecordScreen>
  )
}
