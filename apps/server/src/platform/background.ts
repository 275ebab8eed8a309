import type { Log } from './log'

/** Work that no reply waits for, but that a shutdown does. */
export class Background {
  readonly #running = new Set<Promise<unknown>>()

  constructor(private readonly log: Log) {}

  run(what: string, work: () => Promise<unknown>): void {
    const task = Promise.resolve()
      .then(work)
      .catch((error: unknown) => this.log.error({ err: error }, `Could not ${what}`))
      .finally(() => this.#running.delete(task))
    this.#running.add(task)
  }

  async settled(): Promise<void> {
    while (this.#running.size > 0) await Promise.all(this.#running)
  }
}
