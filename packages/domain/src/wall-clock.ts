import { todayIn, type CalendarDate } from './calendar'
import { zoneFormat } from './zone-format'

/** What a calendar and a clock on the wall show: "2026-03-31" and "18:30". */
export interface WallClock {
  date: CalendarDate
  time: string
}

const DAY_MS = 86_400_000

const asIfUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}Z`)

const timeOfDay = zoneFormat('en-GB', { hour: '2-digit', minute: '2-digit', hour12: false })

export function wallClockIn(timeZone: string, instant: number): WallClock {
  // Some engines call midnight 24:00.
  return {
    date: todayIn(timeZone, instant),
    time: timeOfDay(timeZone, instant).replace(/^24/, '00'),
  }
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
