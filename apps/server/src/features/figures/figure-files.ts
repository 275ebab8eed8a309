import {
  accountRules,
  bookNames,
  bookOf,
  books,
  movementCategories,
  sumFigures,
  type Book,
  type Figures,
} from '@coop/domain'
import type { CsvRow, CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import { mapPaced } from '../../platform/pacing'
import type { FigureLine } from '../../platform/pdf/figure-table'
import {
  accountsIn,
  allHoldings,
  countLaterStarts,
  figuresByScheme,
  memberLine,
  type ReportScope,
} from './figures'

/** A report by scheme or by member, ready for either kind of file. */
export interface FigureReport {
  /** The headings of each line's `names`. */
  headings: string[]
  lines: Record<Book, FigureLine[]>
  laterStarts: number
}

export async function schemesFile(db: Db, scope: ReportScope): Promise<FigureReport> {
  const { items, laterStarts } = await figuresByScheme(db, scope)
  const lines: FigureReport['lines'] = { savings: [], loans: [] }
  for (const { schemeName, type, ...figures } of items) {
    lines[bookOf(type)].push({ ...figures, names: [schemeName, accountRules[type].name] })
  }
  return { headings: ['Scheme', 'Type'], lines, laterStarts }
}

export async function membersFile(db: Db, scope: ReportScope): Promise<FigureReport> {
  const lines: FigureReport['lines'] = { savings: [], loans: [] }
  let laterStarts = 0
  for await (const holdings of allHoldings(db, scope)) {
    laterStarts += countLaterStarts(holdings)
    for (const book of books) {
      for (const holding of holdings.filter((one) => accountsIn(book, one).length > 0)) {
        const { membershipNo, fullName, memberId: _id, ...figures } = memberLine(book, holding)
        lines[book].push({ ...figures, names: [membershipNo, fullName] })
      }
    }
  }
  return { headings: ['Membership No', 'Member'], lines, laterStarts }
}

const figureHeader = [
  ...['Opening', 'Paid In', 'Paid Out', 'Interest'],
  ...['Dividend', 'Fees', 'Transfers', 'Closing'],
]

function figureCells({ opening, byCategory, closing }: Figures): CsvRow {
  const amounts = [opening, ...movementCategories.map((name) => byCategory[name]), closing]
  return amounts.map((amount) => ({ amount }))
}

/** In the ledger's signs, so that a spreadsheet can add each row across. */
export function figuresCsv({ headings, lines }: FigureReport): CsvTable {
  async function* batches(): AsyncGenerator<CsvRow[]> {
    for (const book of books.filter((book) => lines[book].length > 0)) {
      yield mapPaced(lines[book], (line) => [bookNames[book], ...line.names, ...figureCells(line)])
      yield [
        [`Total ${book}`, ...headings.map(() => null), ...figureCells(sumFigures(lines[book]))],
      ]
    }
  }
  return { header: ['Book', ...headings, ...figureHeader], batches: batches() }
}
