import { createHash } from 'node:crypto'
import type { Caller } from './context'
import type { Tx } from './database/database'
import { Refusal } from './refusal'

const digest = (text: string): string => createHash('sha256').update(text).digest('base64url')

/**
 * Runs `create` unless this key has already made something, and gives the id either way. The key
 * is saved in the same transaction as the work, so a refused request does not use it up.
 */
export async function createOnce(
  tx: Tx,
  { societyId }: Caller,
  attempt: { key: string | undefined; request: unknown },
  create: () => Promise<string>
): Promise<string> {
  if (!attempt.key) return create()
  const keyHash = digest(attempt.key)
  const requestHash = digest(JSON.stringify(attempt.request))
  const earlier = await tx
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resultId'])
    .where('societyId', '=', societyId)
    .where('keyHash', '=', keyHash)
    .executeTakeFirst()
  if (earlier?.requestHash === requestHash) return earlier.resultId
  if (earlier) {
    throw new Refusal(
      'idempotency_key_reused',
      'This was already saved with different details. Check it before saving another.',
      { current: { id: earlier.resultId } }
    )
  }
  const resultId = await create()
  await tx
    .insertInto('idempotencyKeys')
    .values({ societyId, keyHash, requestHash, resultId })
    .execute()
  return resultId
}
