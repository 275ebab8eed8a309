import { randomUUID } from 'node:crypto'
import type { Society } from '@coop/contracts'
import { DAY_MS } from '../../platform/clock'
import type { Platform } from '../../platform/context'
import type { MemberRow } from '../../platform/database/tables'
import { sameSecret } from '../../platform/keys'
import { sendMail, type SocietyLetter } from '../mail/service'

// No 0, O, 1, I or L, which are mistaken for each other on a paper slip.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const CODE_LENGTH = 8
const VALID_DAYS = 30

export interface Invitation {
  row: MemberRow
  activationCode: string
}

function hashOf({ keys }: Platform, memberId: string, code: string): string {
  return keys.sign('activation', `${memberId} ${code.replace(/[\s-]/g, '').toUpperCase()}`)
}

/** Nobody without the server's key can tell it from the member's id and the seed. */
function codeFrom({ keys }: Platform, memberId: string, seed: string): string {
  const bytes = Buffer.from(keys.sign('activation code', `${memberId} ${seed}`), 'base64url')
  let code = ''
  for (let at = 0; at < CODE_LENGTH; at++)
    code += ALPHABET[bytes.readUInt32BE(at * 4) % ALPHABET.length]
  return code
}

/**
 * The row with a new code in place of any earlier one. The caller saves it. A code made with a
 * batch's id can be worked out again by `batchCodeOf`, though only its hash is stored.
 */
export function withNewCode(platform: Platform, row: MemberRow, batchId?: string): Invitation {
  const activationCode = codeFrom(platform, row.id, batchId ?? randomUUID())
  const activationHash = hashOf(platform, row.id, activationCode)
  const activationExpiresAt = platform.clock.now() + VALID_DAYS * DAY_MS
  return { row: { ...row, activationHash, activationExpiresAt }, activationCode }
}

/** Null unless the member's live code is from that batch. */
export function batchCodeOf(platform: Platform, row: MemberRow, batchId: string): string | null {
  const code = codeFrom(platform, row.id, batchId)
  return activationCodeMatches(platform, row, code) ? code : null
}

export function activationCodeMatches(platform: Platform, row: MemberRow, code: string): boolean {
  const live = platform.clock.now() < (row.activationExpiresAt ?? 0)
  return live && sameSecret(hashOf(platform, row.id, code), row.activationHash ?? '')
}

/** Whoever reads the old address must not be able to register with the code that went there. */
export function withCodeForNewAddress(
  platform: Platform,
  before: MemberRow,
  after: MemberRow
): Invitation | null {
  const corrected = before.email && before.email.toLowerCase() !== after.email?.toLowerCase()
  return corrected && !after.passwordHash ? withNewCode(platform, after) : null
}

function* lettersTo(society: Society, invitations: Invitation[]): Generator<SocietyLetter> {
  for (const { row, activationCode } of invitations) {
    if (!row.email) continue
    const text = [
      `Dear ${row.fullName},`,
      `To follow your accounts with ${society.name}, open Coop Portal, choose Register, and enter:`,
      `Society code: ${society.code}\nMembership number: ${row.membershipNo}\n` +
        `Activation code: ${activationCode}`,
      `The activation code works once and lasts ${VALID_DAYS} days. Keep it to yourself.`,
    ].join('\n\n')
    yield { to: row.email, subject: `Your activation code for ${society.name}`, text }
  }
}

/** Call it once the codes are saved. Members with no address are passed over. */
export function mailInvitations(
  platform: Platform,
  society: Society,
  invitations: Invitation[]
): void {
  sendMail(platform, society, lettersTo(society, invitations))
}
