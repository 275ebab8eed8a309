import { existsSync } from 'node:fs'
import { resolve } from 'node:path'
import { verifyLedger } from '../features/verify/service'
import { restoreBackup } from '../platform/backup/restore-backup'
import { OperatorError } from '../platform/refusal'
import { readSettings } from '../platform/settings'
import { readSecret } from './support/secrets'

export async function restore(file: string, options: { passphraseStdin?: boolean }): Promise<void> {
  const settings = readSettings(process.env)
  const path = resolve(file)
  if (!existsSync(path)) throw new OperatorError(`There is no file ${path}.`)
  const passphrase = await readSecret({ name: 'passphrase', fromStdin: options.passphraseStdin })

  const { madeAt, verdict } = await restoreBackup(settings, { path, passphrase }, verifyLedger)
  console.log(`Restored the backup of ${madeAt}. ${verdict}`)
  console.log(`The key is in ${settings.keyFile}. Start the server with the same settings.`)
}
