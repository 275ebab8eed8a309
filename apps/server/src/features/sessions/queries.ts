import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { SessionRow } from '../../platform/database/tables'
import { preparedRow } from '../../platform/database/prepared'

export interface MemberScope extends Scope {
  memberId: string
}

const sessionLookup = (column: 'sessions.tokenHash' | 'sessions.id') =>
  preparedRow((db: Db, { value }: { value: string }) =>
    db
      .selectFrom('sessions')
      .innerJoin('members', 'members.id', 'sessions.memberId')
      .innerJoin('societies', 'societies.id', 'sessions.societyId')
      .select(['sessions.id as sessionId', 'endedByDisabling', 'lastSeenAt'])
      .select(['members.id', 'members.societyId', 'membershipNo', 'fullName', 'email', 'phone'])
      .select(['employeeNo', 'username', 'role', 'status', 'members.createdAt'])
      .select(['code', 'name', 'currency', 'locale', 'timeZone', 'yearStarts'])
      .select(['societies.address', 'registrationNo'])
      .select(['activationRequired', 'lockedThrough', 'societies.createdAt as societyCreatedAt'])
      .where(column, '=', value)
  )

/** These find the scope, so they cannot take one. */
export const selectSessionByToken = sessionLookup('sessions.tokenHash')
export const selectSessionById = sessionLookup('sessions.id')

export type SessionView = NonNullable<Awaited<ReturnType<typeof selectSessionById>>>

export async function insertSession(tx: Tx, row: SessionRow, idleBefore: number): Promise<void> {
  await tx
    .deleteFrom('sessions')
    .where('societyId', '=', row.societyId)
    .where('memberId', '=', row.memberId)
    .where('lastSeenAt', '<', idleBefore)
    .execute()
  await tx.insertInto('sessions').values(row).execute()
}

export async function touchSession(tx: Tx, scope: Scope, id: string, now: number): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ lastSeenAt: now })
    .where('societyId', '=', scope.societyId)
    .where('id', '=', id)
    .execute()
}

export async function deleteSession(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx.deleteFrom('sessions').where('societyId', '=', societyId).where('id', '=', id).execute()
}

export async function endSessions(tx: Tx, scope: MemberScope, exceptId = ''): Promise<void> {
  await tx
    .deleteFrom('sessions')
    .where('societyId', '=', scope.societyId)
    .where('memberId', '=', scope.memberId)
    .where('id', '!=', exceptId)
    .where('endedByDisabling', '=', 0)
    .execute()
}

export async function endSessionsByDisabling(tx: Tx, scope: MemberScope): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ endedByDisabling: 1 })
    .where('societyId', '=', scope.societyId)
    .where('memberId', '=', scope.memberId)
    .execute()
}
