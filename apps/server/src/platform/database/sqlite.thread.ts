import { parentPort, workerData } from 'node:worker_threads'
import { SqliteConnection, type SqliteFile, type StatementResult } from './sqlite-connection'

export type ThreadRequest = { sql: string; parameters: readonly unknown[] } | 'close'
export type ThreadReply = { result: StatementResult } | { message: string; code: unknown }

const IDLE_MS = 100
/** For a writer that is never idle, whose log would otherwise grow without end. */
const MOST_UNCOPIED_WRITES = 50
/** A refused write keeps the writer from being idle, just as a saved one does. */
const TRANSACTION_ENDS = ['commit', 'rollback']

const file = workerData as SqliteFile
let connection: SqliteConnection | undefined
let idleCheckpoint: NodeJS.Timeout | undefined
let uncopiedWrites = 0

function checkpoint(): void {
  uncopiedWrites = 0
  connection?.checkpoint()
}

function answer(sql: string, parameters: readonly unknown[]): ThreadReply {
  try {
    connection ??= new SqliteConnection(file)
    return { result: connection.execute(sql, parameters) }
  } catch (error) {
    const { message, code } = error as Error & { code?: unknown }
    return { message, code }
  }
}

parentPort?.on('message', (request: ThreadRequest) => {
  clearTimeout(idleCheckpoint)
  if (request === 'close') {
    connection?.close()
    parentPort?.close()
    return
  }
  parentPort?.postMessage(answer(request.sql, request.parameters))
  if (!file.writable || !TRANSACTION_ENDS.includes(request.sql)) return
  // A checkpoint takes half as long as the write did, so it waits until the queue behind it is served.
  if (++uncopiedWrites >= MOST_UNCOPIED_WRITES) checkpoint()
  else idleCheckpoint = setTimeout(checkpoint, IDLE_MS)
})
