import type { NewAccount, RowChanges } from '@coop/contracts'
import { addMonths } from '@coop/domain'
import { sheetsOf } from './sheets'
import type { TestSociety } from './society'

type Saved = { id: string }

/** 12,000 at 12% in twelve months of equal principal, from January 2026. */
export const loanTerms = {
  ...{ schemeName: 'Surety Loan', type: 'loan', openedOn: '2025-12-20', firstMonth: '2026-01' },
  ...{ principal: '12000', ratePercent: '12', instalments: 12, repayment: 'equal_principal' },
} as const satisfies Partial<NewAccount>

/** The month as the screens run it: prepare, enter the exceptions, and post. */
export function payrollOf(society: TestSociety) {
  const { recovery, accounts, payments } = society.admin.api
  const sheets = sheetsOf(society)
  const prepare = (month: string) => recovery.prepare({ body: { month } })
  const rowsOf = async ({ id }: Saved) =>
    (await recovery.rows({ params: { id }, query: { limit: 200 } })).items
  const rowOf = async (sheet: Saved, account: Saved) =>
    (await rowsOf(sheet)).find((row) => row.accountId === account.id)

  async function edit(sheet: Saved, account: Saved, body: RowChanges, query = {}) {
    const params = { id: sheet.id, rowId: (await rowOf(sheet, account))!.id }
    return recovery.editRow({ params, body, query })
  }

  /** Everything is recovered but the exceptions. It is posted on the 5th of the next month. */
  async function closeMonth(month: string, ...exceptions: [Saved, string][]) {
    const sheet = await prepare(month)
    for (const [account, recoveredAmount] of exceptions)
      await edit(sheet, account, { recoveredAmount })
    await recovery.allRecovered({ params: { id: sheet.id } })
    return sheets.post(sheet, `${addMonths(month, 1)}-05`)
  }

  const read = ({ id }: Saved) => accounts.get({ params: { id } })
  const paymentsOf = async ({ id }: Saved) => (await payments.list({ params: { id } })).items
  const paymentIn = async (account: Saved, month: string) =>
    (await paymentsOf(account)).find((payment) => payment.month === month)

  return { ...sheets, prepare, rowsOf, rowOf, edit, closeMonth, read, paymentsOf, paymentIn }
}
