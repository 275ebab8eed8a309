export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : ''
}

/** Other rows still point at the row that was to be deleted. */
export function isStillReferenced(error: unknown): boolean {
  return ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'].includes(codeOf(error))
}

/** A row that was to be added has a twin by now, or has lost a row that it points at. */
export function isConflict(error: unknown): boolean {
  return isStillReferenced(error) || ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(codeOf(error))
}

export function isDiskFull(error: unknown): boolean {
  return ['SQLITE_FULL', 'ENOSPC', 'EDQUOT', '53100'].includes(codeOf(error))
}

/** What was read from the database's disk is not what was written. */
export function isDamaged(error: unknown): boolean {
  return /^(SQLITE_CORRUPT|SQLITE_NOTADB|XX00[12])/.test(codeOf(error))
}

const UNREACHABLE_CODE = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EAI_AGAIN)$/
// The pg driver gives these no code.
const UNREACHABLE_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying/

export function isUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  return UNREACHABLE_CODE.test(codeOf(error)) || UNREACHABLE_MESSAGE.test(error.message)
}
