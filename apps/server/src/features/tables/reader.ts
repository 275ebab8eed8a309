import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { Piscina } from 'piscina'
import { codeOf } from '../../platform/database/failures'
import { threadFile } from '../../platform/paths'
import { Refusal } from '../../platform/refusal'
import { Turns } from '../../platform/turns'
import type { TableResult, TableTask } from './table.thread'

const LARGE_FILE_BYTES = 2 * 1024 * 1024

// One file at a time and a bounded heap keep the largest upload within a small server's memory.
const turns = new Turns()
let pool: Piscina<TableTask, TableResult> | undefined

/** A waiting thread collects nothing, so a preview's rows would stay while its file is reread. */
function collectGarbage(): void {
  setFlagsFromString('--expose-gc')
  runInNewContext('gc()')
}

export function readInWorker(task: TableTask): Promise<TableResult> {
  const isLarge = task.bytes.length > LARGE_FILE_BYTES
  return turns.take('table', async () => {
    if (isLarge) collectGarbage()
    const reader = (pool ??= new Piscina({
      filename: threadFile('table'),
      execArgv: [],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 1000,
      resourceLimits: { maxOldGenerationSizeMb: 768 },
    }))
    try {
      return await reader.run(task)
    } catch (error) {
      if (codeOf(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
      throw new Refusal('too_large', 'This file has too many cells. Remove the columns not needed.')
    } finally {
      // The worker's memory must be given back before the rows take theirs.
      if (isLarge) {
        pool = undefined
        await reader.destroy()
      }
    }
  })
}
