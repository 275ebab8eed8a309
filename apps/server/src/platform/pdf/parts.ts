import { on } from 'node:events'
import type { MessagePort } from 'node:worker_threads'
import type { Pdf } from './pdf'

/** What the worker of `renderInParts` is given. */
export interface PartsTask<Input> {
  input: Input
  port: MessagePort
}

/** Answers each part with its bytes. The worker then returns the end of the file. */
export async function drawParts<Part>(
  port: MessagePort,
  pdf: Pdf,
  draw: (part: Part) => void
): Promise<void> {
  for await (const [part] of on(port, 'message', { close: ['close'] })) {
    draw(part as Part)
    port.postMessage(pdf.take())
  }
}
