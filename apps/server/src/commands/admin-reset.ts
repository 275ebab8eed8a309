import { resetAdministrator } from '../features/setup/service'
import { readSettings } from '../platform/settings'
import { withPlatform } from './support/with-platform'

export async function adminReset(name: { code: string; username: string }): Promise<void> {
  const admin = await withPlatform(readSettings(process.env), 'write', (platform) =>
    resetAdministrator(platform, name)
  )
  console.log(`${admin.fullName} is signed out everywhere, and can now choose Register with:`)
  console.log(`  Society code: ${name.code.trim().toUpperCase()}`)
  console.log(`  Membership number: ${admin.membershipNo}`)
  console.log(`  Activation code: ${admin.activationCode}`)
}
