import { newTransactionSchema, type SampleRow } from '@coop/contracts'
import { countOf, formatDate, runsNewestFirst, toDecimal } from '@coop/domain'
import type { DateOrder, Movement } from '@coop/domain'
import { forEachPaced } from '../../platform/pacing'
import type { LedgerProblem } from '../ledger/service'
import { accountNoColumn, indexAccounts, type Layout, type RowOf } from '../tables/service'
import { findLookalikes, type Posting } from './lookalikes'
import { nameLines, sampleOf, Tally, type Importer, type Job, type Plan } from './plan'

const { reference, description } = newTransactionSchema.shape
const amountColumn = (
  ...aliases: string[]
): { type: 'amount'; optional: true; aliases: string[] } => ({
  type: 'amount',
  optional: true,
  aliases,
})

const layout = {
  columns: {
    accountNo: accountNoColumn,
    date: { type: 'date', aliases: ['transaction date', 'txn date', 'posting date', 'value date'] },
    kind: {
      type: 'choice',
      optional: true,
      aliases: ['dr/cr', 'cr/dr', 'debit/credit', 'credit/debit', 'transaction type', 'type'],
      choices: { credit: ['cr', 'deposit'], debit: ['dr', 'withdrawal'] },
    },
    amount: amountColumn('transaction amount', 'txn amount'),
    debit: amountColumn(
      'debit amount',
      'debits',
      'dr',
      'withdrawal',
      'withdrawals',
      'withdrawal amount',
      'money out'
    ),
    credit: amountColumn(
      'credit amount',
      'credits',
      'cr',
      'deposit',
      'deposits',
      'deposit amount',
      'money in'
    ),
    reference: {
      type: 'text',
      optional: true,
      aliases: [
        'reference no',
        'ref',
        'ref no',
        'voucher no',
        'receipt no',
        'cheque no',
        'chq/ref no',
      ],
      rule: reference,
    },
    description: {
      type: 'text',
      optional: true,
      aliases: [
        'transaction description',
        'narration',
        'particulars',
        'details',
        'remarks',
        'memo',
      ],
      rule: description,
    },
  },
  either: [
    ['debit', 'credit'],
    ['kind', 'amount'],
  ],
} as const satisfies Layout

type Row = RowOf<typeof layout>
type Fault = [column: string, message: string]

function movementOf({ kind, amount, debit, credit }: Row, twoSided: boolean): Movement | Fault {
  if (debit && credit) return ['credit', 'A row has a debit or a credit, not both']
  const side = twoSided ? (debit ? 'debit' : 'credit') : kind
  const [column, figure] = twoSided ? [side ?? '', debit || credit] : ['amount', amount]
  if (!side) return ['kind', 'Write credit or debit']
  if (!figure) return [column, 'The row needs an amount of more than zero']
  if (figure > 0) return { kind: side, amount: figure }
  return [column, 'Write the amount without a minus sign: debit or credit gives its direction']
}

/** `unsure` are the accounts that lack a row, whose balances therefore prove nothing. */
async function readPostings(job: Job<Row>): Promise<{ postings: Posting[]; unsure: Set<string> }> {
  const { db, context, table } = job
  const accounts = await indexAccounts(db, context.caller)
  const twoSided = table.columns.includes('debit')
  const postings: Posting[] = []
  const unsure = new Set<string>()
  const leaveOut = ({ line, accountNo }: { line: number; accountNo?: string }): void => {
    if (!accountNo) return
    const account = accounts.get(accountNo)
    if (!account)
      table.problems.add(line, 'accountNo', accounts.explainUnknown(accountNo, 'account'))
    unsure.add((account ?? accounts.get(accounts.nearMiss(accountNo) ?? ''))?.id ?? '')
  }

  await forEachPaced(table.faultyRows, leaveOut)
  await forEachPaced(table.rows, (row) => {
    const { line, date, reference, description } = row
    const account = accounts.get(row.accountNo)
    const movement = movementOf(row, twoSided)
    if (Array.isArray(movement)) table.problems.add(line, ...movement)
    if (!account || Array.isArray(movement)) return leaveOut(row)
    const entry = { date, kind: movement.kind, amount: movement.amount, reference, description }
    postings.push({ action: 'post', accountId: account.id, entry, line, account })
  })
  return { postings, unsure }
}

/** Turns the ledger's refusal into problems of the file's lines. */
function blameLines(
  { table }: Job<Row>,
  { postings, unsure }: Awaited<ReturnType<typeof readPostings>>,
  problems: LedgerProblem[]
): void {
  problems.forEach(({ index, field, message }) => {
    const posting = postings[index]
    if (!posting || (field === 'amount' && unsure.has(posting.accountId))) return
    const amountColumn = table.columns.includes('amount') ? 'amount' : posting.entry.kind
    table.problems.add(
      posting.line,
      field === 'amount' ? amountColumn : (field ?? 'accountNo'),
      message
    )
  })
}

function toSample({ line, account, entry }: Posting, order: DateOrder): SampleRow {
  const { date, kind, amount, description, reference } = entry
  const detail = [formatDate(date, order), description, reference].filter(Boolean).join(' · ')
  return { line, title: account.accountNo, detail, kind, amount: toDecimal(amount) }
}

async function plan(job: Job<Row>): Promise<Plan> {
  const { db, context } = job
  const read = await readPostings(job)
  const { postings } = read
  const sample = sampleOf(postings).map((each) => toSample(each, context.caller.society.dateOrder))
  const { repeats, matches } = await findLookalikes(db, postings)
  const tally = new Tally()
  await forEachPaced(postings, ({ accountId, entry }) => tally.add(accountId, entry.date, entry))

  const notes: string[] = []
  if (repeats.length > 0) {
    const count = countOf(repeats.length, 'row is', 'rows are')
    notes.push(`${count} identical to an earlier one (${nameLines(repeats)}). Each is posted.`)
  }
  if (runsNewestFirst(postings)) {
    postings.reverse()
    notes.push('The dates run newest first, so the file is read from the bottom up.')
  }
  return {
    totals: tally.totals(postings.length),
    sample,
    notes,
    matches: { lines: matches, because: 'the account has that amount on that date' },
    changes: postings,
    blame: (problems) => blameLines(job, read, problems),
  }
}

export const transactionsImporter: Importer<typeof layout> = {
  layout,
  template: ['accountNo', 'date', 'kind', 'amount', 'reference', 'description'],
  plan,
}
