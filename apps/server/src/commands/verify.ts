import { verifyLedger } from '../features/verify/service'
import { readSettings } from '../platform/settings'
import { withPlatform } from './support/with-platform'

export async function verify(): Promise<void> {
  const verdict = await withPlatform(readSettings(process.env), 'read', ({ db }) =>
    db.scan(verifyLedger)
  )
  console.log(verdict)
}
