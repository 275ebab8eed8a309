import { daysBetween, type CalendarDate } from '@coop/domain'
import { DAY_MS } from '../../apps/server/src/platform/clock'
import { todayFor, type Context } from '../../apps/server/src/platform/context'

/** The days that still need sample history: those after `after`, up to `today`. */
export interface DemoSpan {
  after: CalendarDate | ''
  today: CalendarDate
}

/** Something that the office did on a day. */
export interface DemoStep {
  date: CalendarDate
  run: (admin: Context) => Promise<unknown>
}

export function daysAgo(context: Context, days: number): Context {
  return { ...context, clock: { now: () => context.clock.now() - days * DAY_MS } }
}

/** In order of date, and each as if on its day, so that no entry reads "Entered later". */
export async function play(admin: Context, steps: DemoStep[]): Promise<void> {
  const today = todayFor(admin)
  for (const { date, run } of [...steps].sort((one, two) => daysBetween(two.date, one.date))) {
    await run(daysAgo(admin, daysBetween(date, today)))
  }
}
