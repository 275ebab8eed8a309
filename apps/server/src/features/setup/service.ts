import type { InvitedMember, NewSociety, Society } from '@coop/contracts'
import type { Platform } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import { sameSecret } from '../../platform/keys'
import { hashPassword } from '../../platform/passwords'
import { found, Refusal } from '../../platform/refusal'
import * as members from '../members/service'
import { addSociety, findSociety, hasSocieties } from '../societies/service'

const FIRST_ADMIN_NUMBER = 'ADMIN'
const SETUP_LOCK = 'societies'

async function foundSociety(tx: Tx, platform: Platform, input: NewSociety): Promise<Society> {
  const society = await addSociety(tx, platform, input)
  const [admin] = await members.addMembers(tx, platform, { societyId: society.id }, [
    {
      membershipNo: FIRST_ADMIN_NUMBER,
      fullName: input.adminName,
      email: input.adminEmail,
      role: 'admin',
    },
  ])
  await members.activateMember(tx, found(admin, 'member').row, {
    username: input.adminUsername,
    passwordHash: await hashPassword(input.adminPassword),
  })
  return society
}

/** Makes a society and its first administrator, and nothing else. */
export function createSociety(platform: Platform, input: NewSociety): Promise<Society> {
  return platform.db.write(SETUP_LOCK, (tx) => foundSociety(tx, platform, input))
}

/** Drawn from the key, so every server that shares the database accepts it. Null once used. */
export async function setupToken({ db, keys }: Platform): Promise<string | null> {
  return (await hasSocieties(db.read)) ? null : keys.sign('setup', '')
}

export function setUp(platform: Platform, input: NewSociety & { token: string }): Promise<Society> {
  return platform.db.write(SETUP_LOCK, async (tx) => {
    const token = await setupToken(platform)
    if (!token) throw new Refusal('forbidden', 'Set-up is already done. Sign in instead.')
    if (!sameSecret(input.token, token)) {
      throw new Refusal('forbidden', 'This set-up link is wrong. Use the one the server printed.')
    }
    return foundSociety(tx, platform, input)
  })
}

/** The operator's way back in for an administrator who is locked out, even the last one. */
export async function resetAdministrator(
  platform: Platform,
  { code, username }: { code: string; username: string }
): Promise<InvitedMember> {
  const society = found(await findSociety(platform.db.read, code), `society: ${code}`)
  return platform.db.write(society.id, async (tx) => {
    const row = await members.findMemberByUsername(tx, { societyId: society.id }, username)
    const admin = found(row?.role === 'admin' ? row : null, `administrator: ${username}`)
    return members.toInvitedMember(await members.returnToPending(tx, platform, admin))
  })
}
