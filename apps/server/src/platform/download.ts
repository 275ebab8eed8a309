import type { Readable } from 'node:stream'
import type { FileExtension } from '@coop/contracts'

/** A file that the caller may have. Describing it is cheap; only `content` does the work. */
export interface Download {
  /** Any text. It is made safe, and gains the extension. */
  name: string
  extension: FileExtension
  /** For a stream whose length is known, so that the app can show progress. */
  sizeBytes?: number
  content(): Promise<Buffer | Readable> | Readable
}
