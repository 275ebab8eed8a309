import { z } from 'zod'
import { parseStored } from '../json'
import { memberStorage } from './storage'

// These outlast a session and its cache key, so they hold no names, titles or amounts.
const recordSchema = z.object({
  id: z.string(),
  stamp: z.number(),
  mimeType: z.string(),
  downloadedAt: z.number(),
})
export type FileRecord = z.infer<typeof recordSchema>

/** By `RemoteFile.key`. */
export type FileRecords = Record<string, FileRecord>

const nameOf = (memberId: string): string => `downloads.${memberId}`

export async function readRecords(memberId: string): Promise<FileRecords> {
  const stored = await memberStorage.getItem(nameOf(memberId))
  return parseStored(stored, z.record(z.string(), recordSchema)) ?? {}
}

export function writeRecords(memberId: string, records: FileRecords): Promise<void> {
  return memberStorage.setItem(nameOf(memberId), JSON.stringify(records))
}

export function eraseRecords(memberId: string): Promise<void> {
  return memberStorage.removeItem(nameOf(memberId))
}
