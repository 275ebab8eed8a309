import { ApiError } from '@coop/client'
import { afterAll } from 'vitest'
import { startMailServer } from './mail-server'
import { startServer } from './server'

/** One server for a test file: `const server = await useServer()`. */
export async function useServer(env?: Record<string, string>) {
  const server = await startServer(env)
  afterAll(server.stop)
  return server
}

/** The same, sending its mail to a real SMTP server. */
export async function useMailingServer(env?: Record<string, string>) {
  const smtp = await startMailServer()
  afterAll(smtp.stop)
  const server = await useServer({ ...env, SMTP_URL: smtp.url })
  async function mailsTo(address: string) {
    await server.platform.background.settled()
    return smtp.mailsTo(address)
  }
  return { ...server, mailsTo }
}

/** The error of a call that must be refused. */
export async function refusalOf(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.catch((error: unknown) => error)
  if (outcome instanceof ApiError) return outcome
  throw new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`)
}
