import type { FastifyInstance } from 'fastify'
import { forgetOldAttempts } from '../features/attempts/service'
import { HOUR_MS, MINUTE_MS } from '../platform/clock'
import type { Platform } from '../platform/context'
import { sweepFiles } from '../platform/files/store'
import { sweepOutbox } from '../platform/outbox'

/** Clears away what has expired: once when the server starts to listen, and regularly after. */
export function sweepRegularly(app: FastifyInstance, platform: Platform): void {
  const { background, clock, settings } = platform
  function every(intervalMs: number, what: string, work: () => Promise<void>): void {
    const sweep = (): void => background.run(what, work)
    const timer = setInterval(sweep, intervalMs).unref()
    app.addHook('onListen', async () => sweep())
    app.addHook('preClose', async () => clearInterval(timer))
  }
  every(HOUR_MS, 'tidy stored files', () => sweepFiles(platform))
  every(HOUR_MS, 'forget old sign-in attempts', () => forgetOldAttempts(platform))
  every(MINUTE_MS, 'tidy the outbox', () => sweepOutbox(settings.dataDir, clock.now()))
}
