import { limits, recoveryEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { readUpload } from '../../http/upload'
import { fileOf } from '../spreadsheets/service'
import * as recovery from './service'

export const recoveryRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => recovery.listSheets(context, query)),
  route(endpoints.get, (context, { params }) => recovery.getSheet(context, params.id)),
  route(endpoints.rows, (context, { params, query }) =>
    recovery.listRows(context, params.id, query)
  ),
  route(endpoints.officeList, (context, { query }) => recovery.listOfficeSheets(context, query)),
  route(endpoints.officeGet, (context, { params }) => recovery.getOfficeSheet(context, params.id)),
  route(endpoints.upload, async (context, { query, request, reply }) => {
    const file = await fileOf(context, query, () => readUpload(request, limits.tableBytes))
    if (query.dryRun) reply.code(200)
    return recovery.uploadSheet(context, await recovery.readSheetFile(context, file, query), query)
  }),
  route(endpoints.prepare, (context, { body }) => recovery.prepareSheet(context, body.month)),
  route(endpoints.allRecovered, (context, { params, query }) =>
    recovery.markAllRecovered(context, params.id, query)
  ),
  route(endpoints.undoAllRecovered, (context, { params, query }) =>
    recovery.undoAllRecovered(context, params.id, query)
  ),
  route(endpoints.addRow, (context, { params, query, body, reply }) => {
    if (query.dryRun) reply.code(200)
    return recovery.addRow(context, params.id, body, query)
  }),
  route(endpoints.editRow, (context, { params, query, body }) =>
    recovery.editRow(context, params, body, query)
  ),
  route(endpoints.removeRow, (context, { params, query }) =>
    recovery.removeRow(context, params, query)
  ),
  route(endpoints.undo, (context, { params, query }) =>
    recovery.undoPosting(context, params.id, query)
  ),
  route(endpoints.post, (context, { params, query, body }) =>
    recovery.postSheet(context, params.id, body, query)
  ),
  route(endpoints.redate, (context, { params, query, body }) =>
    recovery.redateSheet(context, params.id, body, query)
  ),
  route(endpoints.previewRemoval, (context, { params }) =>
    recovery.deleteSheet(context, params.id, { dryRun: true })
  ),
  route(endpoints.remove, async (context, { params, query }) => {
    await recovery.deleteSheet(context, params.id, query)
  }),
  ...downloadRoutes(endpoints.payrollLink, (context, { params }) =>
    recovery.payrollListOf(context, params.id)
  ),
  ...downloadRoutes(endpoints.nextSheetLink, (context, { params }) =>
    recovery.nextSheetOf(context, params.id)
  ),
]
