import { textOf, type DecimalMark } from '@coop/domain'
import type { Layout, RowBase } from '../columns/layout'
import type { Line } from '../files/tab'
import type { Reading, Slot } from './reading'

/** A cell that could not be read is missing from its row. */
export type AnyRow = RowBase & Record<string, unknown>

const MARK_NAMES = { '.': 'a decimal point', ',': 'a decimal comma' }
const CREDIT_LOAN = 'This is marked Cr, but a loan can only be owed'
const CREDIT_DEBIT = 'This is marked Cr, but its row says that it is a debit'
/** What people write for "has no e-mail". */
const NOTHING = /^(-+|0|n\/?a|nil|none|null)$/i

/** One file has one decimal mark: that of most cells, or in a tie the society's. */
function decimalMarkOf(lines: Line[], { slots, habits }: Reading): DecimalMark {
  let lead = 0
  for (const { column, place, read } of slots) {
    if (column.type !== 'amount' || column.isCheck) continue
    for (const { cells, fault } of lines) {
      const reading = fault || typeof cells[place] !== 'string' ? undefined : read(cells)
      if (reading?.ok && reading.decimalMark) lead += reading.decimalMark === '.' ? 1 : -1
    }
  }
  return (lead === 0 ? habits.moneyStyle.decimalMark !== ',' : lead > 0) ? '.' : ','
}

function valueOf({ cells }: Line, slot: Slot, mark: DecimalMark): ReturnType<Slot['read']> {
  const { column, isNeeded, place } = slot
  const reading = slot.read(cells)
  if (!reading.ok) return reading
  const { value, decimalMark } = reading
  if (value === null) return isNeeded ? { ok: false, message: "This cell can't be empty" } : reading
  if (decimalMark && decimalMark !== mark) {
    const others = `other amounts, which use ${MARK_NAMES[mark]}`
    return { ok: false, message: `"${textOf(cells[place])}" disagrees with ${others}` }
  }
  const issue = column.rule?.safeParse(value).error?.issues[0]
  if (!issue) return reading
  const meansNothing = !isNeeded && NOTHING.test(String(value))
  return meansNothing ? { ok: true, value: null } : { ok: false, message: issue.message }
}

/** Reads every cell. `faultyRows` hold what could be read of the lines that have a problem. */
export function readRows(
  lines: Line[],
  layout: Layout,
  reading: Reading
): { rows: AnyRow[]; faultyRows: AnyRow[] } {
  const { slots, problems } = reading
  const mark = decimalMarkOf(lines, reading)
  const empty = Object.fromEntries(Object.keys(layout.columns).map((name) => [name, null]))
  const [rows, faultyRows]: [AnyRow[], AnyRow[]] = [[], []]
  for (const line of lines) {
    if (line.fault) {
      problems.add(line.line, line.faultIn ?? null, line.fault)
      continue
    }
    const row: AnyRow = { ...empty, line: line.line }
    const before = problems.count
    const credits: Slot[] = []
    for (const slot of slots) {
      const cell = valueOf(line, slot, mark)
      if (!cell.ok && !slot.column.isCheck) problems.add(line.line, slot.name, cell.message)
      if (cell.ok && cell.side === 'credit' && !slot.column.isCheck) credits.push(slot)
      if (slot.isScheme) (row.inSchemes ??= []).push(cell.ok ? (cell.value as number | null) : null)
      else row[slot.name] = cell.ok ? cell.value : slot.column.isCheck ? null : undefined
    }
    for (const { name, isOwed } of credits) {
      if (isOwed || row.type === 'loan') problems.add(line.line, name, CREDIT_LOAN)
      else if ((row.kind ?? row.side) === 'debit') problems.add(line.line, name, CREDIT_DEBIT)
    }
    ;(problems.count > before ? faultyRows : rows).push(row)
  }
  return { rows, faultyRows }
}
