import { setImmediate as nextTurn } from 'node:timers/promises'
import type { BatchOptions, ColumnMatch, FileOptions, HeldFile, TableKind } from '@coop/contracts'
import { monthWordsFor, type CellHabits } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { IncomingFile, UploadedFile } from '../../platform/file-kinds'
import { holdFile, readHeldFile } from '../../platform/files/held'
import type { Questions } from '../../platform/questions'
import { fieldRefusal } from '../../platform/refusal'
import { selectSchemes } from '../schemes/service'
import type { Layout, RowOf } from './columns/layout'
import { layouts } from './columns/layouts'
import { saveMatched, selectKindsOfShape, selectMatched } from './matched-queries'
import type { ReadTask } from './opening'
import { RowProblems } from './problems'
import type { TableFacts } from './read-table'
import { runInThread } from './thread-link'

export type { RowProblems } from './problems'
export { indexAccounts, indexMembers, type IndexedAccount, type IndexedMember } from './queries'

export type Row<Kind extends TableKind> = RowOf<(typeof layouts)[Kind]>
export type FaultyRow<Kind extends TableKind> = Partial<Row<Kind>> & { line: number }

export interface Table<Kind extends TableKind> extends Omit<TableFacts, 'problems' | 'matched'> {
  fileName: string
  /** The rows whose every cell was read, in the file's order. */
  rows: Row<Kind>[]
  /** What could be read of the other rows, so that their numbers can be checked too. */
  faultyRows: FaultyRow<Kind>[]
  /**
   * Call it at the start of each plan. It passes on what reading the file asked, and gives the
   * file's problems. Add what is wrong beyond single cells, then call `refuseIfAny`.
   */
  begin(questions: Questions): RowProblems
  /** Call it in the write that saves the file, to preset the next one with these headings. */
  remember(tx: Tx): Promise<void>
}

export type ReadOptions = Partial<FileOptions & Pick<BatchOptions, 'confirm' | 'answers'>>

const LONGEST_NAME = 120

const plainName = (name: string): string => name.slice(-LONGEST_NAME).replace(/\p{C}/gu, '')

export function habitsOf(context: Context): CellHabits {
  const { moneyStyle, dateOrder, timeZone, locale } = context.caller.society
  const monthWords = monthWordsFor(locale)
  return { moneyStyle, order: dateOrder, timeZone, today: todayFor(context), monthWords }
}

async function taskOf(
  context: Context,
  kind: TableKind,
  bytes: Uint8Array,
  { mapping = {}, confirm, answers }: ReadOptions
): Promise<ReadTask> {
  const { db, caller } = context
  const layout: Layout = layouts[kind]
  const saved = layout.schemes ? await selectSchemes(db.read, caller) : []
  return {
    ...{ bytes, kind, mapping, confirm, answers, habits: habitsOf(context) },
    schemes: saved.map(({ name, type, numberPrefix }) => ({
      schemeName: name,
      type,
      numberPrefix,
    })),
    remembered: await selectMatched(db.read, caller, kind),
  }
}

export function hold(context: Context, file: IncomingFile): Promise<HeldFile> {
  return holdFile(context, { ...file, name: plainName(file.name) })
}

/** The file that a call names by `fileId`, or else the one that it uploads. */
export async function fileOf(
  context: Context,
  { fileId }: Partial<FileOptions>,
  upload: () => Promise<{ file: UploadedFile; fields: Record<string, string> }>
): Promise<UploadedFile> {
  if (fileId) return readHeldFile(context, fileId)
  const { file, fields } = await upload()
  if (!('mapping' in fields)) return file
  throw fieldRefusal('malformed', 'mapping', 'Give mapping in the address, not as a form field')
}

export async function matchColumns(
  context: Context,
  id: string,
  options: { kind: TableKind } & Pick<FileOptions, 'mapping'>
): Promise<ColumnMatch> {
  const { bytes } = await readHeldFile(context, id)
  return runInThread('columns', await taskOf(context, options.kind, bytes, options))
}

async function unpack<Item>(
  pieces: Uint8Array[],
  onPiece: (size: number) => void
): Promise<Item[]> {
  const items: Item[] = []
  for (let piece = pieces.shift(); piece; piece = pieces.shift()) {
    onPiece(items.push(...(JSON.parse(new TextDecoder().decode(piece)) as Item[])))
    await nextTurn()
  }
  return items
}

/** A register and payroll's file both have a column for each scheme, so one passes for the other. */
async function doubtOfKind(
  { db, caller }: Context,
  kind: TableKind,
  shape: string
): Promise<string | null> {
  const earlier = await selectKindsOfShape(db.read, caller, shape)
  if (earlier.includes(kind)) return null
  const last = 'The last file with these headings was'
  if (kind === 'recovery' && earlier.length > 0) {
    return `${last} a register of balances. Are these amounts one month's deductions?`
  }
  if (!earlier.includes('recovery')) return null
  return `${last} one month's deductions. Are these amounts the members' balances?`
}

/**
 * Reads a file off the request thread. It throws only for one that is no such table or is past a
 * limit: what is wrong with single rows is among the table's problems.
 */
export async function readTable<Kind extends TableKind>(
  context: Context,
  kind: Kind,
  file: UploadedFile,
  options: ReadOptions & { onProgress?(done: number, total: number): void }
): Promise<Table<Kind>> {
  const task = await taskOf(context, kind, file.bytes, options)
  const { problems, matched, rowCount, ...read } = await runInThread('table', task)
  const isWide = matched !== null && read.schemes.length > 0
  const doubt = isWide && (await doubtOfKind(context, kind, matched.shape))
  return {
    ...read,
    fileName: plainName(file.name) || kind,
    rows: await unpack(read.rows, (done) => options.onProgress?.(done, rowCount)),
    faultyRows: await unpack(read.faultyRows, () => undefined),
    begin(questions) {
      questions.asked.push(...problems.questions)
      if (doubt) questions.confirm({ topic: 'other_kind', message: doubt })
      return new RowProblems({ ...problems, questions: questions.asked }).copy()
    },
    remember: (tx) => saveMatched(tx, context, kind, matched),
  }
}
