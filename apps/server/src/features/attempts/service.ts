import { limits, type SignInName } from '@coop/contracts'
import { countOf, fold } from '@coop/domain'
import { DAY_MS, MINUTE_MS, toInstant } from '../../platform/clock'
import type { Platform } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { Refusal } from '../../platform/refusal'
import { Turns } from '../../platform/turns'
import * as queries from './queries'

export { throttleAddress } from './addresses'

const WINDOW_MS = limits.lockMinutes * MINUTE_MS
const FAILURES_PER_NAME = 5

const turns = new Turns()

/** Hashed, since people sometimes type a password into the username field. */
function subjectOf({ keys }: Platform, ...parts: string[]): string {
  return keys.sign('attempts', parts.map(fold).join('\n'))
}

function nameSubject(platform: Platform, { societyCode, username }: SignInName): string {
  // In capitals, as the society is looked up, or "ı" for "i" would earn five more guesses.
  return subjectOf(platform, 'password', societyCode.toUpperCase(), username)
}

/** Newest first. If the clock has stepped back, they step back too, so that no wait grows. */
async function attemptTimes(tx: Tx, subject: string, most: number, now: number): Promise<number[]> {
  const times = await queries.selectAttemptTimes(tx, subject, most)
  const aheadMs = (times[0] ?? now) - now
  if (aheadMs <= 0) return times
  await queries.moveAttemptsBack(tx, subject, aheadMs)
  return times.map((time) => time - aheadMs)
}

/** Too many failures within the window lock a name for one window from the last. */
function lockEnd(times: number[]): number {
  const [newest = 0, oldest] = [times[0], times[FAILURES_PER_NAME - 1]]
  return oldest !== undefined && newest - oldest < WINDOW_MS ? newest + WINDOW_MS : 0
}

function lockedRefusal(until: number, now: number): Refusal {
  const wait = countOf(Math.ceil((until - now) / MINUTE_MS), 'minute')
  const message = `This account is locked after too many failed attempts. Try again in ${wait}.`
  return new Refusal('locked', message, { retryAt: toInstant(until) })
}

/**
 * Counts a guess at a password before `check` runs, so that parallel guesses cannot get past the
 * limit. A right one must call `forgiveGuesses`. Taking turns keeps parallel right ones from
 * locking each other out. `check` is given the end of the lock that a wrong guess would begin.
 */
export function guessPassword<Result>(
  platform: Platform,
  name: SignInName,
  check: (retryAt: string | undefined) => Promise<Result>
): Promise<Result> {
  const subject = nameSubject(platform, name)
  return turns.take(subject, async () => {
    // A refusal is returned rather than thrown, so that a step of the clock is committed.
    const outcome = await platform.db.write(subject, async (tx) => {
      const now = platform.clock.now()
      const times = await attemptTimes(tx, subject, FAILURES_PER_NAME, now)
      if (lockEnd(times) > now) return lockedRefusal(lockEnd(times), now)
      await queries.insertAttempt(tx, subject, now)
      return lockEnd([now, ...times])
    })
    if (outcome instanceof Refusal) throw outcome
    return check(outcome > 0 ? toInstant(outcome) : undefined)
  })
}

export function forgiveGuesses(tx: Tx, platform: Platform, name: SignInName): Promise<void> {
  return queries.deleteAttemptsOn(tx, nameSubject(platform, name))
}

export function forgetOldAttempts({ db, clock }: Platform): Promise<void> {
  return db.write('attempts', (tx) => queries.deleteAttemptsBefore(tx, clock.now() - DAY_MS))
}

/** Takes one of a member's reset codes for the day, if the last is a minute old. */
export async function takeResetAllowance(
  tx: Tx,
  platform: Platform,
  memberId: string
): Promise<boolean> {
  const now = platform.clock.now()
  const subject = subjectOf(platform, 'reset', memberId)
  const times = await attemptTimes(tx, subject, limits.resetCodesPerDay, now)
  const [newest = 0, oldest = 0] = [times[0], times[limits.resetCodesPerDay - 1]]
  if (now - newest < MINUTE_MS || now - oldest < DAY_MS) return false
  await queries.insertAttempt(tx, subject, now)
  return true
}
