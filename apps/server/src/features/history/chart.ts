import type { Summary } from '@coop/contracts'
import {
  dateAt,
  endOfDay,
  OPENING_POSTING_NO,
  positionOf,
  startOfDay,
  toDecimal,
  type CalendarDate,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { selectHighestBetween, selectRunningBefore } from './queries'

/** Up to this many rows, every peak is looked for, however small. */
const SHORT_HISTORY = 2000
/** In a longer history, a swing of less than this share of the chart's height is not. */
const VISIBLE_SHARE = 0.01

/**
 * The balance at the end of each of the days, and any higher one between two of them. The balance
 * in a stretch cannot pass its opening plus its credits, so only the stretches where that would
 * show on the chart, or be its highest point, have their rows read.
 */
export async function chartOf(
  db: Db,
  { societyId, id: accountId, postings }: AccountRow,
  dates: CalendarDate[]
): Promise<Pick<Summary, 'points' | 'peaks'>> {
  const [first] = dates
  if (!first) return { points: [], peaks: [] }
  const scope = { societyId, accountId }
  // An opening entry is in no total of credits, so the first stretch opens just after it.
  const places = [positionOf(first, OPENING_POSTING_NO + 1), ...dates.map(endOfDay)]
  const [start, ...ends] = await selectRunningBefore(db, scope, places)
  const highest = Math.max(...ends.map(({ balance }) => balance))
  const unseen = postings > SHORT_HISTORY ? Math.abs(highest) * VISIBLE_SHARE : 0

  const peaks: Summary['peaks'] = []
  for (const [index, end] of ends.entries()) {
    const opening = ends[index - 1] ?? start ?? end
    const drawn = index === 0 ? end.balance : Math.max(opening.balance, end.balance)
    const ceiling = opening.balance + end.credits - opening.credits
    if (ceiling <= Math.min(highest, drawn + unseen)) continue
    const after = index === 0 ? startOfDay(first) : opening.position
    const [top] = await selectHighestBetween(db, { ...scope, after, before: end.position })
    if (top && top.balanceAfter > drawn) {
      peaks.push({ date: dateAt(top.position), balance: toDecimal(top.balanceAfter) })
    }
  }
  const points = ends.map((end) => ({
    date: dateAt(end.position),
    balance: toDecimal(end.balance),
  }))
  return { points, peaks }
}
