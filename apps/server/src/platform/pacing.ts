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
