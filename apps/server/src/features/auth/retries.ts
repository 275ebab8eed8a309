import type { Platform } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { Turns } from '../../platform/turns'
import { findSociety } from '../societies/service'
import { insertReceipt, selectReceipt } from './queries'

/** Call it in the write that does the work. */
export type NoteDone = (tx: Tx, member: { societyId: string; id: string }) => Promise<void>

export interface Retryable {
  idempotencyKey: string | undefined
  societyCode: string
  request: unknown
}

const turns = new Turns()

/**
 * Work that uses up a code or a password would be refused if sent again after a lost reply. So it
 * runs only once for the same key and request. Gives the id of the member whom it changed.
 */
export function onceForKey(
  platform: Platform,
  { idempotencyKey, societyCode, request }: Retryable,
  work: (noteDone: NoteDone) => Promise<string>
): Promise<string> {
  if (!idempotencyKey) return work(async () => undefined)
  const { db, keys } = platform
  // The request holds a password. Mixed with a key that is never stored, it cannot be guessed back.
  const receipt = keys.sign('retry', JSON.stringify([idempotencyKey, request]))
  return turns.take(receipt, async () => {
    const society = await findSociety(db.read, societyCode)
    const earlier = await selectReceipt(db.read, { societyId: society?.id ?? '' }, receipt)
    return earlier ?? work((tx, member) => insertReceipt(tx, member, receipt, member.id))
  })
}
