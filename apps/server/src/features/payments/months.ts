import { monthField, type PageQuery, type PaymentPage } from '@coop/contracts'
import {
  addMonths,
  dateAt,
  isInSpan,
  isLoan,
  laterMonth,
  monthOf,
  salarySpanOf,
  settle,
  type Month,
  type SalarySpan,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { readCursor, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import {
  findUnmatchedMoney,
  selectOwnLines,
  selectRowMonths,
  selectSheetMonths,
  stateOf,
} from '../recovery/service'
import { readBooks, selectTermsAccounts, type TermsAccount } from '../standing/service'
import { selectMoneyIn, type MoneyIn } from './queries'
import { toPayment, type MonthFacts } from './view'

/** Adding up more entries than this by month is kept off the request thread. */
const QUICK_READ_ROWS = 2000

/** The months in which the account belongs on a sheet, from the society's first sheet until now. */
async function readSpan(
  db: Db,
  context: Context,
  account: TermsAccount,
  firstSheet: Month | undefined
): Promise<SalarySpan | null> {
  const all = await selectRowMonths(db, context.caller, account.memberId)
  const rows = found(
    all.find(({ id }) => id === account.id),
    'account'
  )
  const span = salarySpanOf(account, rows)
  if (!span || !firstSheet) return null
  const latest = laterMonth(monthOf(todayFor(context)), rows.lastRow ?? '')
  return {
    from: laterMonth(span.from, firstSheet),
    to: span.to && span.to < latest ? span.to : latest,
  }
}

function monthsIn(span: SalarySpan | null): Month[] {
  const months: Month[] = []
  for (let month = span?.from; month && isInSpan(month, span); month = addMonths(month, 1)) {
    months.push(month)
  }
  return months
}

async function readPayments(
  db: Db,
  context: Context,
  accountId: string,
  { cursor, limit }: PageQuery
): Promise<PaymentPage> {
  const { caller } = context
  const before = readCursor(cursor, monthField) ?? '9999'
  const { revision, memberId } = await requireAccount(db, caller, accountId)
  const account = found((await selectTermsAccounts(db, caller, [accountId]))[0], 'account')
  const sheets = (await selectSheetMonths(db, caller)).map((sheet) => sheet.month)
  const span = await readSpan(db, context, account, sheets[0])
  const [byHand, otherIn] = [new Map<Month, MoneyIn>(), new Map<Month, MoneyIn>()]
  const withTransfers = isLoan(account.type)
  for (const money of await selectMoneyIn(db, account, { withTransfers })) {
    if (money.forMonth) byHand.set(money.forMonth, money)
    else otherIn.set(monthOf(dateAt(money.position)), money)
  }

  // Outside its span, only the months in which it was paid something are listed.
  const months = [...new Set([...monthsIn(span), ...byHand.keys(), ...otherIn.keys()])]
    .filter((month) => month < before)
    .sort()
    .reverse()
    .slice(0, limit + 1)
  const ofMember = { societyId: caller.societyId, memberId, from: '', to: months[0] ?? '' }
  const lines = (await selectOwnLines(db, ofMember)).filter((line) => line.accountId === accountId)
  const waiting = lines.filter((line) => stateOf(line).waiting)
  const unmatched = await findUnmatchedMoney(db, account, waiting)
  const books = (await readBooks(db, [account])).get(accountId)
  const settled = books && settle(books)
  const now = monthOf(todayFor(context))
  const factsOf = (month: Month): MonthFacts => ({
    month,
    line: lines.find((line) => line.month === month),
    unmatched: unmatched.get(month),
    byHand: byHand.get(month),
    otherIn: otherIn.get(month),
    ...(isInSpan(month, span) && {
      ifMissing: sheets.includes(month) ? 'not_recovered' : 'no_sheet',
    }),
    isPast: month < now,
    settled: books && month >= books.terms.firstMonth ? settled : undefined,
  })
  return {
    ...toPage(
      months,
      limit,
      (month) => month,
      (month) => toPayment(factsOf(month))
    ),
    revision,
  }
}

export async function listPayments(
  context: Context,
  accountId: string,
  page: PageQuery
): Promise<PaymentPage> {
  const { postings } = await requireAccount(context.db.read, context.caller, accountId)
  const way = postings > QUICK_READ_ROWS ? 'scan' : 'snapshot'
  return context.db[way]((db) => readPayments(db, context, accountId, page))
}
