import type { Db, Tx } from '../../platform/database/database'
import { newId } from '../../platform/ids'

/** Newest first. */
export async function selectAttemptTimes(db: Db, subject: string, most: number): Promise<number[]> {
  const rows = await db
    .selectFrom('attempts')
    .select('madeAt')
    .where('subject', '=', subject)
    .orderBy('madeAt', 'desc')
    .limit(most)
    .execute()
  return rows.map((row) => row.madeAt)
}

export async function insertAttempt(tx: Tx, subject: string, madeAt: number): Promise<void> {
  await tx.insertInto('attempts').values({ id: newId(), subject, madeAt }).execute()
}

export async function moveAttemptsBack(tx: Tx, subject: string, byMs: number): Promise<void> {
  await tx
    .updateTable('attempts')
    .set((column) => ({ madeAt: column('madeAt', '-', byMs) }))
    .where('subject', '=', subject)
    .execute()
}

export async function deleteAttemptsOn(tx: Tx, subject: string): Promise<void> {
  await tx.deleteFrom('attempts').where('subject', '=', subject).execute()
}

export async function deleteAttemptsBefore(tx: Tx, time: number): Promise<void> {
  await tx.deleteFrom('attempts').where('madeAt', '<', time).execute()
}
