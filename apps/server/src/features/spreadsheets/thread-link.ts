import { Piscina } from 'piscina'
import { codeOf } from '../../platform/database/failures'
import { threadFile } from '../../platform/paths'
import { Refusal } from '../../platform/refusal'
import { Turns } from '../../platform/turns'
import { tooManyCells } from './files/tab'
import type { ReadTask } from './opening'
import type { Refused, ThreadCalls } from './spreadsheet.thread'

const LARGE_FILE_BYTES = 2 * 1024 * 1024
const HEAP_MB = 560
/** Long enough to stay warm while the office matches a file's columns. */
const IDLE_MS = 20_000
const LONGEST_READ_MS = 300_000

// One file at a time and a bounded heap keep the largest upload within a small server's memory.
const turns = new Turns()
let pool: Piscina | undefined

export function runInThread<Name extends keyof ThreadCalls>(
  name: Name,
  task: ReadTask
): Promise<ThreadCalls[Name]> {
  return turns.take('any file', async () => {
    const thread = (pool ??= new Piscina({
      filename: threadFile('spreadsheet'),
      execArgv: [],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_MS,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    }))
    const signal = AbortSignal.timeout(LONGEST_READ_MS)
    try {
      const result = (await thread.run(task, { name, signal })) as ThreadCalls[Name] | Refused
      if (!('refusal' in result)) return result
      throw new Refusal(result.refusal.code, result.refusal.message, result.refusal.details)
    } catch (error) {
      if (codeOf(error) !== 'ERR_WORKER_OUT_OF_MEMORY' && !signal.aborted) throw error
      throw tooManyCells()
    } finally {
      // The thread's memory must be given back before the rows take theirs.
      if (task.bytes.length > LARGE_FILE_BYTES) {
        pool = undefined
        await thread.destroy()
      }
    }
  })
}
