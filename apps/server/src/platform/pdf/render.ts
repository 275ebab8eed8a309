import { once } from 'node:events'
import { pathToFileURL } from 'node:url'
import { MessageChannel, type MessagePort } from 'node:worker_threads'
import { Piscina } from 'piscina'
import { MINUTE_MS } from '../clock'
import { threadFile } from '../paths'
import { Refusal } from '../refusal'

/** Two even on one core, so that a member's statement never waits for the office's long file. */
const MAX_THREADS = 2
const MAX_WAITING = 100

let pool: Piscina | undefined

const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)

/**
 * Runs the default export of `NAME.thread.ts`, which turns `input` into a PDF's bytes, off the
 * request thread. Workers start when they are needed and end after an idle minute.
 */
export async function renderPdf(
  name: string,
  input: unknown,
  transferList: MessagePort[] = []
): Promise<Buffer> {
  pool ??= new Piscina({ minThreads: 0, maxThreads: MAX_THREADS, idleTimeout: MINUTE_MS })
  if (pool.queueSize >= MAX_WAITING) {
    throw new Refusal('too_many_requests', 'Many PDFs are being made. Try again in a moment.')
  }
  const filename = pathToFileURL(threadFile(name)).href
  return asBuffer((await pool.run(input, { filename, transferList })) as Uint8Array)
}

/** For a file too long to hold in memory: each part is drawn and sent before the next is read. */
export async function* renderInParts(
  name: string,
  input: unknown,
  parts: AsyncIterable<unknown>
): AsyncGenerator<Buffer> {
  const { port1: ours, port2: port } = new MessageChannel()
  const end = renderPdf(name, { input, port }, [port])
  // Its failure is met below, unless the reader stops first.
  end.catch(() => undefined)
  try {
    for await (const part of parts) {
      ours.postMessage(part)
      const answer = once(ours, 'message').then(([bytes]) => asBuffer(bytes as Uint8Array))
      yield await Promise.race([answer, end])
    }
  } finally {
    ours.close()
  }
  yield await end
}
