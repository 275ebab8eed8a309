import type { Payment } from '@coop/contracts'
import {
  dateAt,
  monthOf,
  monthStatusOf,
  outstandingOf,
  rowStatusOf,
  shortBefore,
  toDecimal,
  type Month,
  type PaymentStatus,
  type SettledMonth,
} from '@coop/domain'
import type { TransactionRow } from '../../platform/database/tables'
import { asCounted, stateOf, type CreditedLine } from '../recovery/service'
import type { MoneyIn } from './queries'

/** All that is known of one of an account's months. */
export interface MonthFacts {
  month: Month
  line?: CreditedLine
  /** Set where the row is not credited, but its money may be in the account all the same. */
  unmatched?: TransactionRow[]
  /** Posted by hand or imported for this salary month. */
  byHand?: MoneyIn
  /** Dated in it, for no month. */
  otherIn?: MoneyIn
  /** What it shows if it has no row, where the account belongs on its sheet. */
  ifMissing?: 'not_recovered' | 'no_sheet'
  isPast: boolean
  /** The account's months that count, if this is one of them. */
  settled?: SettledMonth[]
}

function creditOf(money?: MoneyIn): Pick<Payment, 'transactionId' | 'creditedOn'> {
  if (money?.count !== 1) return { transactionId: null, creditedOn: null }
  return { transactionId: money.id, creditedOn: dateAt(money.position) }
}

function blankPayment({ month, byHand, otherIn }: MonthFacts, status: PaymentStatus): Payment {
  return {
    ...{
      month,
      status,
      due: null,
      recovered: null,
      outstanding: null,
      arrears: null,
      interest: null,
    },
    ...{ short: null, madeUpIn: null, paidFor: [], isReversed: false, isHistory: false },
    excess: toDecimal(0),
    byHand: toDecimal(byHand?.amount ?? 0),
    otherIn: toDecimal(otherIn?.amount ?? 0),
    ...creditOf(byHand),
  }
}

function withoutRow(facts: MonthFacts): Payment {
  const { byHand, otherIn, ifMissing = 'money_in', isPast } = facts
  if (byHand) return { ...blankPayment(facts, 'credited'), recovered: toDecimal(byHand.amount) }
  if (!otherIn || (ifMissing === 'no_sheet' && !isPast)) return blankPayment(facts, ifMissing)
  const blank = blankPayment({ ...facts, otherIn: undefined }, 'money_in')
  return { ...blank, recovered: toDecimal(otherIn.amount), ...creditOf(otherIn) }
}

function withRow(facts: MonthFacts, line: CreditedLine): Payment {
  const { month, byHand, settled } = facts
  const row = asCounted(line)
  const state = { ...stateOf(row), recovered: row.recovered + (byHand?.amount ?? 0) }
  const {
    short = 0,
    spare = 0,
    madeUpIn = null,
    paidFor = [],
  } = settled?.find((one) => one.month === month) ?? {}
  const fellShort = state.recovered < row.due - row.arrears
  const status = settled
    ? monthStatusOf(state, { short, spare, fellShort }, shortBefore(settled, month) > 0)
    : rowStatusOf(state)
  const { transactionId, position } = row
  return {
    ...blankPayment(facts, status),
    due: toDecimal(row.due),
    recovered: toDecimal(state.recovered),
    outstanding: toDecimal(Math.max(outstandingOf(state), settled ? -spare : -Infinity)),
    excess: toDecimal(row.excess),
    arrears: toDecimal(row.arrears),
    interest: toDecimal(row.interest ?? 0),
    short: settled && state.answered ? toDecimal(short) : null,
    ...{ madeUpIn, paidFor, isReversed: row.reversedById !== null, isHistory: row.isHistory === 1 },
    ...(position !== null && { transactionId, creditedOn: dateAt(position) }),
  }
}

/** It says neither "credited" nor "not yet credited", since only the office knows which is true. */
function awaitingMatch(
  payment: Payment,
  { month, otherIn }: MonthFacts,
  rows: TransactionRow[]
): Payment {
  const [first] = rows
  const inMonth = first && monthOf(dateAt(first.position)) === month ? first.amount : 0
  return {
    ...{ ...payment, status: 'money_in', isHistory: !first },
    otherIn: toDecimal((otherIn?.amount ?? 0) - inMonth),
    ...creditOf(first && { ...first, count: rows.length }),
  }
}

export function toPayment(facts: MonthFacts): Payment {
  if (!facts.line) return withoutRow(facts)
  const payment = withRow(facts, facts.line)
  return facts.unmatched ? awaitingMatch(payment, facts, facts.unmatched) : payment
}
