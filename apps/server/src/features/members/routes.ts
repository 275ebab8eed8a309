import { memberEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { createMember, suggestNumber } from './joining'
import * as members from './service'

export const memberRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => members.listMembers(context, query)),
  route(endpoints.get, (context, { params }) => members.getMember(context, params.id)),
  route(endpoints.nextNumber, suggestNumber),
  route(endpoints.create, (context, { body, idempotencyKey }) =>
    createMember(context, body, idempotencyKey)
  ),
  route(endpoints.update, (context, { params, body }) =>
    members.updateMember(context, params.id, body)
  ),
  route(endpoints.remove, (context, { params }) => members.deleteMember(context, params.id)),
  route(endpoints.resetSignIn, (context, { params }) => members.resetSignIn(context, params.id)),
  route(endpoints.reissueCode, (context, { params }) => members.reissueCode(context, params.id)),
]
