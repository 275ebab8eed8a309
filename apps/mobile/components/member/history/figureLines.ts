import type { Summary } from '@coop/contracts'
import {
  accountRules,
  movementCategories,
  shownBalance,
  toMinor,
  type AccountType,
  type Decimal,
  type TransactionKind,
} from '@coop/domain'
import type { Tone } from '@/lib/theme'

export interface Figure {
  label: string
  /** Missing while it loads, or where it cannot be known. */
  amount: Decimal | undefined
  sign?: TransactionKind
  tone?: Tone
}

interface FigureLines {
  opening: Figure
  moved: Figure[]
  /** Between the opening and the closing, which they add up to. */
  byCategory: Figure[]
  closing: Figure
}

const words = {
  savings: {
    opening: 'Opening',
    closing: 'Closing',
    short: ['In', 'Out'],
    long: ['Money in', 'Money out'],
  },
  loan: {
    opening: 'Owed at the start',
    closing: 'Owed at the end',
    // Not "Repaid": the hero uses that word for the loan alone, and this figure has its interest.
    short: ['Paid', 'Added'],
    long: ['Paid, with interest', 'Lent and charged'],
  },
} as const

/** A period's figures in the holder's words. For a loan, a plus is more to pay back. */
export function figureLines(
  summary: Summary | undefined,
  type: AccountType,
  isWide: boolean
): FigureLines {
  const { isSavings, categoryNames } = accountRules[type]
  const names = words[isSavings ? 'savings' : 'loan']
  const [credits, debits] = names[isWide ? 'long' : 'short']
  const balance = (end: 'opening' | 'closing'): Figure => ({
    label: names[end],
    amount: summary && shownBalance(type, summary[end]),
  })
  const moved = (label: string, amount: Decimal | undefined, kind: TransactionKind): Figure =>
    amount && toMinor(amount) !== 0
      ? { label, amount, tone: kind, sign: isSavings ? kind : undefined }
      : { label, amount }
  const byCategory = movementCategories.flatMap((category): Figure[] => {
    const net = summary?.byCategory[category] ?? '0'
    if (toMinor(net) === 0) return []
    const isCredit = toMinor(net) > 0
    const [tone, sign] = [isCredit, isCredit === isSavings].map((is) => (is ? 'credit' : 'debit'))
    return [{ label: categoryNames[category], amount: net.replace('-', ''), tone, sign }]
  })
  return {
    opening: balance('opening'),
    moved: [moved(credits, summary?.credits, 'credit'), moved(debits, summary?.debits, 'debit')],
    byCategory,
    closing: balance('closing'),
  }
}
