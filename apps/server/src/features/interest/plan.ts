import type { RunLine, RunOutcome } from '@coop/contracts'
import {
  firstDayOf,
  formatDate,
  formatMonthSpan,
  formatRate,
  sumMoney,
  toDecimal,
  type CalendarDate,
} from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { insertRows } from '../../platform/database/row-sets'
import type { InterestRunRow, WorkingRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { Refusal } from '../../platform/refusal'
import type { Plan } from '../batches/service'
import { planChanges, refuseProblems, selectChangedAccounts, type Posting } from '../ledger/service'
import { selectSchemeAccounts, type SchemeAccount } from './balance-queries'
import { earningsOf, type Earning } from './earnings'
import { selectOverlapping, selectPaidBy, type RunRecord } from './queries'
import { refusePaidMonths } from './terms'

/** A new run, or a recalculation of one. Either pays what is earned and not yet paid. */
export interface Step {
  run: InterestRunRow
  title: string
  isNew: boolean
  date: CalendarDate
  dryRun: boolean
  expectedTotal: string | undefined
}

interface Payment {
  earning: Earning
  posting: Posting & { id: string }
}

type Sorted = { payments: Payment[]; skipped: RunLine[] }

const categoryWords = { interest: 'Interest', dividend: 'Dividend' }

export function termsOf(run: InterestRunRow): Omit<InterestRunRow, 'id' | 'societyId'> {
  const { schemeId, category, fromMonth, toMonth, date } = run
  const { ratePercent, method, day, roundTo, payToSchemeId } = run
  return {
    ...{ schemeId, category, fromMonth, toMonth, date },
    ...{ ratePercent, method, day, roundTo, payToSchemeId },
  }
}

function lineOf({ account, due }: Earning, note: string | null): RunLine {
  const { id: accountId, accountNo, memberName } = account
  return { accountId, accountNo, memberName, amount: toDecimal(due), note }
}

function noteOf({ caller }: Context, run: InterestRunRow, earning: Earning): string | null {
  const { balanceDate } = earning.account
  const notes: string[] = []
  if (earning.ratePercent !== run.ratePercent)
    notes.push(`Its own rate: ${formatRate(earning.ratePercent)}`)
  if (balanceDate && balanceDate > firstDayOf(run.fromMonth)) {
    const day = formatDate(balanceDate, caller.society.dateOrder)
    notes.push(`Days before its opening balance, on ${day}, count as zero`)
  }
  return notes.join('. ') || null
}

/** For each member, their first account in the scheme that is open on the date and has no term. */
async function payeesOf(db: Db, { run, date }: Step): Promise<Map<string, SchemeAccount> | null> {
  if (!run.payToSchemeId) return null
  const accounts = await selectSchemeAccounts(db, run, run.payToSchemeId)
  const open = accounts.filter(
    ({ status, termMonths, openedOn, balanceDate }) =>
      status === 'active' && termMonths === null && (balanceDate ?? openedOn) <= date
  )
  return new Map(open.reverse().map((account) => [account.memberId, account]))
}

function postingOf(
  step: Step,
  { account, due, paid }: Earning,
  accountId: string
): Payment['posting'] {
  const { run, date } = step
  const on = accountId === account.id ? '' : ` on ${account.accountNo}`
  const what = `${categoryWords[run.category]}${on}${paid ? ' recalculated' : ''}`
  const description = `${what}, ${formatMonthSpan(run)}`
  const [kind, amount] = due > 0 ? (['credit', due] as const) : (['debit', -due] as const)
  const entry = { date, kind, amount, category: run.category, reference: null, description }
  return { action: 'post', id: newId(), accountId, entry }
}

async function sortEarnings(
  db: Db,
  step: Step,
  earnings: Earning[],
  overlapping: RunRecord[]
): Promise<Sorted> {
  const { run } = step
  const paidElsewhere = await selectPaidBy(
    db,
    overlapping.map(({ id }) => id),
    run.schemeId
  )
  const payees = await payeesOf(db, step)
  const sorted: Sorted = { payments: [], skipped: [] }
  await forEachPaced(earnings, (earning) => {
    const { account, paid, due } = earning
    const skip = (why: string): unknown => sorted.skipped.push(lineOf(earning, why))
    const payeeId = paid?.paidToId ?? (payees ? payees.get(account.memberId)?.id : account.id)
    if (due === 0) return
    if (paid?.isChanged) skip('Its entry was changed by hand, so any difference is left to you')
    else if (!paid && account.status === 'closed') skip('The account is closed')
    else if (!paid && paidElsewhere.has(account.id)) skip('Paid for these months in another scheme')
    else if (!payeeId) skip('The member has no account to pay into')
    else sorted.payments.push({ earning, posting: postingOf(step, earning, payeeId) })
  })
  return sorted
}

/** A difference that the ledger refuses is listed and skipped. The lock stops them all. */
async function skipRefused(db: Db, context: Context, sorted: Sorted): Promise<Sorted> {
  const postings = sorted.payments.map((payment) => payment.posting)
  const { problems } = await planChanges(db, context, postings, { dryRun: true })
  refuseProblems(problems.filter((problem) => problem.code === 'books_locked'))
  if (problems.length === 0) return sorted
  const refused = new Map(problems.map(({ index, message }) => [index, message]))
  const payments = sorted.payments.filter(({ earning }, index) => {
    const message = refused.get(index)
    if (message) sorted.skipped.push(lineOf(earning, message))
    return !message
  })
  return skipRefused(db, context, { payments, skipped: sorted.skipped })
}

function workingOf(run: InterestRunRow, { earning, posting }: Payment): WorkingRow {
  return {
    transactionId: posting.id,
    societyId: run.societyId,
    runId: run.id,
    accountId: earning.account.id,
    paidToId: posting.accountId,
    amount: earning.due,
    figures: earning.figures,
  }
}

export async function planStep(db: Db, context: Context, step: Step): Promise<Plan<RunOutcome>> {
  const { run, isNew, dryRun } = step
  const overlapping = await selectOverlapping(db, run)
  refusePaidMonths(run, overlapping)
  const earnings = await earningsOf(db, run)
  const all = await sortEarnings(db, step, earnings, overlapping)
  const { payments, skipped } = isNew ? all : await skipRefused(db, context, all)
  const total = toDecimal(sumMoney(payments.map(({ earning }) => earning.due)))
  if (step.expectedTotal !== undefined && step.expectedTotal !== total) {
    throw new Refusal(
      'stale_version',
      'The books have changed since the preview. Look at it again.'
    )
  }

  const lines: RunLine[] = []
  if (dryRun) {
    const paying = new Set(payments.map(({ earning }) => earning))
    await forEachPaced(earnings, (earning) => {
      const earnsNothing = isNew && earning.due === 0 && earning.account.status === 'active'
      if (paying.has(earning) || earnsNothing)
        lines.push(lineOf(earning, noteOf(context, run, earning)))
    })
  }
  const read = earnings.map(({ account: { id, revision } }) => ({ id, revision }))
  return {
    source: { kind: 'interest', id: run.id, title: step.title },
    changes: payments.map((payment) => payment.posting),
    conclude({ totals, problems }) {
      refuseProblems(problems)
      return { ...termsOf(run), id: isNew && dryRun ? null : run.id, total, totals, lines, skipped }
    },
    async stillHolds(tx) {
      refusePaidMonths(run, await selectOverlapping(tx, run))
      return (await selectChangedAccounts(tx, read)).length === 0
    },
    async after(tx) {
      if (isNew) await insertRows(tx, 'interestRuns', [run])
      await insertRows(
        tx,
        'workings',
        payments.map((payment) => workingOf(run, payment))
      )
    },
  }
}
