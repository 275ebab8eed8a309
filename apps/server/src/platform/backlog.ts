import { PassThrough, pipeline, type Readable } from 'node:stream'
import { pipeline as pipe } from 'node:stream/promises'
import { constants, createGunzip, createGzip } from 'node:zlib'

/**
 * Lets `produce` pour a stream out at its own speed, however slow the reader is. What has not been
 * read yet waits compressed in memory. So a database snapshot is never held open by a poor signal.
 */
export function withBacklog(
  produce: (pour: (source: Readable) => Promise<void>) => Promise<void>
): Readable {
  const packer = createGzip({ level: constants.Z_BEST_SPEED })
  const waiting = new PassThrough({ readableHighWaterMark: Number.MAX_SAFE_INTEGER })
  // A failure or a reader's leaving destroys every stream here, which is how both ends hear of it.
  const unpacked = pipeline(packer, waiting, createGunzip(), () => undefined)
  produce((source) => pipe(source, packer)).catch((error: Error) => packer.destroy(error))
  return unpacked
}
