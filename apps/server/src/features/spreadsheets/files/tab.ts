import { limits } from '@coop/contracts'
import { countOf, type Cell } from '@coop/domain'
import { fileTypeFromBuffer } from 'file-type'
import { Refusal } from '../../../platform/refusal'

/** A row of a file that has something in it. `line` is its number in a spreadsheet program. */
export interface Line {
  line: number
  cells: Cell[]
  hidden?: boolean
  /** In a text file, the row as it was written, where it has quotation marks. */
  written?: string
  /** Why its cells could not be told apart, and the column at fault if one is. */
  fault?: string
  faultIn?: string
}

/** Cells that are merged down one column. */
export interface Merge {
  place: number
  fromLine: number
  toLine: number
}

/** One tab of a workbook, or the whole of a text file, before any cell is read. */
export interface Tab {
  name: string
  lines: Line[]
  merges: Merge[]
  /** What parts the cells of a text file; null in a workbook. */
  separator: string | null
  /** The file has hidden rows, and its format does not let us tell which they are. */
  hidesRows?: boolean
}

/** The rows, with room for a title above them and totals below. */
export const MOST_LINES: number = limits.tableRows + 2 * limits.tableTitleRows

export function isBlank(cells: readonly Cell[]): boolean {
  return cells.every((cell) => cell === null || (typeof cell === 'string' && cell.trim() === ''))
}

/** A for the first column, AA for the 27th. */
export function letterOf(place: number): string {
  const last = String.fromCharCode(65 + (place % 26))
  return place < 26 ? last : letterOf(Math.floor(place / 26) - 1) + last
}

export function tooManyRows(): Refusal {
  const most = countOf(limits.tableRows, 'row')
  return new Refusal('too_large', `A file can have at most ${most}. Split it into several.`)
}

export function tooManyCells(): Refusal {
  const advice = 'Remove the tabs and columns that are not needed, or save it as CSV.'
  return new Refusal('too_large', `This file has too many cells. ${advice}`)
}

export function tooWide(line: number): Refusal {
  const most = `A file can have at most ${countOf(limits.tableColumns, 'column')}`
  const last = letterOf(limits.tableColumns - 1)
  return new Refusal('too_large', `${most}. Line ${line} goes on past column ${last}.`)
}

const KIND_NAMES: Record<string, string> = {
  cfb: 'has a password, or is damaged',
  ods: 'has a password, or is damaged',
  xlsx: 'is a damaged workbook',
  zip: 'is a zip archive, or a damaged workbook',
}

export async function unreadable(bytes: Buffer): Promise<Refusal> {
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {}
  const why = ext ? `: it ${KIND_NAMES[ext] ?? `is a .${ext} file`}` : ''
  return new Refusal(
    'file_refused',
    `This file can't be read as a table${why}. Save it as .xlsx or CSV, without a password.`
  )
}
