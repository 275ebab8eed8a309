import { importEndpoints as endpoints, importKinds, limits } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { readUpload } from '../../http/upload'
import { fileOf } from '../spreadsheets/service'
import { progressOf, withProgress } from './progress'
import * as imports from './service'

export const importRoutes: Route[] = [
  ...importKinds.map((kind) =>
    route(endpoints[kind], async (context, { query, request, reply }) => {
      const file = await fileOf(context, query, () => readUpload(request, limits.tableBytes))
      if (query.dryRun) reply.code(200)
      return withProgress(context.caller, (report) =>
        imports.importFile(context, { ...query, kind, file }, report)
      )
    })
  ),
  ...downloadRoutes(endpoints.templateLink, async (context, { query }) =>
    imports.templateOf(context, query.kind)
  ),
  route(endpoints.progress, async ({ caller }) => ({ progress: progressOf(caller) })),
  route(endpoints.list, (context, { query }) => imports.listImports(context, query)),
  route(endpoints.get, (context, { params }) => imports.getImport(context, params.id)),
  route(endpoints.undo, (context, { params }) => imports.undoImport(context, params.id)),
]
