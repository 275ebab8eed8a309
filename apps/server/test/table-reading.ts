import type { Mapping, TableKind } from '@coop/contracts'
import { moneyStyleFor, monthWordsFor, type CellHabits } from '@coop/domain'
import type { ReadTask } from '../src/features/spreadsheets/opening'
import { readTable } from '../src/features/spreadsheets/read-table'

export const habits: CellHabits = {
  moneyStyle: moneyStyleFor('en-IN', 'INR'),
  order: 'dmy',
  timeZone: 'Asia/Kolkata',
  today: '2026-06-01',
  monthWords: monthWordsFor('en-IN'),
}

interface Options {
  kind?: TableKind
  habits?: CellHabits
  mapping?: Mapping
  /** The answer to each question in turn. */
  answers?: string[]
}

export const taskOf = (file: string | Buffer, options: Options = {}): ReadTask => ({
  ...{ kind: 'transactions', habits, mapping: {}, schemes: [], remembered: {} },
  ...{ ...options, answers: undefined, bytes: Buffer.from(file) },
})

/** Reads a file as the reading thread does, by default as transactions. */
export async function read(file: string | Buffer, options: Options = {}) {
  const given: string[] = []
  let table = await readTable(taskOf(file, options))
  for (const answer of options.answers ?? []) {
    given.push(`${table.problems.questions.find((each) => !each.answer)?.id}:${answer}`)
    table = await readTable({ ...taskOf(file, options), answers: given.join() })
  }
  const { listed, questions } = table.problems
  const rows = [...table.rows, ...table.faultyRows].sort((left, right) => left.line - right.line)
  return {
    ...table,
    /** The named cells of every row. */
    cells: (...names: string[]) => rows.map((row) => names.map((name) => row[name])),
    errors: listed.map(({ line, column, message }) => `${line} ${column}: ${message}`),
    asked: questions.filter(({ answer }) => !answer),
  }
}
