import { randomInt } from 'node:crypto'
import type { InvitedMember, Society } from '@coop/contracts'
import { DAY_MS } from '../../platform/clock'
import type { Platform } from '../../platform/context'
import type { MemberRow } from '../../platform/database/migrations/001-people'
import { sameSecret } from '../../platform/keys'
import { sendMail } from '../mail/service'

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

/** The row with a new code in place of any earlier one. The caller saves it. */
export function withNewCode(platform: Platform, row: MemberRow): Invitation {
  const letters = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)])
  const activationCode = letters.join('')
  const activationHash = hashOf(platform, row.id, activationCode)
  const activationExpiresAt = platform.clock.now() + VALID_DAYS * DAY_MS
  return { row: { ...row, activationHash, activationExpiresAt }, activationCode }
}

export function activationCodeMatches(platform: Platform, row: MemberRow, code: string): boolean {
  const live = platform.clock.now() < (row.activationExpiresAt ?? 0)
  return live && sameSecret(hashOf(platform, row.id, code), row.activationHash ?? '')
}

/** Call it once the codes are saved. Members with no address are passed over. */
export function mailActivationCodes(
  platform: Platform,
  society: Society,
  members: InvitedMember[]
): void {
  const letters = members.flatMap(({ email, fullName, membershipNo, activationCode }) => {
    if (!email) return []
    const text = [
      `Dear ${fullName},`,
      `To follow your accounts with ${society.name}, open Coop Portal, choose Register, and enter:`,
      `Society code: ${society.code}\nMembership number: ${membershipNo}\n` +
        `Activation code: ${activationCode}`,
      `The activation code works once and lasts ${VALID_DAYS} days. Keep it to yourself.`,
    ].join('\n\n')
    return [{ to: email, subject: `Your activation code for ${society.name}`, text }]
  })
  sendMail(platform, society, letters)
}
