import { attachmentKinds, limits, type ApplicationAttachment } from '@coop/contracts'
import type { Caller, Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import { checkFile, type CheckedFile, type UploadedFile } from '../../platform/file-kinds'
import { discardFile, storedDownload, writeWithFile } from '../../platform/files/store'
import { newId } from '../../platform/ids'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import * as queries from './queries'
import {
  changeApplication,
  checkChangeable,
  requireApplication,
  requireOwn,
  toAttachment,
} from './records'

interface AttachmentPath {
  id: string
  attachmentId: string
}

async function requireAttachment(
  db: Db,
  caller: Caller,
  { id, attachmentId }: AttachmentPath
): Promise<queries.AttachedFileRow> {
  const attached = await queries.selectAttachments(db, caller, [id])
  const row = attached.find((attachment) => attachment.id === attachmentId)
  return found(row, 'attachment')
}

function checkSameFile(earlier: queries.AttachedFileRow, file: CheckedFile): void {
  if (earlier.name === file.name && earlier.sizeBytes === file.bytes.length) return
  throw new Refusal('idempotency_key_reused', 'Another file was already attached under this key')
}

/** A retry under the same key gives the same attachment, whatever has been decided since. */
export async function addAttachment(
  context: Context,
  id: string,
  upload: UploadedFile,
  key?: string
): Promise<ApplicationAttachment> {
  const { db, caller } = context
  await requireOwn(db.read, caller, id)
  const file = await checkFile(upload, attachmentKinds)
  const uploadKey = key || newId()
  return writeWithFile(context, file, async (tx, keepFile) => {
    const application = await requireOwn(tx, caller, id)
    const attached = await queries.selectAttachments(tx, caller, [id])
    const earlier = attached.find((attachment) => attachment.uploadKey === uploadKey)
    if (earlier) {
      checkSameFile(earlier, file)
      return toAttachment(earlier)
    }
    checkChangeable(application)
    if (attached.length >= limits.attachments) {
      const message = `An application can have at most ${limits.attachments} attachments`
      throw fieldRefusal('limit_exceeded', 'file', message)
    }
    const owner = { societyId: caller.societyId, applicationId: id }
    const row = { ...owner, id: newId(), uploadKey, fileKey: await keepFile() }
    await queries.insertAttachment(tx, row)
    await changeApplication(tx, context, application, { status: 'submitted' })
    return toAttachment({ ...row, ...file, sizeBytes: file.bytes.length })
  })
}

export function removeAttachment(context: Context, path: AttachmentPath): Promise<void> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const application = await requireOwn(tx, caller, path.id)
    const attachment = await requireAttachment(tx, caller, path)
    checkChangeable(application)
    await queries.deleteAttachmentRow(tx, attachment)
    await discardFile(tx, context, attachment.fileKey)
    await changeApplication(tx, context, application, { status: 'submitted' })
  })
}

export async function attachmentFile(context: Context, path: AttachmentPath): Promise<Download> {
  const { db, caller } = context
  await requireApplication(db.read, caller, path.id)
  return storedDownload(context, (await requireAttachment(db.read, caller, path)).fileKey)
}
