import { interestEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import * as interest from './service'

export const interestRoutes: Route[] = [
  route(endpoints.run, (context, { body, query, reply }) => {
    if (query.dryRun) reply.code(200)
    return interest.postRun(context, body, query)
  }),
  route(endpoints.recalculate, (context, { params, body, query }) =>
    interest.recalculateRun(context, params.id, body, query)
  ),
  route(endpoints.undo, (context, { params, query }) =>
    interest.undoRun(context, params.id, query)
  ),
  route(endpoints.list, (context, { query }) => interest.listRuns(context, query)),
  route(endpoints.get, (context, { params }) => interest.getRun(context, params.id)),
  route(endpoints.entries, (context, { params, query }) =>
    interest.listRunEntries(context, params.id, query)
  ),
  route(endpoints.paidElsewhere, async (context, { params }) => ({
    items: await interest.listPaidElsewhere(context, params.id),
  })),
  route(endpoints.working, async (context, { params }) => ({
    working: await interest.getWorking(context, params.id),
  })),
]
