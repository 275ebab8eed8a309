import { limits, newsEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { openUpload } from '../../http/upload'
import * as news from './service'

export const newsRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => news.listNews(context, query)),
  route(endpoints.get, (context, { params }) => news.getNews(context, params.id)),
  route(endpoints.create, (context, { body, idempotencyKey }) =>
    news.publishNews(context, body, idempotencyKey)
  ),
  route(endpoints.update, (context, { params, body }) => news.updateNews(context, params.id, body)),
  route(endpoints.remove, (context, { params }) => news.deleteNews(context, params.id)),
  route(endpoints.attach, async (context, { params, request }) => {
    const { file } = await openUpload(request, limits.attachmentBytes)
    return news.attachToNews(context, params.id, file)
  }),
  route(endpoints.detach, (context, { params }) => news.detachFromNews(context, params.id)),
  ...downloadRoutes(endpoints.attachmentLink, (context, { params }) =>
    news.newsAttachment(context, params.id)
  ),
]
