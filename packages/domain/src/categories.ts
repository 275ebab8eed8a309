import type { TransactionKind } from './statuses'

/** What a period's money is totalled under. An opening entry is the period's opening instead. */
export const movementCategories = [
  'payment',
  'withdrawal',
  'interest',
  'dividend',
  'fee',
  'transfer',
] as const
export type MovementCategory = (typeof movementCategories)[number]

export const categories = ['opening', ...movementCategories, 'reversal'] as const
export type Category = (typeof categories)[number]

/** The category that an entry is totalled under. A reversal counts against its original's. */
export type CountedCategory = Exclude<Category, 'reversal'>

/** Those that can be chosen for one entry. Transfers and reversals are actions of their own. */
export const chosenCategories = [
  'payment',
  'withdrawal',
  'interest',
  'dividend',
  'fee',
  'opening',
] as const
export type ChosenCategory = (typeof chosenCategories)[number]

export function defaultCategory(kind: TransactionKind): 'payment' | 'withdrawal' {
  return kind === 'credit' ? 'payment' : 'withdrawal'
}

/** Money paid in is always a credit and money paid out a debit. The others go either way. */
export function categoryFits(category: Category, kind: TransactionKind): boolean {
  return category !== defaultCategory(kind === 'credit' ? 'debit' : 'credit')
}

export function mapCategories<Value>(
  valueOf: (category: MovementCategory) => Value
): Record<MovementCategory, Value> {
  const pairs = movementCategories.map((category) => [category, valueOf(category)])
  return Object.fromEntries(pairs) as Record<MovementCategory, Value>
}
