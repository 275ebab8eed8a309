import { useState } from 'react'
import type { Application, NewApplication } from '@coop/contracts'
import { formOf, isPicked, type FormFile } from '@/lib/pickedFile'
import { api } from './api'
import { unsent, useRecordSaver } from './useRecordSaver'
import { useWrite } from './useWrite'

/** A file is known by its upload key on both sides, so a retry can tell what has arrived. */
export type KeyedFile = FormFile & { uploadKey: string }

export interface AttachmentsDraft {
  files: KeyedFile[]
  /** The keys of the files that were taken out. */
  dropped: string[]
}

type Draft = NewApplication & { attachments: AttachmentsDraft }

export interface Sending {
  name: string
  share: number
}

async function syncAttachments(
  { id, attachments: saved }: Application,
  { files, dropped }: AttachmentsDraft,
  report: (sending: Sending) => void
): Promise<void> {
  for (const { id: attachmentId, uploadKey } of saved) {
    if (dropped.includes(uploadKey)) await api.applications.detach({ params: { id, attachmentId } })
  }
  for (const file of files) {
    const { name, uploadKey: idempotencyKey } = file
    if (!isPicked(file) || saved.some(({ uploadKey }) => uploadKey === idempotencyKey)) continue
    const onProgress = (share: number): void => report({ name, share })
    onProgress(0)
    await api.applications
      .attach({ params: { id }, form: formOf(file), idempotencyKey, onProgress })
      .catch(unsent(name))
  }
}

interface Submission {
  /** Saves the text and then the files, and resolves to the id. A retry sends what is missing. */
  submit: (draft: Draft) => Promise<string>
  sending: Sending | null
}

export function useSubmitApplication(existingId?: string): Submission {
  const saveText = useRecordSaver<NewApplication, Application>(
    { ...api.applications, marks: (body) => [body.subject, body.details] },
    existingId
  )
  const [sending, setSending] = useState<Sending | null>(null)
  const { save, busy } = useWrite(
    async ({ attachments, ...body }: Draft) => {
      setSending(null)
      const application = await saveText(body)
      await syncAttachments(application, attachments, setSending)
      return application.id
    },
    { done: existingId ? 'Changes sent' : 'Application submitted' }
  )
  return { submit: save, sending: busy ? sending : null }
}
