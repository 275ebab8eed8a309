import { newPasswordField, newSocietySchema } from '@coop/contracts'
import { createSociety } from '../features/setup/service'
import { OperatorError } from '../platform/refusal'
import { readSettings } from '../platform/settings'
import { readSecret } from './support/secrets'
import { withPlatform } from './support/with-platform'

export interface SocietyOptions {
  yearStarts: string
  passwordStdin?: boolean
}

const flagOf = (field: string): string => `--${field.replace(/[A-Z]/g, '-$&').toLowerCase()}`

export async function societyCreate(options: SocietyOptions): Promise<void> {
  const settings = readSettings(process.env)
  const { data: details, error } = newSocietySchema
    .omit({ adminPassword: true })
    .safeParse({ ...options, yearStarts: Number(options.yearStarts) })
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${flagOf(path.join(''))}: ${message}`)
    throw new OperatorError(faults.join('\n'))
  }
  const society = await withPlatform(settings, 'write', async (platform) => {
    const adminPassword = await readSecret({
      name: 'password',
      fromStdin: options.passwordStdin,
      rules: newPasswordField,
    })
    return createSociety(platform, { ...details, adminPassword })
  })
  console.log(`Created ${society.name}.`)
  console.log(`Sign in with the society code ${society.code} as ${details.adminUsername}.`)
}
