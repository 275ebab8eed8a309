import type { Application, NewApplication, Page, PageQuery, ReviewQuery } from '@coop/contracts'
import type { Context } from '../../platform/context'
import { createOnce } from '../../platform/idempotency'
import { newId } from '../../platform/ids'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { copyOwnEntry } from './asked-entries'
import * as queries from './queries'
import { checkDailySteps } from './quota'
import {
  changeApplication,
  checkChangeable,
  presenterFor,
  readApplication,
  recordStep,
  requireOwn,
} from './records'

export { editApplication, replyToOffice } from './answers'
export { addAttachment, attachmentFile, removeAttachment } from './attachments'
export { decideApplication, deleteApplication, editRemark, recordLoan } from './decisions'
export { countWaiting as countApplicationsToDecide } from './queries'

export function listApplications(
  { db, caller }: Context,
  { cursor, limit, ...filter }: ReviewQuery & { memberId?: string }
): Promise<Page<Application>> {
  const page = { ...filter, beforeId: readCursor(cursor, textKey), limit: limit + 1 }
  return db.snapshot(async (snapshot) => {
    const rows = await queries.selectApplications(snapshot, caller, page)
    return toPage(rows, limit, (row) => row.id, await presenterFor(snapshot, caller, rows))
  })
}

export function listOwnApplications(context: Context, page: PageQuery): Promise<Page<Application>> {
  return listApplications(context, { ...page, memberId: context.caller.member.id })
}

export function getApplication({ db, caller }: Context, id: string): Promise<Application> {
  return db.snapshot((snapshot) => readApplication(snapshot, caller, id))
}

export function submitApplication(
  context: Context,
  input: NewApplication,
  key?: string
): Promise<Application> {
  const { db, caller, clock } = context
  const { societyId, member } = caller
  // Keys are kept by society, and one member's must never stand in another's way.
  const attempt = { key: key && `${member.id} ${key}`, request: input }
  return db.write(societyId, async (tx) => {
    const id = await createOnce(tx, caller, attempt, async () => {
      await checkDailySteps(tx, context)
      const now = clock.now()
      const start = { status: 'submitted', version: 1, submittedAt: now, updatedAt: now } as const
      const { transactionId = null } = input
      const entry = transactionId && (await copyOwnEntry(tx, caller, transactionId))
      const row = {
        ...input,
        ...start,
        transactionId,
        entry,
        loanId: null,
        id: newId(),
        societyId,
        memberId: member.id,
      }
      await queries.insertApplication(tx, row)
      await recordStep(tx, context, row, { action: 'status' })
      return row.id
    })
    return readApplication(tx, caller, id)
  })
}

export function withdrawApplication(context: Context, id: string): Promise<Application> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const row = await requireOwn(tx, caller, id)
    if (row.status !== 'withdrawn') {
      checkChangeable(row)
      await changeApplication(tx, context, row, { status: 'withdrawn' })
    }
    return readApplication(tx, caller, id)
  })
}
