import type { Readable } from 'node:stream'
import { limits, type StatementQuery } from '@coop/contracts'
import {
  booksStartAfter,
  countOf,
  postingNoOf,
  type CalendarDate,
  type DateRange,
  type Decimal,
} from '@coop/domain'
import { todayFor, type Caller, type Context } from '../../platform/context'
import { csvStream, type CsvCell, type CsvRow } from '../../platform/csv'
import type { Download } from '../../platform/download'
import { readAhead } from '../../platform/pacing'
import { renderPdf } from '../../platform/pdf/render'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { spooled } from '../../platform/spool'
import { requireAccount, toHeldAccount, type HeldAccountRow } from '../accounts/service'
import { boundsOf, getTransaction, periodTotals, refuseIfBeforeBooks } from '../history/service'
import * as queries from './queries'
import type { ReceiptInput } from './receipt.thread'
import { toStatementRow, type StoredRow } from './rows'
import type { StatementInput } from './statement.thread'

const CSV_HEADER = ['Date', 'Description', 'Reference', 'Debit', 'Credit', 'Balance']

export function refuseIfNotBegun(context: Context, { from }: DateRange): void {
  if (from && from > todayFor(context)) {
    throw fieldRefusal('date_out_of_range', 'from', 'This period has not begun yet')
  }
}

function knownPart(account: HeldAccountRow, range: DateRange, { society }: Caller): DateRange {
  refuseIfBeforeBooks(account, range, society.dateOrder)
  return { ...range, from: booksStartAfter(account, range.from) ?? range.from }
}

/** The dates that are printed. A period that is still running ends today. */
function periodOf(
  account: HeldAccountRow,
  range: DateRange,
  today: CalendarDate
): Required<DateRange> {
  const to = range.to && range.to < today ? range.to : today
  const first = account.balanceDate ?? account.openedOn
  return { from: range.from ?? (first < to ? first : to), to }
}

function stretchOf({ societyId, id }: HeldAccountRow, range: DateRange): queries.Stretch {
  return { societyId, accountId: id, ...boundsOf(range) }
}

async function checkPdfLimit({ db }: Context, stretch: queries.Stretch): Promise<void> {
  const most = limits.pdfStatementRows
  if (await db.scan((reader) => queries.hasMoreRowsThan(reader, stretch, most))) {
    const message = `A PDF holds at most ${countOf(most, 'transaction')}`
    throw new Refusal('limit_exceeded', `${message}. Choose a shorter period, or CSV.`)
  }
}

/** Everything is read in one snapshot, so the rows and the totals agree whoever is posting. */
async function statementPdf(context: Context, id: string, range: DateRange): Promise<Buffer> {
  const { db, caller, clock } = context
  const input = await db.scan(async (reader): Promise<StatementInput> => {
    const account = await requireAccount(reader, caller, id)
    const period = periodOf(account, range, todayFor(context))
    const batches: string[] = []
    for await (const batch of queries.selectBatches(reader, stretchOf(account, range))) {
      batches.push(batch)
    }
    const totals = await periodTotals(reader, account, range)
    const issue = { society: caller.society, account: toHeldAccount(account) }
    return { ...issue, issuedAt: clock.now(), period, totals, batches }
  })
  return renderPdf('statement', input)
}

const amountCell = (amount: Decimal | null): CsvCell => (amount === null ? null : { amount })

async function* csvRows(batches: AsyncIterable<string>): AsyncGenerator<CsvRow[]> {
  for await (const batch of batches) {
    yield (JSON.parse(batch) as StoredRow[]).map((stored) => {
      const { date, description, reference, debit, credit, balance } = toStatementRow(stored)
      return [{ date }, description, reference, ...[debit, credit, balance].map(amountCell)]
    })
  }
}

function statementCsv({ db, caller, settings }: Context, stretch: queries.Stretch): Readable {
  return spooled(settings.dataDir, (drain) =>
    db.scan((reader) => {
      const batches = csvRows(readAhead(queries.selectBatches(reader, stretch)))
      return drain(csvStream({ header: CSV_HEADER, batches }, caller.society.moneyStyle))
    })
  )
}

export async function describeStatement(
  context: Context,
  id: string,
  { format, ...asked }: StatementQuery
): Promise<Download> {
  const account = await requireAccount(context.db.read, context.caller, id)
  refuseIfNotBegun(context, asked)
  const range = knownPart(account, asked, context.caller)
  const { from, to } = periodOf(account, range, todayFor(context))
  const stretch = stretchOf(account, range)
  if (format === 'pdf' && account.postings > limits.pdfStatementRows) {
    await checkPdfLimit(context, stretch)
  }
  return {
    name: `Statement ${account.accountNo} ${from} to ${to}`,
    extension: format,
    content: () =>
      format === 'pdf' ? statementPdf(context, id, range) : statementCsv(context, stretch),
  }
}

export async function describeReceipt(context: Context, id: string): Promise<Download> {
  const transaction = await getTransaction(context, id)
  const { account } = transaction
  const { society } = context.caller
  const position = await queries.selectPosition(context.db.read, context.caller, id)
  // An account numbers its postings in turn. A correction keeps the number, and none is used twice.
  const receiptNo = `${account.accountNo}/${postingNoOf(position)}`
  const issuedAt = context.clock.now()
  const input: ReceiptInput = { society, account, transaction, receiptNo, issuedAt }
  return {
    name: `Receipt ${account.accountNo} ${transaction.date}`,
    extension: 'pdf',
    content: () => renderPdf('receipt', input),
  }
}
