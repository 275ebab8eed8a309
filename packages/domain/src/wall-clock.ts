import { todayIn, type CalendarDate } from './calendar'

/** What a calendar and a clock on the wall show: "2026-03-31" and "18:30". */
export interface WallClock {
  date: CalendarDate
  time: string
}

const DAY_MS = 86_400_000

const asIfUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}Z`)

const timeFormats = new Map<string, Intl.DateTimeFormat>()

export function wallClockIn(timeZone: string, instant: number): WallClock {
  let format = timeFormats.get(timeZone)
  if (!format) {
    const digits = { hour: '2-digit', minute: '2-digit', hour12: false } as const
    format = new Intl.DateTimeFormat('en-GB', { timeZone, ...digits })
    timeFormats.set(timeZone, format)
  }
  // Some engines call midnight 24:00.
  return { date: todayIn(timeZone, instant), time: format.format(instant).replace(/^24/, '00') }
}

/** A time that occurs twice is the first. One that the clocks skip moves forward with them. */
export function instantAt(timeZone: string, clock: WallClock): number {
  const shown = asIfUtc(clock)
  const offsetAt = (instant: number): number => asIfUtc(wallClockIn(timeZone, instant)) - instant
  const before = shown - offsetAt(shown - DAY_MS)
  const after = shown - offsetAt(shown + DAY_MS)
  const fits = (instant: number): boolean => instant + offsetAt(instant) === shown
  return !fits(before) && fits(after) ? after : before
}
