import type { Readable } from 'node:stream'
import type { Context } from './context'
import { csvStream, type CsvTable } from './csv'
import type { Db } from './database/database'
import { spooled } from './spool'
import { Turns } from './turns'

// One file is read at a time, so that reports never take every connection for long reads.
const turns = new Turns()

/** The whole file comes from one snapshot, whatever is posted while it is made. */
export function readInTurn<Result>(
  { db }: Context,
  read: (db: Db) => Promise<Result>
): Promise<Result> {
  return turns.take('report', () => db.scan(read))
}

export function csvFile(
  context: Context,
  table: (db: Db) => CsvTable | Promise<CsvTable>
): Readable {
  const { moneyStyle } = context.caller.society
  return spooled(context.settings.dataDir, (drain) =>
    readInTurn(context, async (db) => drain(csvStream(await table(db), moneyStyle)))
  )
}
