import { errorStatuses, limits, type ErrorReply } from '@coop/contracts'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import type { Platform } from '../platform/context'
import { isDamaged, isDiskFull, isUnreachable } from '../platform/database/failures'
import { DamagedFile } from '../platform/files/folder'
import { Refusal } from '../platform/refusal'

const USUAL_RETRY_SECONDS = 5

function invalidInput({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return new Refusal('not_found', 'No such item')
  const fields: Record<string, string> = {}
  for (const { instancePath, message = 'This is not valid' } of validation) {
    const whole = validationContext === 'querystring' ? 'query' : ''
    const field = instancePath.slice(1).replaceAll('/', '.') || whole
    if (field) fields[field] ??= message
  }
  const [first = 'The request needs a JSON object as its body'] = Object.values(fields)
  return new Refusal('malformed', first, { fields })
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error
  if (error.validation) return invalidInput(error)
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('too_large', `A request can be at most ${limits.jsonBodyBytes / 1000} kB`)
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode === 413 ? 'too_large' : 'malformed', error.message)
  }
  if (isDiskFull(error)) {
    return new Refusal('disk_full', "The server's disk is full, so nothing was saved")
  }
  if (isDamaged(error) || error instanceof DamagedFile) {
    return new Refusal(
      'server_error',
      "The server's data is damaged. Tell whoever runs the server."
    )
  }
  if (isUnreachable(error)) {
    return new Refusal('unavailable', 'The database is not answering. Try again in a moment.')
  }
  return new Refusal('server_error', 'Something went wrong on the server')
}

export function sendError(
  { clock, log }: Platform,
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, details } = toRefusal(error as FastifyError)
  const status = errorStatuses[code]
  // The route's pattern, not the address, which may hold a signed link.
  if (status >= 500) log.error({ err: error }, `${request.method} ${request.routeOptions.url}`)
  if (details.retryAt) {
    reply.header('retry-after', Math.ceil((Date.parse(details.retryAt) - clock.now()) / 1000))
  } else if (status === 429) reply.header('retry-after', USUAL_RETRY_SECONDS)
  const body: ErrorReply = { error: { code, message, ...details } }
  void reply.code(status).type('application/json').send(body)
}
