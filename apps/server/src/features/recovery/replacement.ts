import type { Listing, RowDifference } from '@coop/contracts'
import { compareSheets, toDecimal, type CalendarDate, type SheetDifference } from '@coop/domain'
import type { Tx } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { entryOf } from '../ledger/service'
import { selectCredits } from './credit-queries'
import type { SavedLine, SheetLine } from './row-queries'
import { creditFor, type Move } from './settle'
import { lineKeyOf, type FileLine } from './sheet-file'
import { toListing } from './view'

/** A month's sheet, with the rows that it had and those that it is to have. */
export interface Versions {
  sheet: SheetRecord
  before: SavedLine[]
  after: FileLine[]
}

function toDifference(difference: SheetDifference<SheetLine>): RowDifference {
  const { change, before, after } = difference
  const { membershipNo, fullName, accountNo } = difference.before ?? difference.after
  const amounts = (line: SheetLine | null): RowDifference['after'] =>
    line && { dueAmount: toDecimal(line.due), recoveredAmount: toDecimal(line.recovered) }
  const holder = { membershipNo, fullName, accountNo }
  return { change, ...holder, before: amounts(before), after: amounts(after) }
}

export async function differencesOf({ before, after }: Versions): Promise<Listing<RowDifference>> {
  const differences: SheetDifference<SheetLine>[] = []
  if (before.length > 0) {
    await forEachPaced(compareSheets<SheetLine>(before, after, lineKeyOf), (difference) => {
      if (difference) differences.push(difference)
    })
  }
  return toListing(differences, toDifference)
}

/** A row that was credited, and its new form. With none, the credit is taken back. */
interface Recredit {
  old: SavedLine
  line?: FileLine
}

async function recreditMoves(tx: Tx, recredits: Recredit[]): Promise<Move[]> {
  const credits = await selectCredits(
    tx,
    recredits.map(({ old }) => old)
  )
  const moves: Move[] = []
  await forEachPaced(recredits, ({ old, line }) => {
    const row = found(credits.get(old.transactionId), 'credit')
    if (!line) return void moves.push({ line: old, change: { action: 'delete', row } })
    const entry = { ...entryOf(row), amount: line.recovered }
    moves.push({ line, change: { action: 'edit', row, entry } })
  })
  return moves
}

/**
 * What takes a posted sheet's credits to the new rows. A row whose account was not yet open on the
 * posting date is held back for a later posting, which has a date of its own.
 */
export async function correctionsFor(
  tx: Tx,
  { sheet, before, after }: Versions,
  date: CalendarDate
): Promise<{ moves: Move[]; heldBack: Set<FileLine> }> {
  const credited = new Map<string | null, SavedLine>()
  await forEachPaced(before, (old) => {
    if (old.transactionId) credited.set(old.accountId, old)
  })
  const added: Move[] = []
  const recredits: Recredit[] = []
  const heldBack = new Set<FileLine>()
  await forEachPaced(after, (line) => {
    const { accountId, recovered: amount, openFrom } = line
    if (!accountId || amount === 0) return
    const old = credited.get(accountId)
    credited.delete(accountId)
    if (old?.recovered === amount) return
    if (old) recredits.push({ old, line })
    else if (openFrom && openFrom > date) heldBack.add(line)
    else added.push({ line, change: creditFor(sheet, accountId, { date, amount }) })
  })
  for (const old of credited.values()) recredits.push({ old })
  return { moves: added.concat(await recreditMoves(tx, recredits)), heldBack }
}
