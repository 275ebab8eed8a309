import { z } from 'zod'
import {
  documentChangesSchema,
  documentEndpoints as endpoints,
  limits,
  newDocumentSchema,
  type DocumentChanges,
  type NewDocument,
} from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { readFields, openUpload } from '../../http/upload'
import * as service from './service'

/** A form's fields are text, so `seen` comes as JSON. */
const replacementSchema = documentChangesSchema.extend({
  seen: z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text)
      } catch {
        return context.addIssue('Give seen as a JSON object')
      }
    })
    .pipe(documentChangesSchema.shape.seen)
    .optional(),
})

export const documentRoutes: Route[] = [
  route(endpoints.list, (context, { query }) => service.listDocuments(context, query)),
  route(endpoints.get, (context, { params }) => service.getDocument(context, params.id)),
  ...downloadRoutes(endpoints.link, (context, { params }) =>
    service.describeDocument(context, params.id)
  ),
  route(endpoints.search, (context, { query }) => service.searchDocuments(context, query)),
  route(endpoints.upload, async (context, { request, idempotencyKey }) => {
    const upload = await openUpload(request, limits.documentBytes)
    const details = (): NewDocument => readFields(upload, newDocumentSchema)
    return service.addDocument(context, details, upload.file, idempotencyKey)
  }),
  route(endpoints.update, (context, { params, body }) =>
    service.updateDocument(context, params.id, body)
  ),
  route(endpoints.replaceFile, async (context, { params, request }) => {
    const upload = await openUpload(request, limits.documentBytes)
    const changes = (): DocumentChanges => readFields(upload, replacementSchema)
    return service.replaceDocumentFile(context, params.id, changes, upload.file)
  }),
  route(endpoints.remove, (context, { params }) => service.deleteDocument(context, params.id)),
]
