import {
  figureColumns,
  sumFigures,
  type Book,
  type Figures,
  type MovementCategory,
} from '@coop/domain'
import type { Paper } from './paper'
import { drawTable, type Column, type Table } from './table'

export interface FigureLine extends Figures {
  /** What the line is about, a cell for each heading. */
  names: string[]
}

interface FigureTable extends Pick<Table, 'isSigned'> {
  book: Book
  headings: string[]
  lines: FigureLine[]
  /** The categories that get a column even where nothing moved. */
  keep?: MovementCategory[]
}

/** Lines that run from an opening to a closing figure, and their total. */
export function drawFigureTable(paper: Paper, table: FigureTable): void {
  const { book, headings, lines, keep, isSigned } = table
  const figures = figureColumns(book, lines, keep)
  const amountsOf = (line: Figures): string[] => figures.map(({ of }) => paper.amount(of(line)))
  const total = [
    `Total ${book}`,
    ...headings.slice(1).map(() => ''),
    ...amountsOf(sumFigures(lines)),
  ]
  drawTable(paper, {
    isSigned,
    columns: [
      ...headings.map((heading): Column => ({ heading, holds: 'words' })),
      ...figures.map(({ heading }): Column => ({ heading, holds: 'amount' })),
    ],
    rows: [
      ...lines.map((line) => ({ cells: [...line.names, ...amountsOf(line)] })),
      { cells: total, isSum: true },
    ],
  })
}
