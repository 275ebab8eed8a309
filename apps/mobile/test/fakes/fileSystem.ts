import * as fs from 'node:fs'
import { get, type IncomingMessage } from 'node:http'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import type { DownloadOptions } from 'expo-file-system'
import { network } from './network'

// expo-file-system over a real folder. As on Android, a failed download leaves what it had written.

const root = join(tmpdir(), `coop-phone-${process.pid}`)

export const disk = {
  freeBytes: Infinity,
  /** Runs after each piece of a download is written, to hold it up or break it. */
  onPiece: undefined as (() => Promise<unknown> | unknown) | undefined,
  /** The path of every file that the app has. */
  files: () =>
    (fs.readdirSync(root, { recursive: true }) as string[])
      .map((name) => join(root, name))
      .filter((path) => fs.statSync(path).isFile()),
}

beforeEach(() => {
  Object.assign(disk, { freeBytes: Infinity, onPiece: undefined })
  fs.mkdirSync(root, { recursive: true })
})
afterEach(() => fs.rmSync(root, { recursive: true, force: true }))

class Entry {
  path: string

  constructor(base: string | Entry, ...names: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names)
  }
  get uri() {
    return pathToFileURL(this.path).href
  }
  get name() {
    return basename(this.path)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates })
  }
  list(): Entry[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name))
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0
  }
  get contentUri() {
    return this.uri.replace('file:', 'content:')
  }
  async move(to: File) {
    fs.renameSync(this.path, to.path)
    this.path = to.path
  }

  static createDownloadTask(url: string, to: File, options: DownloadOptions) {
    return { downloadAsync: () => File.download(url, to, options) }
  }

  private static async download(url: string, to: File, { signal, onProgress }: DownloadOptions) {
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      get(url, { agent: false }, resolve).on('error', reject)
    )
    if (response.statusCode !== 200) {
      // Left unread, it would keep its socket, and so Jest's worker, alive.
      response.destroy()
      throw new Error(`response has status: ${response.statusCode}`)
    }
    const totalBytes = Number(response.headers['content-length'] ?? -1)
    for await (const piece of response) {
      // As on Android, it says nothing more once it is cancelled.
      if (signal?.aborted) {
        response.destroy()
        await new Promise(() => undefined)
      }
      if (!network.online) throw new Error('unexpected end of stream')
      if (piece.length > disk.freeBytes) throw new Error('ENOSPC (No space left on device)')
      disk.freeBytes -= piece.length
      fs.appendFileSync(to.path, piece)
      onProgress?.({ bytesWritten: to.size, totalBytes })
      await disk.onPiece?.()
    }
    return new File(to)
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(root).href)
  },
  get cache() {
    return new Directory(this.document, 'cache')
  },
  get availableDiskSpace() {
    return disk.freeBytes
  },
}
