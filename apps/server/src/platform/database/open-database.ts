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
import { convert, needsConversion } from './sqlite-conversion'

/** With `read`, the database is opened as it is, beside a running server. */
export type Access = 'read' | 'write'

export function embeddedDatabaseFile(dataDir: string): string {
  return join(dataDir, 'coop-portal.db')
}

function olderVersionError(): OperatorError {
  return new OperatorError(
    'This database is from an older version. Run `coop-portal serve` once to upgrade it, ' +
      'or use the older version for this command.'
  )
}

async function connect(settings: Settings, access: Access): Promise<Database> {
  const { databaseUrl, dataDir, keyFile } = settings
  if (databaseUrl) return openPostgres(databaseUrl)
  const path = embeddedDatabaseFile(dataDir)
  const exists = existsSync(path)
  if (!exists && access === 'read') throw new OperatorError(`There is no database in ${dataDir}.`)
  const encryptionKey = loadKeys(keyFile, exists).for('database').toString('hex')
  const file = { path, encryptionKey, writable: access === 'write' }
  if (await needsConversion(path)) {
    if (!file.writable) throw olderVersionError()
    console.error('Upgrading the database. It is safe to stop this and start again.')
    await convert(file)
  }
  return openSqlite(file)
}

async function matchingKeys(db: Db, keyFile: string): Promise<Keys> {
  const stored = await db.selectFrom('serverKey').select('fingerprint').executeTakeFirst()
  const keys = loadKeys(keyFile, stored !== undefined)
  if (stored && stored.fingerprint !== keys.fingerprint) throw wrongKeyError(keyFile)
  return keys
}

async function prepareToRead({ read }: Database, keyFile: string): Promise<Keys> {
  if ((await pendingMigrations(read)).length > 0) throw olderVersionError()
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
  let db: Database | undefined
  try {
    db = await connect(settings, access)
    const prepare = access === 'write' ? prepareToWrite : prepareToRead
    return { db, keys: await prepare(db, settings.keyFile) }
  } catch (error) {
    await db?.close()
    if (codeOf(error) !== 'SQLITE_NOTADB') throw error
    // The first page fails its check in both cases.
    const { message } = wrongKeyError(settings.keyFile)
    throw new OperatorError(`${message} If it is the right key, the database is damaged.`)
  }
}
