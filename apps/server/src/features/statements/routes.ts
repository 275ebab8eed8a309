import { statementEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import type { Route } from '../../http/route'
import { describeReceipt, describeStatement } from './service'

export const statementRoutes: Route[] = [
  ...downloadRoutes(endpoints.link, (context, { params, query }) =>
    describeStatement(context, params.id, query)
  ),
  ...downloadRoutes(endpoints.receiptLink, (context, { params }) =>
    describeReceipt(context, params.id)
  ),
]
