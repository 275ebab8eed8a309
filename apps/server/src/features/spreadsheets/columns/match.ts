import { SKIP, type ColumnUse, type Mapping, type RowError } from '@coop/contracts'
import type { SchemeColumn } from '@coop/contracts'
import { fold } from '@coop/domain'
import { fieldRefusal } from '../../../platform/refusal'
import { letterOf } from '../files/tab'
import { usualUses, type Headings, type Presets } from './headings'
import { SCHEMES, type Layout } from './layout'

/** What each column of a file is taken for. Null is a column that nobody has decided on. */
export interface Match {
  headings: Headings
  uses: (ColumnUse | null)[]
  /** What the office chose for this very file, as against what was preset. */
  chosen: (ColumnUse | null)[]
  problems: RowError[]
}

type Uses = Match['uses']
type Complain = (column: string | null, message: string) => void

export const isScheme = (use: ColumnUse | null | undefined): use is SchemeColumn =>
  typeof use === 'object' && use !== null

const nameOf = (use: ColumnUse | null): string | null => (isScheme(use) ? SCHEMES : use)

const identityOf = (use: ColumnUse | null): string | null =>
  isScheme(use) ? `${use.type} ${fold(use.schemeName)}` : use

function isPossible(use: ColumnUse, { layout, schemes }: Presets): boolean {
  if (!isScheme(use)) return use === SKIP || Object.hasOwn(layout.columns, use)
  return layout.schemes === 'any' || schemes.some((each) => identityOf(each) === identityOf(use))
}

export function labelOf(layout: Layout, use: ColumnUse): string {
  if (isScheme(use)) return use.schemeName
  return use === SCHEMES ? 'a column for each scheme' : (layout.columns[use]?.label ?? use)
}

const has = (uses: Uses, name: string): boolean => uses.some((use) => nameOf(use) === name)

/** Columns that a row for each account needs, and that are also read beside schemes. */
const BESIDE_SCHEMES = ['openedOn', 'total']

/** A match while it is being made. */
interface Draft extends Pick<Match, 'uses' | 'chosen'> {
  layout: Layout
  complain: Complain
}

/** Takes back a preset, leaving figures undecided so that they are asked about. */
function letGo({ layout, uses, chosen, complain }: Draft, place: number, why: string): void {
  const use = uses[place] ?? SKIP
  const isMoney = isScheme(use) || layout.columns[use]?.type === 'amount'
  if (chosen[place]) complain(null, `${labelOf(layout, use)} ${why}`)
  else uses[place] = isMoney ? null : SKIP
}

/** Keeps the first whole set, and lets go of the columns that only the other sets need. */
function chooseSet(sets: readonly (readonly string[])[], draft: Draft): void {
  const { layout, uses, complain } = draft
  const named = (names: readonly string[]): string =>
    names.map((name) => labelOf(layout, name)).join(' and ')
  // A row for each account is never read as something shorter because one heading is missing.
  const isLong = sets[0]?.includes('accountNo') && has(uses, 'accountNo') && !has(uses, SCHEMES)
  const set = isLong ? sets[0] : sets.find((names) => names.every((name) => has(uses, name)))
  if (!set) return complain(null, `The file needs ${sets.map(named).join(', or ')}`)
  for (const name of set) {
    if (!has(uses, name)) complain(name, `No column is matched to ${labelOf(layout, name)}`)
  }
  const kept = set.includes(SCHEMES) ? [...set, ...BESIDE_SCHEMES] : set
  uses.forEach((use, place) => {
    const name = nameOf(use) ?? ''
    if (kept.includes(name) || !sets.flat().includes(name)) return
    letGo(draft, place, `can't be read together with ${named(set)}. Keep one.`)
  })
}

/** The office's choices come first, then those for the last such file, then the headings' own. */
export function matchColumns(
  headings: Headings,
  width: number,
  presets: Presets,
  { columns = {} }: Mapping
): Match {
  const { layout } = presets
  const letters = Array.from({ length: width }, (_, place) => letterOf(place))
  for (const [letter, use] of Object.entries(columns)) {
    if (isPossible(use, presets)) continue
    const message = `Column ${letter} can't be read as ${labelOf(layout, use)} in this kind of file`
    throw fieldRefusal('malformed', 'mapping', message)
  }
  const chosen = letters.map((letter) => columns[letter] ?? null)
  const remembered = (headings.line > 0 && presets.remembered[headings.shape]) || []
  const uses: Uses = [...chosen]
  for (const preset of [remembered, usualUses(headings.texts, presets)]) {
    const taken = new Set(uses.filter((use) => use !== SKIP).map(identityOf))
    preset.slice(0, width).forEach((use, place) => {
      if (use && isPossible(use, presets) && !taken.has(identityOf(use))) uses[place] ??= use
    })
  }

  const problems: RowError[] = []
  const complain: Complain = (column, message) =>
    void problems.push({ line: Math.max(1, headings.line), column, message })
  for (const [name, { optional, label }] of Object.entries(layout.columns)) {
    if (!optional && !uses.includes(name)) complain(name, `No column is matched to ${label}`)
  }
  const draft = { layout, uses, chosen, complain }
  for (const sets of layout.either ?? []) chooseSet(sets, draft)
  uses.forEach((use, place) => {
    const needed = layout.columns[nameOf(use) ?? '']?.onlyWith
    if (!needed || has(uses, needed)) return
    letGo(draft, place, `is read only in a file that also has ${labelOf(layout, needed)}`)
  })
  const identities = uses.map(identityOf)
  uses.forEach((use, place) => {
    const first = identities.indexOf(identityOf(use))
    if (!use || use === SKIP || first === place) return
    const both = `Columns ${letters[first]} and ${letters[place]} are both`
    complain(isScheme(use) ? null : use, `${both} matched to ${labelOf(layout, use)}. Keep one.`)
  })
  return { headings, uses, chosen, problems }
}
