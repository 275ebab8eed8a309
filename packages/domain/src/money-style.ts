import type { Decimal } from './money'

/**
 * How a society writes money. The server works it out once and sends it, so that every phone
 * agrees with every PDF whatever its own language and Intl data.
 */
export interface MoneyStyle {
  currency: string
  prefix: string
  suffix: string
  groupMark: string
  decimalMark: string
  /** Digits in each group above the thousands: 2 for lakhs and crores, otherwise 3. */
  upperGroupSize: number
}

const MINUS = '−'

const visible = (text: string): string => text.replace(/[\u200e\u200f\u061c]/g, '')

/** Needs full Intl data, so only the server calls it. */
export function moneyStyleFor(locale: string, currency: string): MoneyStyle {
  const parts = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    numberingSystem: 'latn',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).formatToParts(1_234_567_890)
  const types = parts.map((part) => part.type)
  const joined = (from: number, to?: number): string =>
    visible(
      parts
        .slice(from, to)
        .map((part) => part.value)
        .join('')
    )
  const groups = parts.filter((part) => part.type === 'integer')
  return {
    currency,
    prefix: joined(0, types.indexOf('integer')),
    suffix: joined(types.indexOf('fraction') + 1),
    groupMark: parts[types.indexOf('group')]?.value ?? '',
    decimalMark: parts[types.indexOf('decimal')]?.value ?? '.',
    upperGroupSize: groups[1]?.value.length ?? 3,
  }
}

function groupDigits(digits: string, style: MoneyStyle): string {
  let grouped = digits.slice(-3)
  for (let end = digits.length - 3; end > 0; end -= style.upperGroupSize) {
    grouped = digits.slice(Math.max(0, end - style.upperGroupSize), end) + style.groupMark + grouped
  }
  return grouped
}

/** "1,23,45,678.50": the figure without its currency sign. */
export function formatFigure(amount: Decimal, style: MoneyStyle): string {
  const [whole = '0', fraction = ''] = amount.replace('-', '').split('.')
  const sign = amount.startsWith('-') ? MINUS : ''
  return sign + groupDigits(whole, style) + style.decimalMark + fraction.padEnd(2, '0')
}

/** "₹1,23,45,678.50", or "−₹250.00". */
export function formatMoney(amount: Decimal, style: MoneyStyle): string {
  const sign = amount.startsWith('-') ? MINUS : ''
  return sign + style.prefix + formatFigure(amount.replace('-', ''), style) + style.suffix
}

/** "+₹2,500.00" for a credit, "−₹2,500.00" for a debit; zero has no sign. */
export function formatMovement(
  amount: Decimal,
  kind: 'credit' | 'debit',
  style: MoneyStyle
): string {
  const sign = /[1-9]/.test(amount) ? (kind === 'credit' ? '+' : MINUS) : ''
  return sign + formatMoney(amount, style)
}
