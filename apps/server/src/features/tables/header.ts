import type { RowError } from '@coop/contracts'
import { textOf, wordKeyOf, type Cell } from '@coop/domain'
import type { PlainLayout } from './columns'

/** How far down a title may push the headings. */
export const TITLE_ROWS = 50
const LONGEST_HEADING = 100

export interface Header {
  line: number
  cells: string[]
  /** Where each column that was found stands. */
  places: Map<string, number>
  problems: RowError[]
}

function headingKeyOf(heading: string): string {
  const spelledOut = heading
    .slice(0, LONGEST_HEADING)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(/^(?:amount|amt)\W*\((dr|cr)\.?\)$/, '$1')
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/\b(a\/c|acc|acct)\b/g, 'account')
    .replace(/\bamt\b/g, 'amount')
    .replace(/ (in )?(rs|inr|rupees)\W*$/, '')
    .replace(/(number|\bnum|\bnr|#)\W*$/, 'no')
  return wordKeyOf(spelledOut)
}

function headerAt(line: number, row: Cell[], layout: PlainLayout): Header {
  const { columns, either = [], doubts = [] } = layout
  const cells = row.map(textOf)
  const keys = cells.map(headingKeyOf)
  const places = new Map<string, number>()
  for (const [name, { aliases = [] }] of Object.entries(columns)) {
    const key = [name, ...aliases].map(headingKeyOf).find((each) => keys.includes(each))
    if (key) places.set(name, keys.indexOf(key))
  }
  const chosen = either.find((names) => names.every((name) => places.has(name)))
  for (const name of either.flat()) if (chosen && !chosen.includes(name)) places.delete(name)

  const problems: RowError[] = []
  for (const [column, { optional }] of Object.entries(columns)) {
    const place = places.get(column)
    if (place === undefined && !optional) {
      problems.push({ line, column, message: `The file has no column headed ${column}` })
    } else if (place !== undefined && keys.includes(keys[place] ?? '', place + 1)) {
      problems.push({
        line,
        column,
        message: `Two columns are headed "${cells[place]}". Keep one.`,
      })
    }
  }
  if (either.length > 0 && !chosen) {
    const sets = either.map((names) => names.join(' and ')).join(', or ')
    problems.push({ line, column: null, message: `The file needs the columns ${sets}` })
  }
  for (const { heading, unless, advice } of doubts) {
    const cell = cells.find((each) => heading.test(each.slice(0, LONGEST_HEADING)))
    if (!cell || places.has(unless)) continue
    problems.push({
      line,
      column: unless,
      message: `"${cell.slice(0, LONGEST_HEADING)}" ${advice}`,
    })
  }
  return { line, cells, places, problems }
}

export function bestOf<Found extends { header: Header }>(candidates: Found[]): Found | undefined {
  return candidates.sort((left, right) => right.header.places.size - left.header.places.size)[0]
}

/** The row near the top that names the most columns. */
export function findHeader(rows: Cell[][], layout: PlainLayout): Header {
  const headers = rows.slice(0, TITLE_ROWS).map((row, at) => headerAt(at + 1, row, layout))
  return bestOf(headers.map((header) => ({ header })))?.header ?? headerAt(1, [], layout)
}
