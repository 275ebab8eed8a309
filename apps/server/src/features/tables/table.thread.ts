import { hash } from 'node:crypto'
import type { RowError } from '@coop/contracts'
import { chunks, type CellHabits } from '@coop/domain'
import { move, transferableSymbol, valueSymbol } from 'piscina'
import { Refusal } from '../../platform/refusal'
import type { PlainLayout } from './columns'
import { parseTable, type Values } from './parse-table'

export interface TableTask {
  bytes: Uint8Array
  layout: PlainLayout
  habits: CellHabits
}

export type TableResult =
  | { refusal: Pick<Refusal, 'code' | 'message' | 'details'> }
  | {
      /** `Values[]` as JSON, in pieces that the request thread can take in one at a time. */
      batches: Uint8Array[]
      rowCount: number
      problems: { listed: RowError[]; count: number }
      notes: string[]
      columns: string[]
      fingerprint: string
    }

const BATCH_ROWS = 1000

/** Of the values alone, so that neither encoding, spelling nor row order changes it. */
function fingerprintOf(rows: Values[]): string {
  const digests = rows.map((values) => hash('sha256', JSON.stringify(values.slice(1)), 'base64'))
  return hash('sha256', digests.sort().join(''), 'base64url')
}

export default async function readInThread(task: TableTask): Promise<unknown> {
  const { buffer, byteOffset, byteLength } = task.bytes
  try {
    const bytes = Buffer.from(buffer, byteOffset, byteLength)
    const { rows, ...rest } = await parseTable(bytes, task.layout, task.habits)
    const batches = [...chunks(rows, BATCH_ROWS)].map((batch) =>
      new TextEncoder().encode(JSON.stringify(batch))
    )
    const fingerprint = fingerprintOf(rows)
    const result: TableResult = { ...rest, batches, rowCount: rows.length, fingerprint }
    // Handed over, since copying them would hold up the request thread.
    const buffers = batches.map((batch) => batch.buffer)
    return move({ [transferableSymbol]: buffers, [valueSymbol]: result })
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    const { code, message, details } = error
    return { refusal: { code, message, details } } satisfies TableResult
  }
}
