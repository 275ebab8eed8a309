import type { BehindAccount, BehindFilter, BehindPage, PageQuery } from '@coop/contracts'
import {
  behindOf,
  byMonth,
  settle,
  sumMoney,
  toDecimal,
  type MinorUnits,
  type Month,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import { csvStream, type CsvRow } from '../../platform/csv'
import type { Download } from '../../platform/download'
import { forEachPaced } from '../../platform/pacing'
import { integerKey, readCursor, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { selectHolders } from '../recovery/service'
import { readBooks, selectAllTermsAccounts, type TermsAccount } from '../standing/service'

interface Late {
  account: TermsAccount
  amount: MinorUnits
  /** The oldest that is short. */
  month: Month
  shortMonths: number
}

const byAmount = (left: Late, right: Late): number => right.amount - left.amount

function readBehind(
  { db: database, caller }: Context,
  { order, schemeId }: BehindFilter
): Promise<{ accounts: BehindAccount[]; total: bigint }> {
  return database.scan(async (db) => {
    const active = (await selectAllTermsAccounts(db, caller)).filter(
      (account) =>
        account.status === 'active' && account.schemeId === (schemeId ?? account.schemeId)
    )
    const allBooks = await readBooks(db, active)
    const late: Late[] = []
    await forEachPaced(active, (account) => {
      const books = allBooks.get(account.id)
      const short = books ? settle(books).filter((month) => month.short > 0) : []
      if (!short[0]) return
      late.push({
        account,
        amount: behindOf(short),
        month: short[0].month,
        shortMonths: short.length,
      })
    })
    const [first, second] = order === 'age' ? [byMonth, byAmount] : [byAmount, byMonth]
    late.sort((left, right) => first(left, right) || second(left, right))
    const holders = await selectHolders(
      db,
      late.map(({ account }) => account)
    )
    const accounts = late.map(({ account, amount, month, shortMonths }): BehindAccount => {
      const { id: accountId, accountNo, schemeName, memberId } = account
      const { membershipNo, fullName } = found(holders.get(memberId), 'member')
      const standing = { behind: toDecimal(amount), oldestShortMonth: month, shortMonths }
      return { accountId, accountNo, schemeName, memberId, membershipNo, fullName, ...standing }
    })
    return { accounts, total: sumMoney(late.map(({ amount }) => amount)) }
  })
}

export async function listBehind(
  context: Context,
  { cursor, limit, ...filter }: BehindFilter & PageQuery
): Promise<BehindPage> {
  const start = Math.max(readCursor(cursor, integerKey) ?? 0, 0)
  const { accounts, total } = await readBehind(context, filter)
  const page = toPage(
    accounts.slice(start),
    limit,
    () => start + limit,
    (account) => account
  )
  return { ...page, count: accounts.length, total: toDecimal(total) }
}

const header = [
  'Membership No',
  'Name',
  'Account No',
  'Scheme',
  'Behind',
  'Oldest short month',
  'Short months',
]

const toCsvRow = (late: BehindAccount): CsvRow => [
  ...[late.membershipNo, late.fullName, late.accountNo, late.schemeName],
  ...[{ amount: late.behind }, late.oldestShortMonth, late.shortMonths],
]

export function behindDownload(context: Context, filter: BehindFilter): Promise<Download> {
  const content: Download['content'] = async () => {
    const rows = (await readBehind(context, filter)).accounts.map(toCsvRow)
    return csvStream({ header, batches: [rows] }, context.caller.society.moneyStyle)
  }
  return Promise.resolve({ name: `Behind on ${todayFor(context)}`, extension: 'csv', content })
}
