import { batchEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { listBatches } from './service'

export const batchRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => listBatches(context, query)),
]
