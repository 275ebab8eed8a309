import { laterStartOf, type DateRange } from '@coop/domain'
import type { Db } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { boundsOf, periodTotals } from '../history/service'
import type { ReportPeriod } from '../figures/service'
import type { Ledger } from './ledger-table'
import { selectBatches, type Stretch } from './queries'

type LedgerAccount = Pick<AccountRow, 'societyId' | 'id' | 'openedOn' | 'balanceDate'>

/** A period that begins before the account's opening balance starts on that date instead. */
export function knownPart(account: LedgerAccount, asked: ReportPeriod): Required<DateRange> {
  const { to } = asked
  const first = account.balanceDate ?? account.openedOn
  return { from: laterStartOf(account, asked) ?? asked.from ?? (first < to ? first : to), to }
}

export function stretchOf({ societyId, id }: LedgerAccount, range: DateRange): Stretch {
  return { societyId, accountId: id, ...boundsOf(range) }
}

/** `db` must be a snapshot. */
export async function readLedger(
  db: Db,
  account: LedgerAccount,
  asked: ReportPeriod
): Promise<Ledger> {
  const batches: string[] = []
  for await (const batch of selectBatches(db, stretchOf(account, asked))) batches.push(batch)
  return {
    period: knownPart(account, asked),
    totals: await periodTotals(db, account, asked),
    batches,
  }
}
