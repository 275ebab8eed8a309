import { mimeTypes, type Application, type ApplicationAttachment } from '@coop/contracts'
import { groupBy, hasRole, isChangeable, isDecision } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import { toInstant } from '../../platform/clock'
import type { Caller, Context, Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { ApplicationRow, StatusChangeRow } from '../../platform/database/tables'
import { found, Refusal } from '../../platform/refusal'
import * as queries from './queries'

type Row = queries.NamedApplicationRow

export function toAttachment(row: queries.AttachedFileRow): ApplicationAttachment {
  const { id, uploadKey, name, sizeBytes } = row
  return { id, uploadKey, name, sizeBytes, mimeType: mimeTypes[row.extension] }
}

export function latestDecision(history: StatusChangeRow[]): StatusChangeRow | undefined {
  return history.findLast(({ status }) => isDecision(status))
}

/** Reads the history and attachments of all these rows at once, and gives their converter. */
export async function presenterFor(
  db: Db,
  scope: Scope,
  rows: Row[]
): Promise<(row: Row) => Application> {
  const ids = rows.map((row) => row.id)
  const changes = ids.length > 0 ? await queries.selectStatusChanges(db, scope, ids) : []
  const files = ids.length > 0 ? await queries.selectAttachments(db, scope, ids) : []
  const changesOf = groupBy(changes, (change) => change.applicationId)
  const filesOf = groupBy(files, (file) => file.applicationId)
  return ({ societyId: _societyId, waiting: _waiting, ...row }) => {
    const history = changesOf.get(row.id) ?? []
    return {
      ...row,
      submittedAt: toInstant(row.submittedAt),
      updatedAt: toInstant(row.updatedAt),
      adminRemark: latestDecision(history)?.remark ?? null,
      history: history.map(({ status, remark, changedBy, changedAt }) => {
        return { status, remark, changedBy, changedAt: toInstant(changedAt) }
      }),
      attachments: (filesOf.get(row.id) ?? []).map(toAttachment),
    }
  }
}

/** The gate for reading: a member's own, or any in the society for the board and the office. */
export async function requireApplication(db: Db, caller: Caller, id: string): Promise<Row> {
  const memberId = hasRole(caller.member.role, 'board') ? undefined : caller.member.id
  const [row] = await queries.selectApplications(db, caller, { id, memberId, limit: 1 })
  return found(row, 'application')
}

export async function readApplication(db: Db, caller: Caller, id: string): Promise<Application> {
  const row = await requireApplication(db, caller, id)
  return (await presenterFor(db, caller, [row]))(row)
}

export async function requireOwn(db: Db, caller: Caller, id: string): Promise<Row> {
  const row = await requireApplication(db, caller, id)
  if (row.memberId !== caller.member.id) {
    throw new Refusal('forbidden', 'Only the member who made an application can change it')
  }
  return row
}

export function checkChangeable({ status }: ApplicationRow): void {
  if (isChangeable(status)) return
  const state = status.replace('_', ' ')
  throw new Refusal('refused', `This application is ${state}, so it can no longer be changed`)
}

export function recordStatus(
  tx: Tx,
  { caller }: Context,
  row: Omit<ApplicationRow, 'waiting'>,
  remark: string | null = null
): Promise<void> {
  const { societyId, id: applicationId, version, status, updatedAt: changedAt } = row
  const change = { version, status, remark, changedBy: caller.member.fullName, changedAt }
  return queries.insertStatusChange(tx, { societyId, applicationId, ...change })
}

type Changes = Partial<Pick<ApplicationRow, 'type' | 'subject' | 'details' | 'status'>> & {
  /** Given, even as null, by a decision. A decision always enters the history. */
  remark?: string | null
}

/** Every change to an application goes through here, so that version and history keep up. */
export async function changeApplication(
  tx: Tx,
  context: Context,
  current: ApplicationRow,
  { remark, ...changes }: Changes
): Promise<void> {
  const stamp = { version: current.version + 1, updatedAt: context.clock.now() }
  const row = withChanges(current, { ...changes, ...stamp })
  await queries.updateApplicationRow(tx, row)
  if (row.status !== current.status || remark !== undefined) {
    await recordStatus(tx, context, row, remark)
  }
}
