import { SKIP } from '@coop/contracts'
import { readCell, textOf, type Cell, type CellHabits, type CellReading } from '@coop/domain'
import type { Questions } from '../../../platform/questions'
import type { Column, Layout } from '../columns/layout'
import { isScheme, type Match } from '../columns/match'
import { letterOf, type Line } from '../files/tab'
import type { RowProblems } from '../problems'

/** A column that is read. */
export interface Slot {
  /** The field, or for a scheme's column its heading. */
  name: string
  heading: string
  place: number
  column: Column
  isScheme: boolean
  /** Whether it is a register's column of what members owe. */
  isOwed: boolean
  /** Whether every row must have something in it. */
  isNeeded: boolean
  read(cells: Cell[]): CellReading
}

/** What each step of reading a file works with. */
export interface Reading {
  slots: Slot[]
  habits: CellHabits
  questions: Questions
  problems: RowProblems
  notes: string[]
}

export type Asking = Omit<Reading, 'slots'>

const DEBIT_HEADING = /\(dr\.?\)$/i
const SHOWN_CHARACTERS = 160

/**
 * Under "Balance (Dr)" a plain amount is a debit. A heading such as "Date (MM/DD/YYYY)" casts
 * doubt on the dates that it would read otherwise.
 */
function readerOf(
  column: Column,
  heading: string,
  habits: CellHabits
): (cell: Cell) => CellReading {
  if (column.isOffered && DEBIT_HEADING.test(heading)) {
    return (cell) => {
      const reading = readCell(cell, column, habits)
      const isPlain = reading.ok && reading.value && !reading.side
      return isPlain ? { ...reading, value: -Number(reading.value) } : reading
    }
  }
  const named = /\b(?:(mm\W?dd)|dd\W?mm)\W?yy/i.exec(heading)
  const order = named?.[1] ? 'mdy' : 'dmy'
  return (cell) => {
    const ours = readCell(cell, column, habits)
    if (!named || order === habits.order) return ours
    const theirs = readCell(cell, column, { ...habits, order })
    if (!ours.ok || !theirs.ok || ours.value === theirs.value) return ours
    const message = `The heading and the society's settings read "${textOf(cell)}" as different days.`
    return { ok: false, message: `${message} Write it as 4 Mar 2026 or 2026-03-04.` }
  }
}

export function headingOf({ headings }: Match, place: number): string {
  return headings.texts[place] || `Column ${letterOf(place)}`
}

export function slotsOf(match: Match, layout: Layout, habits: CellHabits): Slot[] {
  return match.uses.flatMap((use, place) => {
    if (!use || use === SKIP) return []
    const heading = headingOf(match, place)
    const [name, column]: [string, Column | undefined] = isScheme(use)
      ? [heading, { type: 'amount', label: heading, optional: true, signed: true }]
      : [use, layout.columns[use]]
    if (!column) return []
    const reader = readerOf(column, heading, habits)
    const isNeeded = !column.optional || !!column.filled
    const read = (cells: Cell[]): CellReading => reader(cells[place] ?? null)
    const isOwed = isScheme(use) && use.type === 'loan' && layout.schemes === 'any'
    return [{ name, heading, place, column, isScheme: isScheme(use), isOwed, isNeeded, read }]
  })
}

/** Whether every cell can be read, and none that is needed is empty. */
export function isWhole(cells: Cell[], slots: Slot[]): boolean {
  return slots.every(({ read, isNeeded, column }) => {
    const reading = read(cells)
    return reading.ok ? reading.value !== null || !isNeeded : column.isCheck
  })
}

export function amountIn({ cells }: Line, { read, column }: Slot): number | null {
  const reading = column.type === 'amount' ? read(cells) : undefined
  return reading?.ok && typeof reading.value === 'number' ? reading.value : null
}

/** A line as the office would know it again. */
export function wordsOf({ cells }: Line): string {
  return cells.map(textOf).filter(Boolean).join(' · ').slice(0, SHOWN_CHARACTERS)
}
