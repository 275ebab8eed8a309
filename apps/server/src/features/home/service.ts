import type { Home } from '@coop/contracts'
import { accountRules, sumMoney, toDecimal, type AccountType, type Decimal } from '@coop/domain'
import type { Context } from '../../platform/context'
import { selectOwnAccounts, toAccount } from '../accounts/service'
import { toTransaction } from '../ledger/service'
import { latestHeadlines } from '../news/service'
import { selectActivity } from './queries'

/** The total must count every account, so they are not paged. */
const EVERY_ACCOUNT = { afterId: '', limit: Number.MAX_SAFE_INTEGER }

export async function getHome({ db, caller }: Context): Promise<Home> {
  const { societyId, member, society } = caller
  const holder = { societyId, memberId: member.id }
  const { accounts, activity, news } = await db.snapshot(async (reader) => ({
    accounts: await selectOwnAccounts(reader, { ...holder, ...EVERY_ACCOUNT }),
    activity: await selectActivity(reader, holder),
    news: await latestHeadlines(reader, caller),
  }))

  function totalOf(type?: AccountType): Decimal {
    const counted = accounts.filter(
      (account) =>
        account.status === 'active' &&
        (type ? account.type === type : accountRules[account.type].isSavings)
    )
    return toDecimal(sumMoney(counted.map((account) => account.balance)))
  }

  return {
    member,
    society,
    total: totalOf(),
    totalsByType: {
      deposit: totalOf('deposit'),
      contribution: totalOf('contribution'),
      extra: totalOf('extra'),
      loan: totalOf('loan'),
    },
    accounts: accounts.map(toAccount),
    activity: activity.map(toTransaction),
    news,
  }
}
