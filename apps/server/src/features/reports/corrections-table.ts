import type { Correction, CorrectionFilter, Entry } from '@coop/contracts'
import { wallClockIn } from '@coop/domain'
import type { Caller } from '../../platform/context'
import type { CsvRow, CsvTable } from '../../platform/csv'
import type { Db } from '../../platform/database/database'
import { searchCorrections } from '../ledger/service'

const ROWS_PER_READ = 500

const actionNames: Record<Correction['action'], string> = {
  edit: 'Edited',
  delete: 'Deleted',
  undo_import: 'Import undone',
  undo_batch: 'Posting undone',
  unlock: 'Lock moved back',
}

const entryColumns = [
  'Date',
  'Kind',
  'Amount',
  'Category',
  'Salary Month',
  'Description',
  'Reference',
]

const header = [
  ...['Corrected On', 'Time', 'Corrected By', 'Action', 'Reason'],
  ...['Membership No', 'Member', 'Account No'],
  ...['Old', 'New'].flatMap((side) => entryColumns.map((column) => `${side} ${column}`)),
]

function entryCells(entry: Entry | null): CsvRow {
  if (!entry) return entryColumns.map(() => null)
  const { date, kind, amount, category, forMonth, description, reference } = entry
  return [{ date }, kind, { amount }, category, forMonth, description, reference]
}

function cellsOf(correction: Correction, timeZone: string): CsvRow {
  const { correctedBy, action, reason, membershipNo, memberName, accountNo } = correction
  const { date, time } = wallClockIn(timeZone, Date.parse(correction.correctedAt))
  return [
    ...[{ date }, time, correctedBy, actionNames[action], reason],
    ...[membershipNo, memberName, accountNo],
    ...entryCells(correction.before),
    ...entryCells(correction.after),
  ]
}

export function correctionsTable(db: Db, caller: Caller, filter: CorrectionFilter): CsvTable {
  async function* batches(): AsyncGenerator<CsvRow[]> {
    let cursor: string | undefined
    do {
      const page = await searchCorrections(db, caller, { ...filter, cursor, limit: ROWS_PER_READ })
      yield page.items.map((correction) => cellsOf(correction, caller.society.timeZone))
      cursor = page.nextCursor ?? undefined
    } while (cursor)
  }
  return { header, batches: batches() }
}
