import { monthField, type PageQuery, type Payment, type PaymentPage } from '@coop/contracts'
import {
  addMonths,
  dateAt,
  firstDayOf,
  monthOf,
  startOfDay,
  toDecimal,
  type Month,
  type PaymentStatus,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { readCursor, toPage } from '../../platform/paging'
import { requireAccount, selectFirstPosition } from '../accounts/service'
import { selectMoneyIn } from './credit-queries'
import { selectNamedSpans, selectOwnLines } from './row-queries'
import { selectSheets } from './sheet-queries'
import { toRow } from './view'

/** The months that an account's payments run over, and how to fill in a page of them. */
interface Timeline {
  first: Month
  last: Month
  fill: (db: Db, account: AccountRow, months: Month[]) => Promise<(month: Month) => Payment>
}

function blankPayment(month: Month, status: PaymentStatus): Payment {
  const amounts = { due: null, recovered: null, outstanding: null }
  return { month, ...amounts, status, transactionId: null, creditedOn: null }
}

const fromSheets: Timeline['fill'] = async (db, account, months) => {
  const { societyId, memberId } = account
  const [from = '', to = ''] = [months.at(-1), months[0]]
  const lines = await selectOwnLines(db, { societyId, memberId, from, to })
  const sheets = await selectSheets(db, account, { before: addMonths(to, 1), limit: months.length })
  const own = new Map(lines.filter((l) => l.accountId === account.id).map((l) => [l.month, l]))
  const uploaded = new Set(sheets.map((sheet) => sheet.month))
  return (month) => {
    const line = own.get(month)
    if (!line) return blankPayment(month, uploaded.has(month) ? 'not_recovered' : 'no_sheet')
    const { dueAmount: due, recoveredAmount: recovered, ...row } = toRow(line)
    const { outstanding, status, transactionId, creditedOn } = row
    return { month, due, recovered, outstanding, status, transactionId, creditedOn }
  }
}

const fromCredits: Timeline['fill'] = async (db, account, months) => {
  const stretches = months.map((month) => ({
    accountId: account.id,
    after: startOfDay(firstDayOf(month)),
    before: startOfDay(firstDayOf(addMonths(month, 1))),
  }))
  const sums = await selectMoneyIn(db, stretches)
  const byMonth = new Map(sums.map((sum) => [monthOf(dateAt(sum.position)), sum]))
  return (month) => {
    const sum = byMonth.get(month)
    const payment = { ...blankPayment(month, 'money_in'), recovered: toDecimal(sum?.amount ?? 0) }
    if (!sum || sum.firstId !== sum.lastId) return payment
    return { ...payment, transactionId: sum.lastId, creditedOn: dateAt(sum.position) }
  }
}

/** An open account runs on to this month. A closed one stops at its last payment. */
async function timelineOf(db: Db, account: AccountRow, now: Month): Promise<Timeline | null> {
  const onTo = (last: Month): Month => (account.status === 'active' && now > last ? now : last)
  const named = (await selectNamedSpans(db, account))
    .flatMap((span) => [span.first, span.last])
    .filter((month) => month !== null)
    .sort()
  const [first] = named
  if (first) return { first, last: onTo(named.at(-1) ?? first), fill: fromSheets }

  const oldest = await selectFirstPosition(db, account)
  if (oldest === undefined) return null
  const last = onTo(monthOf(dateAt(account.lastPosition)))
  return { first: monthOf(dateAt(oldest)), last, fill: fromCredits }
}

function monthsBack({ first, last }: Timeline, before: Month | undefined, most: number): Month[] {
  const months: Month[] = []
  let month = before && before <= last ? addMonths(before, -1) : last
  for (; month >= first && months.length < most; month = addMonths(month, -1)) months.push(month)
  return months
}

export function listPayments(
  context: Context,
  accountId: string,
  { cursor, limit }: PageQuery
): Promise<PaymentPage> {
  const before = readCursor(cursor, monthField)
  return context.db.snapshot(async (db) => {
    const account = await requireAccount(db, context.caller, accountId)
    const timeline = await timelineOf(db, account, monthOf(todayFor(context)))
    const months = timeline ? monthsBack(timeline, before, limit + 1) : []
    const { revision } = account
    if (!timeline || months.length === 0) return { items: [], nextCursor: null, revision }
    const paymentOf = await timeline.fill(db, account, months)
    return { ...toPage(months, limit, (month) => month, paymentOf), revision }
  })
}
