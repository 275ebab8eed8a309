import { activityEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { listActivity, markSeen } from './service'

export const activityRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => listActivity(context, query)),
  route(endpoints.markSeen, (context, { query }) => markSeen(context, query.revision)),
]
