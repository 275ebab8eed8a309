import type { PeriodTotals } from '@coop/contracts'
import { countOf, formatDate, formatRange, type DateRange } from '@coop/domain'
import type { Pdf } from '../../platform/pdf/pdf'
import { LedgerTable, ROW_HEIGHT, type Cells } from './ledger-table'
import * as paper from './paper'
import { toStatementRow, type StoredRow } from './rows'

export interface StatementInput extends paper.Issue {
  period: Required<DateRange>
  totals: PeriodTotals
  /** Each a JSON list of `StoredRow`, oldest first: text crosses to a worker fastest. */
  batches: string[]
}

const { BOTTOM, MARGIN, RIGHT, WIDTH } = paper

const balanceRow = (label: string, amount: string, date = ''): Cells => [
  date,
  label,
  '',
  '',
  '',
  amount,
]

function printedRows({ batches, society }: StatementInput): Cells[] {
  const money = paper.moneyWriter(society)
  return batches
    .flatMap((batch) => JSON.parse(batch) as StoredRow[])
    .map(toStatementRow)
    .map(({ date, description, reference, debit, credit, balance }) => [
      formatDate(date, society.dateOrder),
      description ?? (credit ? 'Credit' : 'Debit'),
      reference ?? '',
      debit ? money(debit) : '',
      credit ? money(credit) : '',
      money(balance),
    ])
}

/** So that a loose page still says whose it is. Gives the `y` below. */
function continueOnNewPage(pdf: Pdf, { society, account, period }: StatementInput): number {
  pdf.addPage()
  const when = pdf.line(formatRange(period, society.dateOrder), { size: 9 })
  const who = `${account.memberName} · ${account.schemeName} · Account ${account.accountNo}`
  const area = { x: MARGIN, y: MARGIN - 6, width: WIDTH - when.width - 20 }
  const y = pdf.paragraph(society.name, { size: 10, strong: true, ink: 'brand' }, area)
  pdf.placeEndingAt(when, RIGHT, area.y + 10)
  return pdf.paragraph(who, { size: 9, ink: 'muted' }, { x: MARGIN, y, width: WIDTH }) + 8
}

function drawLedger(pdf: Pdf, input: StatementInput, top: number): void {
  const { society, period, totals } = input
  const money = paper.moneyWriter(society)
  const [from, to] = [period.from, period.to].map((date) => formatDate(date, society.dateOrder))
  const rows = printedRows(input)
  const count = rows.length > 0 ? countOf(rows.length, 'transaction') : 'No transactions'
  const opening = balanceRow('Opening balance', money(totals.opening), from)
  const total: Cells = ['Total', count, '', money(totals.debits), money(totals.credits), '']
  const table = new LedgerTable(pdf, [opening, total, ...rows])

  let y = table.drawSum(opening, table.drawHeadings(top))
  let balance = money(totals.opening)
  rows.forEach((cells, index) => {
    const row = table.set(cells, 'plain')
    // The last row keeps the total and the closing balance with it.
    const sumsBelow = index === rows.length - 1 ? 2 : 1
    if (y + row.height + sumsBelow * ROW_HEIGHT > BOTTOM) {
      table.drawSum(balanceRow('Carried forward', balance), y)
      y = table.drawHeadings(continueOnNewPage(pdf, input))
      y = table.drawSum(balanceRow('Brought forward', balance), y)
    }
    y = table.draw(row, y)
    balance = cells[5]
  })
  table.drawSum(balanceRow('Closing balance', money(totals.closing), to), table.drawSum(total, y))
}

export default function renderStatement(input: StatementInput): Promise<Buffer> {
  const { society, period, totals } = input
  const money = paper.moneyWriter(society)
  const when = formatRange(period, society.dateOrder)
  const { pdf, y } = paper.startPaper(input, 'Account statement', when)
  const figures: paper.Fact[] = [
    ['Opening balance', money(totals.opening)],
    ['Money in', money(totals.credits)],
    ['Money out', money(totals.debits)],
    ['Closing balance', money(totals.closing)],
  ]
  const belowFacts = paper.drawFacts(pdf, paper.accountFacts(input), y)
  drawLedger(pdf, input, paper.drawFigures(pdf, figures, belowFacts + 8) + 16)
  return paper.finishPaper(pdf, input)
}
