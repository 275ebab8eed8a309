import type { FastifyInstance } from 'fastify'
import { forgetOldAttempts } from '../features/attempts/service'
import { HOUR_MS } from '../platform/clock'
import type { Platform } from '../platform/context'
import { sweepFiles } from '../platform/files/store'

/** Clears away what has expired: once when the server starts to listen, and regularly after. */
export function sweepRegularly(app: FastifyInstance, platform: Platform): void {
  function hourly(what: string, work: () => Promise<void>): void {
    const sweep = (): void => platform.background.run(what, work)
    const timer = setInterval(sweep, HOUR_MS).unref()
    app.addHook('onListen', async () => sweep())
    app.addHook('preClose', async () => clearInterval(timer))
  }
  hourly('tidy stored files', () => sweepFiles(platform))
  hourly('forget old sign-in attempts', () => forgetOldAttempts(platform))
}
