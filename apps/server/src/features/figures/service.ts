import {
  limits,
  type BookDay,
  type MemberLine,
  type MembersReportQuery,
  type Page,
  type SchemesReport,
  type StatementQuery,
} from '@coop/contracts'
import type { DateRange } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import type { Download } from '../../platform/download'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { issueFor } from '../../platform/pdf/issue'
import { renderPdf } from '../../platform/pdf/render'
import { csvFile, readInTurn } from '../../platform/report-files'
import { bookDays, dayBookCsv, entriesOf } from './day-book'
import type { DayBookInput } from './day-book.thread'
import { figuresCsv, membersFile, schemesFile, type FigureReport } from './figure-files'
import { countHolders, selectHolders } from './figure-queries'
import { figuresByScheme, holdingsOf, memberLine, type ReportScope } from './figures'
import type { FiguresInput } from './figures.thread'
import { periodSoFar, tooLongForPdf } from './period'

export { listDayEntries } from './day-book'
export { countHolders } from './figure-queries'
export { allHoldings, holdingsOf } from './figures'
export type { AccountFigures, Holding, ReportScope } from './figures'
export { periodSoFar, tooLongForPdf, type ReportPeriod } from './period'

export function reportScope(context: Context, range: DateRange): ReportScope {
  return { societyId: context.caller.societyId, ...periodSoFar(context, range) }
}

export function getSchemesReport(context: Context, range: DateRange): Promise<SchemesReport> {
  const scope = reportScope(context, range)
  return context.db.scan((db) => figuresByScheme(db, scope))
}

export async function getMembersReport(
  context: Context,
  { book, q, cursor, limit, ...range }: MembersReportQuery
): Promise<Page<MemberLine>> {
  const scope = reportScope(context, range)
  const page = { afterKey: readCursor(cursor, textKey) ?? '', limit: limit + 1 }
  const holdings = await context.db.scan(async (db) =>
    holdingsOf(db, scope, await selectHolders(db, { ...scope, book, q }, page))
  )
  return toPage(
    holdings,
    limit,
    ({ numberKey }) => numberKey,
    (holding) => memberLine(book, holding)
  )
}

export async function getDayBook(
  context: Context,
  range: DateRange
): Promise<{ items: BookDay[] }> {
  const scope = reportScope(context, range)
  return { items: await context.db.scan((db) => bookDays(db, scope)) }
}

interface AuditFile {
  name: string
  csv: (db: Db, scope: ReportScope) => CsvTable | Promise<CsvTable>
  pdf: (context: Context, scope: ReportScope) => Promise<Buffer>
  /** Refuses a PDF that would be too long. */
  check?: (db: Db, scope: ReportScope) => Promise<void>
}

function figureFile(
  name: string,
  read: (db: Db, scope: ReportScope) => Promise<FigureReport>
): AuditFile {
  return {
    name,
    csv: async (db, scope) => figuresCsv(await read(db, scope)),
    pdf: async (context, period) => {
      const report = await readInTurn(context, (db) => read(db, period))
      const input: FiguresInput = { ...issueFor(context), ...report, period, title: name }
      return renderPdf('figures', input)
    },
  }
}

async function dayBookPdf(context: Context, period: ReportScope): Promise<Buffer> {
  const input = await readInTurn(context, async (db): Promise<DayBookInput> => {
    const days = await bookDays(db, period)
    const batches: string[] = []
    for await (const entries of entriesOf(db, period, days)) batches.push(JSON.stringify(entries))
    return { ...issueFor(context), period, days, batches }
  })
  return renderPdf('day-book', input)
}

const auditFiles: Record<'schemes' | 'members' | 'dayBook', AuditFile> = {
  schemes: figureFile('Figures by scheme', schemesFile),
  members: {
    ...figureFile('Figures by member', membersFile),
    check: async (db, scope) => {
      const members = await countHolders(db, scope)
      if (members > limits.pdfStatementRows) throw tooLongForPdf('member', 'Choose CSV.')
    },
  },
  dayBook: {
    name: 'Day book',
    csv: dayBookCsv,
    pdf: dayBookPdf,
    check: async (db, scope) => {
      const entries = (await bookDays(db, scope)).reduce((sum, day) => sum + day.entries, 0)
      if (entries > limits.pdfStatementRows) throw tooLongForPdf('transaction')
    },
  },
}

export async function describeAuditFile(
  context: Context,
  report: keyof typeof auditFiles,
  { format, ...range }: StatementQuery
): Promise<Download> {
  const { name, csv, pdf, check } = auditFiles[report]
  const scope = reportScope(context, range)
  if (format === 'pdf' && check) await context.db.scan((db) => check(db, scope))
  return {
    name: `${context.caller.society.code} ${name} ${scope.from ?? 'start'} to ${scope.to}`,
    extension: format,
    content: () =>
      format === 'pdf' ? pdf(context, scope) : csvFile(context, (db) => csv(db, scope)),
  }
}
