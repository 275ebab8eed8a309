import type { Line, Pdf, TextStyle } from '../../platform/pdf/pdf'
import { MARGIN, WIDTH } from './paper'

/** A row as it is printed. Any cell may be empty. */
export type Cells = [
  date: string,
  details: string,
  reference: string,
  debit: string,
  credit: string,
  balance: string,
]

export interface SetRow {
  /** The lines of each cell. */
  cells: Line[][]
  height: number
}

const HEADINGS: Cells = ['Date', 'Details', 'Reference', 'Debit', 'Credit', 'Balance']
const FIRST_AMOUNT = 3

const SIZE = 8.5
const LEADING = 12
const PADDING = 6
const GAP = 10
export const ROW_HEIGHT = LEADING + PADDING

const DATE_WIDTH = 56
const AMOUNT_WIDTH = { least: 58, most: 88 }
const REFERENCE_SHARE = 0.38

const styles = {
  plain: { size: SIZE },
  sum: { size: SIZE, strong: true },
  heading: { size: SIZE, strong: true, ink: 'white' },
} satisfies Record<string, TextStyle>

export type RowKind = keyof typeof styles

/** Amounts get the room that the longest needs, and the words share the rest. */
function columnWidths(pdf: Pdf, rows: readonly Cells[]): number[] {
  const needOf = (column: number, style: TextStyle): number => {
    let longest = HEADINGS[column] ?? ''
    for (const { [column]: text = '' } of rows) if (text.length > longest.length) longest = text
    return pdf.line(longest, style).width
  }
  const amounts = [3, 4, 5].map((column) =>
    Math.min(AMOUNT_WIDTH.most, Math.max(AMOUNT_WIDTH.least, needOf(column, styles.sum)))
  )
  const taken = amounts.reduce((sum, width) => sum + width, DATE_WIDTH + 5 * GAP + 2 * PADDING)
  const reference = Math.min(needOf(2, styles.sum) * 1.1, (WIDTH - taken) * REFERENCE_SHARE)
  return [DATE_WIDTH, WIDTH - taken - reference, reference, ...amounts]
}

/** The columns of a statement. It knows nothing of pages. */
export class LedgerTable {
  readonly #widths: number[]

  /** `rows` are all that will be drawn, to size the columns by. */
  constructor(
    private readonly pdf: Pdf,
    rows: readonly Cells[]
  ) {
    this.#widths = columnWidths(pdf, rows)
  }

  set(row: Cells, kind: RowKind): SetRow {
    const { pdf } = this
    const cells = this.#widths.map((width, column) => {
      const text = row[column]
      if (!text) return []
      const wraps = kind === 'plain' && column > 0 && column < FIRST_AMOUNT
      return wraps ? pdf.wrap(text, styles[kind], width) : [pdf.fit(text, styles[kind], width)]
    })
    const lines = Math.max(1, cells[1]?.length ?? 0, cells[2]?.length ?? 0)
    return { cells, height: lines * LEADING + PADDING }
  }

  /** Gives the `y` below the row. */
  draw({ cells, height }: SetRow, y: number): number {
    let x = MARGIN + PADDING
    this.#widths.forEach((width, column) => {
      cells[column]?.forEach((line, index) => {
        const indent = column < FIRST_AMOUNT ? 0 : width - line.width
        this.pdf.place(line, x + indent, y + (index + 1) * LEADING)
      })
      x += width + GAP
    })
    this.pdf.fill({ x: MARGIN, y: y + height - 0.5, width: WIDTH, height: 0.5 }, 'rule')
    return y + height
  }

  drawHeadings(y: number): number {
    this.pdf.fill({ x: MARGIN, y, width: WIDTH, height: ROW_HEIGHT }, 'brand')
    return this.draw(this.set(HEADINGS, 'heading'), y)
  }

  drawSum(row: Cells, y: number): number {
    this.pdf.fill({ x: MARGIN, y, width: WIDTH, height: ROW_HEIGHT }, 'tint')
    return this.draw(this.set(row, 'sum'), y)
  }
}
