import {
  mimeTypes,
  type Application,
  type ApplicationAttachment,
  type ApplicationStep,
  type ApplicationText,
  type AskedEntry,
} from '@coop/contracts'
import { groupBy, hasRole, isChangeable, isDecision } from '@coop/domain'
import { withChanges } from '../../platform/changes'
import { toInstant } from '../../platform/clock'
import type { Caller, Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { ApplicationRow, ApplicationStepRow } from '../../platform/database/tables'
import { found, Refusal } from '../../platform/refusal'
import { readAskedEntry } from './asked-entries'
import * as queries from './queries'

type Row = queries.NamedApplicationRow

export function toAttachment(row: queries.AttachedFileRow): ApplicationAttachment {
  const { id, uploadKey, name, sizeBytes } = row
  return { id, uploadKey, name, sizeBytes, mimeType: mimeTypes[row.extension] }
}

/** The remark of the latest decision, as it was last worded. */
export function remarkOf(steps: ApplicationStepRow[]): string | null {
  const latest = steps.findLast(({ action, status }) => action === 'remark' || isDecision(status))
  return latest?.remark ?? null
}

export function questionOf({ status }: ApplicationRow, steps: ApplicationStepRow[]): string | null {
  return status === 'info_requested' ? remarkOf(steps) : null
}

function toStep(row: ApplicationStepRow): ApplicationStep {
  const { action, status, remark, reply, changedBy } = row
  const earlierText: ApplicationText | null = JSON.parse(row.earlierText ?? 'null')
  const changedAt = toInstant(row.changedAt)
  return { action, status, remark, reply, earlierText, changedBy, changedAt }
}

/** Reads the history and attachments of all these rows at once, and gives their converter. */
export async function presenterFor(
  db: Db,
  caller: Caller,
  rows: Row[]
): Promise<(row: Row) => Application> {
  const ids = rows.map((row) => row.id)
  const steps = ids.length > 0 ? await queries.selectSteps(db, caller, ids) : []
  const files = ids.length > 0 ? await queries.selectAttachments(db, caller, ids) : []
  const stepsOf = groupBy(steps, (step) => step.applicationId)
  const filesOf = groupBy(files, (file) => file.applicationId)
  const entries = new Map<string, AskedEntry | null>()
  for (const row of rows) entries.set(row.id, await readAskedEntry(db, caller, row))
  const isAdmin = hasRole(caller.member.role, 'admin')
  return (row) => {
    const { societyId: _societyId, waiting: _waiting, loanId, loanNo, ...shown } = row
    const history = stepsOf.get(row.id) ?? []
    return {
      ...shown,
      submittedAt: toInstant(row.submittedAt),
      updatedAt: toInstant(row.updatedAt),
      adminRemark: remarkOf(history),
      question: questionOf(row, history),
      entry: entries.get(row.id) ?? null,
      loan: isAdmin && loanId && loanNo ? { id: loanId, accountNo: loanNo } : null,
      history: history.map(toStep),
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

type Step = Pick<ApplicationStepRow, 'action'> &
  Partial<Pick<ApplicationStepRow, 'remark' | 'reply' | 'earlierText'>>

export function recordStep(
  tx: Tx,
  { caller: { member } }: Context,
  row: Omit<ApplicationRow, 'waiting'>,
  { action, remark = null, reply = null, earlierText = null }: Step
): Promise<void> {
  const { societyId, id: applicationId, version, status, updatedAt: changedAt } = row
  return queries.insertStep(tx, {
    ...{ societyId, applicationId, version, action, status, remark, reply, earlierText },
    ...{ changedById: member.id, changedBy: member.fullName, changedAt },
  })
}

type Changes = Partial<ApplicationText & Pick<ApplicationRow, 'status'>> & {
  /** Its line in the history. A change of status gets one in any case. */
  step?: Step
}

/** Every change to an application goes through here, so that version and history keep up. */
export async function changeApplication(
  tx: Tx,
  context: Context,
  current: ApplicationRow,
  { step, ...changes }: Changes
): Promise<void> {
  const stamp = { version: current.version + 1, updatedAt: context.clock.now() }
  const row = withChanges(current, { ...changes, ...stamp })
  await queries.updateApplicationRow(tx, row)
  if (step || row.status !== current.status) {
    await recordStep(tx, context, row, step ?? { action: 'status' })
  }
}
