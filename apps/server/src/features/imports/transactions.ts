import type { SampleRow } from '@coop/contracts'
import { countOf, formatDate, runsNewestFirst, toDecimal, type DateOrder } from '@coop/domain'
import { forEachPaced } from '../../platform/pacing'
import type { LedgerProblem } from '../ledger/service'
import { indexAccounts, type Row } from '../spreadsheets/service'
import { findLookalikes, findSheetCredits, type Posting } from './lookalikes'
import { askAboutCategories, categoryIn, movementReader } from './movements'
import { confirmMatches, matchesOf, sampleOf, Tally } from './plan'
import type { Importer, Job, Matches, Plan } from './plan'
import { compareBalances } from './running-balance'

type OwnJob = Job<'transactions'>

interface Read {
  postings: Posting[]
  /** The accounts that lack a row, whose balances therefore prove nothing. */
  unsure: Set<string>
  zeroLines: number[]
}

async function readPostings(job: OwnJob): Promise<Read> {
  const { db, context, table, problems } = job
  const accounts = await indexAccounts(db, context.caller)
  const movementOf = await movementReader(job)
  const read: Read = { postings: [], unsure: new Set(), zeroLines: [] }
  const oddCategories: Row<'transactions'>[] = []
  const leaveOut = ({ line, accountNo }: { line: number; accountNo?: string }): void => {
    if (!accountNo) return
    const account = accounts.get(accountNo)
    if (!account) problems.add(line, 'accountNo', accounts.explainUnknown(accountNo, 'account'))
    read.unsure.add((account ?? accounts.get(accounts.nearMiss(accountNo) ?? ''))?.id ?? '')
  }

  await forEachPaced(table.faultyRows, leaveOut)
  await forEachPaced(table.rows, (row) => {
    const { line, date, reference, description, balance } = row
    const account = accounts.get(row.accountNo)
    const movement = movementOf(row)
    if (Array.isArray(movement)) problems.add(line, ...movement)
    if (!account || Array.isArray(movement)) return leaveOut(row)
    if (!movement) return void read.zeroLines.push(line)
    const category = categoryIn(row, movement)
    if (row.category && !category) oddCategories.push(row)
    const { kind, amount } = movement
    const entry = { date, kind, amount, reference, description, category }
    read.postings.push({ action: 'post', accountId: account.id, entry, line, account, balance })
  })
  askAboutCategories(job, oddCategories)
  return read
}

/** Asks whether lines that seem to be there already are imported, and gives the postings that are. */
function askAboutOverlap(
  job: OwnJob,
  postings: Posting[],
  { lines, topic, because }: { lines: number[]; topic: string; because: string }
): { kept: Posting[]; matches: Matches[] } {
  const fresh = postings.length - lines.length
  if (lines.length === 0 || fresh === 0) {
    const question = 'Import them a second time?'
    return { kept: postings, matches: confirmMatches(job, lines, { topic, because, question }) }
  }
  const matches = matchesOf(job, lines, because)
  const answer = job.questions.choose(
    { topic, message: matches.warning, covers: [job.table.fingerprint, lines] },
    [
      { value: 'new', label: `Import only the ${countOf(fresh, 'new row')}` },
      { value: 'all', label: `Import all ${countOf(postings.length, 'row')}` },
    ],
    'all'
  )
  const there = new Set(answer === 'new' ? lines : [])
  return { kept: postings.filter(({ line }) => !there.has(line)), matches: [matches] }
}

/** Turns the ledger's refusal into problems of the file's lines. */
function blameLines(
  { table, problems }: OwnJob,
  { postings, unsure }: Omit<Read, 'zeroLines'>,
  refused: LedgerProblem[]
): void {
  for (const { index, field, message } of refused) {
    const posting = postings[index]
    if (!posting || (field === 'amount' && unsure.has(posting.accountId))) continue
    const amountColumn = table.columns.includes('amount') ? 'amount' : posting.entry.kind
    problems.add(posting.line, field === 'amount' ? amountColumn : (field ?? 'accountNo'), message)
  }
}

function toSample({ line, account, entry }: Posting, order: DateOrder): SampleRow {
  const { date, kind, amount, description, reference, category } = entry
  const detail = [formatDate(date, order), category, description, reference].filter(Boolean)
  return {
    line,
    title: account.accountNo,
    detail: detail.join(' · '),
    kind,
    amount: toDecimal(amount),
  }
}

async function plan(job: OwnJob): Promise<Plan> {
  const { db, context, problems } = job
  const { postings: all, unsure, zeroLines } = await readPostings(job)
  const { repeats, matches: twins } = await findLookalikes(db, all)
  const notes: string[] = []
  if (zeroLines.length > 0) {
    notes.push(`Left out, because the amount is zero: ${problems.nameAll(zeroLines)}.`)
    if (all.length + problems.count === 0)
      problems.add(zeroLines[0] ?? 0, null, 'No row has an amount')
  }
  if (repeats.length > 0) {
    const count = countOf(repeats.length, 'row is', 'rows are')
    notes.push(
      `${count} identical to an earlier one (${problems.nameAll(repeats)}). Each is posted.`
    )
  }
  const isUpwards = runsNewestFirst(all)
  if (isUpwards) {
    all.reverse()
    notes.push('The dates run newest first, so the file is read from the bottom up.')
  }

  // Until the rows are all read, what these would ask may be mistaken.
  const isRead = problems.count === 0 && problems.openChoices.length === 0
  if (isRead) notes.push(...compareBalances(job, all))
  const sameDay = askAboutOverlap(job, all, {
    lines: isRead ? twins : [],
    topic: 'already_there',
    because: 'the account has that amount on that date',
  })
  const { kept: postings, matches } = askAboutOverlap(job, sameDay.kept, {
    lines: isRead ? await findSheetCredits(db, all, new Set(twins)) : [],
    topic: 'credited_by_sheet',
    because: 'a recovery sheet credited that amount a few days earlier or later',
  })

  const tally = new Tally()
  await forEachPaced(postings, ({ accountId, entry }) => tally.add(accountId, entry.date, entry))
  const sample = sampleOf(postings).map((each) => toSample(each, context.caller.society.dateOrder))
  return {
    totals: tally.totals(postings.length),
    sample: isUpwards ? sample.reverse() : sample,
    notes,
    matches: [...sameDay.matches, ...matches],
    changes: postings,
    blame: (refused) => blameLines(job, { postings, unsure }, refused),
  }
}

export const transactionsImporter: Importer<'transactions'> = {
  template: ['accountNo', 'date', 'kind', 'amount', 'reference', 'description', 'category'],
  plan,
}
