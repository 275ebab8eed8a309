import { randomInt } from 'node:crypto'
import { limits, type PasswordReset, type SignInName } from '@coop/contracts'
import { MINUTE_MS } from '../../platform/clock'
import type { Platform } from '../../platform/context'
import type { MemberRow } from '../../platform/database/tables'
import { sameSecret } from '../../platform/keys'
import { hashPassword, passwordMatches } from '../../platform/passwords'
import { fieldRefusal } from '../../platform/refusal'
import { forgiveGuesses, takeResetAllowance } from '../attempts/service'
import { sendMail } from '../mail/service'
import { saveMember } from '../members/service'
import { endSessions } from '../sessions/service'
import { findSociety } from '../societies/service'
import { deleteResetCode, replaceResetCode, spendResetAttempt } from './queries'
import { onceForKey, type NoteDone } from './retries'
import { findActiveMember, samePasswordRefusal } from './sign-in'

const ATTEMPTS_PER_CODE = 3

/** Tied to the password and address, so that a change to either ends the code. */
function hashOf({ keys }: Platform, row: MemberRow, code: string): string {
  return keys.sign('reset', JSON.stringify([row.id, row.passwordHash, row.email, code]))
}

async function issueCode(platform: Platform, name: SignInName): Promise<void> {
  const known = await findActiveMember(platform.db.read, name)
  if (!known?.row.email) return
  const { society, row } = known
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  const expiresAt = platform.clock.now() + limits.resetCodeMinutes * MINUTE_MS
  const issued = await platform.db.write(society.id, async (tx) => {
    if (!(await takeResetAllowance(tx, platform, row.id))) return false
    await replaceResetCode(tx, {
      societyId: society.id,
      memberId: row.id,
      codeHash: hashOf(platform, row, code),
      attemptsLeft: ATTEMPTS_PER_CODE,
      expiresAt,
    })
    return true
  })
  if (!issued) return
  const text = [
    `Your password reset code is ${code}`,
    `It lasts ${limits.resetCodeMinutes} minutes. If you did not ask for it, ignore this mail: ` +
      'your password stays as it is.',
  ].join('\n\n')
  const subject = `Your password reset code for ${society.name}`
  sendMail(platform, society, [{ to: known.row.email, subject, text }])
}

/** All of it happens after the reply, so not even the time taken shows whether the name exists. */
export function requestResetCode(platform: Platform, name: SignInName): void {
  if (!platform.mailer) return
  platform.background.run('issue a reset code', () => issueCode(platform, name))
}

async function spendCode(
  platform: Platform,
  reset: PasswordReset,
  noteDone: NoteDone
): Promise<string> {
  const { db, clock } = platform
  const passwordHash = await hashPassword(reset.newPassword)
  const society = await findSociety(db.read, reset.societyCode)
  // A wrong code returns rather than throws, so that the attempt it spent is committed.
  const memberId = await db.write(society?.id ?? 'no society', async (tx) => {
    const row = (await findActiveMember(tx, reset))?.row
    if (!row) return null
    const owner = { societyId: row.societyId, memberId: row.id }
    const codeHash = await spendResetAttempt(tx, owner, clock.now())
    if (!sameSecret(hashOf(platform, row, reset.code), codeHash ?? '')) return null
    if (await passwordMatches(row.passwordHash, reset.newPassword)) throw samePasswordRefusal()
    await saveMember(tx, { ...row, passwordHash })
    await deleteResetCode(tx, owner)
    await endSessions(tx, owner)
    await forgiveGuesses(tx, platform, reset)
    await noteDone(tx, row)
    return row.id
  })
  if (memberId) return memberId
  const message = 'This code is wrong, expired or used up. Check it, or ask for a new one.'
  throw fieldRefusal('wrong_reset_code', 'code', message)
}

export async function resetPassword(
  platform: Platform,
  reset: PasswordReset,
  idempotencyKey?: string
): Promise<void> {
  const retry = { idempotencyKey, societyCode: reset.societyCode, request: reset }
  await onceForKey(platform, retry, (noteDone) => spendCode(platform, reset, noteDone))
}
