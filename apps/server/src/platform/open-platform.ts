import { Background } from './background'
import { systemClock } from './clock'
import type { Platform } from './context'
import { openDatabase, type Access } from './database/open-database'
import { createLog } from './log'
import { createMailer } from './mail'
import type { Settings } from './settings'

export async function openPlatform(
  settings: Settings,
  access: Access = 'write'
): Promise<Platform> {
  const log = createLog(settings.logLevel)
  const { db, keys } = await openDatabase(settings, access)
  const mailer = createMailer(settings)
  return { settings, db, keys, clock: systemClock, log, mailer, background: new Background(log) }
}

export async function closePlatform({ background, db }: Platform): Promise<void> {
  await background.settled()
  await db.close()
}
