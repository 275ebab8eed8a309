import { statfs } from 'node:fs/promises'
import { limits } from '@coop/contracts'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'

const USUAL_RESERVE_BYTES = 500 * 1024 * 1024

/** What the uploads in progress may still write. */
let promisedBytes = 0

async function measure(settings: Settings): Promise<{ freeBytes: number; reserveBytes: number }> {
  const { bavail, blocks, bsize } = await statfs(settings.dataDir)
  const usual = Math.min(USUAL_RESERVE_BYTES, (blocks * bsize) / 10)
  return { freeBytes: bavail * bsize, reserveBytes: settings.diskReserveBytes ?? usual }
}

/** True well before the first upload is refused, so that there is time to make room. */
export async function isSpaceLow(settings: Settings): Promise<boolean> {
  const { freeBytes, reserveBytes } = await measure(settings)
  return freeBytes < 2 * reserveBytes + limits.documentBytes
}

/** Runs `write` only if it leaves the reserve free, which the books and sign-ins need. */
export async function withRoomFor<Result>(
  settings: Settings,
  bytes: number,
  write: () => Promise<Result>
): Promise<Result> {
  const { freeBytes, reserveBytes } = await measure(settings)
  if (freeBytes - promisedBytes - bytes < reserveBytes) {
    const message = "The server's disk is nearly full, so the file was not saved. Tell the office."
    throw new Refusal('disk_full', message)
  }
  promisedBytes += bytes
  return write().finally(() => (promisedBytes -= bytes))
}
