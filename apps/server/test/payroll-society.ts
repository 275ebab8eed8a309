import type { NewAccount } from '@coop/contracts'
import { loanTerms, payrollOf } from './payroll'
import { useServer } from './use-server'

/** A server in February 2027, and the way to give each test a society of its own on it. */
export async function usePayrollServer() {
  const server = await useServer()
  server.clock.set('2027-02-15T06:00:00Z')

  /** One member, number 1, with no accounts yet. */
  async function setUp() {
    const society = await server.addSociety()
    const member = await society.addPendingMember({ membershipNo: '1', fullName: 'Asha Rao' })
    const thriftTerms = { accountNo: 'TD-1', monthlyAmount: '1500', firstMonth: '2026-05' }
    return {
      ...{ society, member, api: society.admin.api },
      ...payrollOf(society),
      openThrift: (more: Partial<NewAccount> = {}) =>
        society.openAccount(member.id, { ...thriftTerms, ...more }),
      openLoan: (more: Partial<NewAccount> = {}) =>
        society.openAccount(member.id, { ...loanTerms, accountNo: 'LN-1', ...more }),
    }
  }

  const download = async ({ url }: { url: string }) =>
    (await (await fetch(server.url + url)).text()).replaceAll('\t', '').trim().split('\r\n')

  return { server, setUp, download }
}
