import {
  calendarOf,
  chunks,
  dateAt,
  endOfDay,
  firstDayOf,
  groupBy,
  lastDayOf,
  startOfDay,
  workOutInterest,
  type MinorUnits,
  type Rate,
} from '@coop/domain'
import type { Db } from '../../platform/database/database'
import { inBatches } from '../../platform/database/row-sets'
import type { InterestRunRow } from '../../platform/database/tables'
import * as balances from './balance-queries'
import { selectWorkings } from './queries'
import { readFigures, writeFigures } from './workings'

/** Few enough that working out one batch never holds the request thread for long. */
const ACCOUNT_MONTHS_AT_ONCE = 3000

/** What a run has paid an account so far, as the books have it now. */
interface Paid {
  amount: MinorUnits
  /** Whether the office has edited, reversed or deleted any of it. */
  isChanged: boolean
  paidToId: string
  ratePercent: Rate
}

export interface Earning {
  account: balances.SchemeAccount
  ratePercent: Rate
  paid: Paid | undefined
  /** What the account has earned, less what has been paid. */
  due: MinorUnits
  figures: string
}

async function paidSoFar(db: Db, run: InterestRunRow): Promise<Map<string, Paid>> {
  const paid = new Map<string, Paid>()
  for await (const rows of selectWorkings(db, run)) {
    for (const row of rows) {
      const earlier = paid.get(row.accountId)
      paid.set(row.accountId, {
        amount: (earlier?.amount ?? 0) + row.inBooks,
        isChanged: earlier?.isChanged || row.inBooks !== row.amount,
        paidToId: row.paidToId,
        ratePercent: earlier?.ratePercent ?? readFigures(row).ratePercent,
      })
    }
  }
  return paid
}

/** The scheme's accounts without a term, and any others that the run has paid. */
async function accountsOf(
  db: Db,
  run: InterestRunRow,
  paid: Map<string, Paid>
): Promise<balances.SchemeAccount[]> {
  const inScheme = await balances.selectSchemeAccounts(db, run, run.schemeId)
  const accounts = inScheme.filter((account) => account.termMonths === null)
  const known = new Set(accounts.map((account) => account.id))
  const others = [...paid.keys()].filter((id) => !known.has(id))
  return accounts.concat(
    await inBatches(others, (ids) => balances.selectAccountsById(db, run, ids))
  )
}

/**
 * What each account has earned over a run's months, from the books as they stand. An account that
 * has been paid keeps the rate that it was paid at, whatever its rate has become since.
 */
export async function earningsOf(db: Db, run: InterestRunRow): Promise<Earning[]> {
  const { method, day, roundTo } = run
  const calendar = calendarOf(run)
  const lastDay = lastDayOf(run.toMonth)
  const bounds = {
    after: startOfDay(firstDayOf(run.fromMonth)),
    lastDay: startOfDay(lastDay),
    before: endOfDay(lastDay),
  }
  const paidTo = await paidSoFar(db, run)
  const all = await accountsOf(db, run, paidTo)
  const earnings = new Map<string, Earning>()
  // Read in the order that their entries are stored, and given back in number order.
  const byId = all.toSorted((left, right) => (left.id < right.id ? -1 : 1))
  const atOnce = Math.ceil(ACCOUNT_MONTHS_AT_ONCE / calendar.length)
  for (const accounts of chunks(byId, atOnce)) {
    const ids = accounts.map((account) => account.id)
    const before = await balances.selectBalancesBefore(db, ids, bounds)
    const starts = new Map(before.map(({ id, balance }) => [id, balance ?? 0]))
    const days = groupBy(await balances.selectDailyChanges(db, ids, bounds), (row) => row.id)
    for (const account of accounts) {
      const { id, accountNo } = account
      const paid = paidTo.get(id)
      const ratePercent = paid?.ratePercent ?? account.ratePercent ?? run.ratePercent
      const changes = (days.get(id) ?? []).map(({ at, by }) => ({ date: dateAt(at), by }))
      const rule = { method, day, ratePercent, roundTo }
      const working = workOutInterest(rule, calendar, { before: starts.get(id) ?? 0, changes })
      const figures = writeFigures({ basis: method, day, ratePercent, roundTo, accountNo }, working)
      earnings.set(id, {
        account,
        ratePercent,
        paid,
        due: working.total - (paid?.amount ?? 0),
        figures,
      })
    }
  }
  return all.flatMap(({ id }) => earnings.get(id) ?? [])
}
