import { healthEndpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { isSpaceLow } from '../../platform/files/disk-space'
import { backupStatus } from '../../platform/backup/nightly-folder'
import { hasSocieties } from '../societies/service'

export const healthRoutes: Route[] = [
  route(healthEndpoints.check, async (platform) => {
    // Any read shows that the database answers.
    await hasSocieties(platform.db.read)
    return { status: 'ready' as const, lowSpace: await isSpaceLow(platform.settings) }
  }),
  route(healthEndpoints.serverStatus, async (context) => ({
    backup: await backupStatus(context),
    lowSpace: await isSpaceLow(context.settings),
  })),
]
