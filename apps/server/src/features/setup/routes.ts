import { societyEndpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { throttleAddress } from '../attempts/service'
import { setUp } from './service'

export const setupRoutes: Route[] = [
  route(societyEndpoints.setUp, (platform, { body, request }) =>
    throttleAddress(platform, request.ip, () => setUp(platform, body))
  ),
]
