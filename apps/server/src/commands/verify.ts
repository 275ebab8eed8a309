import { auditLedger } from '../features/audit/service'
import { readSettings } from '../platform/settings'
import { withPlatform } from './support/with-platform'

export async function verify(): Promise<void> {
  const verdict = await withPlatform(readSettings(process.env), 'read', ({ db }) =>
    db.scan(auditLedger)
  )
  console.log(verdict)
}
