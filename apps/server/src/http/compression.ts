import compress from '@fastify/compress'
import type { FastifyInstance } from 'fastify'

// A reply that fits in a packet or two arrives no sooner for being smaller.
const SMALLEST_BYTES = 2800
// Up to here it takes under a millisecond, which is less than a trip to another thread.
const INLINE_BYTES = 64_000

/** Compresses the long JSON replies of the routes that are registered after it. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  app.addHook('onRoute', (route) => {
    // A file keeps its length, by which a download shows its progress and knows that it is whole.
    if (!route.config?.endpoint?.reply) route.compress = false
  })
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: SMALLEST_BYTES,
    syncThreshold: INLINE_BYTES,
  })
}
