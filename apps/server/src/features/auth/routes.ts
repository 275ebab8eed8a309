import { authEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { throttleAddress } from '../attempts/service'
import { signOut } from '../sessions/service'
import { changePassword, register, requestResetCode, resetPassword, signIn } from './service'

export const authRoutes: Route[] = [
  route(endpoints.register, (platform, { body, request, idempotencyKey }) =>
    throttleAddress(platform, request.ip, () => register(platform, body, idempotencyKey))
  ),
  route(endpoints.login, (platform, { body, request }) =>
    throttleAddress(platform, request.ip, () => signIn(platform, body))
  ),
  route(endpoints.options, async ({ mailer }) => ({ sendsMail: mailer !== null })),
  route(endpoints.forgot, async (platform, { body }) => requestResetCode(platform, body)),
  route(endpoints.reset, (platform, { body, request, idempotencyKey }) =>
    throttleAddress(platform, request.ip, () => resetPassword(platform, body, idempotencyKey))
  ),
  route(endpoints.changePassword, (context, { body, request, idempotencyKey }) =>
    throttleAddress(context, request.ip, () => changePassword(context, body, idempotencyKey))
  ),
  route(endpoints.logout, signOut),
  route(endpoints.me, async ({ caller }) => ({ member: caller.member, society: caller.society })),
]
