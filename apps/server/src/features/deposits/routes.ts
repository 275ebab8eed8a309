import { depositEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import * as deposits from './service'

export const depositRoutes: Route[] = [
  route(endpoints.maturing, (context, { query }) => deposits.listMaturing(context, query)),
  route(endpoints.payoutPreview, (context, { params, query }) =>
    deposits.previewPayout(context, params.id, query.date)
  ),
  route(endpoints.payOut, (context, { params, body, idempotencyKey }) =>
    deposits.payOut(context, params.id, body, idempotencyKey)
  ),
  route(endpoints.renew, (context, { params, body, idempotencyKey }) =>
    deposits.renew(context, params.id, body, idempotencyKey)
  ),
]
