import { reportEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import * as reports from './service'

export const reportRoutes: Route[] = [
  route(endpoints.overview, reports.getOverview),
  ...downloadRoutes(endpoints.balancesLink, (context, { query }) =>
    Promise.resolve(reports.balancesReport(context, query.date))
  ),
  ...downloadRoutes(endpoints.correctionsLink, (context, { query }) =>
    Promise.resolve(reports.correctionsReport(context, query))
  ),
  ...downloadRoutes(endpoints.transactionsLink, (context, { query }) =>
    Promise.resolve(reports.transactionsReport(context, query))
  ),
]
