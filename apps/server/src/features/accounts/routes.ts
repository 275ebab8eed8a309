import { accountEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { recordLoan } from '../applications/service'
import { refuseLockedMove } from '../ledger/service'
import { followPrincipal } from '../loans/service'
import * as accounts from './service'

export const accountRoutes: Route[] = [
  route(endpoints.mine, (context, { query }) => accounts.listOwnAccounts(context, query)),
  route(endpoints.get, (context, { params }) => accounts.getAccount(context, params.id)),
  route(endpoints.search, (context, { query }) => accounts.searchAccounts(context, query)),
  route(endpoints.create, (context, { body, idempotencyKey }) =>
    accounts.openAccount(context, body, idempotencyKey, async (tx, _, account) => {
      if (body.applicationId) await recordLoan(tx, context.caller, body.applicationId, account)
      await followPrincipal(tx, context, account)
    })
  ),
  route(endpoints.update, (context, { params, body }) =>
    accounts.updateAccount(context, params.id, body, async (...edit) => {
      await refuseLockedMove(...edit)
      await followPrincipal(...edit)
    })
  ),
  route(endpoints.remove, (context, { params }) => accounts.deleteAccount(context, params.id)),
]
