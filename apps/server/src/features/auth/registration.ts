import type { Member, Registration, Society } from '@coop/contracts'
import type { Platform } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { MemberRow } from '../../platform/database/tables'
import { hashPassword } from '../../platform/passwords'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import { startWatching } from '../activity/service'
import { forgiveGuesses } from '../attempts/service'
import * as members from '../members/service'
import { endSessions, toMember } from '../sessions/service'
import { findSociety } from '../societies/service'
import { onceForKey, type NoteDone } from './retries'

/** One message for a wrong code, an unknown number and one that is already registered. */
function mismatch(gaveCode: boolean): Refusal {
  const [field, subject] = gaveCode
    ? ['activationCode', 'This membership number and activation code do']
    : ['membershipNo', 'This membership number does']
  const message = `${subject} not match a member who is waiting to register. Ask the office.`
  return fieldRefusal('registration_refused', field, message)
}

async function pendingMember(
  db: Db,
  platform: Platform,
  society: Society,
  { membershipNo, activationCode }: Registration
): Promise<MemberRow> {
  const row = await members.findMemberByNumber(db, { societyId: society.id }, membershipNo)
  const pending = row?.status === 'pending' ? row : undefined
  if (activationCode) {
    if (pending && members.activationCodeMatches(platform, pending, activationCode)) return pending
    throw mismatch(true)
  }
  const alwaysNeedsCode = pending && (pending.role !== 'member' || pending.signInWasReset === 1)
  if (society.activationRequired || alwaysNeedsCode) {
    throw new Refusal('activation_code_required', 'Enter the activation code from the office')
  }
  if (!pending) throw mismatch(false)
  return pending
}

async function activate(
  platform: Platform,
  society: Society,
  input: Registration,
  noteDone: NoteDone
): Promise<string> {
  const { db } = platform
  // Once before the costly hash, and again where it counts.
  await pendingMember(db.read, platform, society, input)
  const passwordHash = await hashPassword(input.password)

  return db.write(society.id, async (tx) => {
    const row = await pendingMember(tx, platform, society, input)
    const { username } = input
    const holder = await members.findMemberByUsername(tx, row, username)
    if (holder && holder.id !== row.id) {
      throw fieldRefusal('already_exists', 'username', 'This username is taken. Choose another.')
    }
    await forgiveGuesses(tx, platform, input)
    // Sessions from before a reset are refused while the member is pending. They must not revive.
    await endSessions(tx, { societyId: society.id, memberId: row.id })
    await members.activateMember(tx, row, { username, passwordHash })
    const joined = { societyId: society.id, memberId: row.id }
    if (!row.signInWasReset) await startWatching(tx, joined, platform.clock.now())
    await noteDone(tx, row)
    return row.id
  })
}

export async function register(
  platform: Platform,
  input: Registration,
  idempotencyKey?: string
): Promise<Member> {
  const { db } = platform
  const society = await findSociety(db.read, input.societyCode)
  if (!society) {
    throw fieldRefusal('registration_refused', 'societyCode', 'No society has this code')
  }
  const retry = { idempotencyKey, societyCode: society.code, request: input }
  const id = await onceForKey(platform, retry, (noteDone) =>
    activate(platform, society, input, noteDone)
  )
  const row = await members.findMemberById(db.read, { societyId: society.id }, id)
  return toMember(found(row, 'member'))
}
