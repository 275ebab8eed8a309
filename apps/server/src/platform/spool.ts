import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { open, rm, type FileHandle } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { newId } from './ids'

const CIPHER = 'aes-256-ctr'
const READ_BYTES = 256 * 1024

/** Writes everything that `pieces` gives. It rejects once the reader has gone. */
export type Drain = (pieces: AsyncIterable<Buffer>) => Promise<void>

/** It has no name, so the system frees it when it is closed, or when the process dies. */
async function openScratchFile(folder: string): Promise<FileHandle> {
  const path = join(folder, `spool-${newId()}`)
  const file = await open(path, 'wx+', 0o600)
  await rm(path)
  return file
}

async function* relay(
  folder: string,
  produce: (drain: Drain) => Promise<void>
): AsyncGenerator<Buffer> {
  const file = await openScratchFile(folder)
  const [key, nonce] = [randomBytes(32), randomBytes(16)]
  const [cipher, decipher] = [
    createCipheriv(CIPHER, key, nonce),
    createDecipheriv(CIPHER, key, nonce),
  ]
  const progress = new EventEmitter()
  const writer = { bytes: 0, ended: false }
  const production = produce(async (pieces) => {
    for await (const piece of pieces) {
      await file.appendFile(cipher.update(piece))
      writer.bytes += piece.length
      progress.emit('moved')
    }
  })
  const end = (): void => {
    writer.ended = true
    progress.emit('moved')
  }
  production.then(end, end)

  try {
    for (let sent = 0; sent < writer.bytes || !writer.ended;) {
      if (sent === writer.bytes) {
        await once(progress, 'moved')
        continue
      }
      const buffer = Buffer.allocUnsafe(Math.min(READ_BYTES, writer.bytes - sent))
      const { bytesRead } = await file.read(buffer, 0, buffer.length, sent)
      sent += bytesRead
      yield decipher.update(buffer.subarray(0, bytesRead))
    }
    await production
  } finally {
    await file.close()
  }
}

/**
 * Lets a producer run at its own speed, ahead of a slow reader, so that it can let go of its
 * database snapshot. What waits between them is on disk, under a key that is never stored.
 */
export function spooled(folder: string, produce: (drain: Drain) => Promise<void>): Readable {
  return Readable.from(relay(folder, produce), { objectMode: false })
}
