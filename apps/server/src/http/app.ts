import multipart from '@fastify/multipart'
import { limits } from '@coop/contracts'
import { fastify, type FastifyError, type FastifyInstance } from 'fastify'
import * as routesByFeature from '../features/routes'
import type { Platform } from '../platform/context'
import { webAppDir } from '../platform/paths'
import { compressReplies } from './compression'
import { sendError } from './errors'
import { speakJson } from './json'
import { describeApi } from './openapi'
import { registerRoute } from './register-route'
import { sweepRegularly } from './sweeping'
import { insistOnHttps, transportOptions } from './transport'
import { serveWebApp } from './web-app'

export async function buildApp(platform: Platform): Promise<FastifyInstance> {
  const app = fastify({
    ...transportOptions(platform.settings),
    bodyLimit: limits.jsonBodyBytes,
    frameworkErrors: (error, request, reply) => sendError(platform, error, request, reply),
  })
  app.decorateRequest('caller', null)
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    sendError(platform, error, request, reply)
  )
  insistOnHttps(app, platform.settings)
  speakJson(app)
  await compressReplies(app)
  await app.register(multipart)
  sweepRegularly(app, platform)
  await describeApi(app)
  for (const route of Object.values(routesByFeature).flat()) registerRoute(app, platform, route)
  await app.register((web) => serveWebApp(web, webAppDir))
  return app
}
