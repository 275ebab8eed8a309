import { parentPort, workerData } from 'node:worker_threads'
import { SqliteConnection, type SqliteFile, type StatementResult } from './sqlite-connection'

export type ThreadRequest = { sql: string; parameters: readonly unknown[] } | 'close'
export type ThreadReply = { result: StatementResult } | { message: string; code: unknown }

let connection: SqliteConnection | undefined

function answer(sql: string, parameters: readonly unknown[]): ThreadReply {
  try {
    connection ??= new SqliteConnection(workerData as SqliteFile)
    return { result: connection.execute(sql, parameters) }
  } catch (error) {
    const { message, code } = error as Error & { code?: unknown }
    return { message, code }
  }
}

parentPort?.on('message', (request: ThreadRequest) => {
  if (request === 'close') {
    connection?.close()
    parentPort?.close()
  } else {
    parentPort?.postMessage(answer(request.sql, request.parameters))
  }
})
