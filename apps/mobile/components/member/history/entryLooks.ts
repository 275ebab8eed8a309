import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Coins from 'lucide-react-native/icons/coins'
import Flag from 'lucide-react-native/icons/flag'
import Percent from 'lucide-react-native/icons/percent'
import Tag from 'lucide-react-native/icons/tag'
import Undo from 'lucide-react-native/icons/undo-2'
import type { Transaction } from '@coop/contracts'
import {
  accountRules,
  defaultCategory,
  shownBalance,
  type AccountType,
  type Category,
  type TransactionKind,
} from '@coop/domain'
import type { Icon } from '@/components/ui/display/icon'
import type { Formats } from '@/lib/format'
import type { Tone } from '@/lib/theme'

export const categoryIcons: Record<Category, Icon> = {
  opening: Flag,
  payment: ArrowDownLeft,
  withdrawal: ArrowUpRight,
  interest: Percent,
  dividend: Coins,
  fee: Tag,
  transfer: ArrowLeftRight,
  reversal: Undo,
}

export const kindNames = { credit: 'Credit', debit: 'Debit' } as const

interface EntryLook {
  title: string
  icon: Icon
  tone: Tone
  /** "Credit" or "Debit". For a loan, and for an opening entry, its category instead. */
  kindName: string
  /** Left out where a sign would mislead: a repayment lowers the figure that its borrower sees. */
  sign?: TransactionKind
  marks: { label: string; tone: Tone }[]
}

export function lookOf(row: Transaction, type: AccountType, isNew = false): EntryLook {
  const { isSavings, categoryNames } = accountRules[type]
  const { kind, category } = row
  const name = categoryNames[category]
  const marks = [
    isNew && ({ label: 'New', tone: 'link' } as const),
    row.reversedById !== null && ({ label: 'Reversed', tone: 'debit' } as const),
    row.version > 1 && ({ label: 'Corrected', tone: 'warning' } as const),
  ].filter((mark) => mark !== false)
  const look = {
    title: row.description ?? row.reference ?? name,
    icon: categoryIcons[category],
    marks,
  }
  if (category === 'opening') {
    // An account that was brought forward below zero keeps its minus.
    const sign = isSavings && kind === 'debit' ? kind : undefined
    return { ...look, tone: 'link', kindName: name, sign }
  }
  if (!isSavings) return { ...look, tone: kind, kindName: name }
  return { ...look, tone: kind, kindName: kindNames[kind], sign: kind }
}

/** "₹1,200.00", or for a loan "₹1,200.00 owed". */
export function balanceText(row: Transaction, type: AccountType, format: Formats): string {
  const figure = format.money(shownBalance(type, row.balanceAfter))
  return accountRules[type].isSavings ? figure : `${figure} owed`
}

/** The row as a screen reader says it. `more` is whatever else the row shows. */
export function sentenceOf(
  row: Transaction,
  type: AccountType,
  { marks, kindName, title }: EntryLook,
  format: Formats,
  more: string[]
): string {
  const name = accountRules[type].categoryNames[row.category]
  const isEveryday = row.category === defaultCategory(row.kind)
  return [
    title !== name && title,
    !isEveryday && kindName !== name && name,
    `${kindName} of ${format.money(row.amount)} on ${format.date(row.date)}`,
    ...more,
    `balance ${balanceText(row, type, format)}`,
    ...marks.map(({ label }) => label.toLowerCase()),
  ]
    .filter(Boolean)
    .join(', ')
}

/** The day on which it was entered, if that was after its own date. */
export function enteredLate(row: Transaction, format: Formats): string | undefined {
  const entered = format.dayOf(row.postedAt)
  return entered > row.date && row.category !== 'opening' ? entered : undefined
}
