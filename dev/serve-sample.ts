import { readdir, rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import cors from '@fastify/cors'
import envPaths from 'env-paths'
import { explain } from '../apps/server/src/commands/support/explain'
import { listenUntilStopped } from '../apps/server/src/commands/support/listening'
import { withPlatform } from '../apps/server/src/commands/support/with-platform'
import { buildApp } from '../apps/server/src/http/app'
import { lockOutOtherWriters } from '../apps/server/src/platform/database/writer-lock'
import { readSettings, type Settings } from '../apps/server/src/platform/settings'
import { startInbox } from './inbox'
import { isDemoComplete, seedDemo, type DemoSignIns } from './sample/seed'

type OnReady = (url: string) => void

const DEMO_PORT = '3100'
const INBOX_PORT = '3101'
const roleLabels = { member: 'Member', board: 'Board member', admin: 'Administrator' }

/** Nothing that points at a real society's data or mail server gets through. */
function demoSettings(environment: NodeJS.ProcessEnv, home: string, smtpUrl: string): Settings {
  return readSettings({
    ...environment,
    PORT: environment.PORT || DEMO_PORT,
    // Names that no real society's folder has, since an unfinished demo is deleted.
    COOP_DATA_DIR: join(home, 'sample-data'),
    COOP_KEY_FILE: join(home, 'sample.key'),
    DATABASE_URL: undefined,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'office@example.org',
    COOP_BACKUP_DIR: undefined,
    COOP_BACKUP_PASSPHRASE_FILE: undefined,
  })
}

async function startAfresh({ dataDir }: Settings): Promise<void> {
  const leftovers = await readdir(dataDir).catch(() => [])
  // Another demo may be making it at this moment.
  if (leftovers.length > 0) lockOutOtherWriters(dataDir).close()
  await rm(dataDir, { recursive: true, force: true })
  console.log('Making the sample society…')
}

function printSignIns({ societyCode, password, people, pending }: DemoSignIns): void {
  console.log(`\nSign in with the society code ${societyCode} and the password ${password}`)
  for (const { role, username } of people) {
    console.log(`  ${roleLabels[role].padEnd(15)}username ${username}`)
  }
  if (pending) {
    const { membershipNo, activationCode } = pending
    console.log(`Or register: membership number ${membershipNo}, activation code ${activationCode}`)
  }
}

async function serve(environment: NodeJS.ProcessEnv, onReady?: OnReady): Promise<void> {
  const home = resolve(
    environment.COOP_DEMO_DIR || envPaths('coop-portal-demo', { suffix: '' }).data
  )
  const inboxPort = Number(environment.INBOX_PORT || INBOX_PORT)
  const inbox = await startInbox(inboxPort, join(home, 'sample-mail'))
  const settings = demoSettings(environment, home, inbox.smtpUrl)
  if (!isDemoComplete(settings.dataDir)) await startAfresh(settings)
  await withPlatform(settings, 'write', async (platform) => {
    const signIns = await seedDemo(platform)
    const app = await buildApp(platform)
    // Expo's dev server shows the web app from another origin.
    await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] })
    await listenUntilStopped(app, settings, (url) => {
      printSignIns(signIns)
      console.log(`Mail, such as a password reset code, arrives at ${inbox.pageUrl}`)
      console.log(`\nTo start afresh, stop this command and delete ${settings.dataDir}`)
      onReady?.(url)
    })
  })
}

/** Runs the real server on a sample society, with an inbox for its mail, until it is stopped. */
export async function serveSample(
  environment: NodeJS.ProcessEnv,
  onReady?: OnReady
): Promise<void> {
  await serve(environment, onReady).catch((error: unknown) => {
    console.error(explain(error))
    process.exitCode = 1
  })
  // Asked to stop, the inbox would wait for every connection that a browser holds open.
  process.exit()
}
