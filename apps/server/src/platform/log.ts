import { pino, type Logger } from 'pino'

export type Log = Logger

/** Drivers hang a failed statement's values on their errors, so only these fields are kept. */
function describeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack }
}

export function createLog(level: string): Log {
  return pino({ level, base: null, serializers: { err: describeError } }, process.stderr)
}
