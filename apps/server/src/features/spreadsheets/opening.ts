import type { BatchOptions, Mapping, SchemeColumn, TableKind } from '@coop/contracts'
import { textOf, type CellHabits } from '@coop/domain'
import { Refusal } from '../../platform/refusal'
import { countKnown, type Presets } from './columns/headings'
import { layouts } from './columns/layouts'
import { likelyTabs, type HeadedTab } from './columns/tabs'
import { openFile } from './files/open'
import type { Line, Tab } from './files/tab'

/** A file, and all that reading it needs to know. */
export interface ReadTask extends Partial<Pick<BatchOptions, 'confirm' | 'answers'>> {
  bytes: Uint8Array
  kind: TableKind
  habits: CellHabits
  mapping: Mapping
  schemes: SchemeColumn[]
  remembered: Presets['remembered']
}

export interface Opened {
  presets: Presets
  tabs: Tab[]
  /** Those that the mapping names, or else each that could be the table. */
  likely: [Tab, ...Tab[]]
}

const LONGEST_TITLE = 2000

export async function openTask(task: ReadTask, lastLine?: number): Promise<Opened> {
  const { kind, schemes, remembered, mapping } = task
  const presets = { layout: layouts[kind], schemes, remembered }
  const bytes = Buffer.from(task.bytes.buffer, task.bytes.byteOffset, task.bytes.byteLength)
  const tabs = await openFile(bytes, (cells) => countKnown(cells, presets), lastLine)
  const [first, ...others] = likelyTabs(tabs, presets, mapping)
  if (!first?.lines.length) {
    throw new Refusal('file_refused', 'This file has no headings. Start from the template.')
  }
  return { presets, tabs, likely: [first, ...others] }
}

export function linesUnder({ tab, headings }: HeadedTab): Line[] {
  return tab.lines.filter(({ line }) => line > headings.line)
}

/** What stands above the headings. */
export function titleOf({ tab, headings }: HeadedTab): string {
  const above = tab.lines.filter(({ line }) => line < headings.line)
  const texts = above.map(({ cells }) => cells.map(textOf).filter(Boolean).join(' '))
  // Excel's "sep=;" names a separator, and not September.
  return texts
    .filter((text) => !text.startsWith('sep='))
    .join('\n')
    .slice(0, LONGEST_TITLE)
}
