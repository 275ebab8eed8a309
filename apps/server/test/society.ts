import { createClient, type Client } from '@coop/client'
import type { NewAccount, NewMember, NewSociety, NewTransaction, Session } from '@coop/contracts'

// Everything here goes through the HTTP API alone, so the app's tests can use it too.

export const PASSWORD = 'saving-4-rainy-days'

export type Person = Session & { api: Client }

let serial = 0

export function societyDetails(overrides: Partial<NewSociety> = {}): NewSociety {
  return {
    code: `S${Math.random().toString(36).slice(2, 10).padEnd(8, '0')}`.toUpperCase(),
    name: "Riverside Teachers' Co-operative",
    currency: 'INR',
    locale: 'en-IN',
    timeZone: 'Asia/Kolkata',
    yearStarts: 4,
    adminName: 'Sample Secretary',
    adminUsername: 'secretary',
    adminPassword: PASSWORD,
    ...overrides,
  }
}

export async function signIn(
  serverUrl: string,
  societyCode: string,
  username: string,
  password = PASSWORD
): Promise<Person> {
  const body = { societyCode, username, password }
  const session = await createClient({ serverUrl }).auth.login({ body })
  return { ...session, api: createClient({ serverUrl, getToken: () => session.token }) }
}

/** A society that has been created, with its administrator signed in and ways to fill it. */
export async function enterSociety(serverUrl: string, details: NewSociety) {
  const { code } = details
  const admin = await signIn(serverUrl, code, details.adminUsername, details.adminPassword)
  const visitor = createClient({ serverUrl })

  function addPendingMember(overrides: Partial<NewMember> = {}) {
    const body = { membershipNo: `M${++serial}`, fullName: 'Sample Member', ...overrides }
    return admin.api.members.create({ body })
  }

  /** Registered and signed in, with the password `PASSWORD`. */
  async function addMember(overrides: Partial<NewMember> & { username?: string } = {}) {
    const { username = `member${++serial}`, ...member } = overrides
    const { membershipNo, activationCode } = await addPendingMember(member)
    await visitor.auth.register({
      body: { societyCode: code, membershipNo, activationCode, username, password: PASSWORD },
    })
    return signIn(serverUrl, code, username)
  }

  function openAccount(memberId: string, overrides: Partial<NewAccount> = {}) {
    const usual = { schemeName: 'Thrift Deposit', type: 'deposit', openedOn: '2020-01-01' } as const
    const body = { memberId, accountNo: `TD-${++serial}`, ...usual, ...overrides }
    return admin.api.accounts.create({ body })
  }

  /** `post(id, '2026-03-05', '-250')` is a debit of 250. */
  function post(id: string, date: string, signed: string, more: Partial<NewTransaction> = {}) {
    const kind = signed.startsWith('-') ? 'debit' : 'credit'
    const body = { date, kind, amount: signed.replace(/^[+-]/, ''), ...more } as const
    return admin.api.ledger.post({ params: { id }, body })
  }

  return { serverUrl, code, admin, visitor, addPendingMember, addMember, openAccount, post }
}

export type TestSociety = Awaited<ReturnType<typeof enterSociety>>
