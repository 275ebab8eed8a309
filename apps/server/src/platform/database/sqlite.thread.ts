import { parentPort, workerData } from 'node:worker_threads'
import { SqliteConnection, type SqliteFile, type StatementResult } from './sqlite-connection'

export type ThreadRequest = { sql: string; parameters: readonly unknown[] } | 'close'
export type ThreadReply = { result: StatementResult } | { message: string; code: unknown }

const IDLE_MS = 100

const file = workerData as SqliteFile
let connection: SqliteConnection | undefined
let idleCheckpoint: NodeJS.Timeout | undefined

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
  // A checkpoint takes as long as the write did, so it is made while nobody is waiting.
  if (file.writable && request.sql === 'commit') {
    idleCheckpoint = setTimeout(() => connection?.checkpoint(), IDLE_MS)
  }
})
