import { wallClockIn, type WallClock } from '@coop/domain'
import type { Formats } from '@/lib/format'

export const newsTypeNames = { news: 'News', event: 'Event', announcement: 'Announcement' }

/** In the society's time zone. An event that takes the whole day has no time. */
export function eventClock(eventDate: string, timeZone: string): WallClock {
  const { date, time } = wallClockIn(timeZone, Date.parse(eventDate))
  return { date, time: time === '00:00' ? '' : time }
}

export function eventText(eventDate: string, timeZone: string, format: Formats): string {
  return eventClock(eventDate, timeZone).time
    ? format.dateTime(eventDate)
    : format.dateOf(eventDate)
}
