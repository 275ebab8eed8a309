import type { FastifyInstance } from 'fastify'
import { HOUR_MS } from '../platform/clock'
import type { Platform } from '../platform/context'
import { sweepFiles } from '../platform/files/store'

/** From the moment that the server listens, and hourly while it does. */
export function sweepFilesRegularly(app: FastifyInstance, platform: Platform): void {
  const sweep = (): void => platform.background.run('tidy stored files', () => sweepFiles(platform))
  const timer = setInterval(sweep, HOUR_MS).unref()
  app.addHook('onListen', async () => sweep())
  app.addHook('preClose', async () => clearInterval(timer))
}
