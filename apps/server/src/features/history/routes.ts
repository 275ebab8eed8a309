import { historyEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import * as history from './service'

export const historyRoutes: Route[] = [
  route(endpoints.transactions, (context, { params, query }) =>
    history.listTransactions(context, params.id, query)
  ),
  route(endpoints.summary, (context, { params, query }) =>
    history.getSummary(context, params.id, query)
  ),
  route(endpoints.recent, (context, { params }) => history.getRecentHistory(context, params.id)),
  route(endpoints.transaction, (context, { params }) => history.getTransaction(context, params.id)),
]
