import { setImmediate as nextTurn } from 'node:timers/promises'

const SLICE_MS = 10

/** Calls `visit` for each item, stepping aside every few milliseconds so that others are served. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void
): Promise<void> {
  let index = 0
  let sliceEnds = performance.now() + SLICE_MS
  for (const item of items) {
    visit(item, index++)
    if (index % 16 === 0 && performance.now() > sliceEnds) {
      await nextTurn()
      sliceEnds = performance.now() + SLICE_MS
    }
  }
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
