import type { ColumnMatch } from '@coop/contracts'
import { chunks } from '@coop/domain'
import { move, transferableSymbol, valueSymbol } from 'piscina'
import { Refusal } from '../../platform/refusal'
import type { ReadTask } from './opening'
import { readTable, type TableFacts } from './read-table'
import { showColumns } from './show-columns'

/** Rows as JSON, in pieces that the request thread can take in one at a time. */
export interface PackedTable extends TableFacts {
  rows: Uint8Array[]
  faultyRows: Uint8Array[]
  rowCount: number
}

export interface ThreadCalls {
  table: PackedTable
  columns: ColumnMatch
}

/** A thrown error would lose its code and details on the way. */
export interface Refused {
  refusal: Pick<Refusal, 'code' | 'message' | 'details'>
}

const PIECE_ROWS = 1000

function toRefused(error: unknown): Refused {
  if (!(error instanceof Refusal)) throw error
  const { code, message, details } = error
  return { refusal: { code, message, details } }
}

async function pack(task: ReadTask): Promise<unknown> {
  const read = await readTable(task)
  const [rows = [], faultyRows = []] = [read.rows, read.faultyRows].map((all) =>
    [...chunks(all, PIECE_ROWS)].map((piece) => new TextEncoder().encode(JSON.stringify(piece)))
  )
  const rowCount = read.rows.length + read.faultyRows.length
  const packed: PackedTable = { ...read, rows, faultyRows, rowCount }
  // Handed over, since copying them would hold up the request thread.
  const buffers = [...rows, ...faultyRows].map(({ buffer }) => buffer)
  return move({ [transferableSymbol]: buffers, [valueSymbol]: packed })
}

export const table = (task: ReadTask): Promise<unknown> => pack(task).catch(toRefused)
export const columns = (task: ReadTask): Promise<unknown> => showColumns(task).catch(toRefused)
