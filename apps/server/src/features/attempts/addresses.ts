import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises'
import type { Platform } from '../../platform/context'
import { Refusal } from '../../platform/refusal'
import { Turns } from '../../platform/turns'

// A whole office shares one address, so failures slow it down and never shut it out. It may fail
// 100 times at once, and then once every two seconds. Right answers are not counted.
const FAILURES_AT_ONCE = 100
const FORGIVEN_AFTER_MS = 2000
const LONGEST_PAUSE_MS = 5000
const WRONG_GUESSES = [
  'wrong_login',
  'wrong_password',
  'registration_refused',
  'wrong_reset_code',
  'forbidden',
]

/** Few at a time, so that a burst sees its own failures and leaves the processor to others. */
const turns = new Turns(2)

/** When each address's last failure will be forgiven, on a clock that cannot step back. */
const clearAt = new Map<string, number>()

function countFailure(subject: string): void {
  const now = performance.now()
  for (const [other, time] of clearAt) if (time <= now) clearAt.delete(other)
  clearAt.set(subject, (clearAt.get(subject) ?? now) + FORGIVEN_AFTER_MS)
}

/** Slows an address that keeps guessing wrongly, under whatever names. */
export function throttleAddress<Result>(
  { keys }: Platform,
  address: string,
  attempt: () => Promise<Result>
): Promise<Result> {
  const subject = keys.sign('address', address)
  const arrivedAt = performance.now()
  return turns.take(subject, async () => {
    const allowedAt = (clearAt.get(subject) ?? 0) - (FAILURES_AT_ONCE - 1) * FORGIVEN_AFTER_MS
    const pauseMs = allowedAt - performance.now()
    if (pauseMs > 0) {
      if (allowedAt > arrivedAt + LONGEST_PAUSE_MS) {
        // Hundreds may be waiting, and refusing them all in one turn would hold up everyone else.
        await nextTurn()
        const message = 'Many wrong tries have come from this network. Try again in a few seconds.'
        throw new Refusal('too_many_requests', message)
      }
      await sleep(pauseMs)
    }
    return attempt().catch((error: unknown) => {
      if (error instanceof Refusal && WRONG_GUESSES.includes(error.code)) countFailure(subject)
      throw error
    })
  })
}
