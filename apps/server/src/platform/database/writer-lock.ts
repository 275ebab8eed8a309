import { join } from 'node:path'
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { OperatorError } from '../refusal'
import { codeOf } from './failures'

/** The system drops this lock when its process dies, so a crash leaves nothing to clean up. */
export function lockOutOtherWriters(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(join(dataDir, 'writer.lock'), { timeout: 0 })
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive')
  } catch (error) {
    lock.close()
    if (codeOf(error) !== 'SQLITE_BUSY') throw error
    throw new OperatorError(`A server is already using ${dataDir}. Stop it first.`)
  }
}
