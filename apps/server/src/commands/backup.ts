import { existsSync } from 'node:fs'
import { dirname, resolve } from 'node:path'
import { countOf } from '@coop/domain'
import { z } from 'zod'
import { writeBackup } from '../platform/backup/write-backup'
import { OperatorError } from '../platform/refusal'
import { readSettings } from '../platform/settings'
import { readSecret } from './support/secrets'
import { withPlatform } from './support/with-platform'

const passphraseRules = z.string().min(8, 'A passphrase has at least 8 characters')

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
      return writeBackup(platform, path, passphrase)
    }
  )
  console.log(`Saved ${countOf(rows, 'row')}, ${countOf(files, 'file')} and the key to ${path}`)
  console.log('Keep it on another machine. It cannot be opened without the passphrase.')
  if (lost.length > 0) {
    throw new OperatorError(
      `These stored files are gone from the data folder, so the backup lacks them:\n${lost.join('\n')}`
    )
  }
}
