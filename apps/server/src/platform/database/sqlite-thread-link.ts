import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { threadFile } from '../paths'
import type { SqliteFile, StatementResult } from './sqlite-connection'
import type { ThreadReply, ThreadRequest } from './sqlite.thread'

/** A connection in a thread of its own, so that neither a long statement nor a sync stalls us. */
export class SqliteThreadLink {
  readonly #worker: Worker
  readonly #waiting: ((reply: ThreadReply) => void)[] = []

  constructor(file: SqliteFile) {
    // With no error listener, a thread that dies takes the process with it, as it should.
    this.#worker = new Worker(threadFile('sqlite'), { workerData: file, execArgv: [] })
    this.#worker.on('message', (reply: ThreadReply) => this.#waiting.shift()?.(reply))
  }

  async execute(sql: string, parameters: readonly unknown[]): Promise<StatementResult> {
    const reply = await new Promise<ThreadReply>((resolve) => {
      this.#worker.postMessage({ sql, parameters } satisfies ThreadRequest)
      this.#waiting.push(resolve)
    })
    if ('result' in reply) return reply.result
    throw Object.assign(new Error(reply.message), { code: reply.code })
  }

  async close(): Promise<void> {
    this.#worker.postMessage('close' satisfies ThreadRequest)
    await once(this.#worker, 'exit')
  }
}
