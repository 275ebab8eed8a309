import { limits, type Question, type RowError } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { Refusal } from '../../platform/refusal'

/** Where several tabs are read, their lines are numbered on from one tab to the next. */
export interface TabStart {
  name: string
  /** How many lines the tabs before it take up. */
  after: number
}

export interface ProblemState {
  tabs: TabStart[]
  /** What reading the file has asked. */
  questions: Question[]
  listed: RowError[]
  count: number
}

const NAMED_LINES = 5

/** All that is wrong with a file, gathered so that it can be put right in one go. */
export class RowProblems {
  constructor(readonly state: ProblemState) {}

  get count(): number {
    return this.state.count
  }

  /** Until each of these is answered, the rows are only one way of reading the file. */
  get openChoices(): Question[] {
    return this.state.questions.filter(({ choices, answer }) => choices && answer === null)
  }

  /** A list of its own, for a plan that may be made again. */
  copy(): RowProblems {
    return new RowProblems({ ...this.state, listed: [...this.state.listed] })
  }

  add(line: number, column: string | null, message: string): void {
    const { state } = this
    if (++state.count <= limits.listedRowErrors) state.listed.push({ line, column, message })
  }

  /** "line 4", or "line 4 of March" where several tabs are read. */
  nameOf(line: number): string {
    const tab = this.#tabOf(line)
    return tab ? `line ${line - tab.after} of ${tab.name}` : `line ${line}`
  }

  /** "lines 4, 9, 12, 13, 20 and 7 more". */
  nameAll(lines: readonly number[]): string {
    const named = lines.slice(0, NAMED_LINES).map((line) => this.nameOf(line).slice('line '.length))
    const more = lines.length > NAMED_LINES ? ` and ${lines.length - NAMED_LINES} more` : ''
    return `line${lines.length > 1 ? 's' : ''} ${named.join(', ')}${more}`
  }

  /** A remark on a line, with the number that the line has in its own tab. */
  at(line: number, column: string | null, message: string): RowError {
    const tab = this.#tabOf(line)
    if (!tab) return { line, column, message }
    return { line: line - tab.after, column, message: `${tab.name}: ${message}` }
  }

  refuseIfAny(): void {
    const { count, listed, questions } = this.state
    if (count === 0) return
    // The answer may clear them, so it comes first.
    const [open] = this.openChoices
    if (open) throw new Refusal('confirmation_required', open.message, { questions })
    const rows = listed
      .sort((left, right) => left.line - right.line)
      .map(({ line, column, message }) => this.at(line, column, message))
    const cut = count > rows.length ? ` ${countOf(rows.length, 'is', 'are')} listed.` : ''
    const message = `The file has ${countOf(count, 'problem')}, so nothing was saved.${cut}`
    throw new Refusal('file_refused', message, { rows, questions })
  }

  #tabOf(line: number): TabStart | undefined {
    const { tabs } = this.state
    return tabs.length > 1 ? tabs.findLast(({ after }) => after < line) : undefined
  }
}
