import type { SignInName } from '@coop/contracts'
import { countOf, fold } from '@coop/domain'
import { DAY_MS, MINUTE_MS, toInstant } from '../../platform/clock'
import type { Platform } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { Refusal } from '../../platform/refusal'
import { Turns } from '../../platform/turns'
import * as queries from './queries'

const WINDOW_MS = 15 * MINUTE_MS
const FAILURES_PER_NAME = 5
// High, since a whole office shares one address.
const FAILURES_PER_ADDRESS = 100
const RESET_CODES_PER_DAY = 5

const turns = new Turns()

/** Hashed, since people sometimes type a password into the username field. */
function subjectOf({ keys }: Platform, ...parts: string[]): string {
  return keys.sign('attempts', parts.map(fold).join('\n'))
}

function nameSubject(platform: Platform, { societyCode, username }: SignInName): string {
  // In capitals, as the society is looked up, or "ı" for "i" would earn five more guesses.
  return subjectOf(platform, 'password', societyCode.toUpperCase(), username)
}

/** Too many failures within the window block the subject for one window from the last. */
async function refuseIfBlocked(
  db: Db,
  now: number,
  block: { subject: string; failures: number; code: 'locked' | 'too_many_requests' }
): Promise<void> {
  const times = await queries.selectAttemptTimes(db, block.subject, block.failures)
  const [newest = 0, oldest] = [times[0], times[block.failures - 1]]
  const until = newest + WINDOW_MS
  if (oldest === undefined || newest - oldest >= WINDOW_MS || now >= until) return
  const wait = countOf(Math.ceil((until - now) / MINUTE_MS), 'minute')
  const cause = block.code === 'locked' ? 'This account is locked' : 'This network is paused'
  throw new Refusal(block.code, `${cause} after too many failed attempts. Try again in ${wait}.`, {
    retryAt: toInstant(until),
  })
}

/**
 * Counts a guess at a password before `check` runs, so that parallel guesses cannot get past the
 * limit. A right one must call `forgiveGuesses`. Taking turns keeps parallel right ones from
 * locking each other out.
 */
export function guessPassword<Result>(
  platform: Platform,
  name: SignInName,
  check: () => Promise<Result>
): Promise<Result> {
  const subject = nameSubject(platform, name)
  return turns.take(subject, async () => {
    await platform.db.write(subject, async (tx) => {
      const now = platform.clock.now()
      await refuseIfBlocked(tx, now, { subject, failures: FAILURES_PER_NAME, code: 'locked' })
      await queries.insertAttempt(tx, subject, now)
    })
    return check()
  })
}

export function forgiveGuesses(tx: Tx, platform: Platform, name: SignInName): Promise<void> {
  return queries.deleteAttemptsOn(tx, nameSubject(platform, name))
}

const WRONG_GUESSES = ['wrong_login', 'registration_refused', 'wrong_reset_code', 'forbidden']

/** Slows an address that keeps guessing wrongly, under whatever names. */
export async function throttleAddress<Result>(
  platform: Platform,
  address: string,
  attempt: () => Promise<Result>
): Promise<Result> {
  const { db, clock } = platform
  const subject = subjectOf(platform, 'address', address)
  const block = { subject, failures: FAILURES_PER_ADDRESS, code: 'too_many_requests' } as const
  await refuseIfBlocked(db.read, clock.now(), block)
  try {
    return await attempt()
  } catch (error) {
    if (error instanceof Refusal && WRONG_GUESSES.includes(error.code)) {
      await db.write('failures', async (tx) => {
        await queries.deleteAttemptsBefore(tx, clock.now() - DAY_MS)
        await queries.insertAttempt(tx, subject, clock.now())
      })
    }
    throw error
  }
}

/** Takes one of a member's reset codes for the day, if the last is a minute old. */
export async function takeResetAllowance(
  tx: Tx,
  platform: Platform,
  memberId: string
): Promise<boolean> {
  const now = platform.clock.now()
  const subject = subjectOf(platform, 'reset', memberId)
  const times = await queries.selectAttemptTimes(tx, subject, RESET_CODES_PER_DAY)
  const [newest = 0, oldest = 0] = [times[0], times[RESET_CODES_PER_DAY - 1]]
  if (now - newest < MINUTE_MS || now - oldest < DAY_MS) return false
  await queries.insertAttempt(tx, subject, now)
  return true
}
