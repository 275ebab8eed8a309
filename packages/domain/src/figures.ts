import { accountRules, type AccountType } from './account-types'
import { mapCategories, type Category, type MovementCategory } from './categories'
import { toDecimal, toWholeMinor, type Decimal } from './money'
import { countOf } from './text'
import type { PeriodFigures } from './totals'

/** Every report keeps these two apart, so that a loan is never part of a savings total. */
export const books = ['savings', 'loans'] as const
export type Book = (typeof books)[number]

export const bookNames: Record<Book, string> = { savings: 'Savings', loans: 'Loans' }

export function bookOf(type: AccountType): Book {
  return accountRules[type].isSavings ? 'savings' : 'loans'
}

/** One line of a report, in the ledger's signs. The opening and the categories make the closing. */
export type Figures = Pick<PeriodFigures<Decimal>, 'opening' | 'byCategory' | 'closing'>

/** For amounts with two decimals, as the server writes them. Exact at any size. */
export function sumDecimals(amounts: Decimal[], sign: 1 | -1 = 1): Decimal {
  const sum = amounts.reduce((units, amount) => units + toWholeMinor(amount), 0n)
  return toDecimal(BigInt(sign) * sum)
}

export function sumFigures(lines: readonly Figures[]): Figures {
  return {
    opening: sumDecimals(lines.map((line) => line.opening)),
    byCategory: mapCategories((name) => sumDecimals(lines.map((line) => line.byCategory[name]))),
    closing: sumDecimals(lines.map((line) => line.closing)),
  }
}

export interface FigureColumn {
  /** "− Paid out": the sign says how the column counts towards the closing figure. */
  heading: string
  of: (figures: Figures) => Decimal
}

type Step = [category: MovementCategory, adds: '+' | '−', name: string]

const layouts: Record<Book, { sign: 1 | -1; ends: [string, string]; steps: Step[] }> = {
  savings: {
    sign: 1,
    ends: ['Opening', 'Closing'],
    steps: [
      ['payment', '+', 'Paid in'],
      ['interest', '+', 'Interest'],
      ['dividend', '+', 'Dividend'],
      ['transfer', '+', 'Transfers'],
      ['withdrawal', '−', 'Paid out'],
      ['fee', '−', 'Fees'],
    ],
  },
  loans: {
    sign: -1,
    ends: ['Owed at start', 'Owed at end'],
    steps: [
      ['withdrawal', '+', 'Borrowed'],
      ['interest', '+', 'Interest'],
      ['fee', '+', 'Fees'],
      ['payment', '−', 'Repaid'],
      ['transfer', '−', 'Transfers'],
      ['dividend', '−', 'Dividend'],
    ],
  },
}

/**
 * A book's figures as people read them, where what is paid out or owed is a positive figure. A
 * category that is zero in all these lines is left out, unless it is one to `keep`.
 */
export function figureColumns(
  book: Book,
  lines: readonly Figures[],
  keep: readonly MovementCategory[] = []
): FigureColumn[] {
  const { sign, ends, steps } = layouts[book]
  const isShown = ([category]: Step): boolean =>
    ['payment', 'withdrawal', ...keep].includes(category) ||
    lines.some(({ byCategory }) => byCategory[category] !== '0.00')
  return [
    { heading: ends[0], of: ({ opening }) => sumDecimals([opening], sign) },
    ...steps.filter(isShown).map(([category, adds, name]): FigureColumn => {
      const shownSign = (adds === '+') === (sign === 1) ? 1 : -1
      return {
        heading: `${adds} ${name}`,
        of: ({ byCategory }) => sumDecimals([byCategory[category]], shownSign),
      }
    }),
    { heading: ends[1], of: ({ closing }) => sumDecimals([closing], sign) },
  ]
}

export function laterStartsNote(accounts: number): string {
  const which = `${countOf(accounts, 'account has', 'accounts have')} no figures for the start of this period.`
  return `${which} A balance brought in during the period counts as the opening.`
}

/** "Fee: Late payment". Money paid in or out needs no name beside its description. */
export function entryDetails(
  type: AccountType,
  { category, description }: { category: Category; description: string | null }
): string {
  const name = accountRules[type].categoryNames[category]
  if (!description) return name
  const isPlain = category === 'payment' || category === 'withdrawal'
  return isPlain || description.startsWith(name) ? description : `${name}: ${description}`
}
