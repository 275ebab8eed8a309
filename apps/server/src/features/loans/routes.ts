import { loanEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import * as loans from './service'

export const loanRoutes: Route[] = [
  route(endpoints.schedule, (context, { params }) => loans.getSchedule(context, params.id)),
  route(endpoints.preview, (context, { query }) => loans.previewSchedule(context, query)),
]
