/** Runs work that shares a name one piece at a time, in order of arrival. */
export class Turns {
  readonly #last = new Map<string, Promise<unknown>>()

  take<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    const result = (this.#last.get(name) ?? Promise.resolve()).then(work)
    const finish = (): void => {
      if (this.#last.get(name) === done) this.#last.delete(name)
    }
    const done = result.then(finish, finish)
    this.#last.set(name, done)
    return result
  }
}
