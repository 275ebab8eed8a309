import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Clock from 'lucide-react-native/icons/clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Minus from 'lucide-react-native/icons/minus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { Payment } from '@coop/contracts'
import { formatMonth, monthName, toDecimal, toMinor, type Decimal, type Month } from '@coop/domain'
import type { Icon } from '@/components/ui'
import type { Formats } from '@/lib/format'
import type { Tone } from '@/lib/theme'

export interface PaymentLook {
  icon: Icon
  tone: Tone
  words: string
}

export const isZero = (amount: Decimal | null): boolean => amount === null || amount === '0.00'

export const isPositive = (amount: Decimal | null): amount is Decimal =>
  amount !== null && !isZero(amount) && !amount.startsWith('-')

/** An outstanding amount below zero is shown as an advance, without its sign. */
export function outstandingFigure(outstanding: Decimal): { label: string; amount: Decimal } {
  return outstanding.startsWith('-')
    ? { label: 'Advance', amount: outstanding.slice(1) }
    : { label: 'Outstanding', amount: outstanding }
}

/** "₹1,000.00 outstanding" or "₹500.00 advance". */
export function outstandingWords(outstanding: Decimal, format: Formats): string {
  const { label, amount } = outstandingFigure(outstanding)
  return `${format.money(amount)} ${label.toLowerCase()}`
}

/** "July", or "July 2025" where the year is not that of the month beside it. */
function nameBeside(month: Month, beside: Month): string {
  return month.slice(0, 4) === beside.slice(0, 4) ? monthName(month) : formatMonth(month)
}

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ')

function creditedWords(payment: Payment, format: Formats): string {
  const { month, creditedOn, paidFor, byHand, recovered, isHistory } = payment
  if (isHistory) return 'Counted in the opening balance'
  const verb = isPositive(byHand) && byHand === recovered ? 'Paid at the office' : 'Credited'
  const [first, ...more] = paidFor
  const others =
    more.length > 0 ? `${paidFor.length} other months` : first && nameBeside(first, month)
  return `${verb}${creditedOn ? ` ${format.day(creditedOn)}` : ''}${others ? `, with ${others}` : ''}`
}

function shortWords({ short, outstanding }: Payment, format: Formats): string | undefined {
  const missing = short ?? outstanding
  if (isPositive(missing)) return `${format.money(missing)} short`
  return isPositive(outstanding) ? 'earlier months are still short' : undefined
}

function dueWords({ due, arrears }: Payment, format: Formats): string {
  if (due === null || !isPositive(arrears)) return 'To be deducted'
  const own = toDecimal(toMinor(due) - toMinor(arrears))
  return `Due: ${format.money(own)} + ${format.money(arrears)}`
}

function madeUpWords({ month, madeUpIn }: Payment): string {
  if (madeUpIn === null) return 'Made up when the loan was paid off'
  return `${madeUpIn < month ? 'Paid ahead' : 'Made up'} in ${nameBeside(madeUpIn, month)}`
}

/** Only the office can say whether that money was this deduction. */
function unmatchedWords({ creditedOn, isHistory }: Payment, format: Formats): string {
  if (isHistory) return 'Recovered · may be in the opening balance'
  return `Recovered · the same amount came in${creditedOn ? ` on ${format.day(creditedOn)}` : ''}`
}

/** What became of a month, in a member's words. */
export function lookOf(payment: Payment, format: Formats): PaymentLook {
  const { due, outstanding, creditedOn, isReversed } = payment
  switch (payment.status) {
    case 'credited':
      return { icon: Check, tone: 'credit', words: creditedWords(payment, format) }
    case 'part_paid': {
      const words = joined('Part paid', shortWords(payment, format))
      return { icon: TriangleAlert, tone: 'warning', words }
    }
    case 'advance': {
      const isAllExtra = payment.paidFor.length === 0 && outstanding?.startsWith('-')
      const extra = isAllExtra && outstanding && `${format.money(outstanding.slice(1))} extra`
      const words = joined('Advance', extra || creditedWords(payment, format))
      return { icon: CheckCheck, tone: 'credit', words }
    }
    case 'recovered_not_credited':
      return { icon: Hourglass, tone: 'link', words: 'Recovered but not yet credited' }
    case 'not_recovered':
      if (due === null)
        return { icon: Minus, tone: 'muted', words: 'Not on this month’s salary list' }
      if (isZero(due)) return { icon: Minus, tone: 'muted', words: 'Nothing was due' }
      return {
        icon: X,
        tone: 'debit',
        words: isReversed ? 'The credit was reversed' : 'Not recovered',
      }
    case 'due':
      return { icon: Clock, tone: 'link', words: dueWords(payment, format) }
    case 'made_up':
      return { icon: CheckCheck, tone: 'credit', words: madeUpWords(payment) }
    case 'no_sheet':
      return { icon: Clock, tone: 'link', words: 'Waiting for the salary list' }
    case 'money_in': {
      if (due !== null)
        return { icon: ArrowDownLeft, tone: 'link', words: unmatchedWords(payment, format) }
      const words = `Paid in${creditedOn ? ` on ${format.day(creditedOn)}` : ''}`
      return { icon: ArrowDownLeft, tone: 'credit', words }
    }
  }
}

/** What else there is to say of a month, for a line of its own. It is mostly empty. */
export function asideOf(payment: Payment, format: Formats): string {
  const { status, byHand, recovered, outstanding, otherIn, excess } = payment
  const isWaiting = status === 'recovered_not_credited' || status === 'money_in'
  return joined(
    isWaiting && isPositive(outstanding) && `${format.money(outstanding)} less than was due`,
    isPositive(byHand) && byHand !== recovered && `${format.money(byHand)} paid at the office`,
    isPositive(excess) && `${format.money(excess)} was not owed, and went to your savings`,
    isPositive(otherIn) && `Also paid in: ${format.money(otherIn)}`
  )
}
