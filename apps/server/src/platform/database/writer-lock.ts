import { join } from 'node:path'
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { OperatorError } from '../refusal'
import { codeOf, isDamaged } from './failures'

/** No secret: the lock file holds nothing. */
const LOCK_KEY = `raw:${'00'.repeat(32)}`

/** The system drops this lock when its process dies, so a crash leaves nothing to clean up. */
export function lockOutOtherWriters(dataDir: string): Sqlite.Database {
  const path = join(dataDir, 'writer.lock')
  const lock = new Sqlite(path, { timeout: 0 })
  try {
    return lock.exec(`
      pragma key = '${LOCK_KEY}';
      pragma journal_mode = memory;
      pragma locking_mode = exclusive;
      begin exclusive`)
  } catch (error) {
    lock.close()
    if (isDamaged(error)) throw new OperatorError(`${path} is damaged. Delete it; it has no data.`)
    if (codeOf(error) !== 'SQLITE_BUSY') throw error
    throw new OperatorError(`A server is already using ${dataDir}. Stop it first.`)
  }
}

/**
 * The same, and it saves the lock file in a form that version 0.1.0 cannot open. That version
 * would spoil this database if it were started on it after a crash.
 */
export function claimFolder(dataDir: string): Sqlite.Database {
  return lockOutOtherWriters(dataDir).exec('commit')
}
