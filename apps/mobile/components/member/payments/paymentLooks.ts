import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Clock from 'lucide-react-native/icons/clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Minus from 'lucide-react-native/icons/minus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { Payment } from '@coop/contracts'
import type { Decimal } from '@coop/domain'
import type { Icon } from '@/components/ui'
import type { Formats } from '@/lib/format'
import type { Tone } from '@/lib/theme'

export interface PaymentLook {
  icon: Icon
  tone: Tone
  words: string
}

export const isZero = (amount: Decimal | null): boolean => amount === null || amount === '0.00'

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

const quiet = (words: string): PaymentLook => ({ icon: Minus, tone: 'muted', words })

export function lookOf(
  payment: Pick<Payment, 'due' | 'recovered' | 'outstanding' | 'creditedOn' | 'status'>,
  format: Formats
): PaymentLook {
  const { due, recovered, outstanding, creditedOn } = payment
  const day = creditedOn ? ` ${format.day(creditedOn)}` : ''
  const { amount } = outstandingFigure(outstanding ?? '0.00')
  const rest = outstandingWords(outstanding ?? '0.00', format)
  switch (payment.status) {
    case 'credited':
      return { icon: Check, tone: 'credit', words: `Credited${day}` }
    case 'part_paid':
      return { icon: TriangleAlert, tone: 'warning', words: `Part paid · ${rest}` }
    case 'advance':
      return { icon: CheckCheck, tone: 'credit', words: `Advance · ${format.money(amount)} extra` }
    case 'recovered_not_credited': {
      const words = `Recovered but not yet credited${isZero(outstanding) ? '' : ` · ${rest}`}`
      return { icon: Hourglass, tone: 'link', words }
    }
    case 'not_recovered':
      if (due === null) return quiet("Not recovered · not on this month's sheet")
      if (isZero(due)) return quiet('Nothing was due')
      return { icon: X, tone: 'debit', words: 'Not recovered' }
    case 'due':
      return { icon: Clock, tone: 'link', words: 'Due' }
    case 'made_up':
      return { icon: CheckCheck, tone: 'credit', words: 'Made up' }
    case 'no_sheet':
      return { icon: Clock, tone: 'link', words: 'No sheet yet' }
    case 'money_in':
      if (isZero(recovered)) return quiet('No money in')
      return { icon: ArrowDownLeft, tone: 'credit', words: `Money in${day}` }
  }
}
