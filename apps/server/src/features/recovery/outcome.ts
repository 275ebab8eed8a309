import type { BlockedRow, ErrorCode, LedgerEffect, RowError } from '@coop/contracts'
import {
  countOf,
  formatDate,
  formatMoney,
  formatMonth,
  isOddlyLarge,
  monthOf,
  signedAmount,
  toDecimal,
  type CalendarDate,
  type MinorUnits,
  type Month,
} from '@coop/domain'
import type { Caller } from '../../platform/context'
import type { Questions } from '../../platform/questions'
import { found, Refusal } from '../../platform/refusal'
import type { Review } from '../batches/service'
import { isOnlyMatching, type LedgerChange } from '../ledger/service'
import type { Line } from './line-queries'
import type { Block, Move, Reconciled, Remark } from './reconcile'
import { toListing, toNote } from './view'

const remedies: Partial<Record<ErrorCode, string>> = {
  overdraft: 'Correct the later debit first, or post a credit that covers it.',
  overpayment: 'Correct the later repayment first, or choose a later date.',
  date_out_of_range: "Choose a later date, or correct the account's own dates.",
  limit_exceeded: 'Correct the amount in the sheet.',
}

export const toRowError = ({ line, message }: Remark): RowError => ({
  line: line.line,
  column: 'accountNo',
  message,
})

const named = ({ line, message }: Remark): RowError =>
  toRowError({ line, message: `${line.fullName}, ${line.currentNo}: ${message}` })

export function askIfEarly(
  questions: Questions,
  { society }: Caller,
  month: Month,
  date: CalendarDate
): void {
  if (monthOf(date) >= month) return
  const day = formatDate(date, society.dateOrder)
  const message = `${day} is before the salary month, ${formatMonth(month)}. Is the date right?`
  questions.confirm({ topic: 'posting_date', message })
}

/** Asks about the credits that may be slips. */
export function askAboutCredits(
  questions: Questions,
  { society }: Caller,
  { edits, alreadyThere }: Reconciled
): void {
  const money = (amount: MinorUnits): string => formatMoney(toDecimal(amount), society.moneyStyle)
  const large = edits.flatMap(({ before, after: line }) => {
    const isNew = line?.posted && !(before?.posted && before.recovered === line.recovered)
    if (!isNew || !isOddlyLarge(line)) return []
    return named({ line, message: `${money(line.recovered)} recovered, ${money(line.due)} due` })
  })
  if (large.length > 0) {
    const what = countOf(large.length, 'deduction is', 'deductions are')
    const message = `${what} ten times what was due, or more. Is that right?`
    questions.confirm({ topic: 'large_amount', message, rows: large })
  }
  if (alreadyThere.length > 0) {
    const what = countOf(alreadyThere.length, 'credit')
    const message = `${what} may be in the accounts already. Credit the money again?`
    questions.confirm({ topic: 'already_there', message, rows: alreadyThere.map(named) })
  }
}

/** One for each row, with its remedy. */
export function blocksOf({ moves, blocked }: Reconciled, { problems }: Review): Block[] {
  const blocks = new Map(blocked.map((block) => [block.line.id, block]))
  for (const { index, code, message: fault } of problems) {
    const { line, change } = found(moves[index], 'row')
    const canBeDropped = code === 'account_closed' && change.action === 'post'
    const remedy = canBeDropped ? 'Or remove this row from the sheet.' : remedies[code]
    const message = remedy ? `${fault.replace(/\.$/, '')}. ${remedy}` : fault
    if (!blocks.has(line.id)) blocks.set(line.id, { line, code, message, needsDeposit: false })
  }
  return [...blocks.values()].sort((left, right) => left.line.line - right.line.line)
}

export function refuseBlocks(blocks: Block[]): void {
  const first = blocks.find(({ code }) => code === 'books_locked') ?? blocks[0]
  if (!first) return
  const message = `Nothing was changed: ${countOf(blocks.length, 'row')} blocked. ${first.message}`
  throw new Refusal(first.code, message, { rows: toListing(blocks, toRowError).items })
}

function netOf(change: LedgerChange): MinorUnits {
  const added = change.action === 'delete' ? 0 : signedAmount(change.entry)
  return added - (change.action === 'post' ? 0 : signedAmount(change.row))
}

type Sums = Pick<
  LedgerEffect,
  'creditsAdded' | 'creditsChanged' | 'creditsRemoved' | 'netAmount' | 'interestCharged'
>

function sumsOf(moves: Move[]): Sums {
  const counts = { post: 0, edit: 0, delete: 0 }
  let [net, charged] = [0n, 0n]
  for (const { change } of moves) {
    const { kind } = change.action === 'post' ? change.entry : change.row
    const amount = BigInt(netOf(change))
    net += amount
    if (kind === 'debit') charged -= amount
    else if (!isOnlyMatching(change)) counts[change.action]++
  }
  return {
    creditsAdded: counts.post,
    creditsChanged: counts.edit,
    creditsRemoved: counts.delete,
    netAmount: toDecimal(net),
    interestCharged: toDecimal(charged),
  }
}

function whyNotPosted(line: Line): string {
  if (line.isHistory) return 'The opening balance already counts it'
  return line.accountId ? 'Opened after the posting date: post again' : 'No account has this number'
}

export function effectOf(
  { moves, alreadyThere, matched, edits }: Reconciled,
  { totals, questions }: Review,
  { blocks, loansLeftOut, isPosted }: { blocks: Block[]; loansLeftOut: Line[]; isPosted: boolean }
): LedgerEffect {
  const matchedIds = new Set(matched.map(({ line }) => line.id))
  const notPosted = edits.flatMap(({ after: line }) => {
    if (!line || line.recovered === 0 || line.posted || matchedIds.has(line.id)) return []
    return isPosted || line.isHistory || !line.accountId ? line : []
  })
  const toBlocked = (block: Block): BlockedRow => ({
    ...toNote(block),
    needsDeposit: block.needsDeposit,
  })
  return {
    ...{ ...sumsOf(moves), totals, questions },
    blocked: toListing(blocks, toBlocked),
    alreadyThere: toListing(alreadyThere, toNote),
    matched: toListing(matched, toNote),
    notPosted: toListing(notPosted, (line) => toNote({ line, message: whyNotPosted(line) })),
    loansLeftOut: toListing(
      loansLeftOut,
      ({ accountId, membershipNo, fullName, accountNo, due }) => ({
        ...{ accountId: accountId ?? '', membershipNo, fullName, accountNo },
        dueAmount: toDecimal(due),
      })
    ),
  }
}
