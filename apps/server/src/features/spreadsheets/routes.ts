import { limits, spreadsheetEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { openUpload } from '../../http/upload'
import * as spreadsheets from './service'

export const spreadsheetRoutes: Route[] = [
  route(endpoints.hold, async (context, { request }) =>
    spreadsheets.hold(context, (await openUpload(request, limits.tableBytes)).file)
  ),
  route(endpoints.columns, (context, { params, query }) =>
    spreadsheets.matchColumns(context, params.id, query)
  ),
]
