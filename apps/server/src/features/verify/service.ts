import { allowsBalance, countOf, dateAt, toDecimal } from '@coop/domain'
import type { Db } from '../../platform/database/database'
import { OperatorError } from '../../platform/refusal'
import { sumAccounts, selectWrongSchemes, type SummedAccount } from './queries'

const FAULTS_SHOWN = 50

function faultOf(account: SummedAccount): string | null {
  const { firstWrongRow: wrong, type, lowest, highest } = account
  if (wrong !== null) return `its running totals are wrong from ${dateAt(wrong)}`
  if (!account.totalsAgree) return 'its totals are not the sums of its transactions'
  if (!account.countersAgree) return 'its posting counters are behind its transactions'
  const outside = [lowest, highest].find((balance) => !allowsBalance(type, balance))
  return outside
    ? `its balance reaches ${toDecimal(outside)}, which its type (${type}) forbids`
    : null
}

/** Says what was checked, or throws with the accounts that are wrong. */
export async function verifyLedger(db: Db): Promise<string> {
  const accounts = await sumAccounts(db)
  const faults = accounts.flatMap((account) => {
    const fault = faultOf(account)
    return fault ? [`  ${account.societyCode} ${account.accountNo}: ${fault}`] : []
  })
  const checked = countOf(accounts.length, 'account')
  if (faults.length > 0) {
    const heading = `The books do not agree in ${faults.length} of ${checked}:`
    throw new OperatorError([heading, ...faults.slice(0, FAULTS_SHOWN)].join('\n'))
  }
  const schemes = (await selectWrongSchemes(db)).map((row) => `${row.code} ${row.schemeName}`)
  if (schemes.length > 0) {
    throw new OperatorError(
      `These totals are not the sums of their accounts: ${schemes.join(', ')}`
    )
  }
  const rows = accounts.reduce((sum, account) => sum + account.rows, 0)
  return `Every balance agrees: ${checked}, ${countOf(rows, 'transaction')}.`
}
