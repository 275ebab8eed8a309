import { limits } from '@coop/contracts'
import { MINUTE_MS, toInstant } from './clock'
import type { Context, Platform } from './context'
import { sameSecret } from './keys'
import { Refusal } from './refusal'

const PURPOSE = 'signed link'
const SIGNED_TAIL = /^(.+[?&]session=([\w-]+)&expires=(\d+))&signature=([\w-]+)$/

/** The signature covers the whole address, the caller's session and the time that it ends. */
export function signLink(
  { caller, clock, keys }: Context,
  path: string,
  query: URLSearchParams
): { url: string; expiresAt: string } {
  const expires = clock.now() + limits.linkMinutes * MINUTE_MS
  const parameters = new URLSearchParams(query)
  parameters.append('session', caller.sessionId)
  parameters.append('expires', String(expires))
  const address = `${path}?${parameters.toString()}`
  const url = `${address}&signature=${keys.sign(PURPOSE, address)}`
  return { url, expiresAt: toInstant(expires) }
}

/** The id of the session that a link was given to. It refuses one that is altered or too old. */
export function sessionOfLink({ clock, keys }: Platform, url: string): string {
  const [, address = '', sessionId = '', expires, signature = ''] = SIGNED_TAIL.exec(url) ?? []
  if (!sameSecret(signature, keys.sign(PURPOSE, address))) {
    throw new Refusal('forbidden', 'This link is not valid. Download the file from the app again.')
  }
  if (clock.now() >= Number(expires)) {
    throw new Refusal('link_expired', 'This link has expired. Download the file again.')
  }
  return sessionId
}
