import { countOf } from '@coop/domain'
import { verifyLedger } from '../features/verify/service'
import type { Platform } from '../platform/context'
import { checkPages } from '../platform/database/check-pages'
import { findLostFiles, heldFiles } from '../platform/files/check'
import { OperatorError } from '../platform/refusal'
import { readSettings } from '../platform/settings'
import { withPlatform } from './support/with-platform'

async function verifyFiles(platform: Platform): Promise<string> {
  const files = await heldFiles(platform.db.read)
  const lost = await findLostFiles(platform, files)
  if (lost.length === 0) return `Every stored file is whole: ${countOf(files.size, 'file')}.`
  const heading = 'These stored files cannot be read. Copy them back from a backup:'
  throw new OperatorError([heading, ...lost.map((file) => file.description)].join('\n'))
}

export async function verify(): Promise<void> {
  await withPlatform(readSettings(process.env), 'read', async (platform) => {
    await platform.db.scan(checkPages)
    console.log(await platform.db.scan(verifyLedger))
    console.log(await verifyFiles(platform))
  })
}
