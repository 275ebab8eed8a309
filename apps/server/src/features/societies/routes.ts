import { societyEndpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { updateSociety } from './service'

export const societyRoutes: Route[] = [
  route(societyEndpoints.update, (context, { body }) => updateSociety(context, body)),
]
