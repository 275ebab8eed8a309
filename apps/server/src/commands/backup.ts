import { existsSync } from 'node:fs'
import { dirname, resolve } from 'node:path'
import { countOf } from '@coop/domain'
import { verifyLedger } from '../features/verify/service'
import { writeCheckedBackup } from '../platform/backup/checked-backup'
import { OperatorError } from '../platform/refusal'
import { readSettings } from '../platform/settings'
import { passphraseRules, readSecret } from './support/secrets'
import { withPlatform } from './support/with-platform'

export async function backup(file: string, options: { passphraseStdin?: boolean }): Promise<void> {
  const path = resolve(file)
  if (existsSync(path)) throw new OperatorError(`${path} exists. Give the backup a new name.`)
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`)

  const { rows, files, lost } = await withPlatform(
    readSettings(process.env),
    'read',
    async (platform) => {
      const fromStdin = options.passphraseStdin
      const passphrase = await readSecret({ name: 'passphrase', fromStdin, rules: passphraseRules })
      return writeCheckedBackup(platform, { path, passphrase }, verifyLedger)
    }
  )
  console.log(`Saved ${countOf(rows, 'row')}, ${countOf(files, 'file')} and the key to ${path}`)
  console.log('A trial restore worked. Keep the file on another machine, and the passphrase safe.')
  if (lost.length > 0) {
    const heading = 'These stored files could not be read, so the backup lacks them:'
    throw new OperatorError([heading, ...lost.map((file) => file.description)].join('\n'))
  }
}
