import { boardEndpoints as endpoints, limits } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { readUpload } from '../../http/upload'
import * as board from './service'

export const boardRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => board.listBoard(context, query)),
  route(endpoints.get, (context, { params }) => board.getDirector(context, params.id)),
  route(endpoints.create, (context, { body, idempotencyKey }) =>
    board.addDirector(context, body, idempotencyKey)
  ),
  route(endpoints.update, (context, { params, body }) =>
    board.updateDirector(context, params.id, body)
  ),
  route(endpoints.move, (context, { params, body }) =>
    board.moveDirector(context, params.id, body)
  ),
  route(endpoints.remove, (context, { params }) => board.deleteDirector(context, params.id)),
  route(endpoints.setPhoto, async (context, { params, request }) => {
    const { file } = await readUpload(request, limits.attachmentBytes)
    return board.setDirectorPhoto(context, params.id, file)
  }),
  route(endpoints.removePhoto, async (context, { params }) => {
    await board.updateDirector(context, params.id, { photo: null })
  }),
]
