import { createReadStream, createWriteStream } from 'node:fs'
import { Readable, type Writable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createGunzip, createGzip } from 'node:zlib'
import { Decrypter, Encrypter } from 'age-encryption'
import tar from 'tar-stream'
import { OperatorError } from '../refusal'

// A backup is a .tar.gz inside an age file, so common tools open it too: `age -d FILE | tar xz`.

export interface Archive {
  path: string
  passphrase: string
}

export interface Entry {
  name: string
  bytes: Buffer
}

export type AddEntry = (entry: Entry) => Promise<void>

const CHUNK_BYTES = 256 * 1024

/** Counted in bytes: by default, a web stream would queue thousands of whole chunks. */
function toWeb(stream: Readable): ReadableStream<Uint8Array> {
  const strategy = new ByteLengthQueuingStrategy({ highWaterMark: CHUNK_BYTES })
  return Readable.toWeb(stream, { strategy }) as ReadableStream<Uint8Array>
}

export async function writeArchive<Result>(
  { path, passphrase }: Archive,
  fill: (add: AddEntry) => Promise<Result>
): Promise<Result> {
  const pack = tar.pack()
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES })
  const encrypter = new Encrypter()
  encrypter.setPassphrase(passphrase.normalize())
  const sealed = await encrypter.encrypt(toWeb(gzip))

  const output = createWriteStream(path, { mode: 0o600, flush: true })
  const written = Promise.all([pipeline(pack, gzip), pipeline(sealed, output)])
  const add: AddEntry = ({ name, bytes }) =>
    new Promise((done, fail) => {
      pack.entry({ name }, bytes, (error) => (error ? fail(error) : done())).on('error', fail)
    })
  const filled = fill(add).then((result) => {
    pack.finalize()
    return result
  })
  try {
    const [result] = await Promise.all([filled, written])
    return result
  } catch (error) {
    pack.destroy()
    await Promise.allSettled([filled, written])
    throw output.errored && 'syscall' in output.errored ? output.errored : error
  }
}

async function unseal({ path, passphrase }: Archive): Promise<ReadableStream<Uint8Array>> {
  const decrypter = new Decrypter()
  decrypter.addPassphrase(passphrase.normalize())
  try {
    return await decrypter.decrypt(toWeb(createReadStream(path)))
  } catch (error) {
    if (!(error instanceof Error) || 'syscall' in error) throw error
    throw new OperatorError(
      error.message.startsWith('no identity matched')
        ? 'That is not the passphrase of this backup.'
        : `${path} is not a Coop Portal backup, or its start is damaged.`
    )
  }
}

/** Every entry is authenticated before it is given, and it ends only if nothing is missing. */
export async function* readArchive(archive: Archive): AsyncGenerator<Entry, void> {
  const extract = tar.extract()
  const unpacked = pipeline(await unseal(archive), createGunzip(), extract as unknown as Writable)
  // Its failure is met below, unless the reader stops early.
  unpacked.catch(() => undefined)
  try {
    for await (const entry of extract) yield { name: entry.header.name, bytes: await buffer(entry) }
    await unpacked
  } catch {
    throw new OperatorError(`${archive.path} is damaged or cut short. Nothing was restored.`)
  }
}
