import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import type { BackupStatus } from '@coop/contracts'
import { todayIn } from '@coop/domain'
import { HOUR_MS, toInstant } from '../clock'
import type { Platform } from '../context'

// The folder is the only record of the nightly backups, so Admin never shows one that is gone.

/** An incomplete backup restores, but lacks a stored file that was missing or damaged. */
export type BackupKind = 'coop' | 'incomplete'

const NIGHT_STARTS_MS = 2 * HOUR_MS
const KEPT = 7
const OVERDUE_MS = 30 * HOUR_MS

export class NightlyFolder {
  /** In every name, so that a server with another key never deletes these backups. */
  readonly #owner: string
  readonly #night: string

  constructor(
    { keys, clock }: Platform,
    private readonly dir: string
  ) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
    this.#owner = keys.for('backup names').toString('hex', 0, 4)
    this.#night = todayIn(timeZone, clock.now() - NIGHT_STARTS_MS)
  }

  /** The folder that a backup is made in. Whichever server creates it makes the backup. */
  get workplace(): string {
    return join(this.dir, `coop-${this.#owner}.partial`)
  }

  tonight(kind: BackupKind): string {
    return join(this.dir, `${kind}-${this.#owner}-${this.#night}.backup`)
  }

  /** Their paths, newest first. */
  async list(kind: BackupKind): Promise<string[]> {
    const ours = new RegExp(`^${kind}-${this.#owner}-[\\d-]{10}\\.backup$`)
    const names = (await readdir(this.dir)).filter((name) => ours.test(name))
    return names
      .map((name) => join(this.dir, name))
      .sort()
      .reverse()
  }

  async hasTonight(): Promise<boolean> {
    const paths = [...(await this.list('coop')), ...(await this.list('incomplete'))]
    return paths.includes(this.tonight('coop')) || paths.includes(this.tonight('incomplete'))
  }

  /** Each kind is counted apart, so incomplete backups never push out the last good ones. */
  async removeOld(kind: BackupKind): Promise<void> {
    const earlier = (await this.list(kind)).filter((path) => path < this.tonight(kind))
    for (const path of earlier.slice(KEPT - 1)) await rm(path, { force: true })
  }
}

async function lastGoodAt(folder: NightlyFolder): Promise<number | null> {
  const [newest] = await folder.list('coop')
  return newest ? (await stat(newest)).mtimeMs : null
}

export async function backupStatus(platform: Platform): Promise<BackupStatus> {
  const { settings, clock } = platform
  if (!settings.nightlyBackup) return { state: 'off', lastGoodAt: null }
  // A folder that cannot be read holds no backup that anyone could use.
  const at = await lastGoodAt(new NightlyFolder(platform, settings.nightlyBackup.dir)).catch(
    () => null
  )
  if (at === null) return { state: 'none', lastGoodAt: null }
  return { state: clock.now() - at > OVERDUE_MS ? 'overdue' : 'good', lastGoodAt: toInstant(at) }
}
