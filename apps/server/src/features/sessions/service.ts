import { hash, randomBytes } from 'node:crypto'
import { DAY_MS, HOUR_MS } from '../../platform/clock'
import type { Caller, Context, Platform } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { newId } from '../../platform/ids'
import { Refusal } from '../../platform/refusal'
import { toSociety } from '../societies/service'
import * as queries from './queries'
import { toMember } from './view'

export { endSessions, endSessionsByDisabling } from './queries'
export { toMember } from './view'

const IDLE_LIMIT_MS = 30 * DAY_MS

const hashOf = (token: string): string => hash('sha256', token, 'base64url')

const beingTouched = new Set<string>()

/** At most hourly, and behind the reply: no read waits on a write. */
function noteActivity({ background, db, clock }: Platform, session: queries.SessionView): void {
  const { sessionId, societyId, lastSeenAt } = session
  const now = clock.now()
  if (now - lastSeenAt < HOUR_MS || beingTouched.has(sessionId)) return
  beingTouched.add(sessionId)
  background.run("note a session's activity", () =>
    db
      .write(societyId, (tx) => queries.touchSession(tx, session, sessionId, now))
      .finally(() => beingTouched.delete(sessionId))
  )
}

function callerOf(platform: Platform, session: queries.SessionView | undefined): Caller {
  if (session?.endedByDisabling) {
    throw new Refusal('member_disabled', 'Your access has been switched off. Ask the office.')
  }
  if (session?.status === 'pending') {
    const message =
      'The office has reset your sign-in. Register again with the code from the office.'
    throw new Refusal('session_ended', message, { current: { status: 'pending' } })
  }
  if (session?.status !== 'active' || platform.clock.now() - session.lastSeenAt >= IDLE_LIMIT_MS) {
    throw new Refusal('session_ended', 'Your session has ended. Sign in again.')
  }
  noteActivity(platform, session)
  const { sessionId, societyId, societyCreatedAt: createdAt, code, name, currency } = session
  const { locale, timeZone, yearStarts, activationRequired } = session
  const settings = {
    id: societyId,
    code,
    name,
    currency,
    locale,
    timeZone,
    yearStarts,
    activationRequired,
    address: session.address,
    registrationNo: session.registrationNo,
    lockedThrough: session.lockedThrough,
    createdAt,
  }
  const society = toSociety(settings)
  return { sessionId, societyId, member: toMember(session), society }
}

export async function authenticate(platform: Platform, token = ''): Promise<Caller> {
  const session = await queries.selectSessionByToken(platform.db.read, { value: hashOf(token) })
  return callerOf(platform, session)
}

/** For a signed link, which names its session and dies with it. */
export async function resumeSession(platform: Platform, sessionId: string): Promise<Caller> {
  const session = await queries.selectSessionById(platform.db.read, { value: sessionId })
  return callerOf(platform, session)
}

/** Gives the token, which is stored only as a hash. */
export async function startSession(
  tx: Tx,
  { clock }: Platform,
  { societyId, memberId }: queries.MemberScope
): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  const lastSeenAt = clock.now()
  const row = { id: newId(), societyId, memberId, tokenHash: hashOf(token), lastSeenAt }
  await queries.insertSession(tx, { ...row, endedByDisabling: 0 }, lastSeenAt - IDLE_LIMIT_MS)
  return token
}

export function signOut({ db, caller }: Context): Promise<void> {
  return db.write(caller.societyId, (tx) => queries.deleteSession(tx, caller, caller.sessionId))
}
