import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { mkdir, open, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import type { Platform } from '../context'
import type { IncomingFile } from '../file-kinds'

type Place = Pick<Platform, 'settings' | 'keys'>

// A file is its nonce, then its tag, then its ciphertext.
const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16
const HEADER_BYTES = NONCE_BYTES + TAG_BYTES

export function filesDir(dataDir: string): string {
  return join(dataDir, 'files')
}

const pathOf = ({ settings }: Place, key: string): string => join(filesDir(settings.dataDir), key)

/** A new name survives a power cut only once its folder is synced, which Windows does by itself. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return
  const folder = await open(path)
  await folder.sync().finally(() => folder.close())
}

/** The file's key is authenticated with it, so one file cannot be passed off as another. */
export async function writeEncrypted(
  place: Place,
  key: string,
  pieces: IncomingFile['pieces']
): Promise<void> {
  const path = pathOf(place, key)
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(CIPHER, place.keys.for('files'), nonce).setAAD(Buffer.from(key))
  const madeFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 })
  if (madeFolder) await syncFolder(place.settings.dataDir)
  const file = await open(path, 'wx', 0o600)
  try {
    // The tag is known only at the end, so its place is filled in last.
    await file.writeFile(Buffer.concat([nonce], HEADER_BYTES))
    for await (const piece of pieces) await file.writeFile(cipher.update(piece))
    cipher.final()
    await file.write(cipher.getAuthTag(), 0, TAG_BYTES, NONCE_BYTES)
    await file.sync()
  } finally {
    await file.close()
  }
  await syncFolder(dirname(path))
}

/** Its message is the file's path, for the log. */
export class DamagedFile extends Error {}

/** The last piece waits for the tag's check, so a damaged file never arrives looking whole. */
export async function* readDecrypted(place: Place, key: string): AsyncGenerator<Buffer> {
  const path = pathOf(place, key)
  const header = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }))
  if (header.length < HEADER_BYTES) throw new DamagedFile(path)
  const nonce = header.subarray(0, NONCE_BYTES)
  const decipher = createDecipheriv(CIPHER, place.keys.for('files'), nonce, { authTagLength: 16 })
  decipher.setAAD(Buffer.from(key)).setAuthTag(header.subarray(NONCE_BYTES))
  let held: Buffer | undefined
  for await (const piece of createReadStream(path, { start: HEADER_BYTES })) {
    if (held) yield held
    held = decipher.update(piece as Buffer)
  }
  try {
    decipher.final()
  } catch {
    throw new DamagedFile(path)
  }
  if (held) yield held
}

export function removeFromFolder(place: Place, key: string): Promise<void> {
  return rm(pathOf(place, key), { force: true })
}
