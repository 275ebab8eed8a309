import type { Summary } from '@coop/contracts'
import { toMinor } from '@coop/domain'

export type Reading = Summary['points'][number]

/** What the chart draws, as steps of equal width. A peak takes the first half of its point's time. */
export function chartSteps({ points, peaks }: Summary): Reading[] {
  if (peaks.length === 0) return points
  return points.flatMap((point, index) => {
    const after = points[index - 1]?.date ?? ''
    return [peaks.find(({ date }) => date > after && date <= point.date) ?? point, point]
  })
}

/** The first of the highest. */
export function highestOf(steps: Reading[]): Reading | undefined {
  const balances = steps.map(({ balance }) => toMinor(balance))
  return steps[balances.indexOf(Math.max(...balances))]
}

/** The nearest step in a direction at which the balance differs, or else the last one that way. */
export function nextChange(heights: number[], from: number, direction: -1 | 1): number {
  let at = from
  while (heights[at] === heights[from] && heights[at + direction] !== undefined) at += direction
  return at
}
