import { buildApp } from '../http/app'
import { setupToken } from '../features/setup/service'
import { closePlatform, openPlatform } from '../platform/open-platform'
import type { Settings } from '../platform/settings'

export async function serve(settings: Settings): Promise<void> {
  const platform = await openPlatform(settings)
  const app = await buildApp(platform)
  app.addHook('onClose', () => closePlatform(platform))
  const url = await app.listen({ host: settings.host, port: settings.port })
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close())

  console.log(`Coop Portal is running at ${url}`)
  const token = await setupToken(platform)
  if (token) console.log(`Set up your society at ${url}/setup?token=${token}`)
}
