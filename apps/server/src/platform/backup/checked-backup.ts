import { mkdtemp, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Platform } from '../context'
import type { Db } from '../database/database'
import { syncFolder } from '../files/folder'
import { OperatorError } from '../refusal'
import type { Archive } from './archive'
import { restoreBackup } from './restore-backup'
import { writeBackup, type BackupSummary } from './write-backup'

/** The file appears under its name only once it has really been restored, into a scratch folder. */
export async function writeCheckedBackup(
  platform: Platform,
  { path, passphrase }: Archive,
  check: (db: Db) => Promise<unknown>
): Promise<BackupSummary> {
  const scratch = await mkdtemp(`${path}.partial-`)
  const draft = { path: join(scratch, 'backup'), passphrase }
  const trial = { ...platform.settings, databaseUrl: undefined, dataDir: join(scratch, 'trial') }
  try {
    const summary = await writeBackup(platform, draft.path, passphrase)
    await restoreBackup(trial, draft, check).catch((error: unknown) => {
      if (!(error instanceof OperatorError)) throw error
      throw new OperatorError(`No backup was saved, since it would not restore.\n${error.message}`)
    })
    await rename(draft.path, path)
    await syncFolder(dirname(path))
    return summary
  } finally {
    await rm(scratch, { recursive: true, force: true })
  }
}
