import type { Readable } from 'node:stream'
import { limits, type StatementQuery } from '@coop/contracts'
import { laterStartOf, postingNoOf, type Decimal } from '@coop/domain'
import type { Context } from '../../platform/context'
import { csvStream, type CsvCell, type CsvRow } from '../../platform/csv'
import type { Download } from '../../platform/download'
import { readAhead } from '../../platform/pacing'
import { issueFor } from '../../platform/pdf/issue'
import { renderPdf } from '../../platform/pdf/render'
import { spooled } from '../../platform/spool'
import { requireAccount, toHeldAccount } from '../accounts/service'
import { getTransaction, refuseIfBeforeBooks } from '../history/service'
import { requireTransaction } from '../ledger/service'
import { periodSoFar, tooLongForPdf, type ReportPeriod } from '../figures/service'
import { knownPart, readLedger, stretchOf } from './ledger'
import * as queries from './queries'
import type { ReceiptInput } from './receipt.thread'
import { statementRows } from './rows'
import type { StatementInput } from './statement.thread'

const CSV_HEADER = ['Date', 'Description', 'Reference', 'Debit', 'Credit', 'Balance', 'Category']

/** Everything is read in one snapshot, so the rows and the totals agree whoever is posting. */
async function statementPdf(context: Context, id: string, asked: ReportPeriod): Promise<Buffer> {
  const input = await context.db.scan(async (db): Promise<StatementInput> => {
    const account = await requireAccount(db, context.caller, id)
    return {
      ...issueFor(context),
      ...(await readLedger(db, account, asked)),
      account: toHeldAccount(account),
      askedFrom: laterStartOf(account, asked) ? asked.from : undefined,
    }
  })
  return renderPdf('statement', input)
}

const amountCell = (amount: Decimal | null): CsvCell => (amount === null ? null : { amount })

async function* csvRows(batches: AsyncIterable<string>): AsyncGenerator<CsvRow[]> {
  for await (const batch of batches) {
    yield statementRows(batch).map(({ date, description, reference, category, ...row }) => {
      const amounts = [row.debit, row.credit, row.balance].map(amountCell)
      return [{ date }, description, reference, ...amounts, category]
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
  { format, ...range }: StatementQuery
): Promise<Download> {
  const { db, caller } = context
  const account = await requireAccount(db.read, caller, id)
  const asked = periodSoFar(context, range)
  refuseIfBeforeBooks(account, asked, caller.society.dateOrder)
  const stretch = stretchOf(account, asked)
  const most = limits.pdfStatementRows
  if (format === 'pdf' && account.postings > most) {
    const isTooLong = await db.scan((reader) => queries.hasMoreRowsThan(reader, stretch, most))
    if (isTooLong) throw tooLongForPdf('transaction')
  }
  const { from, to } = knownPart(account, asked)
  return {
    name: `Statement ${account.accountNo} ${from} to ${to}`,
    extension: format,
    content: () =>
      format === 'pdf' ? statementPdf(context, id, asked) : statementCsv(context, stretch),
  }
}

async function receiptPdf(context: Context, id: string): Promise<Buffer> {
  const transaction = await getTransaction(context, id)
  const { account, reversedById } = transaction
  const { position } = await requireTransaction(context.db.read, context.caller, id)
  const input: ReceiptInput = {
    ...issueFor(context),
    account,
    transaction,
    // An account numbers its postings in turn. A correction keeps the number, and none is reused.
    receiptNo: `${account.accountNo}/${postingNoOf(position)}`,
    reversal: reversedById ? await getTransaction(context, reversedById) : null,
  }
  return renderPdf('receipt', input)
}

export async function describeReceipt(context: Context, id: string): Promise<Download> {
  const { account, date } = await getTransaction(context, id)
  return {
    name: `Receipt ${account.accountNo} ${date}`,
    extension: 'pdf',
    content: () => receiptPdf(context, id),
  }
}
