import { useRef, useState } from 'react'
import type { Application, NewApplication } from '@coop/contracts'
import { isRefusal } from '@/lib/errors'
import { formOf, isPicked, type FormFile } from '@/lib/pickedFile'
import { toast } from '@/store/overlays'
import { api } from './api'
import { useGuardedUpdate } from './useGuardedUpdate'
import { CHANGES_SAVED, unsent, useRecordSaver, type SavedPart } from './useRecordSaver'
import { useWrite } from './useWrite'

/** A file is known by its upload key on both sides, so a retry can tell what has arrived. */
export type KeyedFile = FormFile & { uploadKey: string }

export interface AttachmentsDraft {
  files: KeyedFile[]
  /** The keys of the files that were taken out. */
  dropped: string[]
}

export interface Sending {
  name: string
  share: number
}

interface Submission<Text> {
  /** Saves the text and then the files, and resolves to the id. A retry sends what is missing. */
  submit: (draft: Text & { attachments: AttachmentsDraft }) => Promise<string>
  sending: Sending | null
}

/** Resolves to whether there was any file to send or remove. */
async function syncAttachments(
  { id, attachments: saved }: Application,
  { files, dropped }: AttachmentsDraft,
  savedPart: SavedPart,
  report: (sending: Sending) => void
): Promise<boolean> {
  const removed = saved.filter(({ uploadKey }) => dropped.includes(uploadKey))
  const added = files.filter((file) => !saved.some(({ uploadKey }) => uploadKey === file.uploadKey))
  for (const { id: attachmentId, name } of removed) {
    await api.applications
      .detach({ params: { id, attachmentId } })
      .catch(unsent(`the request to remove ${name}`, savedPart))
  }
  for (const file of added) {
    if (!isPicked(file)) continue
    const { name, uploadKey: idempotencyKey } = file
    const onProgress = (share: number): void => report({ name, share })
    onProgress(0)
    await api.applications
      .attach({ params: { id }, form: formOf(file), idempotencyKey, onProgress })
      .catch(unsent(name, savedPart))
  }
  return removed.length > 0 || added.some(isPicked)
}

interface Steps<Text> {
  opened?: Application
  /** `answering` is the office's question as the member has read it. */
  saveText: (text: Text, answering: string | null) => Promise<Application>
  savedPart: (application: Application, text: Text) => SavedPart
  done: string
}

function useSubmission<Text>({ opened, saveText, savedPart, done }: Steps<Text>): Submission<Text> {
  const question = useRef(opened?.question ?? null)
  const [sending, setSending] = useState<Sending | null>(null)
  const { save, busy } = useWrite(async (draft: Text & { attachments: AttachmentsDraft }) => {
    const { attachments, ...fields } = draft
    const text = fields as Text
    setSending(null)
    const saved = await saveText(text, question.current).catch((error: unknown) => {
      // The refusal quotes the new question, so the next try has read it.
      const asked = isRefusal(error, 'stale_version') && error.current.question
      if (typeof asked === 'string') question.current = asked
      throw error
    })
    const hadFiles = await syncAttachments(saved, attachments, savedPart(saved, text), setSending)
    return { id: saved.id, changed: hadFiles || saved.version !== opened?.version }
  })
  const submit: Submission<Text>['submit'] = async (draft) => {
    const { id, changed } = await save(draft)
    if (changed) toast(done)
    else toast('Nothing was changed', 'info')
    return id
  }
  return { submit, sending: busy ? sending : null }
}

function submitted({ id }: Application): SavedPart {
  const run = (): Promise<Application> => api.applications.withdraw({ params: { id } })
  return {
    news: 'Your application has gone to the office',
    takeBack: { label: 'Withdraw the application', done: 'Withdrawn', run },
  }
}

export function useSubmitApplication(opened?: Application): Submission<NewApplication> {
  const guard = useGuardedUpdate(opened)
  const saveRecord = useRecordSaver<
    { text: NewApplication; answering: string | null },
    Application
  >(
    {
      create: ({ body, idempotencyKey }) =>
        api.applications.create({ body: body.text, idempotencyKey }),
      update: ({ params, body: { text, answering } }) =>
        guard(text, (edit) => api.applications.update({ params, body: { ...edit, answering } })),
      marks: ({ text }) => [text.subject, text.details],
    },
    opened?.id
  )
  return useSubmission<NewApplication>({
    opened,
    saveText: (text, answering) => saveRecord({ text, answering }),
    savedPart: opened ? () => CHANGES_SAVED : submitted,
    done: opened ? 'Changes sent' : 'Application submitted',
  })
}

export function useReply(opened: Application): Submission<{ reply?: string | null }> {
  const params = { id: opened.id }
  return useSubmission<{ reply?: string | null }>({
    opened,
    // Files alone are an answer too. The empty edit only makes sure of the question.
    saveText: ({ reply }, answering) =>
      reply
        ? api.applications.reply({ params, body: { reply, answering } })
        : api.applications.update({ params, body: { answering } }),
    savedPart: (_, { reply }) => ({
      news: reply ? 'Your reply has gone to the office' : 'Your application is still open',
    }),
    done: 'Reply sent',
  })
}
