import { statementEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { describeReceipt, describeStatement } from './service'
import { describeYearStatement, describeYearStatements, yearProgress } from './year'

export const statementRoutes: Route[] = [
  ...downloadRoutes(endpoints.link, (context, { params, query }) =>
    describeStatement(context, params.id, query)
  ),
  ...downloadRoutes(endpoints.receiptLink, (context, { params }) =>
    describeReceipt(context, params.id)
  ),
  ...downloadRoutes(endpoints.yearLink, (context, { query }) =>
    describeYearStatement(context, query)
  ),
  ...downloadRoutes(endpoints.everyYearLink, (context, { query }) =>
    Promise.resolve(describeYearStatements(context, query))
  ),
  route(endpoints.everyYearProgress, (context) => Promise.resolve(yearProgress(context))),
]
