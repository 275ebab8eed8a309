import { join } from 'node:path'
import { Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import type { Platform } from '../context'
import type { Db } from '../database/database'
import { codeOf } from '../database/failures'
import { DamagedFile, filesDir, readDecrypted } from './folder'

export interface LostFile {
  key: string
  /** A line for the operator: the file's path, what is wrong, and the name that it was sent with. */
  description: string
}

/** The name of each file that a record holds, by its key. It covers every society. */
export async function heldFiles(db: Db): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('storedFiles')
    .select(['key', 'name'])
    .where('discardAfter', 'is', null)
    .execute()
  return new Map(rows.map(({ key, name }) => [key, name]))
}

async function faultOf(platform: Platform, key: string): Promise<'missing' | 'damaged' | null> {
  try {
    await finished(Readable.from(readDecrypted(platform, key)).resume())
    return null
  } catch (error) {
    if (error instanceof DamagedFile) return 'damaged'
    if (codeOf(error) === 'ENOENT') return 'missing'
    throw error
  }
}

/** Reads each file to its end. One that a running server deletes meanwhile is not lost. */
export async function findLostFiles(
  platform: Platform,
  files: Map<string, string>
): Promise<LostFile[]> {
  const lost: LostFile[] = []
  for (const [key, name] of files) {
    const fault = await faultOf(platform, key)
    const path = join(filesDir(platform.settings.dataDir), key)
    if (fault) lost.push({ key, description: `  ${path} is ${fault} (${JSON.stringify(name)})` })
  }
  const stillHeld = await heldFiles(platform.db.read)
  return lost.filter(({ key }) => stillHeld.has(key))
}
