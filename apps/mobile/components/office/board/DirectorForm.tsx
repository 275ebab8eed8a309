import type { ReactElement } from 'react'
import { z } from 'zod'
import { newDirectorSchema, type Director } from '@coop/contracts'
import { NewRecordScreen, RecordForm, RecordScreen, useRecordId } from '@/components/layout/records'
import { DateField, FileField, TextField, verbatim } from '@/components/ui'
import { useDirector, useSaveDirector } from '@/hooks/data/useBoard'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { fileRules, type FormFile } from '@/lib/pickedFile'

const formSchema = newDirectorSchema.safeExtend({ file: z.custom<FormFile | null>() })

const BYTES_PER_BASE64_CHARACTER = 0.75

function startingValues(director?: Director): z.input<typeof formSchema> {
  const { name = '', position = '', termFrom = '', termTo, phone, email, photo } = director ?? {}
  const sizeBytes = (photo?.length ?? 0) * BYTES_PER_BASE64_CHARACTER
  const file = photo ? { name: 'Current photo', sizeBytes } : null
  return {
    name,
    position,
    termFrom,
    termTo: termTo ?? '',
    phone: phone ?? '',
    email: email ?? '',
    file,
  }
}

function DirectorForm({ director }: { director?: Director }): ReactElement {
  const form = useZodForm(formSchema, startingValues(director))
  const { control } = form
  const { save } = useSaveDirector(director)
  return (
    <RecordForm form={form} submitLabel="Save" save={save}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="position" label="Position" />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" optional />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        optional
        {...verbatim}
      />
      <DateField control={control} name="termFrom" label="Term starts" />
      <DateField control={control} name="termTo" label="Term ends" optional />
      <FileField
        control={control}
        name="file"
        label="Photo"
        hint="JPEG, PNG or WebP, up to 10 MB. It is cut to a square."
        rules={fileRules.photo}
        withPhotos
        optional
      />
    </RecordForm>
  )
}

export function NewDirectorScreen(): ReactElement {
  return (
    <NewRecordScreen title="Add director">
      <DirectorForm />
    </NewRecordScreen>
  )
}

export function EditDirectorScreen(): ReactElement {
  return (
    <RecordScreen title="Edit director" query={useDirector(useRecordId())} editing>
      {(director) => <DirectorForm director={director} />}
    </RecordScreen>
  )
}
