import type { Context } from './context'
import type { Tx } from './database/database'

class Rehearsed<Result> extends Error {
  constructor(readonly result: Result) {
    super('Rolled back on purpose')
  }
}

/** A write that, as a dry run, is rolled back. A preview then cannot differ from the real thing. */
export async function writeOrRehearse<Result>(
  { db, caller }: Context,
  dryRun: boolean,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> {
  try {
    return await db.write(caller.societyId, async (tx) => {
      const result = await work(tx)
      if (dryRun) throw new Rehearsed(result)
      return result
    })
  } catch (error) {
    if (error instanceof Rehearsed) return error.result as Result
    throw error
  }
}
