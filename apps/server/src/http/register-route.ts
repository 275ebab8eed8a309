import { errorReplySchema, idField, type Endpoint } from '@coop/contracts'
import { hasRole } from '@coop/domain'
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'
import { authenticate, resumeSession } from '../features/sessions/service'
import { contextOf, type Caller, type Platform } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { sessionOfLink } from '../platform/signed-links'
import { refuseOldApp } from './app-version'
import type { Route, RouteInput } from './route'
import { withinUploadLimits } from './upload-limits'

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint
  }
}

const idempotencyHeaders = z.looseObject({ 'idempotency-key': z.string().max(200).optional() })

function statusOf(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.reply ? 200 : 204)
}

/** A change refuses options that it does not know: a misspelt `dryRun` must not save. */
function queryOf({ method, query }: Endpoint): z.ZodType | undefined {
  if (method === 'GET') return query
  return query instanceof z.ZodObject ? query.strict() : (query ?? z.strictObject({}))
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const querystring = queryOf(endpoint)
  const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name)
  return {
    summary: endpoint.summary,
    description: `Least role: ${endpoint.access}.`,
    security: endpoint.access === 'public' || endpoint.signed ? [] : [{ bearer: [] }],
    ...(names.length > 0 && {
      params: z.object(Object.fromEntries(names.map((name) => [name, idField]))),
    }),
    ...(querystring && { querystring }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.idempotent && { headers: idempotencyHeaders }),
    ...(endpoint.upload && { consumes: ['multipart/form-data'] }),
    response: { [statusOf(endpoint)]: endpoint.reply ?? z.null(), default: errorReplySchema },
  }
}

async function admit(
  platform: Platform,
  request: FastifyRequest,
  { access, signed }: Endpoint
): Promise<void> {
  refuseOldApp(request)
  if (access === 'public') return
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  request.caller = signed
    ? await resumeSession(platform, sessionOfLink(platform, request.url))
    : await authenticate(platform, token)
  if (!hasRole(request.caller.member.role, access)) {
    throw new Refusal('forbidden', 'Your role does not allow this')
  }
}

export function registerRoute(app: FastifyInstance, platform: Platform, route: Route): void {
  const { endpoint } = route
  const status = statusOf(endpoint)
  app.route({
    method: endpoint.method,
    url: `/api${endpoint.path}`,
    schema: schemaOf(endpoint),
    config: { endpoint },
    // Before the body is read, so that a stranger cannot make the server take an upload.
    onRequest: (request) => admit(platform, request, endpoint),
    handler(request, reply) {
      const { caller, params, query, body, headers } = request
      reply.code(status).header('cache-control', 'no-store')
      const idempotencyKey = headers['idempotency-key']
      const input = { params, query, body, idempotencyKey, request, reply }
      const context = caller ? contextOf(platform, caller) : platform
      const handle = (): Promise<unknown> => route.handle(context, input as RouteInput<Endpoint>)
      if (!caller || !endpoint.upload) return handle()
      return withinUploadLimits(request, caller, endpoint, handle)
    },
  })
}
