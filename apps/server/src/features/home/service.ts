import type { Account, Home } from '@coop/contracts'
import {
  accountRules,
  addMonths,
  firstDayOf,
  monthOf,
  rangeOf,
  sumMoney,
  toDecimal,
  toMinor,
  yearPeriod,
  type AccountType,
  type DateRange,
  type Decimal,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { selectOwnAccounts, toAccount } from '../accounts/service'
import { latestActivity } from '../activity/service'
import { periodTotals } from '../history/service'
import { latestHeadlines } from '../news/service'
import { withStandings } from '../standing/service'
import { selectAskedAbout } from './queries'

/** The total must count every account, so they are not paged. */
const EVERY_ACCOUNT = { afterId: '', limit: Number.MAX_SAFE_INTEGER }
const ACTIVITY_ROWS = 5

const sumOf = (amounts: Decimal[]): bigint => sumMoney(amounts.map(toMinor))
const isSavings = ({ type }: Account): boolean => accountRules[type].isSavings

/** Closed accounts count too: a deposit that matured this year earned this year. */
async function earnedIn(
  db: Db,
  societyId: string,
  accounts: Account[],
  year: DateRange
): Promise<Home['earnedThisYear']> {
  const figures = []
  for (const { id } of accounts.filter(isSavings)) {
    figures.push((await periodTotals(db, { societyId, id }, year)).byCategory)
  }
  return {
    interest: toDecimal(sumOf(figures.map(({ interest }) => interest))),
    dividend: toDecimal(sumOf(figures.map(({ dividend }) => dividend))),
  }
}

function totalsOf(accounts: Account[]): Pick<Home, 'total' | 'owed' | 'totalsByType'> {
  const active = accounts.filter(({ status }) => status === 'active')
  const sumWhere = (counts: (account: Account) => boolean): bigint =>
    sumOf(active.filter(counts).map(({ balance }) => balance))
  const totalOf = (wanted: AccountType): Decimal =>
    toDecimal(sumWhere(({ type }) => type === wanted))
  return {
    total: toDecimal(sumWhere(isSavings)),
    owed: toDecimal(-sumWhere((account) => !isSavings(account))),
    totalsByType: {
      deposit: totalOf('deposit'),
      contribution: totalOf('contribution'),
      extra: totalOf('extra'),
    },
  }
}

export function getHome(context: Context): Promise<Home> {
  const { caller } = context
  const { societyId, member, society } = caller
  const holder = { societyId, memberId: member.id }
  const month = monthOf(todayFor(context))
  const yearOf = (monthsBack: number): DateRange =>
    rangeOf(yearPeriod(firstDayOf(addMonths(month, -monthsBack)), society.yearStarts))
  return context.db.snapshot(async (db) => {
    const rows = await selectOwnAccounts(db, { ...holder, ...EVERY_ACCOUNT })
    const accounts = await withStandings(db, context, rows.map(toAccount))
    return {
      member,
      society,
      accounts,
      ...totalsOf(accounts),
      earnedThisYear: await earnedIn(db, societyId, accounts, yearOf(0)),
      earnedLastYear: await earnedIn(db, societyId, accounts, yearOf(12)),
      ...(await latestActivity(db, caller, ACTIVITY_ROWS)),
      waitingApplications: await selectAskedAbout(db, holder),
      news: await latestHeadlines(db, caller),
    }
  })
}
