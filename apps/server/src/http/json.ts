import type { FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'

export function speakJson(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler)
  // Replies are typed by their contracts, and the tests check every one against them.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply))

  // Many clients label every request as JSON, those without a body too.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done))
  )
}
