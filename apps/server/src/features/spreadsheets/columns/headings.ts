import { hash } from 'node:crypto'
import { limits, SKIP, type ColumnUse, type SchemeColumn } from '@coop/contracts'
import { textOf, wordKeyOf } from '@coop/domain'
import type { Tab } from '../files/tab'
import type { Layout } from './layout'

const LONGEST_HEADING = 100

/** What presets a file's columns. */
export interface Presets {
  layout: Layout
  /** The society's schemes, where the layout takes any. */
  schemes: SchemeColumn[]
  /** What the office chose for earlier files, by their shape. */
  remembered: Record<string, (ColumnUse | null)[]>
}

export interface Headings {
  /** Zero where the file has none. */
  line: number
  texts: string[]
  /** The same for every file with these headings. */
  shape: string
  /** How many of them mean something. */
  known: number
}

function keyOf(heading: string): string {
  const spelledOut = heading
    .slice(0, LONGEST_HEADING)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(/^(?:amount|amt)\W*\((dr|cr)\.?\)$/, '$1')
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/\b(a\/c|acc|acct)\b/g, 'account')
    .replace(/\bamt\b/g, 'amount')
    .replace(/ (in )?(rs|inr|rupees)\W*$/, '')
    .replace(/(number|\bnum|\bnr|#)\W*$/, 'no')
  return wordKeyOf(spelledOut)
}

/** In brackets: a currency or a side, such as "in Rs." or "Dr", or a date. */
const PLAIN_NOTE = /^\W*(in\b)?\W*(\p{L}{0,3}|rupees)\W*$|\d\W+\w+\W+\d\d/iu

/** Any other note, such as "in '000", may change what the figures mean, so the office must look. */
function isQualified(heading: string): boolean {
  const note = /[([](.*)[)\]]/.exec(heading)?.[1]
  return note !== undefined && !PLAIN_NOTE.test(note)
}

/** What each heading usually means. A heading that stands twice gets its meaning twice. */
export function usualUses(
  texts: readonly string[],
  { layout, schemes }: Presets
): (ColumnUse | null)[] {
  const keys = texts.slice(0, limits.tableColumns).map(keyOf)
  const fields = new Map<string | undefined, string>()
  for (const [name, { aliases = [] }] of Object.entries(layout.columns)) {
    const key = [name, ...aliases].map(keyOf).find((each) => keys.includes(each))
    if (key) fields.set(key, name)
  }
  for (const heading of layout.unread ?? []) fields.set(keyOf(heading), SKIP)
  return keys.map((key, place) => {
    const text = wordKeyOf(texts[place] ?? '')
    const exact = schemes.filter(({ schemeName }) => wordKeyOf(schemeName) === text)
    const [scheme, twin] = exact[0] ? exact : schemes.filter((s) => keyOf(s.schemeName) === key)
    const field = fields.get(key)
    const isMoney = field ? layout.columns[field]?.type === 'amount' : !exact[0]
    if (isMoney && isQualified(texts[place] ?? '')) return null
    return field ?? (key && scheme && !twin ? scheme : null)
  })
}

export function countKnown(texts: readonly string[], presets: Presets): number {
  return usualUses(texts, presets).filter(Boolean).length
}

/** An empty heading takes the one above it, as where "Amount" stands over "Debit" and "Credit". */
export function headingsAt({ lines }: Tab, line: number, presets: Presets): Headings {
  const top = lines.slice(0, limits.tableTitleRows)
  const [above = [], own = []] = [line - 1, line].map(
    (wanted) => top.find((each) => each.line === wanted)?.cells
  )
  const isTitle = above.filter(textOf).length < 2
  const texts = Array.from({ length: Math.max(own.length, isTitle ? 0 : above.length) }, (_, at) =>
    (textOf(own[at]) || (isTitle ? '' : textOf(above[at]))).slice(0, LONGEST_HEADING)
  )
  const words = texts.map(wordKeyOf).join().replace(/,+$/, '')
  const shape = hash('sha256', words, 'base64url')
  const remembered = line > 0 && shape in presets.remembered
  return { line, texts, shape, known: countKnown(texts, presets) + (remembered ? texts.length : 0) }
}

export function headingCandidates(tab: Tab, presets: Presets): Headings[] {
  return tab.lines
    .slice(0, limits.tableTitleRows)
    .filter(({ line }) => line <= limits.tableTitleRows)
    .map(({ line }) => headingsAt(tab, line, presets))
}

/** The row near the top with the most known headings, or else the first of the widest. */
export function findHeadings(tab: Tab, presets: Presets): Headings {
  const filled = ({ known, texts }: Headings): number => (known ? 0 : texts.filter(Boolean).length)
  const [best] = headingCandidates(tab, presets).sort(
    (left, right) => right.known - left.known || filled(right) - filled(left)
  )
  return best ?? headingsAt(tab, 1, presets)
}
