import type { MemberLine, SchemeLine, SchemesReport } from '@coop/contracts'
import {
  bookOf,
  booksStartAfter,
  groupBy,
  laterStartOf,
  mapFigures,
  NO_TOTALS,
  periodFigures,
  sumFigures,
  toDecimal,
  type Book,
  type CalendarDate,
  type Figures,
  type Position,
  type Totals,
} from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { boundsOf } from '../history/service'
import { selectTotalsAt } from '../ledger/service'
import {
  selectAccountsOf,
  selectHolders,
  type Holder,
  type ReportedAccount,
} from './figure-queries'
import type { ReportPeriod } from './period'

const HOLDERS_PER_READ = 100

export interface AccountFigures extends ReportedAccount, Figures {
  /** The day of its opening balance, where the period begins before that. */
  startsOn: CalendarDate | null
}

export interface Holding extends Holder {
  accounts: AccountFigures[]
}

export type ReportScope = Scope & ReportPeriod

/** Two probes for each account, however long it is. `db` must be a snapshot. */
export async function holdingsOf(
  db: Db,
  scope: ReportScope,
  holders: Holder[]
): Promise<Holding[]> {
  const accounts = await selectAccountsOf(
    db,
    scope,
    holders.map(({ id }) => id)
  )
  const totalsAt = async (position: Position): Promise<Map<string, Totals>> => {
    const places = accounts.map(({ id }) => ({ accountId: id, position }))
    return new Map((await selectTotalsAt(db, places)).map((found) => [found.accountId, found]))
  }
  const { after, before } = boundsOf(scope)
  const [atStart, atEnd] = [await totalsAt(after), await totalsAt(before)]
  const lines = accounts.map((account): AccountFigures => {
    const { id } = account
    const figures = periodFigures(atStart.get(id) ?? NO_TOTALS, atEnd.get(id) ?? NO_TOTALS)
    const startsOn = laterStartOf(account, scope) ?? booksStartAfter(account, scope.to)
    return Object.assign(account, mapFigures(figures, toDecimal), { startsOn })
  })
  const byHolder = groupBy(lines, ({ memberId }) => memberId)
  return holders.map((holder) => ({ ...holder, accounts: byHolder.get(holder.id) ?? [] }))
}

/** Every member with an account, in number order, a batch at a time. */
export async function* allHoldings(db: Db, scope: ReportScope): AsyncGenerator<Holding[]> {
  for (let afterKey = ''; ;) {
    const holders = await selectHolders(db, scope, { afterKey, limit: HOLDERS_PER_READ })
    const last = holders.at(-1)
    if (!last) return
    yield await holdingsOf(db, scope, holders)
    afterKey = last.numberKey
  }
}

export function accountsIn(book: Book, { accounts }: Holding): AccountFigures[] {
  return accounts.filter(({ type }) => bookOf(type) === book)
}

export function memberLine(book: Book, holding: Holding): MemberLine {
  const { id: memberId, membershipNo, fullName } = holding
  return { memberId, membershipNo, fullName, ...sumFigures(accountsIn(book, holding)) }
}

export const countLaterStarts = (holdings: Holding[]): number =>
  holdings.flatMap(({ accounts }) => accounts).filter(({ startsOn }) => startsOn).length

export async function figuresByScheme(db: Db, scope: ReportScope): Promise<SchemesReport> {
  const lines = new Map<string, SchemeLine>()
  let laterStarts = 0
  for await (const holdings of allHoldings(db, scope)) {
    laterStarts += countLaterStarts(holdings)
    const accounts = holdings.flatMap((holding) => holding.accounts)
    for (const [schemeId, own] of groupBy(accounts, (account) => account.schemeId)) {
      const [{ schemeName, type }] = own as [AccountFigures]
      const soFar = lines.get(schemeId)
      const figures = sumFigures(soFar ? [soFar, ...own] : own)
      lines.set(schemeId, { schemeId, schemeName, type, ...figures })
    }
  }
  const items = [...lines.values()].sort((one, other) =>
    one.schemeName.localeCompare(other.schemeName)
  )
  return { items, laterStarts }
}
