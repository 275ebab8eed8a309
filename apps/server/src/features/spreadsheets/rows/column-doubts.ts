import { SKIP, type ColumnUse } from '@coop/contracts'
import { readCell, textOf, type Cell, type CellHabits } from '@coop/domain'
import { usualUses, type Presets } from '../columns/headings'
import type { Layout } from '../columns/layout'
import { isScheme, labelOf, type Match } from '../columns/match'
import { letterOf, type Line } from '../files/tab'
import { headingOf, type Asking } from './reading'

const LISTED_HEADINGS = 12
/** An amount that a formula left unrounded, or whose separators are in doubt. */
const ROUGH_FIGURE = /^-?[\d,]*\d[.,]\d{3,}$/
/** A currency's sign may stand before the first digit, and no more than that. */
const MAY_BE_FIGURE = /^\D{0,10}\d/
const DEBIT_MARK = /^(d|dr|debit)\.?$/i

function isFigure(cell: Cell, habits: CellHabits): boolean {
  if (typeof cell === 'number') return cell !== 0
  const text = textOf(cell)
  if (!MAY_BE_FIGURE.test(text)) return false
  const reading = readCell(cell, { type: 'amount', signed: true }, habits)
  return reading.ok ? !!reading.value : ROUGH_FIGURE.test(text)
}

/** The first line with a figure other than zero in this column, unless it just counts the rows. */
export function firstFigure(lines: Line[], place: number, habits: CellHabits): Line | undefined {
  let [first, count]: [Line | undefined, number] = [undefined, 0]
  for (const line of lines) {
    const cell = line.cells[place] ?? null
    if (!isFigure(cell, habits)) continue
    first ??= line
    if (textOf(cell).replace(/^0+|\.$/g, '') !== String(++count)) return first
  }
  return undefined
}

/** Asks about each undecided column that bears on money, and puts the answers into `match`. */
export function askForUnread(match: Match, byTab: Line[][], layout: Layout, asking: Asking): void {
  const { questions, problems, notes, habits } = asking
  const { uses } = match
  const firstOf = (find: (lines: Line[]) => Line | undefined): Line | undefined =>
    byTab.map(find).find(Boolean)
  const ask = (place: number, first: Line, holds: string, offered: string[]): void => {
    const heading = headingOf(match, place)
    const topic = 'unread_column'
    const rows = [problems.at(first.line, heading, textOf(first.cells[place]).slice(0, 40))]
    const about = `Column ${letterOf(place)}, "${heading}", holds ${holds}`
    if (offered.length === 0) {
      questions.confirm({ topic, rows, message: `${about} and is not read. Leave it out?` })
      if (questions.asked.at(-1)?.answer) uses[place] = SKIP
      return
    }
    const offers = offered.map((value) => ({ value, label: labelOf(layout, value) }))
    const choices = [...offers, { value: SKIP, label: 'Leave it out' }]
    uses[place] = questions.choose({ topic, rows, message: `${about}. What are they?` }, choices)
  }
  const lacking = (test: (column: Layout['columns'][string]) => unknown): string[] =>
    Object.entries(layout.columns)
      .filter(([name, column]) => test(column) && !uses.includes(name) && !uses.some(isScheme))
      .map(([name]) => name)

  uses.forEach((use, place) => {
    const first = use === null && firstOf((lines) => firstFigure(lines, place, habits))
    if (first)
      ask(
        place,
        first,
        'figures',
        lacking(({ isOffered }) => isOffered)
      )
  })
  uses.forEach((use, place) => {
    const sides = lacking(({ sideOf }) => sideOf && uses.includes(sideOf))
    if (use !== null || sides.length === 0) return
    const isDebit = ({ cells }: Line): boolean => DEBIT_MARK.test(textOf(cells[place]))
    const first = firstOf((lines) => lines.find(isDebit))
    if (first) ask(place, first, 'marks such as Dr', sides)
  })

  const unread = match.headings.texts.filter((text, at) => text && (uses[at] ?? SKIP) === SKIP)
  const more = unread.length > LISTED_HEADINGS ? ' and more' : ''
  const listed = unread.slice(0, LISTED_HEADINGS).map((text) => text.slice(0, 40))
  if (unread.length > 0) notes.push(`These columns are not read: ${listed.join(', ')}${more}.`)
}

/**
 * A bank's Debit is the society's credit, so the office may read one file against its headings.
 * The next file with those headings may well mean what they say.
 */
export function askAboutRemembered(match: Match, presets: Presets, { questions }: Asking): void {
  const { layout } = presets
  const isMoney = (use: ColumnUse): boolean =>
    isScheme(use) || layout.columns[use]?.type === 'amount'
  const usual = usualUses(match.headings.texts, presets)
  const unusual = match.uses.flatMap((use, place) => {
    const own = usual[place]
    if (!use || !own || match.chosen[place] || !isMoney(use) || !isMoney(own)) return []
    const label = labelOf(layout, use)
    return label === labelOf(layout, own)
      ? []
      : [`"${headingOf(match, place)}" is read as ${label}`]
  })
  if (unusual.length === 0) return
  const message = `As in the last such file, ${unusual.join(' and ')}. Is that right for this one?`
  questions.confirm({ topic: 'remembered_columns', message })
}
