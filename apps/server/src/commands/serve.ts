import { sep } from 'node:path'
import { setupToken } from '../features/setup/service'
import { buildApp } from '../http/app'
import { requireEncryptedTransit } from '../http/transport'
import { readSettings, type Settings } from '../platform/settings'
import { listenUntilStopped } from './support/listening'
import { backUpNightly } from './support/nightly-backups'
import { withPlatform } from './support/with-platform'

function describeStorage({ dataDir, keyFile, databaseUrl, smtpUrl }: Settings): void {
  console.log(databaseUrl ? `Data: PostgreSQL, with files in ${dataDir}` : `Data: ${dataDir}`)
  console.log(`Key:  ${keyFile} (the data cannot be read without it)`)
  if (!smtpUrl) console.log('Mail: not set up, so the office hands out activation codes')
  if (keyFile.startsWith(dataDir + sep)) {
    console.warn('The key is inside the data folder, so a copy of that folder is not protected.')
  }
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env)
  requireEncryptedTransit(settings)
  await withPlatform(settings, 'write', async (platform) => {
    const token = await setupToken(platform)
    const app = await buildApp(platform)
    await backUpNightly(app, platform)
    await listenUntilStopped(app, settings, (url) => {
      describeStorage(settings)
      if (token) console.log(`\nSet up your society at ${url}/setup?token=${token}\n`)
    })
  })
}
