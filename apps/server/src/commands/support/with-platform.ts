import type { Platform } from '../../platform/context'
import type { Access } from '../../platform/database/open-database'
import { closePlatform, openPlatform } from '../../platform/open-platform'
import type { Settings } from '../../platform/settings'

export async function withPlatform<Result>(
  settings: Settings,
  access: Access,
  work: (platform: Platform) => Promise<Result>
): Promise<Result> {
  const platform = await openPlatform(settings, access)
  try {
    return await work(platform)
  } finally {
    await closePlatform(platform)
  }
}
