import { availableParallelism } from 'node:os'
import { pathToFileURL } from 'node:url'
import { Piscina } from 'piscina'
import { MINUTE_MS } from '../clock'
import { threadFile } from '../paths'
import { Refusal } from '../refusal'

const MAX_THREADS = 2
const MAX_WAITING = 100

let pool: Piscina | undefined

/**
 * Runs the default export of `NAME.thread.ts`, which turns `input` into a PDF's bytes, off the
 * request thread. Workers start when they are needed and end after an idle minute.
 */
export async function renderPdf(name: string, input: unknown): Promise<Buffer> {
  pool ??= new Piscina({
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(MAX_THREADS, availableParallelism() - 1)),
    idleTimeout: MINUTE_MS,
  })
  if (pool.queueSize >= MAX_WAITING) {
    throw new Refusal('too_many_requests', 'Many PDFs are being made. Try again in a moment.')
  }
  const filename = pathToFileURL(threadFile(name)).href
  const bytes = (await pool.run(input, { filename })) as Uint8Array
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
}
