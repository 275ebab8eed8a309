import { MARGIN, SIGNATURE, type Paper } from './paper'
import type { Line, TextStyle } from './pdf'

export interface Column {
  heading: string
  /**
   * An `amount` stands to the right. It and a `short` text keep to one line, and get the room that
   * the longest needs. The columns of `words` share the rest, and wrap.
   */
  holds: 'amount' | 'short' | 'words'
}

export interface TableRow {
  /** A missing cell is empty. */
  cells: readonly (string | undefined)[]
  /** An opening, a total or a closing line. */
  isSum?: boolean
}

export interface Table {
  columns: readonly Column[]
  rows: readonly TableRow[]
  /** The line that carries a row's running figures from one page to the next. */
  carry?: (label: string, row: TableRow) => TableRow
  /** The signature comes next, and the last rows stay on its page. */
  isSigned?: boolean
}

interface SetRow {
  lines: Line[][]
  height: number
}

const SIZE = 8.5
const LEADING = 12
const PADDING = 6
const GAP = 10
const SPACE_BELOW = 14
const ROW_HEIGHT = LEADING + PADDING
/** However long the other cells are, a column of words keeps this much. */
const LEAST_FOR_WORDS = 64

const styles = {
  plain: { size: SIZE },
  sum: { size: SIZE, strong: true },
  heading: { size: SIZE, strong: true, ink: 'white' },
} satisfies Record<string, TextStyle>

const widthOf = (cells: { width: number }[]): number =>
  cells.reduce((sum, { width }) => sum + width, 0)

function columnWidths({ pdf, width }: Paper, { columns, rows }: Table): number[] {
  const needs = columns.map(({ heading }, column) => {
    let longest = ''
    for (const { cells } of rows) {
      const text = cells[column] ?? ''
      if (text.length > longest.length) longest = text
    }
    return Math.max(...[heading, longest].map((text) => pdf.line(text, styles.sum).width)) + 2
  })
  const room = width - 2 * PADDING - GAP * (columns.length - 1)
  const cells = needs.map((need, at) => ({ width: need, wraps: columns[at]?.holds === 'words' }))
  const fixed = cells.filter(({ wraps }) => !wraps)
  const wordy = cells.filter(({ wraps }) => wraps).sort((one, other) => one.width - other.width)
  const scale = Math.min(1, (room - wordy.length * LEAST_FOR_WORDS) / widthOf(fixed))
  for (const cell of fixed) cell.width *= scale
  // The narrowest chooses first, so that a reference stays whole while a long description wraps.
  let spare = room - widthOf(fixed)
  wordy.forEach((cell, at) => {
    cell.width = Math.min(cell.width, spare / (wordy.length - at))
    spare -= cell.width
  })
  return cells.map((cell) => cell.width + spare / cells.length)
}

/** Goes on over as many pages as it needs, with its headings on each. */
export function drawTable(paper: Paper, table: Table): void {
  const { pdf, width } = paper
  const { columns, rows, carry } = table
  const widths = columnWidths(paper, table)

  const set = (
    { cells, isSum }: TableRow,
    style: TextStyle = isSum ? styles.sum : styles.plain
  ): SetRow => {
    const lines = widths.map((room, column) => {
      const text = cells[column]
      if (!text) return []
      const wraps = columns[column]?.holds === 'words'
      return wraps ? pdf.wrap(text, style, room) : [pdf.fit(text, style, room)]
    })
    return { lines, height: Math.max(...lines.map(({ length }) => length)) * LEADING + PADDING }
  }

  const draw = ({ lines, height }: SetRow, ground?: 'brand' | 'tint'): void => {
    const { y } = paper
    if (ground) pdf.fill({ x: MARGIN, y, width, height }, ground)
    let x = MARGIN + PADDING
    widths.forEach((room, column) => {
      lines[column]?.forEach((line, index) => {
        const indent = columns[column]?.holds === 'amount' ? room - line.width : 0
        pdf.place(line, x + indent, y + (index + 1) * LEADING)
      })
      x += room + GAP
    })
    pdf.fill({ x: MARGIN, y: y + height - 0.5, width, height: 0.5 }, 'rule')
    paper.y += height
  }

  const headings = set({ cells: columns.map(({ heading }) => heading) }, styles.heading)
  paper.makeRoom(4 * ROW_HEIGHT)
  draw(headings, 'brand')
  rows.forEach((row, index) => {
    const ready = set(row)
    const before = rows[index - 1]
    // Totals stay with the row above them, and a line is kept free to carry a balance forward.
    let below = 0
    while (rows[index + below + 1]?.isSum) below++
    const isSigned = table.isSigned && index + below + 1 === rows.length
    const reserved =
      Math.max(below, carry && !row.isSum ? 1 : 0) * ROW_HEIGHT +
      (isSigned ? SPACE_BELOW + SIGNATURE.height : 0)
    if (before && !paper.hasRoomFor(ready.height + reserved)) {
      if (carry) draw(set(carry('Carried forward', before)), 'tint')
      paper.nextPage()
      draw(headings, 'brand')
      if (carry) draw(set(carry('Brought forward', before)), 'tint')
    }
    draw(ready, row.isSum ? 'tint' : undefined)
  })
  paper.y += SPACE_BELOW
}
