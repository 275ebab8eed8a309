import { existsSync, mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { loadKeys, wrongKeyError, type Keys } from '../keys'
import { OperatorError } from '../refusal'
import type { Settings } from '../settings'
import type { Database, Db } from './database'
import { codeOf } from './failures'
import { migrate, pendingMigrations } from './migrate'
import { openPostgres } from './postgres'
import { openSqlite } from './sqlite'

/** With `read`, the database is opened as it is, beside a running server. */
export type Access = 'read' | 'write'

export function embeddedDatabaseFile(dataDir: string): string {
  return join(dataDir, 'coop-portal.db')
}

function connect({ databaseUrl, dataDir, keyFile }: Settings, access: Access): Database {
  if (databaseUrl) return openPostgres(databaseUrl)
  const path = embeddedDatabaseFile(dataDir)
  const exists = existsSync(path)
  if (!exists && access === 'read') throw new OperatorError(`There is no database in ${dataDir}.`)
  const encryptionKey = loadKeys(keyFile, exists).for('database').toString('hex')
  return openSqlite({ path, encryptionKey, writable: access === 'write' })
}

async function matchingKeys(db: Db, keyFile: string): Promise<Keys> {
  const stored = await db.selectFrom('serverKey').select('fingerprint').executeTakeFirst()
  const keys = loadKeys(keyFile, stored !== undefined)
  if (stored && stored.fingerprint !== keys.fingerprint) throw wrongKeyError(keyFile)
  return keys
}

async function prepareToRead({ read }: Database, keyFile: string): Promise<Keys> {
  if ((await pendingMigrations(read)).length > 0) {
    throw new OperatorError('This database is from an older version. Start the server once first.')
  }
  return matchingKeys(read, keyFile)
}

/** One lock covers it all, so that servers starting together agree on one schema and one key. */
function prepareToWrite(db: Database, keyFile: string): Promise<Keys> {
  return db.write('migrations', async (tx) => {
    await migrate(tx)
    const keys = await matchingKeys(tx, keyFile)
    await tx
      .insertInto('serverKey')
      .values({ fingerprint: keys.fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    return keys
  })
}

export async function openDatabase(
  settings: Settings,
  access: Access
): Promise<{ db: Database; keys: Keys }> {
  if (access === 'write') mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 })
  const db = connect(settings, access)
  try {
    const prepare = access === 'write' ? prepareToWrite : prepareToRead
    return { db, keys: await prepare(db, settings.keyFile) }
  } catch (error) {
    await db.close()
    throw codeOf(error) === 'SQLITE_NOTADB' ? wrongKeyError(settings.keyFile) : error
  }
}
