import { toMinor, type AccountType, type CalendarDate } from '@coop/domain'
import { addAccounts, newAccountRow } from '../../apps/server/src/features/accounts/service'
import { register } from '../../apps/server/src/features/auth/service'
import { addMembers, findMemberByNumber } from '../../apps/server/src/features/members/service'
import { authenticate, startSession } from '../../apps/server/src/features/sessions/service'
import { SchemeBook } from '../../apps/server/src/features/schemes/service'
import { createSociety } from '../../apps/server/src/features/setup/service'
import type { Context, Platform, Scope } from '../../apps/server/src/platform/context'

export const DEMO_CODE = 'DEMO01'
export const DEMO_PASSWORD = 'sample-2468'
export const OPENED_ON: CalendarDate = '2022-04-01'

export const demoPeople = [
  { role: 'member', username: 'member', membershipNo: '0042', fullName: 'Sample Member' },
  { role: 'board', username: 'board', membershipNo: '0007', fullName: 'Sample Director' },
  { role: 'admin', username: 'admin', membershipNo: 'ADMIN', fullName: 'Sample Secretary' },
] as const

const MEMBER_COUNT = 48

const schemes: { prefix: string; schemeName: string; type: AccountType; due: string }[] = [
  { prefix: 'TD', schemeName: 'Thrift Deposit', type: 'deposit', due: '2500' },
  { prefix: 'SC', schemeName: 'Share Capital', type: 'contribution', due: '500' },
  { prefix: 'FF', schemeName: 'Festival Fund', type: 'extra', due: '1000' },
]

export interface DemoAccount {
  accountNo: string
  membershipNo: string
  schemeName: string
  type: AccountType
}

const numbers = Array.from({ length: MEMBER_COUNT }, (_, at) => String(at + 1).padStart(4, '0'))

export const demoAccounts: DemoAccount[] = numbers.flatMap((membershipNo) =>
  schemes
    // Not everyone saves for festivals.
    .filter(({ type }) => type !== 'extra' || Number(membershipNo) % 7 === 0)
    .map(({ prefix, schemeName, type }) => ({
      accountNo: `${prefix}-${membershipNo}`,
      membershipNo,
      schemeName,
      type,
    }))
)

/** Acts as a member without their password, which whoever tries the demo may have changed. */
export async function actAs(
  platform: Platform,
  scope: Scope,
  membershipNo: string
): Promise<Context | null> {
  const row = await findMemberByNumber(platform.db.read, scope, membershipNo)
  if (row?.status !== 'active') return null
  const token = await platform.db.write(scope.societyId, (tx) =>
    startSession(tx, platform, { ...scope, memberId: row.id })
  )
  return { ...platform, caller: await authenticate(platform, token) }
}

export async function foundDemoSociety(platform: Platform): Promise<Scope> {
  const [, , admin] = demoPeople
  const society = await createSociety(platform, {
    code: DEMO_CODE,
    name: "Riverside Teachers' Co-operative",
    currency: 'INR',
    locale: 'en-IN',
    timeZone: 'Asia/Kolkata',
    yearStarts: 4,
    adminName: admin.fullName,
    adminUsername: admin.username,
    adminEmail: 'admin@example.org',
    adminPassword: DEMO_PASSWORD,
  })
  const scope = { societyId: society.id }
  const personWith = (number: string): (typeof demoPeople)[number] | undefined =>
    demoPeople.find((person) => person.membershipNo === number)

  const invitations = await platform.db.write(society.id, async (tx) => {
    const members = numbers.map((membershipNo) => {
      const {
        fullName = `Teacher ${membershipNo}`,
        role,
        username,
      } = personWith(membershipNo) ?? {}
      return {
        membershipNo,
        fullName,
        role: role ?? 'member',
        email: username && `${username}@example.org`,
      }
    })
    const added = await addMembers(tx, platform, scope, members)
    const book = await SchemeBook.read(tx, scope)
    for (const { prefix, schemeName, type, due } of schemes) {
      const terms = { numberPrefix: `${prefix}-`, compulsory: Number(type !== 'extra') }
      Object.assign(book.findOrMake(schemeName, type), terms, { monthlyAmount: toMinor(due) })
    }
    const accounts = added.flatMap(({ row }) =>
      demoAccounts
        .filter((account) => account.membershipNo === row.membershipNo)
        .map(({ accountNo, schemeName, type }) =>
          newAccountRow(book.findOrMake(schemeName, type), {
            accountNo,
            memberId: row.id,
            openedOn: OPENED_ON,
          })
        )
    )
    await book.saveNew(tx)
    await addAccounts(tx, accounts)
    return added
  })

  for (const { row, activationCode } of invitations) {
    const { username } = personWith(row.membershipNo) ?? {}
    if (!username) continue
    const signIn = { societyCode: DEMO_CODE, username, password: DEMO_PASSWORD }
    await register(platform, { ...signIn, membershipNo: row.membershipNo, activationCode })
  }
  return scope
}
