import { limits } from '@coop/contracts'
import type { Caller } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { fieldRefusal } from '../../platform/refusal'

async function attachedBytes(db: Db, { societyId, member }: Caller): Promise<number> {
  const { total } = await db
    .selectFrom('applications as own')
    .innerJoin('attachments', (join) =>
      join
        .onRef('attachments.societyId', '=', 'own.societyId')
        .onRef('attachments.applicationId', '=', 'own.id')
    )
    .innerJoin('storedFiles as file', 'file.key', 'attachments.fileKey')
    .select(({ fn }) => fn.sum('file.sizeBytes').as('total'))
    .where('own.societyId', '=', societyId)
    .where('own.memberId', '=', member.id)
    .executeTakeFirstOrThrow()
  return Number(total)
}

/** Counts the files on all of the member's applications, whatever became of them. */
export async function checkQuota(db: Db, caller: Caller, moreBytes: number): Promise<void> {
  if ((await attachedBytes(db, caller)) + moreBytes <= limits.memberAttachmentBytes) return
  const message =
    `Your attachments can take at most ${limits.memberAttachmentBytes / 1024 / 1024} MB in all. ` +
    'Remove one, or ask the office to delete an old application.'
  throw fieldRefusal('limit_exceeded', 'file', message)
}
