import type { ImportKind, ImportProgress, ImportTotals, SampleRow } from '@coop/contracts'
import { chunks, countOf, fold, toDecimal, type CalendarDate, type Movement } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { Questions } from '../../platform/questions'
import { Refusal } from '../../platform/refusal'
import type { Plan as BatchPlan } from '../batches/service'
import type { LedgerProblem } from '../ledger/service'
import type { RowProblems, Table } from '../spreadsheets/service'

type Writes = Partial<
  Pick<
    BatchPlan<unknown>,
    'changes' | 'newAccounts' | 'stillHolds' | 'before' | 'after' | 'committed'
  >
>

export interface Matches {
  count: number
  warning: string
}

/** What a file would do. */
export interface Plan extends Writes {
  totals: ImportTotals
  sample: SampleRow[]
  notes: string[]
  /** What was asked about rows that seem to be there already. */
  matches: Matches[]
  /** Adds what the ledger refuses to the problems of the file's lines. */
  blame?(problems: LedgerProblem[]): void
}

/** What an undo does besides deleting the import's entries. */
export interface Undoing {
  /** How many members or accounts it removes. Those that were deleted by hand are gone already. */
  removes: number
  remove(tx: Tx): Promise<void>
}

export interface Job<Kind extends ImportKind = ImportKind> {
  db: Db
  questions: Questions
  problems: RowProblems
  context: Context
  importId: string
  table: Table<Kind>
  /** Says how many of the table's rows a stage has dealt with. */
  advance(stage: ImportProgress['stage'], done: number): void
}

/** One kind of import. `plan` adds what is wrong with the rows to the job's `problems`. */
export interface Importer<Kind extends ImportKind = ImportKind> {
  /** The headings of its template. */
  template: readonly string[]
  plan(job: Job<Kind>): Promise<Plan>
  /** Refuses what has been built on or edited. It is asked again inside the write. */
  undo?(db: Db, context: Context, importId: string): Promise<Undoing>
}

const SAMPLE_ENDS = 3
const SAVED_TOGETHER = 10_000

/** Some thousands of rows at a time, which bounds the memory and gives the progress. */
export async function saveInParts<Row>(
  { advance }: Pick<Job, 'advance'>,
  rows: Row[],
  save: (part: Row[]) => Promise<void>
): Promise<void> {
  let done = 0
  for (const part of chunks(rows, SAVED_TOGETHER)) {
    await save(part)
    done += part.length
    advance('saving', done)
  }
}

/** The first and last few rows, which shows that the whole file was read. */
export function sampleOf<Row>(rows: Row[]): Row[] {
  if (rows.length <= 2 * SAMPLE_ENDS) return rows
  return [...rows.slice(0, SAMPLE_ENDS), ...rows.slice(-SAMPLE_ENDS)]
}

/** Says which lines seem to be there already. */
export function matchesOf({ problems }: Job, lines: number[], because: string): Matches {
  const count = countOf(lines.length, 'row seems', 'rows seem')
  const warning = `${count} to be there already (${problems.nameAll(lines)}): ${because}.`
  return { count: lines.length, warning }
}

/** Asks for a yes about lines that are there already, or that look as if they were. */
export function confirmMatches(
  job: Job,
  lines: number[],
  { topic, because, question }: { topic: string; because: string; question: string }
): Matches[] {
  if (lines.length === 0) return []
  const matches = matchesOf(job, lines, because)
  const covers = [job.table.fingerprint, lines]
  job.questions.confirm({ topic, message: `${matches.warning} ${question}`, covers })
  return [matches]
}

/** Members and accounts are never added twice, so the one way on is to leave those lines out. */
export function askForOnlyNew(job: Job, there: number[], hasNew: boolean): Matches[] {
  if (!hasNew) {
    for (const line of there)
      job.problems.add(line, null, 'All that this row holds is there already')
    if (job.problems.count === 0)
      throw new Refusal('file_refused', 'This file holds nothing to add')
    return []
  }
  const because = 'what is there stays as it is, whatever the file says of it'
  return confirmMatches(job, there, {
    topic: 'only_new',
    because,
    question: 'Import only what is new?',
  })
}

/** Gives a check that refuses a number which an earlier line has. */
export function onceOnly(
  problems: RowProblems
): (line: number, column: string, number: string) => void {
  const firstLines = new Map<string, number>()
  return (line, column, number) => {
    const other = firstLines.get(fold(number))
    if (other === undefined) return void firstLines.set(fold(number), line)
    const [first, second] = [Math.min(line, other), Math.max(line, other)]
    problems.add(second, column, `${number} is also on ${problems.nameOf(first)}`)
  }
}

export function cannotUndo(why: string): Refusal {
  return new Refusal('has_history', `This import can't be undone: ${why}`)
}

/** An edit is work that the file does not hold, so it is never thrown away unasked. */
export function refuseEdited(count: number, noun: string, first: string): never {
  const edited = countOf(count, `of its ${noun} has`, `of its ${noun} have`)
  const which = count > 1 ? `such as ${first}` : first
  throw cannotUndo(`${edited} since been edited (${which}). Delete what was edited, then undo.`)
}

export class Tally {
  readonly #sums = { credit: 0n, debit: 0n }
  readonly #holders = new Set<string>()
  #from: CalendarDate | null = null
  #to: CalendarDate | null = null

  add(holderId: string, date: CalendarDate, movement: Movement | null): void {
    this.#holders.add(holderId)
    if (movement) this.#sums[movement.kind] += BigInt(movement.amount)
    if (!this.#from || date < this.#from) this.#from = date
    if (!this.#to || date > this.#to) this.#to = date
  }

  totals(rowCount: number, schemes: ImportTotals['schemes'] = []): ImportTotals {
    return {
      rowCount,
      holders: this.#holders.size,
      credits: toDecimal(this.#sums.credit),
      debits: toDecimal(this.#sums.debit),
      from: this.#from,
      to: this.#to,
      schemes,
    }
  }
}
