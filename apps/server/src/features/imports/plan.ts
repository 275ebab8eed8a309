import type { ImportProgress, ImportTotals, SampleRow } from '@coop/contracts'
import { chunks, countOf, fold, toDecimal, type CalendarDate, type Movement } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { Refusal } from '../../platform/refusal'
import type { Plan as BatchPlan, Questions } from '../batches/service'
import type { LedgerProblem } from '../ledger/service'
import type { Layout, RowOf, RowProblems, Table } from '../tables/service'

type Writes = Partial<
  Pick<
    BatchPlan<unknown>,
    'changes' | 'newAccounts' | 'stillHolds' | 'before' | 'after' | 'committed'
  >
>

/** What a file would do. */
export interface Plan extends Writes {
  totals: ImportTotals
  sample: SampleRow[]
  notes: string[]
  /** The lines that seem to be there already, and what to say of them. */
  matches: { lines: number[]; because: string }
  /** Adds what the ledger refuses to the problems of the file's lines. */
  blame?(problems: LedgerProblem[]): void
}

/** What an undo does besides deleting the import's entries. */
export interface Undoing {
  /** How many members or accounts it removes. Those that were deleted by hand are gone already. */
  removes: number
  remove(tx: Tx): Promise<void>
}

export interface Job<Row> {
  db: Db
  questions: Questions
  context: Context
  importId: string
  table: Table<Row>
  /** Says how many of the table's rows a stage has dealt with. */
  advance(stage: ImportProgress['stage'], done: number): void
}

/** One kind of import. `plan` adds what is wrong with the rows to `table.problems`. */
export interface Importer<L extends Layout = Layout> {
  layout: L
  /** The headings of its template. */
  template: readonly string[]
  plan(job: Job<RowOf<L>>): Promise<Plan>
  /** Refuses what has been built on or edited. It is asked again inside the write. */
  undo?(db: Db, context: Context, importId: string): Promise<Undoing>
}

const SAMPLE_ENDS = 3
const NAMED_LINES = 5
const SAVED_TOGETHER = 10_000

/** Some thousands of rows at a time, which bounds the memory and gives the progress. */
export async function saveInParts<Row>(
  { advance }: Pick<Job<Row>, 'advance'>,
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

/** "line 4", "lines 4, 9, 12, 13, 20 and 7 more". */
export function nameLines(lines: number[]): string {
  const more = lines.length - NAMED_LINES
  const named = lines.slice(0, NAMED_LINES).join(', ')
  return `line${lines.length > 1 ? 's' : ''} ${named}${more > 0 ? ` and ${more} more` : ''}`
}

/** Gives a check that refuses a number which an earlier line has. */
export function onceOnly(
  problems: RowProblems,
  column: string
): (line: number, number: string) => void {
  const firstLines = new Map<string, number>()
  return (line, number) => {
    const other = firstLines.get(fold(number))
    if (other === undefined) return void firstLines.set(fold(number), line)
    const [first, second] = [Math.min(line, other), Math.max(line, other)]
    problems.add(second, column, `${number} is also on line ${first}`)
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
