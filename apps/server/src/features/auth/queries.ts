import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { ResetCodeRow } from '../../platform/database/tables'

type Owner = Pick<ResetCodeRow, 'societyId' | 'memberId'>

export async function deleteResetCode(tx: Tx, { societyId, memberId }: Owner): Promise<void> {
  await tx
    .deleteFrom('resetCodes')
    .where('societyId', '=', societyId)
    .where('memberId', '=', memberId)
    .execute()
}

export async function replaceResetCode(tx: Tx, row: ResetCodeRow): Promise<void> {
  await deleteResetCode(tx, row)
  await tx.insertInto('resetCodes').values(row).execute()
}

/** Uses up one attempt on the member's live code, and gives its hash if there was one left. */
export async function spendResetAttempt(
  tx: Tx,
  { societyId, memberId }: Owner,
  now: number
): Promise<string | undefined> {
  const row = await tx
    .updateTable('resetCodes')
    .set((column) => ({ attemptsLeft: column('attemptsLeft', '-', 1) }))
    .where('societyId', '=', societyId)
    .where('memberId', '=', memberId)
    .where('attemptsLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst()
  return row?.codeHash
}

export async function selectReceipt(
  db: Db,
  { societyId }: Scope,
  keyHash: string
): Promise<string | undefined> {
  const row = await db
    .selectFrom('idempotencyKeys')
    .select('resultId')
    .where((key) => key.and({ societyId, keyHash }))
    .executeTakeFirst()
  return row?.resultId
}

export async function insertReceipt(
  tx: Tx,
  { societyId }: Scope,
  keyHash: string,
  resultId: string
): Promise<void> {
  const row = { societyId, keyHash, requestHash: keyHash, resultId }
  await tx.insertInto('idempotencyKeys').values(row).execute()
}
