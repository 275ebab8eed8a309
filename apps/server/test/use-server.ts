import { ApiError } from '@coop/client'
import { afterAll } from 'vitest'
import { startServer } from './server'

/** One server for a test file: `const server = await useServer()`. */
export async function useServer(env?: Record<string, string>) {
  const server = await startServer(env)
  afterAll(server.stop)
  return server
}

/** The error of a call that must be refused. */
export async function refusalOf(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.catch((error: unknown) => error)
  if (outcome instanceof ApiError) return outcome
  throw new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`)
}
