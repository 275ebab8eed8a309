import { interestFor, type MinorUnits, type Month, type Rate } from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { selectTermsAccounts } from '../standing/service'
import { selectLineBy } from './line-queries'

export interface LoanCharge {
  month: Month
  /** What was owed of the principal when the month's row was made. */
  principal: MinorUnits
  ratePercent: Rate
  interest: MinorUnits
}

/** How a sheet's interest entry was worked out. Null for another entry, or a figure that was typed. */
export async function loanChargeOf(db: Db, entry: TransactionRow): Promise<LoanCharge | null> {
  const { sheetId, accountId, kind, forMonth: month, amount: interest } = entry
  if (!sheetId || !month || kind !== 'debit') return null
  const line = await selectLineBy(db, { id: sheetId, month }, 'accountId', accountId)
  const [loan] = await selectTermsAccounts(db, entry, [accountId])
  if (!line?.interestOn || !loan?.ratePercent) return null
  const { ratePercent, roundTo } = loan
  if (interestFor(line.interestOn, ratePercent, 12, roundTo) !== interest) return null
  return { month, principal: line.interestOn, ratePercent, interest }
}
