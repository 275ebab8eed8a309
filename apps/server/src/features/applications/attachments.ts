import { attachmentKinds, limits, type ApplicationAttachment } from '@coop/contracts'
import type { Caller, Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import type { IncomingFile } from '../../platform/file-kinds'
import {
  discardFile,
  storedDownload,
  writeWithFile,
  type NewFile,
} from '../../platform/files/store'
import { newId } from '../../platform/ids'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import * as queries from './queries'
import { checkQuota } from './quota'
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

function checkSameFile(earlier: queries.AttachedFileRow, file: NewFile): void {
  if (earlier.name === file.name && earlier.sizeBytes === file.sizeBytes) return
  throw new Refusal('idempotency_key_reused', 'Another file was already attached under this key')
}

/** Gives the attachment that this key has already made, or else checks that one more is allowed. */
async function earlierOrAllowed(
  db: Db,
  caller: Caller,
  { id, uploadKey, sizeBytes }: { id: string; uploadKey: string; sizeBytes: number }
): Promise<queries.AttachedFileRow | undefined> {
  const application = await requireOwn(db, caller, id)
  const attached = await queries.selectAttachments(db, caller, [id])
  const earlier = attached.find((attachment) => attachment.uploadKey === uploadKey)
  if (earlier) return earlier
  checkChangeable(application)
  if (attached.length >= limits.attachments) {
    const message = `An application can have at most ${limits.attachments} attachments`
    throw fieldRefusal('limit_exceeded', 'file', message)
  }
  await checkQuota(db, caller, sizeBytes)
  return undefined
}

/** A retry under the same key gives the same attachment, whatever has been decided since. */
export async function addAttachment(
  context: Context,
  id: string,
  upload: IncomingFile,
  key?: string
): Promise<ApplicationAttachment> {
  const { db, caller } = context
  const uploadKey = key || newId()
  // Once before the file is read, and again where it counts.
  await earlierOrAllowed(db.read, caller, { id, uploadKey, sizeBytes: upload.leastBytes })
  return writeWithFile(context, upload, attachmentKinds, async (tx, keepFile, file) => {
    const earlier = await earlierOrAllowed(tx, caller, { id, uploadKey, sizeBytes: file.sizeBytes })
    if (earlier) {
      checkSameFile(earlier, file)
      return toAttachment(earlier)
    }
    const application = await requireOwn(tx, caller, id)
    const owner = { societyId: caller.societyId, applicationId: id }
    const row = { ...owner, id: newId(), uploadKey, fileKey: await keepFile() }
    await queries.insertAttachment(tx, row)
    await changeApplication(tx, context, application, { status: 'submitted' })
    return toAttachment({ ...row, ...file })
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
