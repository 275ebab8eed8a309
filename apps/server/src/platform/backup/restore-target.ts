import { existsSync, mkdirSync } from 'node:fs'
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Database } from '../database/database'
import { embeddedDatabaseFile } from '../database/open-database'
import { openPostgres } from '../database/postgres'
import { openSqlite } from '../database/sqlite'
import { filesDir, syncFolder } from '../files/folder'
import { loadKeys, writeKeyFile, type Keys } from '../keys'
import { OperatorError } from '../refusal'
import type { Settings } from '../settings'

/** The place that a backup is restored into. It keeps track of what it adds, to take it back. */
export class RestoreTarget {
  readonly db: Database
  readonly #added: string[] = []
  readonly #staging: string

  constructor(
    private readonly settings: Settings,
    private readonly keys: Keys
  ) {
    const { dataDir, databaseUrl } = settings
    this.#staging = join(dataDir, 'restoring')
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    const path = embeddedDatabaseFile(dataDir)
    const isNew = !databaseUrl && !existsSync(path)
    if (isNew) this.#added.push(path, `${path}-journal`)
    const encryptionKey = keys.for('database').toString('hex')
    this.db = databaseUrl
      ? openPostgres(databaseUrl)
      : openSqlite({ path, encryptionKey, writable: true, journal: isNew ? 'delete' : 'wal' })
  }

  refuseAnotherKey(): void {
    const { keyFile } = this.settings
    if (existsSync(keyFile) && loadKeys(keyFile, true).fingerprint !== this.keys.fingerprint) {
      throw new OperatorError(
        `${keyFile} holds another key, and a key is never overwritten. Point COOP_KEY_FILE ` +
          'at a new path, and COOP_DATA_DIR or DATABASE_URL at somewhere empty.'
      )
    }
  }

  async startStaging(): Promise<void> {
    await rm(this.#staging, { recursive: true, force: true })
    await mkdir(this.#staging, { mode: 0o700 })
    this.#added.push(this.#staging)
  }

  stageFile(key: string, bytes: Buffer): Promise<void> {
    return writeFile(join(this.#staging, key), bytes, { mode: 0o600, flush: true })
  }

  /** A stored file never changes, so one that is already there under its name is left alone. */
  async placeFilesAndKey(): Promise<void> {
    const { dataDir, keyFile } = this.settings
    await mkdir(filesDir(dataDir), { recursive: true, mode: 0o700 })
    for (const name of await readdir(this.#staging)) {
      const path = join(filesDir(dataDir), name)
      if (existsSync(path)) continue
      await rename(join(this.#staging, name), path)
      this.#added.push(path)
    }
    await rm(this.#staging, { recursive: true })
    for (const folder of [filesDir(dataDir), dataDir]) await syncFolder(folder)
    if (!existsSync(keyFile)) writeKeyFile(keyFile, this.keys.secret)
  }

  async takeBack(): Promise<void> {
    for (const path of this.#added) await rm(path, { recursive: true, force: true })
  }
}
