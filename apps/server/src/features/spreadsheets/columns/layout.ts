import type { CellKind, MinorUnits } from '@coop/domain'
import type { z } from 'zod'

/** Stands in `Layout.either` for one or more columns that are schemes. */
export const SCHEMES = 'schemes'

export type Column = CellKind & {
  label: string
  /** Other headings that preset it, best first. Case, spacing and punctuation never matter. */
  aliases?: readonly string[]
  /** The contract's rule for the same field in a form. */
  rule?: z.ZodType
  /** The file may lack it. Its cells may then be empty too, unless it is `filled`. */
  optional?: boolean
  filled?: boolean
  /** It means nothing unless the file also has this column. */
  onlyWith?: string
  /** It is only compared with what was read, so a cell that can't be read is passed over. */
  isCheck?: boolean
  /** A column of amounts that nothing else claims may be this one, so the office is asked. */
  isOffered?: boolean
  /** It says whether the amount in this other column is a debit or a credit. */
  sideOf?: string
}

/** What one kind of file can hold. */
export interface Layout {
  columns: Record<string, Column>
  /** Of each list of sets, the file needs one set of columns. Only the first that it has is read. */
  either?: readonly (readonly (readonly string[])[])[]
  /** Which schemes a column can be: only those that exist, or new ones too. */
  schemes?: 'known' | 'any'
  /** Headings of figures that our own downloads carry only for their reader's eyes. */
  unread?: readonly string[]
  /** What makes two files the same file. Saved fingerprints depend on these and their order. */
  identity: readonly string[]
}

type Filled<C> = C extends { choices: infer Choices }
  ? keyof Choices
  : C extends { type: 'amount' }
    ? MinorUnits
    : string

export interface RowBase {
  line: number
  /** An amount for each of the table's scheme columns; null for an empty cell. */
  inSchemes?: (MinorUnits | null)[]
}

export type RowOf<L extends Layout> = RowBase & {
  -readonly [Name in keyof L['columns']]:
    Filled<L['columns'][Name]> | (L['columns'][Name] extends { optional: true } ? null : never)
}
