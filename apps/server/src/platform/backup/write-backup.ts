import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { toInstant } from '../clock'
import type { Platform } from '../context'
import type { Db } from '../database/database'
import { codeOf } from '../database/failures'
import { migrations } from '../database/migrate'
import { findLostFiles, heldFiles, type LostFile } from '../files/check'
import { filesDir } from '../files/folder'
import { readAhead } from '../pacing'
import { OperatorError } from '../refusal'
import { writeArchive, type AddEntry } from './archive'
import { FORMAT, MANIFEST, type Manifest } from './contents'
import { ourTables, rowBatches } from './tables'

export interface BackupSummary {
  rows: number
  files: number
  /** Stored files that are missing or damaged, which the backup therefore lacks. */
  lost: LostFile[]
}

const ATTEMPTS = 3

/** The server deleted a file that the snapshot still lists. */
class FileDeletedMeanwhile extends OperatorError {}

async function addFiles(
  platform: Platform,
  snapshot: Db,
  add: AddEntry
): Promise<Omit<BackupSummary, 'rows'>> {
  const files = await heldFiles(snapshot)
  const lost = await findLostFiles(platform, files)
  for (const { key } of lost) files.delete(key)
  for (const key of files.keys()) {
    const path = join(filesDir(platform.settings.dataDir), key)
    const bytes = await readFile(path).catch((error: unknown) => {
      if (codeOf(error) !== 'ENOENT') throw error
      throw new FileDeletedMeanwhile('Files keep being deleted during the backup. Try again later.')
    })
    await add({ name: `files/${key}`, bytes })
  }
  return { files: files.size, lost }
}

async function addTables(snapshot: Db, add: AddEntry): Promise<number> {
  let count = 0
  for (const table of ourTables()) {
    for await (const batch of readAhead(rowBatches(snapshot, table))) {
      await add({ name: `tables/${table.name}/${count}.json`, bytes: Buffer.from(batch.json) })
      count += batch.count
    }
  }
  return count
}

async function addEverything(platform: Platform, add: AddEntry): Promise<BackupSummary> {
  const manifest: Manifest = {
    format: FORMAT,
    madeAt: toInstant(platform.clock.now()),
    key: platform.keys.secret.toString('hex'),
    migrations: migrations.map(([name]) => name),
  }
  await add({ name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) })
  return platform.db.scan(async (snapshot) => ({
    // Files go first, since the snapshot does not keep them from being deleted.
    ...(await addFiles(platform, snapshot, add)),
    rows: await addTables(snapshot, add),
  }))
}

/** Everything as it stood at one moment, whatever a running server does meanwhile. */
export async function writeBackup(
  platform: Platform,
  path: string,
  passphrase: string
): Promise<BackupSummary> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await writeArchive({ path, passphrase }, (add) => addEverything(platform, add))
    } catch (error) {
      if (!(error instanceof FileDeletedMeanwhile) || attempt === ATTEMPTS) throw error
    }
  }
}
