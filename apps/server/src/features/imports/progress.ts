import type { ImportProgress } from '@coop/contracts'
import type { Caller } from '../../platform/context'

export type ReportProgress = (progress: ImportProgress) => void

/** By session, and in memory alone: a write of ours is not seen until the import has ended. */
const running = new Map<string, { progress: ImportProgress | null }>()

export async function withProgress<Result>(
  { sessionId }: Caller,
  work: (report: ReportProgress) => Promise<Result>
): Promise<Result> {
  const own: { progress: ImportProgress | null } = { progress: null }
  running.set(sessionId, own)
  try {
    return await work((progress) => (own.progress = progress))
  } finally {
    if (running.get(sessionId) === own) running.delete(sessionId)
  }
}

export function progressOf({ sessionId }: Caller): ImportProgress | null {
  return running.get(sessionId)?.progress ?? null
}
