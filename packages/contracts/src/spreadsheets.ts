import { accountTypes } from '@coop/domain'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, dateField, idField } from './fields'
import { limits } from './limits'
import { dateValue } from './records/values'
import { newSchemeSchema, schemeNameField } from './schemes'

/** What a file is read as. */
const tableKinds = ['members', 'accounts', 'transactions', 'recovery'] as const
export type TableKind = (typeof tableKinds)[number]

/** A column that has each member's amount in one scheme. */
export const schemeColumnSchema = z.object({
  schemeName: schemeNameField,
  type: choice(accountTypes),
  /** For the numbers of new accounts, where the scheme has no prefix of its own. */
  numberPrefix: newSchemeSchema.shape.numberPrefix,
})
export type SchemeColumn = z.infer<typeof schemeColumnSchema>

/** Says that a column is left out on purpose. */
export const SKIP = 'skip'

const columnUseSchema = z.union([z.string(), schemeColumnSchema])
/** A field's name, a scheme, or `SKIP`. */
export type ColumnUse = z.infer<typeof columnUseSchema>

/** How to read a file. Whatever it leaves out is preset from the file's headings. */
const mappingSchema = z.strictObject({
  tabs: z.array(z.string()).optional(),
  /** Zero says that the file has no headings. */
  headingRow: z.int().min(0).max(limits.tableTitleRows).optional(),
  /** By the column's letter. */
  columns: z.record(z.string().regex(/^[A-Z]{1,2}$/), columnUseSchema).optional(),
  /** The day of the file's balances, where no column gives it. */
  balanceDate: dateField.optional(),
})
export type Mapping = z.infer<typeof mappingSchema>

const mappingField = z
  .string('Give the mapping as JSON')
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text)
    } catch {
      context.addIssue('Give the mapping as JSON')
      return z.NEVER
    }
  })
  .pipe(mappingSchema)
  .optional()

/** The query of every call that reads a file. */
export const fileOptionsSchema = z.object({
  /** A file that the server is holding, in place of an upload. */
  fileId: idField.optional(),
  mapping: mappingField,
})
export type FileOptions = z.infer<typeof fileOptionsSchema>

const matchedColumnSchema = z.object({
  letter: z.string(),
  heading: z.string(),
  /** The first cells under the heading. */
  cells: z.array(z.string()),
  /** Null where nothing has been chosen for it. */
  use: columnUseSchema.nullable(),
  holdsAmounts: z.boolean(),
})
export type MatchedColumn = z.infer<typeof matchedColumnSchema>

/** The top of a file, with what each column is taken for. */
const columnMatchSchema = z.object({
  /** The workbook's tabs, none for a text file. None is read while several would do. */
  tabs: z.array(z.object({ name: z.string(), isRead: z.boolean() })),
  headingRow: z.int(),
  /** The rows that may hold the headings. */
  topRows: z.array(z.object({ line: z.int(), text: z.string() })),
  columns: z.array(matchedColumnSchema),
  /** What a column can be: one of these fields, one of these schemes, or perhaps a new scheme. */
  fields: z.array(z.object({ name: z.string(), label: z.string() })),
  schemes: z.array(schemeColumnSchema),
  makesSchemes: z.boolean(),
  /** Set where the file has balances and no column that dates them. */
  balances: z.object({ date: dateValue.nullable() }).nullable(),
  /** What must be put right before the file can be read. */
  problems: z.array(z.string()),
})
export type ColumnMatch = z.infer<typeof columnMatchSchema>

const heldFileSchema = z.object({ id: z.string(), name: z.string() })
export type HeldFile = z.infer<typeof heldFileSchema>

export const spreadsheetEndpoints = defineEndpoints({
  hold: {
    method: 'POST',
    path: '/admin/spreadsheets',
    summary: `Hold a file for ${limits.heldFileHours} hours, to preview and save it by fileId`,
    access: 'admin',
    upload: true,
    reply: heldFileSchema,
    status: 201,
  },
  columns: {
    method: 'GET',
    path: '/admin/spreadsheets/:id/columns',
    summary: "A held file's first rows, with what each column is taken for",
    access: 'admin',
    query: z.object({ kind: choice(tableKinds), mapping: mappingField }),
    reply: columnMatchSchema,
  },
})
