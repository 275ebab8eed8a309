import { sheetsOf } from './sheets'
import { useServer } from './use-server'

export const march = ['0073,TD-0073,2500,2500', '0073,SC-0073,500,300', '74,TD-74,1000,1200']

/** A server in June 2026, and the way to give each test a society of its own on it. */
export async function useSheetServer() {
  const server = await useServer()
  server.clock.set('2026-06-15T06:00:00Z')

  /** Members 0073 (accounts TD-0073 and SC-0073) and 74 (TD-74), neither yet registered. */
  async function setUp() {
    const society = await server.addSociety()
    const { api } = society.admin
    const asha = await society.addPendingMember({ membershipNo: '0073', fullName: 'Asha Rao' })
    const ben = await society.addPendingMember({
      membershipNo: '74',
      fullName: 'Ben Paul',
      email: 'private@example.org',
    })
    const thrift = await society.openAccount(asha.id, { accountNo: 'TD-0073' })
    const shares = await society.openAccount(asha.id, {
      accountNo: 'SC-0073',
      schemeName: 'Shares',
    })
    const bens = await society.openAccount(ben.id, { accountNo: 'TD-74' })
    const historyOf = async ({ id }: { id: string }) =>
      (await api.history.transactions({ params: { id } })).items
    return {
      ...{ society, api, asha, ben, thrift, shares, bens, historyOf },
      ...sheetsOf(society),
      credits: async (account: { id: string }) =>
        (await historyOf(account)).map((row) => `${row.date} ${row.amount} v${row.version}`),
      rowsOf: async ({ id }: { id: string }, query = {}) =>
        (await api.recovery.rows({ params: { id }, query })).items,
      change: ({ id }: { id: string }, body: object) =>
        api.accounts.update({ params: { id }, body }),
      waiting: async () => (await api.recovery.officeList()).items.filter((s) => s.waiting).length,
    }
  }

  return { server, setUp }
}
