import type { Query, QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import { appVersion } from './appVersion'
import { createCipher } from './device/cipher'
import { memberStorage } from './device/storage'
import { isGone, warn } from './errors'
import { parseStored } from './json'
import { keptOffline } from './queryClient'

const STORAGE_KEY = 'cache'
const SAVE_DELAY_MS = 300
const PAGES_KEPT = 4
// Android cannot read back a stored value above 2 MB, and sealing adds a third.
const BUDGET_BYTES = 1_400_000

const entrySchema = z.object({ key: z.array(z.unknown()), data: z.unknown(), at: z.number() })
const pagedSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) })
// Another version of the app may expect other shapes.
const snapshotSchema = z.object({ version: z.literal(appVersion), entries: z.array(entrySchema) })

function firstPages(data: unknown): unknown {
  const paged = pagedSchema.safeParse(data).data
  if (!paged) return data
  return {
    pages: paged.pages.slice(0, PAGES_KEPT),
    pageParams: paged.pageParams.slice(0, PAGES_KEPT),
  }
}

const isKept = ({ meta, state }: Query): boolean =>
  meta?.persist === true && state.data !== undefined && !isGone(state.error)

/** The newest answers that fit the budget. */
function snapshotOf(client: QueryClient): string {
  const newestFirst = client
    .getQueryCache()
    .findAll({ predicate: isKept })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  const entries: string[] = []
  let room = BUDGET_BYTES
  for (const { queryKey: key, state } of newestFirst) {
    const entry = JSON.stringify({ key, data: firstPages(state.data), at: state.dataUpdatedAt })
    const size = new TextEncoder().encode(entry).length
    if (size > room) continue
    entries.push(entry)
    room -= size
  }
  return `{"version":${JSON.stringify(appVersion)},"entries":[${entries.join(',')}]}`
}

/** Fills the client from the device. Each answer shows at once and is fetched again behind. */
export async function restoreCache(client: QueryClient, cacheKey: string): Promise<void> {
  const sealed = await memberStorage.getItem(STORAGE_KEY)
  if (sealed === null) return
  const snapshot = parseStored(await createCipher(cacheKey).open(sealed), snapshotSchema)
  for (const { key, data, at } of snapshot?.entries ?? []) {
    client
      .getQueryCache()
      .build(client, client.defaultQueryOptions({ queryKey: key, ...keptOffline }))
      .setState({ data, dataUpdatedAt: at, status: 'success', isInvalidated: true })
  }
}

/** Saves the client's answers as they change. The function returned stops that for good. */
export function keepCacheSaved(client: QueryClient, cacheKey: string): () => Promise<void> {
  const cipher = createCipher(cacheKey)
  let timer: ReturnType<typeof setTimeout> | undefined
  let saving = Promise.resolve()
  const save = async (): Promise<void> =>
    memberStorage.setItem(STORAGE_KEY, await cipher.seal(snapshotOf(client)))

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const answered = event.type === 'updated' && ['success', 'error'].includes(event.action.type)
    if (!event.query.meta?.persist || !(answered || event.type === 'removed')) return
    timer ??= setTimeout(() => {
      timer = undefined
      saving = saving.then(save).catch(warn)
    }, SAVE_DELAY_MS)
  })
  return () => {
    unsubscribe()
    clearTimeout(timer)
    return saving
  }
}

export function eraseCache(): Promise<void> {
  return memberStorage.removeItem(STORAGE_KEY)
}
