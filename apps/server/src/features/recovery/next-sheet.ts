import { addMonths, chunks, outstandingOf, toDecimal } from '@coop/domain'
import type { Context } from '../../platform/context'
import { csvStream, type CsvRow } from '../../platform/csv'
import { BATCH_ROWS } from '../../platform/database/row-sets'
import type { Download } from '../../platform/download'
import { requireSheet } from './reading'
import { selectAllLines, type SavedLine } from './row-queries'

const header = ['membershipNo', 'name', 'accountNo', 'scheme', 'due', 'recovered', 'lastMonthShort']

/** `recovered` starts as the amount due, so that only the exceptions need typing. */
function nextRowOf(line: SavedLine): CsvRow {
  const { membershipNo, fullName, accountNo, schemeName } = line
  const due = { amount: toDecimal(line.due) }
  const short = outstandingOf(line) === 0 ? null : { amount: toDecimal(outstandingOf(line)) }
  return [membershipNo, fullName, accountNo, schemeName, due, due, short]
}

/** The month after a sheet, with today's numbers and without accounts that have been closed. */
export async function nextSheetOf({ db, caller }: Context, id: string): Promise<Download> {
  const sheet = await requireSheet(db.read, caller, id)
  async function* batches(): AsyncGenerator<CsvRow[]> {
    const lines = await db.scan((read) => selectAllLines(read, sheet))
    for (const batch of chunks(lines, BATCH_ROWS)) {
      yield batch.filter((line) => line.accountStatus !== 'closed').map(nextRowOf)
    }
  }
  return {
    name: `Recovery sheet ${addMonths(sheet.month, 1)}`,
    extension: 'csv',
    content: () => csvStream({ header, batches: batches() }, caller.society.moneyStyle),
  }
}
