import { auditEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import * as audit from './service'

export const auditRoutes: Route[] = [
  route(endpoints.schemes, (context, { query }) => audit.getSchemesReport(context, query)),
  route(endpoints.members, (context, { query }) => audit.getMembersReport(context, query)),
  route(endpoints.dayBook, (context, { query }) => audit.getDayBook(context, query)),
  route(endpoints.dayEntries, (context, { query }) => audit.listDayEntries(context, query)),
  ...(['schemes', 'members', 'dayBook'] as const).flatMap((name) =>
    downloadRoutes(endpoints[`${name}Link`], (context, { query }) =>
      audit.describeAuditFile(context, name, query)
    )
  ),
]
