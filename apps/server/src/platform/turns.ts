interface Line {
  running: number
  waiting: (() => void)[]
}

/** Runs work that shares a name in order of arrival, `atOnce` pieces at a time. */
export class Turns {
  readonly #lines = new Map<string, Line>()

  constructor(private readonly atOnce = 1) {}

  /** How many pieces under this name are running or waiting. */
  countOf(name: string): number {
    const line = this.#lines.get(name)
    return line ? line.running + line.waiting.length : 0
  }

  async take<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.#lines.get(name) ?? { running: 0, waiting: [] }
    this.#lines.set(name, line)
    await new Promise<void>((start) => {
      if (line.running === this.atOnce) return void line.waiting.push(start)
      line.running++
      start()
    })
    try {
      return await work()
    } finally {
      const startNext = line.waiting.shift()
      if (startNext) startNext()
      else if (--line.running === 0) this.#lines.delete(name)
    }
  }
}
