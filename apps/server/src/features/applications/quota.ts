import { limits } from '@coop/contracts'
import { DAY_MS } from '../../platform/clock'
import type { Caller, Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { fieldRefusal, Refusal } from '../../platform/refusal'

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

/** Every text is kept in the history, so without this one member could fill the disk with them. */
export async function checkDailySteps(db: Db, { caller, clock }: Context): Promise<void> {
  const { societyId, member } = caller
  const since = clock.now() - DAY_MS
  const { count } = await db
    .selectFrom('applications as own')
    .innerJoin('applicationSteps as step', (join) =>
      join.onRef('step.societyId', '=', 'own.societyId').onRef('step.applicationId', '=', 'own.id')
    )
    .select(({ fn }) => fn.countAll().as('count'))
    .where('own.societyId', '=', societyId)
    .where('own.memberId', '=', member.id)
    .where('step.changedById', '=', member.id)
    .where('step.changedAt', '>', since)
    .executeTakeFirstOrThrow()
  if (Number(count) < limits.applicationStepsPerDay) return
  const message =
    `You can send or change applications ${limits.applicationStepsPerDay} times in a day. ` +
    'Try again tomorrow.'
  throw new Refusal('limit_exceeded', message)
}
