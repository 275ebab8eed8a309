import { ApiError } from '@coop/client'
import { messages } from '@coop/contracts'
import { INTERRUPTED, type FilePlace, type Transfer } from '../downloads'

// Office computers are shared, so the app's own copies stay in the tab's memory.

const BROWSER_SHOWS = /^(application\/pdf|image\/(jpeg|png|webp))$/
const OUT_OF_ROOM = ['QuotaExceededError', 'NotReadableError', 'RangeError']

/** A download also goes where the browser puts its downloads. */
export const handsOverAtOnce: boolean = true

const kept = new Map<string, FilePlace & { url: string; fileName: string }>()

export function removeFile({ id }: FilePlace): void {
  URL.revokeObjectURL(kept.get(id)?.url ?? '')
  kept.delete(id)
}

export function keepOnlyFiles(memberId: string, ids: string[]): string[] {
  for (const file of kept.values()) {
    if (file.memberId === memberId && !ids.includes(file.id)) removeFile(file)
  }
  return ids.filter((id) => kept.has(id))
}

export async function eraseFiles(memberId: string): Promise<void> {
  keepOnlyFiles(memberId, [])
}

function handOver({ url, fileName }: { url: string; fileName: string }): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
}

async function readWhole({ url, mimeType, signal, onProgress }: Transfer): Promise<Blob> {
  const response = await fetch(url, { signal })
  if (!response.ok || !response.body) {
    throw ApiError.fromReply(response.status, await response.json().catch(() => null))
  }
  const total = Number(response.headers.get('content-length'))
  const reader = response.body.getReader()
  const pieces: BlobPart[] = []
  let received = 0
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    pieces.push(next.value)
    received += next.value.length
    if (total > 0) onProgress(received / total)
  }
  const blob = new Blob(pieces, { type: mimeType })
  // A browser that had no room for it says so only when it is read.
  await blob.slice(-1).arrayBuffer()
  return blob
}

export async function fetchFile(transfer: Transfer): Promise<void> {
  const { memberId, id, fileName, signal } = transfer
  const blob = await readWhole(transfer).catch((error: Error) => {
    if (error instanceof ApiError) throw error
    throw new Error(OUT_OF_ROOM.includes(error.name) ? messages.noSpace : INTERRUPTED)
  })
  if (signal.aborted) return
  const file = { memberId, id, fileName, url: URL.createObjectURL(blob) }
  kept.set(id, file)
  handOver(file)
}

export async function openFile({ id }: FilePlace, mimeType: string): Promise<boolean> {
  const file = kept.get(id)
  if (!file) return false
  const shown = BROWSER_SHOWS.test(mimeType) && window.open(file.url)
  if (!shown) handOver(file)
  return true
}
