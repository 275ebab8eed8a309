import { codeOf, isDamaged, isDiskFull, isUnreachable } from '../../platform/database/failures'
import { OperatorError, Refusal } from '../../platform/refusal'

// A wrong role, password, database, schema or privilege, or a name that does not resolve.
const POSTGRES_SETUP_CODE = /^(28...|3D000|3F000|42501|ENOTFOUND|EHOSTUNREACH|ENETUNREACH)$/
const POSTGRES_SETUP_MESSAGE = /SASL|SSL/

function isPostgresTrouble(error: Error): boolean {
  return (
    isUnreachable(error) ||
    POSTGRES_SETUP_CODE.test(codeOf(error)) ||
    POSTGRES_SETUP_MESSAGE.test(error.message)
  )
}

/** What to print for a failed command. Only a fault of our own comes with its stack. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  if (error instanceof OperatorError || error instanceof Refusal) return error.message
  if (error.name === 'ExitPromptError') return 'Cancelled.'
  if (isDiskFull(error)) return 'The disk is full, so nothing was saved. Free some space first.'
  if ('path' in error) return `Could not use a file or folder. ${error.message}`
  if (/SSL connections|certificate/.test(error.message)) {
    return (
      `Could not reach the database over verified TLS (${error.message}). In DATABASE_URL, give ` +
      'its authority with sslrootcert=FILE, or add sslmode=disable if the network is private.'
    )
  }
  if (isPostgresTrouble(error)) {
    const cause = error.message || codeOf(error)
    return `Could not use the database (${cause}). Check DATABASE_URL, and that PostgreSQL is running.`
  }
  if ('syscall' in error || /^SQLITE_(IOERR|CANTOPEN|READONLY)/.test(codeOf(error))) {
    return `Could not read or write (${error.message}). Check the disk, and this user's rights.`
  }
  if (isDamaged(error)) {
    return 'The database is damaged. Keep it as it is, and restore a backup into an empty place.'
  }
  return error.stack ?? error.message
}
