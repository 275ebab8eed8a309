import { APP_VERSION_HEADER, messages } from '@coop/contracts'
import type { FastifyRequest } from 'fastify'
import { Refusal } from '../platform/refusal'

/**
 * Raise this in any release whose replies an older app cannot read. One new value in an enum of a
 * reply is enough, since an app refuses a whole reply for it.
 */
const OLDEST_APP = '0.2.0'

/** A caller that states no version is served. */
export function refuseOldApp({ headers }: FastifyRequest): void {
  const version = headers[APP_VERSION_HEADER]?.toString()
  if (!version) return
  if (!/^\d+\.\d+\.\d+/.test(version)) {
    throw new Refusal('malformed', `Give ${APP_VERSION_HEADER} as three numbers, such as 1.2.3`)
  }
  if (version.localeCompare(OLDEST_APP, 'en', { numeric: true }) >= 0) return
  const why = "This version is too old for your society's server."
  throw new Refusal('update_required', `${messages.updateApp}. ${why}`)
}
