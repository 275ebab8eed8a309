import { hash } from 'node:crypto'
import { limits, SKIP, type ColumnUse, type SchemeColumn } from '@coop/contracts'
import { countOf, fold, textOf } from '@coop/domain'
import { Questions } from '../../platform/questions'
import { Refusal } from '../../platform/refusal'
import type { Layout } from './columns/layout'
import { isScheme, matchColumns, type Match } from './columns/match'
import { headedLike, widthOf, withHeadings, type HeadedTab } from './columns/tabs'
import { tooManyRows, type Line } from './files/tab'
import { linesUnder, openTask, titleOf, type ReadTask } from './opening'
import { RowProblems, type ProblemState } from './problems'
import { readRows, type AnyRow } from './rows/cells'
import { askAboutRemembered, askForUnread } from './rows/column-doubts'
import { settleCommas } from './rows/commas'
import * as doubts from './rows/doubts'
import { compareTotals, takeFoot, takeSubtotals } from './rows/foot'
import { headingOf, slotsOf, type Reading, type Slot } from './rows/reading'
import { compareRowTotals } from './rows/row-totals'

/** What is known of a file, apart from its rows. */
export interface TableFacts {
  problems: ProblemState
  /** For the preview: what was left out and why, and which of the file's own checks agree. */
  notes: string[]
  /** The fields that the file has. */
  columns: string[]
  schemes: (SchemeColumn & { heading: string })[]
  /** What stands above the headings, and the names of the tabs. */
  title: string
  /** The same for the same rows, however the file was saved. */
  fingerprint: string
  /** What to remember for the next file with these headings. */
  matched: { shape: string; uses: (ColumnUse | null)[] } | null
}

const LISTED_HEADINGS = 12

function refuseBadMatch({ problems, headings }: Match): void {
  if (problems.length === 0) return
  const found = headings.texts.filter(Boolean).slice(0, LISTED_HEADINGS).join(', ').slice(0, 200)
  const message = `The headings are not as expected. The file has: ${found}`
  throw new Refusal('file_refused', message, { rows: problems })
}

/** A merged cell stands for each of its rows, except an amount, which counts once. */
function fillMerged({ tab, headings }: HeadedTab, slots: Slot[]): void {
  if (tab.merges.length === 0) return
  const indexOf = new Map(tab.lines.map(({ line }, index) => [line, index]))
  for (const { place, fromLine, toLine } of tab.merges) {
    const start = indexOf.get(fromLine)
    const column = slots.find((slot) => slot.place === place)?.column
    if (start === undefined || fromLine <= headings.line) continue
    if (!column || column.type === 'amount') continue
    for (let index = start + 1; index < tab.lines.length; index++) {
      const below = tab.lines[index]
      if (!below || below.line > toLine) break
      below.cells[place] ??= tab.lines[start]?.cells[place] ?? null
    }
  }
}

/** Leaves out repeated headings, and lines such as the rest of a column of serial numbers. */
function withContent(lines: Line[], { texts }: Match['headings'], reading: Reading): Line[] {
  const { slots, notes } = reading
  const kept = lines.filter(({ cells }) => slots.some(({ place }) => textOf(cells[place])))
  if (kept.length < lines.length) {
    const count = countOf(lines.length - kept.length, 'line')
    notes.push(`Left out: ${count} with nothing in the columns that are read.`)
  }
  return kept.filter(({ cells }) => slots.some(({ place }) => cells[place] !== texts[place]))
}

/** Of the values alone, so that neither encoding, spelling nor row order changes it. */
function fingerprintOf(rows: AnyRow[], { identity }: Layout, { uses }: Match): string {
  const digests = rows.map((row) => {
    const values = [...identity.map((name) => row[name]), ...(row.inSchemes ?? [])]
    return hash('sha256', JSON.stringify(values), 'base64')
  })
  const schemes = uses.filter(isScheme).map(({ schemeName }) => fold(schemeName))
  return hash('sha256', digests.sort().join('') + schemes.join(), 'base64url')
}

/** Each tab's lines, numbered on from the tab before. */
function numberOn(headed: HeadedTab[], { tabs }: ProblemState): Line[][] {
  let after = 0
  return headed.map((each) => {
    const lines = linesUnder(each)
    tabs.push({ name: each.tab.name, after })
    const numbered = after === 0 ? lines : lines.map((one) => ({ ...one, line: one.line + after }))
    after += each.tab.lines.at(-1)?.line ?? 0
    return numbered
  })
}

/** Reads a whole file. It throws only if that is no such table, or is past a limit. */
export async function readTable(
  task: ReadTask
): Promise<TableFacts & { rows: AnyRow[]; faultyRows: AnyRow[] }> {
  const { mapping, habits } = task
  const { presets, tabs, likely } = await openTask(task)
  const layout: Layout = presets.layout
  const questions = new Questions(task)
  const problems = new RowProblems({ tabs: [], questions: questions.asked, listed: [], count: 0 })
  const asking = { habits, questions, problems, notes: [] as string[] }

  const isSettled = likely.length === 1 || !!mapping.tabs?.length
  const chosen = isSettled ? likely : doubts.askForTabs(likely, asking)
  const others = tabs.filter((tab) => !chosen.includes(tab)).map(({ name }) => name)
  if (others.length > 0) asking.notes.push(`These tabs are not read: ${others.join(', ')}.`)
  const first = withHeadings(chosen[0] ?? likely[0], presets, mapping)
  const headed = [first, ...chosen.slice(1).map((tab) => headedLike(first, tab, presets))]
  const width = Math.max(...headed.map(widthOf))
  const match = matchColumns(first.headings, width, presets, mapping)
  refuseBadMatch(match)

  const byTab = numberOn(headed, problems.state)
  const readsHidden = doubts.askForHidden(byTab.flat(), chosen, asking)
  askAboutRemembered(match, presets, asking)
  askForUnread(match, byTab, layout, asking)
  const reading = { ...asking, slots: slotsOf(match, layout, habits) }
  const title = [titleOf(first), ...chosen.map(({ name }) => name)].join('\n')
  const balanceDate = doubts.askForBalanceDate(match, { title, presets, mapping }, asking)

  for (const each of headed) fillMerged(each, reading.slots)
  const lines = byTab.flatMap((all) => {
    const shown = readsHidden ? all : all.filter(({ hidden }) => !hidden)
    const body = withContent(shown, first.headings, reading)
    const total = takeFoot(body, reading)
    const { rows, totals } = takeSubtotals(body, reading)
    if (total) totals.push(total)
    const { separator } = first.tab
    if (separator) settleCommas(rows, { separator, width }, reading)
    if (problems.openChoices.length === 0) compareTotals(totals, rows, reading)
    return rows
  })
  if (lines.length > limits.tableRows) throw tooManyRows()
  if (lines.length === 0) {
    if (problems.openChoices.length > 0) questions.refuseIfUnanswered()
    throw new Refusal('file_refused', 'This file has headings but no rows')
  }

  doubts.askAboutLostLetters(lines, reading)
  const { rows, faultyRows } = readRows(lines, layout, reading)
  if (problems.openChoices.length === 0) compareRowTotals(rows, reading)
  if (balanceDate) for (const row of rows) row.balanceDate = balanceDate
  const { uses, headings } = match
  // What stands under no heading in the next file may be something else.
  const lasting = uses.map((use, at) => (use === SKIP && !headings.texts[at] ? null : use))
  return {
    ...{ rows, faultyRows, title, notes: reading.notes, problems: problems.state },
    columns: uses.flatMap((use) => (typeof use === 'string' && use !== SKIP ? [use] : [])),
    schemes: uses.flatMap((use, at) =>
      isScheme(use) ? [{ ...use, heading: headingOf(match, at) }] : []
    ),
    fingerprint: fingerprintOf(rows, layout, match),
    matched: headings.line > 0 ? { shape: headings.shape, uses: lasting } : null,
  }
}
