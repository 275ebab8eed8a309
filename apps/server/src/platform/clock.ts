export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export interface Clock {
  /** Milliseconds since 1970, which is also how instants are stored. */
  now(): number
}

export const systemClock: Clock = { now: () => Date.now() }

export function toInstant(milliseconds: number): string {
  return new Date(milliseconds).toISOString()
}
