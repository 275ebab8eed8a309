import { paymentEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import * as payments from './service'

export const paymentRoutes: Route[] = [
  route(endpoints.list, (context, { params, query }) =>
    payments.listPayments(context, params.id, query)
  ),
  route(endpoints.behind, (context, { query }) => payments.listBehind(context, query)),
  ...downloadRoutes(endpoints.behindLink, (context, { query }) =>
    payments.behindDownload(context, query)
  ),
]
