import type { ReviewFilter } from '@coop/contracts'
import { isWaiting } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type {
  ApplicationRow,
  ApplicationStepRow,
  AttachmentRow,
  StoredFileRow,
} from '../../platform/database/tables'

export type NamedApplicationRow = ApplicationRow & {
  memberName: string
  membershipNo: string
  /** Null once the loan has been deleted. */
  loanNo: string | null
}
export type AttachedFileRow = AttachmentRow &
  Pick<StoredFileRow, 'name' | 'extension' | 'sizeBytes'>

export interface ApplicationFilter {
  id?: string
  memberId?: string
  status?: ReviewFilter
  beforeId?: string
  limit: number
}

/** Newest first. */
export function selectApplications(
  db: Db,
  { societyId }: Scope,
  { id, memberId, status, beforeId, limit }: ApplicationFilter
): Promise<NamedApplicationRow[]> {
  let query = db
    .selectFrom('applications as own')
    .innerJoin('members', 'members.id', 'own.memberId')
    .leftJoin('accounts', 'accounts.id', 'own.loanId')
    .selectAll('own')
    .select([
      'members.fullName as memberName',
      'members.membershipNo',
      'accounts.accountNo as loanNo',
    ])
    .where('own.societyId', '=', societyId)
  if (id) query = query.where('own.id', '=', id)
  if (memberId) query = query.where('own.memberId', '=', memberId)
  if (status === 'waiting') query = query.where('own.waiting', '=', 1)
  else if (status) query = query.where('own.status', '=', status)
  if (beforeId) query = query.where('own.id', '<', beforeId)
  return query.orderBy('own.id', 'desc').limit(limit).execute()
}

export async function countWaiting(db: Db, { societyId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('applications')
    .select((all) => all.fn.countAll<number>().as('count'))
    .where('societyId', '=', societyId)
    .where('waiting', '=', 1)
    .executeTakeFirstOrThrow()
  return Number(count)
}

export function selectSteps(
  db: Db,
  { societyId }: Scope,
  applicationIds: string[]
): Promise<ApplicationStepRow[]> {
  return db
    .selectFrom('applicationSteps')
    .selectAll()
    .where('societyId', '=', societyId)
    .where('applicationId', 'in', applicationIds)
    .orderBy('applicationId')
    .orderBy('version')
    .execute()
}

export function selectAttachments(
  db: Db,
  { societyId }: Scope,
  applicationIds: string[]
): Promise<AttachedFileRow[]> {
  return db
    .selectFrom('attachments')
    .innerJoin('storedFiles as file', 'file.key', 'attachments.fileKey')
    .selectAll('attachments')
    .select(['file.name', 'file.extension', 'file.sizeBytes'])
    .where('attachments.societyId', '=', societyId)
    .where('attachments.applicationId', 'in', applicationIds)
    .orderBy('attachments.id')
    .execute()
}

type Unflagged = Omit<ApplicationRow, 'waiting'>

const waitingFlag = ({ status }: Unflagged): 0 | 1 => (isWaiting(status) ? 1 : 0)

export async function insertApplication(tx: Tx, row: Unflagged): Promise<void> {
  await tx
    .insertInto('applications')
    .values({ ...row, waiting: waitingFlag(row) })
    .execute()
}

export async function updateApplicationRow(tx: Tx, row: Unflagged): Promise<void> {
  const { type, subject, details, status, version, updatedAt, loanId } = row
  await tx
    .updateTable('applications')
    .set({ type, subject, details, status, version, updatedAt, loanId, waiting: waitingFlag(row) })
    .where('societyId', '=', row.societyId)
    .where('id', '=', row.id)
    .execute()
}

export async function deleteApplicationRow(tx: Tx, row: ApplicationRow): Promise<void> {
  await tx
    .deleteFrom('applications')
    .where('societyId', '=', row.societyId)
    .where('id', '=', row.id)
    .execute()
}

export async function insertStep(tx: Tx, row: ApplicationStepRow): Promise<void> {
  await tx.insertInto('applicationSteps').values(row).execute()
}

export async function insertAttachment(tx: Tx, row: AttachmentRow): Promise<void> {
  await tx.insertInto('attachments').values(row).execute()
}

export async function deleteAttachmentRow(tx: Tx, row: AttachmentRow): Promise<void> {
  await tx
    .deleteFrom('attachments')
    .where('societyId', '=', row.societyId)
    .where('fileKey', '=', row.fileKey)
    .execute()
}
