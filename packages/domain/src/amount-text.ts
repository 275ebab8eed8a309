import { MAX_MONEY, parseDecimal, toDecimal, type MinorUnits } from './money'
import { formatFigure, type MoneyStyle } from './money-style'

export type DecimalMark = '.' | ','

export type AmountReading =
  /** `decimalMark` is the mark that this text shows or implies, if any. */
  { ok: true; units: MinorUnits; decimalMark: DecimalMark | null } | { ok: false; message: string }

const LONGEST_AMOUNT = 40
const RUPEE_SIGNS = ['Rs.', 'Rs', '₹']
const GROUPED = /^(?:\d+|[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/

const refuse = (message: string): AmountReading => ({ ok: false, message })
const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.')

function withoutCurrency(text: string, style: MoneyStyle): string {
  const signs = [style.currency, style.prefix.trim(), style.suffix.trim()]
  if (style.currency === 'INR') signs.push(...RUPEE_SIGNS)
  const lower = text.toLowerCase()
  for (const sign of signs.filter(Boolean).map((each) => each.toLowerCase())) {
    const at = lower.indexOf(sign)
    if (at < 0) continue
    const [before, after] = [lower.slice(0, at), lower.slice(at + sign.length)]
    if (!/\d/.test(before) || !/\d/.test(after)) return before + after
  }
  return lower
}

function splitSign(text: string): { negative: boolean; figure: string } {
  const negative = /^\((.*)\)$/.exec(text) ?? /^[-−](.*)$/.exec(text) ?? /^(.*)-$/.exec(text)
  return { negative: negative !== null, figure: (negative?.[1] ?? text.replace(/^\+/, '')).trim() }
}

/** Null when the figure has no dot or comma; undefined when a lone one could be either. */
function decimalMarkOf(figure: string, style: MoneyStyle): DecimalMark | null | undefined {
  const marks = (figure.match(/[.,]/g) ?? []) as DecimalMark[]
  const last = marks.at(-1)
  if (!last) return null
  if (marks.length > 1) return marks[0] === last ? otherMark(last) : last
  if (!/[.,]\d{3}$/.test(figure)) return last
  return last === style.groupMark ? otherMark(last) : undefined
}

/** Reads an amount as people type it or spreadsheets save it: "Rs. 1,25,000.50", "1.234,5". */
export function readAmount(text: string, style: MoneyStyle): AmountReading {
  const typed = text.trim()
  if (typed === '') return refuse('Enter an amount')
  if (typed.length > LONGEST_AMOUNT) return refuse('This is too long to be an amount')
  const { negative, figure } = splitSign(withoutCurrency(typed.replace(/\/-$/, ''), style).trim())
  if (!/^[\d.,\s'’]+$/.test(figure) || !/\d/.test(figure)) {
    return refuse(`"${typed}" is not an amount`)
  }

  // People write "₹.50" for fifty rupees, after the fashion of "Rs.50".
  if (/^[.,]/.test(figure) && /[^\d.,\s()+−-]/.test(typed)) {
    return refuse(`"${typed}" has a separator before its first digit`)
  }

  const decimalMark = decimalMarkOf(figure, style)
  if (decimalMark === undefined) {
    return refuse(
      `"${typed}" could be thousands or have three decimals. Use at most two decimals, ` +
        `and write thousands as ${formatFigure('2500', style)}`
    )
  }
  const [whole = '', fraction = '', ...extra] = decimalMark ? figure.split(decimalMark) : [figure]
  const groups = (whole || '0').replace(/\D/g, '_')
  if (extra.length > 0 || !GROUPED.test(groups) || /\D/.test(fraction)) {
    return refuse(`"${typed}" has a separator in an unexpected place`)
  }
  if (/[1-9]/.test(fraction.slice(2))) return refuse(`"${typed}" has more than two decimals`)

  const units = parseDecimal(`${groups.replace(/_/g, '')}.${fraction.slice(0, 2) || '0'}`)
  if (units === null || units > MAX_MONEY) {
    return refuse(`An amount can be at most ${formatFigure(toDecimal(MAX_MONEY), style)}`)
  }
  return { ok: true, units: negative && units !== 0 ? -units : units, decimalMark }
}
