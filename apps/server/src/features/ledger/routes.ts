import { ledgerEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import * as ledger from './service'

export const ledgerRoutes: Route[] = [
  route(endpoints.outlook, (context, { params, query }) =>
    ledger.getOutlook(context, params.id, query)
  ),
  route(endpoints.correction, (context, { params }) => ledger.getCorrection(context, params.id)),
  route(endpoints.post, (context, { params, query, body, idempotencyKey }) =>
    ledger.postTransaction(context, params.id, body, { ...query, key: idempotencyKey })
  ),
  route(endpoints.edit, (context, { params, body }) =>
    ledger.editTransaction(context, params.id, body)
  ),
  route(endpoints.remove, (context, { params, query }) =>
    ledger.deleteTransaction(context, params.id, query)
  ),
  route(endpoints.transfer, (context, { body, idempotencyKey }) =>
    ledger.postTransfer(context, body, idempotencyKey)
  ),
  route(endpoints.reverse, (context, { params, body, idempotencyKey }) =>
    ledger.postReversal(context, params.id, body, idempotencyKey)
  ),
  route(endpoints.lock, (context, { body }) => ledger.setLock(context, body)),
  route(endpoints.accountCorrections, (context, { params, query }) =>
    ledger.listAccountCorrections(context, params.id, query)
  ),
  route(endpoints.societyCorrections, ({ db, caller }, { query }) =>
    db.scan((scan) => ledger.searchCorrections(scan, caller, query))
  ),
]
