import type { AccountStanding } from '@coop/contracts'
import {
  addMonths,
  isLoanTerms,
  laterMonth,
  monthOf,
  principalOf,
  scheduleOf,
  standingOf,
  toDecimal,
  type AccountBooks,
  type Month,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { readBooks } from './books'
import {
  selectLastMonths,
  selectUnpostedMonths,
  selectTermsAccounts,
  type TermsAccount,
} from './queries'

export { readBooks } from './books'
export { splitEarlierRows } from './earlier-rows'
export { readFirstMonthRule, setFirstMonths } from './first-months'
export {
  MAY_BE_BEHIND,
  selectAllTermsAccounts,
  selectTermsAccounts,
  type TermsAccount,
} from './queries'

export interface Prospect {
  account: TermsAccount
  books: AccountBooks
  /** The first month to come that has no sheet yet. */
  open: Month
}

/** By account id, for those of a few accounts that have terms. */
export async function readProspects(
  db: Db,
  context: Context,
  ids: string[]
): Promise<Map<string, Prospect>> {
  const prospects = new Map<string, Prospect>()
  const accounts = await selectTermsAccounts(db, context.caller, ids)
  const allBooks = await readBooks(db, accounts)
  if (allBooks.size === 0) return prospects
  const byId = new Map(accounts.map((account) => [account.id, account]))
  const unposted = await selectUnpostedMonths(db, context.caller)
  for (const last of await selectLastMonths(db, context.caller, [...allBooks.keys()])) {
    const [account, books] = [byId.get(last.id), allBooks.get(last.id)]
    if (!account || !books) continue
    // Until sheets begin, an old savings account's first month may be years ago.
    const isIdle = !last.lastPosted && !last.lastRow && !isLoanTerms(books.terms)
    const earliest = isIdle ? [monthOf(todayFor(context))] : []
    const after = [last.lastRow, last.lastPosted].flatMap((month) =>
      month ? addMonths(month, 1) : []
    )
    let open = [...earliest, ...after].reduce(laterMonth, books.terms.firstMonth)
    // A sheet that leaves the account out asks payroll for nothing, posted or not.
    while (unposted.includes(open)) open = addMonths(open, 1)
    prospects.set(last.id, { account, books, open })
  }
  return prospects
}

function progressOf({ account, books, open }: Prospect): AccountStanding['loanProgress'] {
  if (!isLoanTerms(books.terms)) return null
  const schedule = scheduleOf(books, open)
  return {
    repaid: toDecimal(Math.max(books.terms.principal - principalOf(books.debt), 0)),
    instalmentsLeft: schedule.length,
    endsIn: schedule.at(-1)?.month ?? null,
    interestSoFar: toDecimal(-account.interestNet),
  }
}

const NO_STANDING = {
  behind: null,
  oldestShortMonth: null,
  nextDeduction: null,
  loanProgress: null,
}

function toStanding(prospect: Prospect | undefined): AccountStanding {
  if (!prospect) return NO_STANDING
  const loanProgress = progressOf(prospect)
  if (prospect.account.status === 'closed') return { ...NO_STANDING, loanProgress }
  const { behind, oldestShortMonth, next } = standingOf(prospect.books, prospect.open)
  const nextDeduction = next && {
    ...next,
    amount: toDecimal(next.amount),
    arrears: toDecimal(next.arrears),
    interest: toDecimal(next.interest),
  }
  return { behind: toDecimal(behind), oldestShortMonth, nextDeduction, loanProgress }
}

/** Adds its standing to each of a page of accounts. Give it the snapshot that they were read in. */
export async function withStandings<Shown extends { id: string; firstMonth: Month | null }>(
  db: Db,
  context: Context,
  accounts: Shown[]
): Promise<(Shown & AccountStanding)[]> {
  const ids = accounts.flatMap(({ id, firstMonth }) => (firstMonth ? id : []))
  const prospects = await readProspects(db, context, ids)
  return accounts.map((account) => Object.assign(account, toStanding(prospects.get(account.id))))
}
