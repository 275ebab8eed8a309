import type { SignedLink } from '@coop/contracts'

/** A file on the server that can be kept on the device. */
export interface RemoteFile {
  /** The same for every version of it: "document/ID". */
  key: string
  /** Changes whenever the content does. Leave it out for a report that is made afresh each time. */
  version?: string
  sizeBytes?: number
  getLink: () => Promise<SignedLink>
}

/** Where a downloaded file is kept. */
export interface FilePlace {
  memberId: string
  id: string
}

export interface Transfer extends FilePlace, Pick<SignedLink, 'fileName' | 'mimeType'> {
  url: string
  sizeBytes: number | undefined
  signal: AbortSignal
  /** From 0 to 1. Never called when the length is unknown. */
  onProgress: (share: number) => void
}

export const INTERRUPTED = "The download didn't finish. Check your connection and try again."

/** Versions are compared and never shown, and may hold balances, so only this is stored. */
export function stampOf(version = ''): number {
  let stamp = 0x811c9dc5
  for (let at = 0; at < version.length; at++) {
    stamp = Math.imul(stamp ^ version.charCodeAt(at), 0x01000193)
  }
  return stamp
}
