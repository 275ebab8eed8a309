import { setImmediate as nextTurn } from 'node:timers/promises'
import { accountNoField, membershipNoField } from '@coop/contracts'
import { monthWordsFor, type CellHabits } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import { Refusal } from '../../platform/refusal'
import type { Column, Layout, RowOf } from './columns'
import type { Values } from './parse-table'
import { RowProblems } from './problems'
import { readInWorker } from './reader'
import type { TableResult } from './table.thread'

export type { Layout, RowOf } from './columns'
export type { RowProblems } from './problems'
export { indexAccounts, indexMembers, type IndexedAccount, type IndexedMember } from './queries'

export interface Table<Row> {
  /** The rows whose every cell was read, in the file's order. */
  rows: Row[]
  /** What could be read of the other rows, so that their numbers can be checked too. */
  faultyRows: (Partial<Row> & { line: number })[]
  /** Add what is wrong beyond single cells, then call `refuseIfAny`. */
  problems: RowProblems
  /** Those of the layout that the file has. */
  columns: string[]
  /** For the preview: what was left out, and why. */
  notes: string[]
  /** The same for the same rows, however the file was saved. */
  fingerprint: string
}

export const membershipNoColumn = {
  type: 'number',
  aliases: ['member no', 'membership id', 'member id', 'mem no', 'membership'],
  rule: membershipNoField,
} as const satisfies Column

export const accountNoColumn = {
  type: 'number',
  aliases: ['scheme account no', 'account id', 'account'],
  rule: accountNoField,
} as const satisfies Column

/** What people write for "has no e-mail". */
const NOTHING = /^(-+|0|n\/?a|nil|none|null)$/i

function habitsOf(context: Context): CellHabits {
  const { moneyStyle, dateOrder, timeZone, locale } = context.caller.society
  const monthWords = monthWordsFor(locale)
  return { moneyStyle, order: dateOrder, timeZone, today: todayFor(context), monthWords }
}

function runReader(context: Context, bytes: Uint8Array, layout: Layout): Promise<TableResult> {
  const columns = Object.fromEntries(
    Object.entries(layout.columns).map(([name, column]) => [name, { ...column, rule: undefined }])
  )
  return readInWorker({ bytes, layout: { ...layout, columns }, habits: habitsOf(context) })
}

function addRow(table: Table<object>, columns: [string, Column][], values: Values): void {
  const [line] = values
  const row: { line: number } & Record<string, unknown> = { line }
  let faulty = false
  columns.forEach(([name, { rule, optional }], index) => {
    const value = values[index + 1]
    const issue = value && rule ? rule.safeParse(value).error?.issues[0] : undefined
    if (issue && optional && NOTHING.test(String(value))) return void (row[name] = null)
    if (issue) table.problems.add(line, name, issue.message)
    if (issue || value === false || value === undefined) faulty = true
    else row[name] = value
  })
  if (faulty) table.faultyRows.push(row)
  else table.rows.push(row)
}

/**
 * Reads an uploaded CSV, TSV or .xlsx file, off the request thread. It throws only for a file
 * that is no such table or is past a limit: what is wrong with single rows is in `problems`.
 */
export async function readTable<const L extends Layout>(
  context: Context,
  bytes: Uint8Array,
  layout: L,
  onProgress?: (done: number, total: number) => void
): Promise<Table<RowOf<L>>> {
  const result = await runReader(context, bytes, layout)
  if ('refusal' in result) {
    const { code, message, details } = result.refusal
    throw new Refusal(code, message, details)
  }
  const { batches, rowCount, ...about } = result
  const problems = new RowProblems(result.problems.listed, result.problems.count)
  const table: Table<RowOf<L>> = { ...about, rows: [], faultyRows: [], problems }
  const columns = Object.entries(layout.columns)
  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const rows = JSON.parse(new TextDecoder().decode(batch)) as Values[]
    for (const values of rows) addRow(table, columns, values)
    onProgress?.(table.rows.length + table.faultyRows.length, rowCount)
    await nextTurn()
  }
  return table
}
