import type { Account, Home } from '@coop/contracts'
import {
  accountRules,
  addMonths,
  firstDayOf,
  firstMonthOfYear,
  startOfDay,
  sumMoney,
  toDecimal,
  toMinor,
  type AccountType,
  type Decimal,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import { selectOwnAccounts, toAccount } from '../accounts/service'
import { latestActivity } from '../activity/service'
import { latestHeadlines } from '../news/service'
import { withStandings } from '../standing/service'
import { selectAskedAbout, selectEarnings, type Earnings } from './queries'

/** The total must count every account, so they are not paged. */
const EVERY_ACCOUNT = { afterId: '', limit: Number.MAX_SAFE_INTEGER }
const ACTIVITY_ROWS = 5

const sumOf = (amounts: Decimal[]): bigint => sumMoney(amounts.map(toMinor))
const isSavings = ({ type }: Pick<Account, 'type'>): boolean => accountRules[type].isSavings

/** Closed accounts count too: a deposit that matured this year earned this year. */
function earnedBetween(start: Earnings[], end: Earnings[]): Home['earnedThisYear'] {
  const growthOf = (net: 'interestNet' | 'dividendNet'): Decimal => {
    const sumAt = (rows: Earnings[]): bigint =>
      sumMoney(rows.filter(isSavings).map((row) => row[net]))
    return toDecimal(sumAt(end) - sumAt(start))
  }
  return { interest: growthOf('interestNet'), dividend: growthOf('dividendNet') }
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
  const yearStart = firstMonthOfYear(todayFor(context), society.yearStarts)
  return context.db.snapshot(async (db) => {
    const earnedBefore = (monthsOn: number): Promise<Earnings[]> => {
      const before = startOfDay(firstDayOf(addMonths(yearStart, monthsOn)))
      return selectEarnings(db, { societyId, memberId: member.id, before })
    }
    const atYearStart = await earnedBefore(0)
    const rows = await selectOwnAccounts(db, { ...holder, ...EVERY_ACCOUNT })
    const accounts = await withStandings(db, context, rows.map(toAccount))
    return {
      member,
      society,
      accounts,
      ...totalsOf(accounts),
      earnedThisYear: earnedBetween(atYearStart, await earnedBefore(12)),
      earnedLastYear: earnedBetween(await earnedBefore(-12), atYearStart),
      ...(await latestActivity(db, caller, ACTIVITY_ROWS)),
      waitingApplications: await selectAskedAbout(db, holder),
      news: await latestHeadlines(db, caller),
    }
  })
}
