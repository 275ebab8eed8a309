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
import { todayFor, type Context, type Scope } from '../../platform/context'
import { csvStream, type CsvRow } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import { forEachPaced, mapPaced } from '../../platform/pacing'
import { integerKey, readCursor, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { selectHolders } from '../recovery/service'
import {
  MAY_BE_BEHIND,
  readBooks,
  selectAllTermsAccounts,
  type TermsAccount,
} from '../standing/service'

interface Late {
  account: TermsAccount
  amount: MinorUnits
  /** The oldest that is short. */
  month: Month
  shortMonths: number
}

const byAmount = (left: Late, right: Late): number => right.amount - left.amount

async function readLate(db: Db, scope: Scope, { order, schemeId }: BehindFilter): Promise<Late[]> {
  const accounts = (await selectAllTermsAccounts(db, scope, MAY_BE_BEHIND)).filter(
    (account) => account.schemeId === (schemeId ?? account.schemeId)
  )
  const allBooks = await readBooks(db, accounts)
  const late: Late[] = []
  await forEachPaced(accounts, (account) => {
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
  return late.sort((left, right) => first(left, right) || second(left, right))
}

async function withHolders(db: Db, late: Late[]): Promise<BehindAccount[]> {
  const holders = await selectHolders(
    db,
    late.map(({ account }) => account)
  )
  return mapPaced(late, ({ account, amount, month, shortMonths }): BehindAccount => {
    const { id: accountId, accountNo, schemeName, memberId } = account
    const { membershipNo, fullName } = found(holders.get(memberId), 'member')
    const standing = { behind: toDecimal(amount), oldestShortMonth: month, shortMonths }
    return { accountId, accountNo, schemeName, memberId, membershipNo, fullName, ...standing }
  })
}

export function listBehind(
  { db: database, caller }: Context,
  { cursor, limit, ...filter }: BehindFilter & PageQuery
): Promise<BehindPage> {
  const start = Math.max(readCursor(cursor, integerKey) ?? 0, 0)
  return database.scan(async (db) => {
    const late = await readLate(db, caller, filter)
    const page = toPage(
      await withHolders(db, late.slice(start, start + limit + 1)),
      limit,
      () => start + limit,
      (account) => account
    )
    const total = toDecimal(sumMoney(late.map(({ amount }) => amount)))
    return { ...page, count: late.length, total }
  })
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
    const { db: database, caller } = context
    const late = await database.scan(async (db) =>
      withHolders(db, await readLate(db, caller, filter))
    )
    return csvStream({ header, batches: [late.map(toCsvRow)] }, caller.society.moneyStyle)
  }
  return Promise.resolve({ name: `Behind on ${todayFor(context)}`, extension: 'csv', content })
}
