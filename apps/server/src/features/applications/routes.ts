import { applicationEndpoints as endpoints, limits } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { openUpload } from '../../http/upload'
import * as service from './service'

export const applicationRoutes: Route[] = [
  route(endpoints.mine, (context, { query }) => service.listOwnApplications(context, query)),
  route(endpoints.review, (context, { query }) => service.listApplications(context, query)),
  route(endpoints.get, (context, { params }) => service.getApplication(context, params.id)),
  route(endpoints.create, (context, { body, idempotencyKey }) =>
    service.submitApplication(context, body, idempotencyKey)
  ),
  route(endpoints.update, (context, { params, body }) =>
    service.editApplication(context, params.id, body)
  ),
  route(endpoints.reply, (context, { params, body }) =>
    service.replyToOffice(context, params.id, body)
  ),
  route(endpoints.withdraw, (context, { params }) =>
    service.withdrawApplication(context, params.id)
  ),
  route(endpoints.attach, async (context, { params, request, idempotencyKey }) => {
    const { file } = await openUpload(request, limits.attachmentBytes)
    return service.addAttachment(context, params.id, file, idempotencyKey)
  }),
  route(endpoints.detach, (context, { params }) => service.removeAttachment(context, params)),
  ...downloadRoutes(endpoints.attachmentLink, (context, { params }) =>
    service.attachmentFile(context, params)
  ),
  route(endpoints.decide, (context, { params, body }) =>
    service.decideApplication(context, params.id, body)
  ),
  route(endpoints.editRemark, (context, { params, body }) =>
    service.editRemark(context, params.id, body)
  ),
  route(endpoints.remove, (context, { params }) => service.deleteApplication(context, params.id)),
]
