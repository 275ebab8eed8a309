import { limits, type RowError } from '@coop/contracts'
import { countOf, type Cell } from '@coop/domain'
import { fileTypeFromBuffer } from 'file-type'
import { Refusal } from '../../platform/refusal'
import type { Header } from './header'

/** A file's cells before any is read. The row at index 0 is line 1. */
export interface Grid {
  rows: Cell[][]
  header: Header
  /** What parts the cells of a text file; null for a workbook. */
  separator: string | null
  problems: RowError[]
}

export interface Line {
  line: number
  cells: Cell[]
}

export function isBlank(row: Cell[]): boolean {
  return row.every((cell) => cell === null || (typeof cell === 'string' && cell.trim() === ''))
}

export function tooManyRows(): Refusal {
  const most = countOf(limits.tableRows, 'row')
  return new Refusal('too_large', `A file can have at most ${most}. Split it into several.`)
}

const KIND_NAMES: Record<string, string> = {
  cfb: 'an old Excel file (.xls), or has a password',
  ods: 'an OpenDocument spreadsheet (.ods)',
  xlsx: 'a damaged workbook',
  zip: 'a zip archive, or a damaged workbook',
}

export async function unreadable(bytes: Buffer): Promise<Refusal> {
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {}
  const why = ext ? `: it is ${KIND_NAMES[ext] ?? `a .${ext} file`}` : ''
  return new Refusal(
    'file_refused',
    `This file can't be read as a table${why}. Save it as .xlsx or CSV, without a password.`
  )
}
