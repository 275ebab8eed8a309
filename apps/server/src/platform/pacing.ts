import { setImmediate as nextTurn } from 'node:timers/promises'
import { groupBy } from '@coop/domain'

const SLICE_MS = 10

/** One clock for all the work in a turn of the event loop, since many short lists add up. */
let sliceEnds: number | null = null

function isSliceOver(): boolean {
  if (sliceEnds !== null) return performance.now() > sliceEnds
  sliceEnds = performance.now() + SLICE_MS
  setImmediate(() => (sliceEnds = null))
  return false
}

/** Between two long steps: steps aside if this turn has had its share. */
export async function pause(): Promise<void> {
  if (isSliceOver()) await nextTurn()
}

/** Calls `visit` for each item, stepping aside every few milliseconds so that others are served. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void
): Promise<void> {
  let index = 0
  for (const item of items) {
    if (isSliceOver()) await nextTurn()
    visit(item, index++)
  }
}

export async function mapPaced<Item, Result>(
  items: Iterable<Item>,
  change: (item: Item, index: number) => Result
): Promise<Result[]> {
  const results: Result[] = []
  await forEachPaced(items, (item, index) => results.push(change(item, index)))
  return results
}

export async function groupPaced<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key
): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>()
  await forEachPaced(items, (item) => groupBy([item], keyOf, groups))
  return groups
}

/** Asks for each item while the one before is in use, so that the database works meanwhile. */
export async function* readAhead<Item>(items: AsyncGenerator<Item, void>): AsyncGenerator<Item> {
  try {
    for (let item = await items.next(); !item.done;) {
      const next = items.next()
      // Its failure is met below, unless the reader stops first.
      next.catch(() => undefined)
      // The query leaves only once the promises before it have run.
      await nextTurn()
      yield item.value
      item = await next
    }
  } finally {
    await items.return()
  }
}
