import {
  messages,
  type Login,
  type PasswordChange,
  type Session,
  type SignInName,
  type Society,
} from '@coop/contracts'
import type { Context, Platform } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { MemberRow } from '../../platform/database/tables'
import { hashPassword, passwordMatches } from '../../platform/passwords'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { forgiveGuesses, guessPassword } from '../attempts/service'
import { findMemberById, findMemberByUsername, saveMember } from '../members/service'
import { endSessions, startSession, toMember } from '../sessions/service'
import { findSociety } from '../societies/service'
import { onceForKey } from './retries'

export interface ActiveMember {
  society: Society
  row: MemberRow
}

export async function findActiveMember(db: Db, name: SignInName): Promise<ActiveMember | null> {
  const society = await findSociety(db, name.societyCode)
  const row = await findMemberByUsername(db, { societyId: society?.id ?? '' }, name.username)
  return society && row?.status === 'active' ? { society, row } : null
}

/** Runs `work` for a right password, provided that it is still the password when we write. */
function withPassword<Result>(
  platform: Platform,
  login: Login,
  wrong: (retryAt?: string) => Refusal,
  work: (tx: Tx, member: ActiveMember) => Promise<Result>
): Promise<Result> {
  return guessPassword(platform, login, async (retryAt) => {
    const known = await findActiveMember(platform.db.read, login)
    const matches = await passwordMatches(known?.row.passwordHash ?? null, login.password)
    if (!known || !matches) throw wrong(retryAt)
    return platform.db.write(known.society.id, async (tx) => {
      const row = await findMemberById(tx, known.row, known.row.id)
      if (row?.status !== 'active' || row.passwordHash !== known.row.passwordHash)
        throw wrong(retryAt)
      await forgiveGuesses(tx, platform, login)
      return work(tx, { society: known.society, row })
    })
  })
}

export function signIn(platform: Platform, login: Login): Promise<Session> {
  const wrong = (retryAt?: string): Refusal =>
    new Refusal('wrong_login', messages.wrongLogin, { retryAt })
  return withPassword(platform, login, wrong, async (tx, { society, row }) => {
    const token = await startSession(tx, platform, { societyId: society.id, memberId: row.id })
    return { token, member: toMember(row), society }
  })
}

export function samePasswordRefusal(): Refusal {
  return fieldRefusal('refused', 'newPassword', 'The new password must differ from the current one')
}

/** Wrong guesses count towards the lockout, so a borrowed phone cannot be used to find it. */
export async function changePassword(
  context: Context,
  change: PasswordChange,
  idempotencyKey?: string
): Promise<void> {
  const { society, member, sessionId } = context.caller
  if (change.newPassword === change.currentPassword) throw samePasswordRefusal()
  const passwordHash = await hashPassword(change.newPassword)
  const login = {
    societyCode: society.code,
    username: member.username ?? '',
    password: change.currentPassword,
  }
  const message = 'This is not your current password'
  const wrong = (retryAt?: string): Refusal =>
    new Refusal('wrong_password', message, { fields: { currentPassword: message }, retryAt })
  const retry = { idempotencyKey, societyCode: society.code, request: [member.id, change] }
  await onceForKey(context, retry, (noteDone) =>
    withPassword(context, login, wrong, async (tx, { row }) => {
      await saveMember(tx, { ...row, passwordHash })
      await endSessions(tx, { societyId: society.id, memberId: row.id }, sessionId)
      await noteDone(tx, row)
      return row.id
    })
  )
}
