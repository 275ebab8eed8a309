import { forEachPaced } from '../../platform/pacing'
import { accountIdOf, type LedgerChange } from './changes'

const SLICE_CHANGES = 2000

/** A change, and its place among those given. */
export type PlacedChange = [index: number, change: LedgerChange]

/** The changes of each account, by its id. */
export type Slice = Map<string, PlacedChange[]>

/**
 * Parts changes into slices of a few thousand, so that only one slice's rows are in memory at a
 * time. An account's changes stay together and in order, since its balances depend on them all.
 */
export async function* sliceByAccount(changes: readonly LedgerChange[]): AsyncGenerator<Slice> {
  const all: Slice = new Map()
  await forEachPaced(changes, (change, index) => {
    const own = all.get(accountIdOf(change))
    if (own) own.push([index, change])
    else all.set(accountIdOf(change), [[index, change]])
  })
  let [slice, size]: [Slice, number] = [new Map(), 0]
  // Entries are stored in the order of their accounts' ids, so each page is then written once.
  for (const accountId of [...all.keys()].sort()) {
    const own = all.get(accountId) ?? []
    slice.set(accountId, own)
    size += own.length
    if (size < SLICE_CHANGES) continue
    yield slice
    ;[slice, size] = [new Map(), 0]
  }
  if (size > 0) yield slice
}
