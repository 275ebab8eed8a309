import { limits, type ColumnMatch } from '@coop/contracts'
import { textOf } from '@coop/domain'
import type { Layout } from './columns/layout'
import { matchColumns } from './columns/match'
import { widthOf, withHeadings } from './columns/tabs'
import { letterOf } from './files/tab'
import { linesUnder, openTask, titleOf, type ReadTask } from './opening'
import { firstFigure } from './rows/column-doubts'
import { balanceDatesOf } from './rows/doubts'
import { wordsOf } from './rows/reading'

const READ_LINES = 4 * limits.tableTitleRows
const SHOWN_LINES = 5
const SHOWN_CHARACTERS = 60

/** Reads only the top of a file, and says what each column would be taken for. */
export async function showColumns(task: ReadTask): Promise<ColumnMatch> {
  const { mapping, habits } = task
  const { presets, tabs, likely } = await openTask(task, READ_LINES)
  const layout: Layout = presets.layout
  const first = withHeadings(likely[0], presets, mapping)
  const match = matchColumns(first.headings, widthOf(first), presets, mapping)
  const lines = linesUnder(first)
  const isSettled = likely.length === 1 || !!mapping.tabs?.length
  const dates = balanceDatesOf(match, titleOf(first), presets, habits)
  const columns = match.uses.map((use, place) => ({
    letter: letterOf(place),
    heading: first.headings.texts[place] ?? '',
    cells: lines
      .slice(0, SHOWN_LINES)
      .map(({ cells }) => textOf(cells[place]).slice(0, SHOWN_CHARACTERS)),
    use,
    holdsAmounts: !!firstFigure(lines, place, habits),
  }))
  return {
    tabs: tabs
      .filter(({ separator }) => separator === null)
      .map((tab) => ({ name: tab.name, isRead: isSettled && likely.includes(tab) })),
    headingRow: first.headings.line,
    topRows: first.tab.lines
      .filter(({ line }) => line <= limits.tableTitleRows)
      .map((line) => ({ line: line.line, text: wordsOf(line) })),
    columns: columns.filter(
      ({ heading, use }, place) => heading || use || lines.some(({ cells }) => textOf(cells[place]))
    ),
    fields: Object.entries(layout.columns).map(([name, { label }]) => ({ name, label })),
    schemes: presets.schemes,
    makesSchemes: layout.schemes === 'any',
    balances: dates && {
      date: mapping.balanceDate ?? (dates.length === 1 ? dates[0] : null) ?? null,
    },
    problems: [
      ...(isSettled ? [] : ['Choose the tabs to read']),
      ...match.problems.map(({ message }) => message),
    ],
  }
}
