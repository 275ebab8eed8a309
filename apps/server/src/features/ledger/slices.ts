import { forEachPaced } from '../../platform/pacing'
import { accountIdOf, type LedgerChange } from './changes'

const SLICE_CHANGES = 4000

/** A change, and its place among those given. */
export type PlacedChange = [index: number, change: LedgerChange]

/**
 * Parts changes into slices of a few thousand, so that only one slice's rows are in memory at a
 * time. An account's changes stay together and in order, since its balances depend on them all.
 */
export async function sliceByAccount(changes: readonly LedgerChange[]): Promise<PlacedChange[][]> {
  const counts = new Map<string, number>()
  await forEachPaced(changes, (change) => {
    const id = accountIdOf(change)
    counts.set(id, (counts.get(id) ?? 0) + 1)
  })

  const slices: PlacedChange[][] = []
  const sliceOf = new Map<string, PlacedChange[] | undefined>()
  let room = 0
  await forEachPaced(counts, ([id, count]) => {
    if (room <= 0) {
      slices.push([])
      room = SLICE_CHANGES
    }
    sliceOf.set(id, slices.at(-1))
    room -= count
  })
  await forEachPaced(changes, (change, index) => {
    sliceOf.get(accountIdOf(change))?.push([index, change])
  })
  return slices
}
