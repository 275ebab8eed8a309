import { schemeEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import * as schemes from './service'

export const schemeRoutes: Route[] = [
  route(endpoints.list, (context) => schemes.listSchemes(context)),
  route(endpoints.create, (context, { body, idempotencyKey }) =>
    schemes.addScheme(context, body, idempotencyKey)
  ),
  route(endpoints.update, (context, { params, body }) =>
    schemes.updateScheme(context, params.id, body)
  ),
  route(endpoints.remove, (context, { params }) => schemes.deleteScheme(context, params.id)),
]
