import type { Mapping } from '@coop/contracts'
import { Refusal } from '../../../platform/refusal'
import type { Tab } from '../files/tab'
import {
  findHeadings,
  headingCandidates,
  headingsAt,
  type Headings,
  type Presets,
} from './headings'
import { matchColumns } from './match'

/** A tab, and where its headings stand. */
export interface HeadedTab {
  tab: Tab
  headings: Headings
}

/** The tabs that the mapping names, or else each one that could be the table. */
export function likelyTabs(tabs: Tab[], presets: Presets, mapping: Mapping): Tab[] {
  if (mapping.tabs?.length) {
    const missing = mapping.tabs.find((name) => !tabs.some((tab) => tab.name === name))
    if (missing === undefined) return tabs.filter(({ name }) => mapping.tabs?.includes(name))
    throw new Refusal('file_refused', `This file has no tab "${missing}" with anything in it`)
  }
  const headed = tabs.map((tab) => ({ tab, headings: findHeadings(tab, presets) }))
  const withRows = headed.filter(({ tab, headings }) => tab.lines.at(-1)?.line !== headings.line)
  const [best] = [...withRows, ...headed].sort((a, b) => b.headings.known - a.headings.known)
  const fits = ({ headings }: HeadedTab): boolean =>
    headings.shape === best?.headings.shape ||
    matchColumns(headings, headings.texts.length, presets, {}).problems.length === 0
  const likely = withRows.filter(fits)
  return (likely.length > 0 ? likely : best ? [best] : []).map(({ tab }) => tab)
}

export function withHeadings(tab: Tab, presets: Presets, { headingRow }: Mapping): HeadedTab {
  const headings =
    headingRow === undefined ? findHeadings(tab, presets) : headingsAt(tab, headingRow, presets)
  return { tab, headings }
}

/** One match serves all the tabs that are read, so each must have the first one's headings. */
export function headedLike(first: HeadedTab, tab: Tab, presets: Presets): HeadedTab {
  const { line, shape } = first.headings
  const headings =
    line === 0 ? first.headings : headingCandidates(tab, presets).find((h) => h.shape === shape)
  if (headings) return { tab, headings }
  const message = `The tabs "${first.tab.name}" and "${tab.name}" have different headings.`
  throw new Refusal('file_refused', `${message} Bring them in one at a time.`)
}

/** In a text file a cell past the last heading is a fault; in a workbook it is one more column. */
export function widthOf({ tab, headings }: HeadedTab): number {
  if (tab.separator !== null && headings.line > 0) return headings.texts.length
  return tab.lines.reduce((most, { cells }) => Math.max(most, cells.length), headings.texts.length)
}
