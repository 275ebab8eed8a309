import { readAmount, type DecimalMark } from './amount-text'
import { isCalendarDate } from './calendar'
import { readDate, type DateHabits } from './date-text'
import { MAX_MONEY, parseDecimal } from './money'
import type { MoneyStyle } from './money-style'

/** A number whose format says more than its value does: `TD-0042`, or `500.00 Dr`. */
export interface ShownNumber {
  number: number
  shown: string
}

/** A cell as a file holds it. Only a workbook has numbers, switches and dates. */
export type Cell = string | number | boolean | Date | ShownNumber | null

export type CellKind =
  /** `number` is a membership or account number: text that spreadsheets like to damage. */
  | { type: 'text' | 'number' | 'date' }
  /** A `signed` amount may be marked Cr, or Dr for one below zero. */
  | { type: 'amount'; signed?: boolean }
  /** Each value, with the other words that mean it. */
  | { type: 'choice'; choices: Readonly<Record<string, readonly string[]>> }

export interface CellHabits extends DateHabits {
  moneyStyle: MoneyStyle
}

/** The value of an empty cell is null, and that of an amount is in minor units. */
export type CellReading =
  | {
      ok: true
      value: string | number | null
      decimalMark?: DecimalMark | null
      /** Set where an amount is marked Dr or Cr. */
      side?: 'debit' | 'credit'
    }
  | { ok: false; message: string }

/** Stands in for a formula that a program wrote and no spreadsheet has worked out. */
export const UNCOMPUTED_FORMULA = '#UNCOMPUTED!'

const SPREADSHEET_DIGITS = 15
const FORMULA_ERROR = /^(#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!)|Err:\d{3})$/
const SHORTENED = /^\d([.,]\d+)?e\+\d+$/i
const SIDE = /^(dr|cr)\b\.?|\(?(?<![a-z])(dr|cr)\.?\)?$/i
const RETYPE = 'Format the column as text and type it again.'

const accept = (value: string | number | null): CellReading => ({ ok: true, value })
const refuse = (message: string): CellReading => ({ ok: false, message })
const isShown = (cell: Cell | undefined): cell is ShownNumber =>
  typeof cell === 'object' && cell !== null && 'shown' in cell

/** One line of text, without the marks that keep a spreadsheet from computing a cell. */
export function textOf(cell: Cell | undefined): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '?'
  return String(isShown(cell) ? cell.shown : (cell ?? ''))
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^'(?='*\s*[=+\-@＝＋－＠])/, '')
    .replace(/[\t\r\n\u00a0]+/g, ' ')
    .trim()
}

/** The form in which headings and choices are compared: letters and digits alone. */
export function wordKeyOf(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '')
}

function readNumber(cell: Cell, text: string): CellReading {
  if (cell instanceof Date) return refuse(`The spreadsheet turned this into a date. ${RETYPE}`)
  if (SHORTENED.test(text) || (typeof cell === 'number' && cell >= 10 ** SPREADSHEET_DIGITS)) {
    return refuse(`The spreadsheet shortened a long number to ${text} and lost digits. ${RETYPE}`)
  }
  return accept(text.replace(/^'(?=\d)/, ''))
}

/** A workbook holds floats, so the noise that formulas leave far behind the cents is dropped. */
function readFloat(float: number): CellReading {
  if (!(Math.abs(float) * 100 < MAX_MONEY + 1)) return refuse('This is too large to be an amount')
  const wholeDigits = String(Math.trunc(Math.abs(float))).length
  const text = float.toFixed(Math.min(6, SPREADSHEET_DIGITS - wholeDigits)).replace(/\.?0+$/, '')
  const units = parseDecimal(text)
  return units === null ? refuse(`${text} has more than two decimals. Round it.`) : accept(units)
}

function readFigure(cell: Cell, text: string, style: MoneyStyle): CellReading {
  if (isShown(cell)) return readFloat(cell.number)
  if (typeof cell === 'number') return readFloat(cell)
  if (cell instanceof Date) return refuse('The spreadsheet turned this amount into a date')
  if (SHORTENED.test(text)) {
    return refuse(`The spreadsheet shortened this to ${text}. Format the column as numbers.`)
  }
  if (/^nil$/i.test(text)) return accept(0)
  // The accounting format shows zero as a dash.
  const reading = readAmount(
    /^\D{0,4}[-–]\D{0,4}$/.test(text) ? text.replace(/[-–]/, '0') : text,
    style
  )
  return reading.ok ? { ok: true, value: reading.units, decimalMark: reading.decimalMark } : reading
}

function readAmountCell(cell: Cell, text: string, style: MoneyStyle, signed = false): CellReading {
  const [mark, before, after] = SIDE.exec(text) ?? []
  if (!mark) return readFigure(cell, text, style)
  if (!signed) return refuse(`Write "${text.slice(0, 40)}" without Dr or Cr`)
  const reading = readFigure(cell, text.replace(SIDE, '').trim(), style)
  if (!reading.ok || !reading.value) return reading
  const units = Number(reading.value)
  // A format such as 0.00 "Dr";0.00 "Cr" shows the mark in place of the minus sign.
  if (units < 0 && !isShown(cell)) return refuse(`"${text}" has both a minus sign and Dr or Cr`)
  const isDebit = (before ?? after)?.toLowerCase() === 'dr'
  const value = isDebit ? -Math.abs(units) : Math.abs(units)
  return { ...reading, value, side: isDebit ? 'debit' : 'credit' }
}

function readDateCell(cell: Cell, text: string, habits: DateHabits): CellReading {
  if (cell instanceof Date && !isCalendarDate(text)) return refuse('This is not a real date')
  const reading = readDate(text, habits)
  return reading.ok ? accept(reading.date) : reading
}

function readChoice(text: string, choices: Record<string, readonly string[]>): CellReading {
  const key = wordKeyOf(text)
  const values = Object.keys(choices)
  const value = values.find((each) => each === key || choices[each]?.includes(key))
  if (value) return accept(value)
  return refuse(`"${text.slice(0, 40)}" is not one of: ${values.join(', ')}`)
}

export function readCell(cell: Cell, kind: CellKind, habits: CellHabits): CellReading {
  const text = textOf(cell)
  if (text === '') return accept(null)
  if (text === UNCOMPUTED_FORMULA) {
    return refuse(
      'This formula has no result yet. Open the file in a spreadsheet and save it again.'
    )
  }
  if (FORMULA_ERROR.test(text)) return refuse(`The formula in this cell failed with ${text}`)
  if (text.includes('\ufffd'))
    return refuse('A letter here is damaged. Type it again, and save as .xlsx.')
  switch (kind.type) {
    case 'text':
      return accept(text)
    case 'number':
      return readNumber(cell, text)
    case 'amount':
      return readAmountCell(cell, text, habits.moneyStyle, kind.signed)
    case 'date':
      return readDateCell(cell, text, habits)
    case 'choice':
      return readChoice(text, kind.choices)
  }
}
