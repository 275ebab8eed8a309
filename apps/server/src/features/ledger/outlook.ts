import type { OutlookQuery } from '@coop/contracts'
import {
  dateAt,
  endOfDay,
  LAST_POSITION,
  positionOf,
  postingNoOf,
  signedAmount,
  toDecimal,
  type DatedBalance,
  type MinorUnits,
  type Outlook,
  type Position,
} from '@coop/domain'
import { todayFor, type Caller, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { AccountRow, TransactionRow } from '../../platform/database/tables'
import { found } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import { selectLowestBetween, selectTotalsAt, selectTransaction } from './queries'

/** Rows strictly between two positions, and how far they move when the old row is taken out. */
type Stretch = [after: Position, before: Position, shift: MinorUnits]

async function lowestOf(
  db: Db,
  account: AccountRow,
  stretches: Stretch[]
): Promise<DatedBalance | null> {
  let lowest: { position: Position; balance: MinorUnits } | undefined
  for (const [after, before, shift] of stretches) {
    const row = after < before && (await selectLowestBetween(db, account, after, before))
    if (row && row.balanceAfter + shift < (lowest?.balance ?? Infinity)) {
      lowest = { position: row.position, balance: row.balanceAfter + shift }
    }
  }
  return lowest ? { date: dateAt(lowest.position), balance: toDecimal(lowest.balance) } : null
}

async function rowOf(db: Db, account: AccountRow, id: string): Promise<TransactionRow> {
  const row = await selectTransaction(db, account, id)
  return found(row?.accountId === account.id ? row : null, 'transaction')
}

async function readOutlook(
  db: Db,
  caller: Caller,
  accountId: string,
  { date, replacing }: OutlookQuery
): Promise<Outlook> {
  const account = await requireAccount(db, caller, accountId)
  const old = replacing ? await rowOf(db, account, replacing) : null
  // A new row goes last in its day; an edited one keeps its place in line.
  const place = old ? positionOf(date, postingNoOf(old.position)) : endOfDay(date)
  const [oldPlace, shift] = old ? [old.position, -signedAmount(old)] : [place, 0]
  const [earlier] = await selectTotalsAt(db, [{ accountId, position: place - 1 }])
  return {
    balance: toDecimal(account.balance + shift),
    before: toDecimal((earlier?.balance ?? 0) + (oldPlace < place ? shift : 0)),
    lowestPassed: await lowestOf(db, account, [[oldPlace, place, shift]]),
    lowestLater: await lowestOf(db, account, [
      [place, oldPlace, 0],
      [Math.max(place, oldPlace), LAST_POSITION, shift],
    ]),
  }
}

export function getOutlook(
  context: Context,
  accountId: string,
  query: OutlookQuery
): Promise<Outlook> {
  const { db, caller } = context
  const work = (snapshot: Db): Promise<Outlook> => readOutlook(snapshot, caller, accountId, query)
  const hasNoLaterRows = !query.replacing && query.date >= todayFor(context)
  return hasNoLaterRows ? db.snapshot(work) : db.scan(work)
}
