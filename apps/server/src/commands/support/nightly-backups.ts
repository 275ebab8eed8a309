import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { access, constants, mkdir, readFile, rename, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import type { FastifyInstance } from 'fastify'
import { hasSocieties } from '../../features/societies/service'
import { NightlyFolder } from '../../platform/backup/nightly-folder'
import { HOUR_MS, MINUTE_MS } from '../../platform/clock'
import type { Platform } from '../../platform/context'
import { codeOf } from '../../platform/database/failures'
import { syncFolder } from '../../platform/files/folder'
import { serverPackageDir } from '../../platform/paths'
import { OperatorError } from '../../platform/refusal'
import { passphraseRules, secretIn } from './secrets'

interface Nightly {
  dir: string
  passphrase: string
  stopping: AbortSignal
}

const LOOK_EVERY_MS = 10 * MINUTE_MS
const RETRY_AFTER_MS = HOUR_MS

const remove = (path: string): Promise<void> => rm(path, { recursive: true, force: true })

/** Only one server can create the folder. One left by a failure holds off the next try a while. */
async function claim({ clock }: Platform, workplace: string): Promise<boolean> {
  const earlier = await stat(workplace).catch(() => null)
  if (earlier && Math.abs(clock.now() - earlier.mtimeMs) > RETRY_AFTER_MS) await remove(workplace)
  try {
    await mkdir(workplace, { mode: 0o700 })
    return true
  } catch (error) {
    if (codeOf(error) === 'EEXIST') return false
    throw error
  }
}

/** In a process of its own, so that no request waits for it. It gives the complaint, if any. */
async function runBackupCommand(file: string, nightly: Nightly): Promise<string | null> {
  const cli = join(serverPackageDir, 'dist', 'cli.mjs')
  const child = spawn(process.execPath, [cli, 'backup', file, '--passphrase-stdin'], {
    stdio: ['pipe', 'ignore', 'pipe'],
  })
  const stop = (): boolean => child.kill()
  if (nightly.stopping.aborted) stop()
  nightly.stopping.addEventListener('abort', stop)
  // A command that fails early never reads its input.
  child.stdin.on('error', () => undefined).end(`${nightly.passphrase}\n`)
  const [complaint] = await Promise.all([text(child.stderr), once(child, 'close')])
  nightly.stopping.removeEventListener('abort', stop)
  return child.exitCode === 0 ? null : complaint.trim() || 'It was stopped.'
}

/** Does nothing if tonight's backup is made, or is being made by any server. */
async function backUpIfDue(platform: Platform, nightly: Nightly): Promise<void> {
  const folder = new NightlyFolder(platform, nightly.dir)
  if ((await folder.hasTonight()) || !(await hasSocieties(platform.db.read))) return
  if (!(await claim(platform, folder.workplace))) return

  const file = join(folder.workplace, 'backup')
  const complaint = await runBackupCommand(file, nightly)
  if (nightly.stopping.aborted) return remove(folder.workplace)
  if (complaint) platform.log.error(`The nightly backup is not good. ${complaint}`)
  if (!existsSync(file)) return

  const kind = complaint ? 'incomplete' : 'coop'
  await rename(file, folder.tonight(kind))
  await syncFolder(nightly.dir)
  await remove(folder.workplace)
  await folder.removeOld(kind)
  platform.log.info(`Saved ${folder.tonight(kind)}`)
}

/** Wrong settings stop the start, while someone is there to read why. */
export async function backUpNightly(app: FastifyInstance, platform: Platform): Promise<void> {
  if (!platform.settings.nightlyBackup) return
  const { dir, passphraseFile } = platform.settings.nightlyBackup
  const passphrase = secretIn(await readFile(passphraseFile, 'utf8'), passphraseRules)
  await access(dir, constants.W_OK).catch(() => {
    throw new OperatorError(`COOP_BACKUP_DIR must be a folder that this user can write to: ${dir}`)
  })

  const stop = new AbortController()
  let running: Promise<void> | undefined
  const look = (): void =>
    platform.background.run('make the nightly backup', () => {
      const nightly = { dir, passphrase, stopping: stop.signal }
      return (running ??= backUpIfDue(platform, nightly).finally(() => (running = undefined)))
    })
  const timer = setInterval(look, LOOK_EVERY_MS).unref()
  app.addHook('onListen', async () => look())
  app.addHook('preClose', async () => {
    clearInterval(timer)
    stop.abort()
  })
}
