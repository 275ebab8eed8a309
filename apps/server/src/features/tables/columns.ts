import type { CellKind, MinorUnits } from '@coop/domain'
import type { z } from 'zod'

/** A column as the reading thread knows it. */
export type PlainColumn = CellKind & {
  /** Other headings that mean it, best first. Case, spacing and punctuation never matter. */
  aliases?: readonly string[]
  /** Both the column and its cells may be left out. */
  optional?: boolean
}

/** `rule` is the contract's rule for the same field in a form. */
export type Column = PlainColumn & { rule?: z.ZodType }

export interface Layout<Columns = Record<string, Column>> {
  columns: Columns
  /** Sets of optional columns of which the file needs one. Only the first that it has is read. */
  either?: readonly (readonly string[])[]
  /** Headings that would lose something if passed over, unless the file also has that column. */
  doubts?: readonly { heading: RegExp; unless: string; advice: string }[]
}

export type PlainLayout = Layout<Record<string, PlainColumn>>

type Filled<C> = C extends { choices: infer Choices }
  ? keyof Choices
  : C extends { type: 'amount' }
    ? MinorUnits
    : string

/** `line` is the row's number as a spreadsheet program shows it. */
export type RowOf<L extends Layout> = { line: number } & {
  -readonly [Name in keyof L['columns']]:
    Filled<L['columns'][Name]> | (L['columns'][Name] extends { optional: true } ? null : never)
}
