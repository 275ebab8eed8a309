import { existsSync } from 'node:fs'
import { join } from 'node:path'
import helmet from '@fastify/helmet'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { Refusal } from '../platform/refusal'

// Expo puts a hash of the content in these files' names.
const HASHED_FILE = /[.-][\da-f]{32}[.@]/
const API_OR_FILE = /^\/api(\/|$)|\.\w+$/

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
}

/** Serves the web build. Any address that is not the API's or a file's is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  // Only here, so that the API pays nothing for headers that concern pages. HSTS is in transport.ts.
  await app.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false })
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  })
  app.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode === 200 && HASHED_FILE.test(request.url)
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache')
  })
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?')
    if (!['GET', 'HEAD'].includes(request.method) || API_OR_FILE.test(path)) {
      throw new Refusal('not_found', 'No such address')
    }
    if (!existsSync(join(root, 'index.html'))) {
      throw new Refusal('not_found', 'The web app is not built. Run: npm run build')
    }
    return reply.sendFile('index.html')
  })
}
