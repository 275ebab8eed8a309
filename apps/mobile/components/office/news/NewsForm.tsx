import type { ReactElement } from 'react'
import { z } from 'zod'
import { clearable, dateField, newNewsItemSchema, newsTypes, type NewsItem } from '@coop/contracts'
import { NewRecordScreen, RecordForm, RecordScreen, useRecordId } from '@/components/layout/records'
import { ChoiceField, DateField, FileField, TextField } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useNewsItem, useSaveNews } from '@/hooks/data/useNews'
import { useZodForm } from '@/hooks/ui/useZodForm'
import { fileRules, type FormFile } from '@/lib/pickedFile'
import { eventClock, newsTypeNames } from '@/components/member/news/newsLooks'

const typeOptions = newsTypes.map((value) => ({ value, label: newsTypeNames[value] }))

const formSchema = newNewsItemSchema
  .extend({ eventDate: clearable(dateField), time: z.string(), file: z.custom<FormFile | null>() })
  .refine(({ eventDate, time }) => !time || !!eventDate, {
    path: ['eventDate'],
    error: 'Choose the date too, or clear the time',
  })
  .transform(({ eventDate, time, ...rest }) => ({
    ...rest,
    eventDate: time ? `${eventDate}T${time}` : eventDate,
  }))

function NewsForm({ item }: { item?: NewsItem }): ReactElement {
  const { timeZone } = useIdentity().society
  const { type = 'news', title = '', body = '', attachment: file = null } = item ?? {}
  const { date = '', time = '' } = item?.eventDate ? eventClock(item.eventDate, timeZone) : {}
  const form = useZodForm(formSchema, { type, title, body, eventDate: date, time, file })
  const { control } = form
  const { save } = useSaveNews(item)
  // The form holds the society's clock and the item an instant, so only the form can tell a change.
  const { dirtyFields } = form.formState
  const kept = item && !dirtyFields.eventDate && !dirtyFields.time ? { eventDate: undefined } : {}
  return (
    <RecordForm
      form={form}
      submitLabel={item ? 'Save' : 'Publish'}
      save={(values) => save({ ...values, ...kept })}
    >
      <ChoiceField control={control} name="type" label="Type" options={typeOptions} />
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="body" label="Text" multiline />
      <DateField control={control} name="eventDate" label="Event date" optional />
      <DateField
        control={control}
        name="time"
        label="Event time"
        mode="time"
        hint={`In the society's time zone, ${timeZone}`}
        optional
      />
      <FileField
        control={control}
        name="file"
        label="Attachment"
        hint="A photo or a PDF, up to 10 MB"
        rules={fileRules.attachment}
        withPhotos
        optional
      />
    </RecordForm>
  )
}

export function NewPostScreen(): ReactElement {
  return (
    <NewRecordScreen title="New post">
      <NewsForm />
    </NewRecordScreen>
  )
}

export function EditPostScreen(): ReactElement {
  return (
    <RecordScreen title="Edit post" query={useNewsItem(useRecordId())} editing>
      {(item) => <NewsForm item={item} />}
    </RecordScreen>
  )
}
