import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { newDirectorSchema, type Director } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { DateField, FileField, Form, QueryState, TextField, verbatim } from '@/components/ui'
import { useDirector, useSaveDirector } from '@/hooks/useBoard'
import { useZodForm } from '@/hooks/useZodForm'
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
  const { save } = useSaveDirector(director?.id)
  return (
    <Form
      form={form}
      submitLabel="Save"
      onSubmit={async (values) => {
        const href = `/admin/board/${await save(values)}`
        if (director) router.dismissTo(href)
        else router.replace(href)
      }}
    >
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
    </Form>
  )
}

export function NewDirectorScreen(): ReactElement {
  return (
    <Screen title="Add director" back="/admin/board" narrow>
      <DirectorForm />
    </Screen>
  )
}

export function EditDirectorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <Screen title="Edit director" back={`/admin/board/${id}`} narrow>
      <QueryState query={useDirector(id)}>
        {(director) => <DirectorForm director={director} />}
      </QueryState>
    </Screen>
  )
}
