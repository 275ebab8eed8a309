import type { Listing, RowDifference, SheetUpload, UploadOutcome } from '@coop/contracts'
import {
  addMonths,
  compareSheets,
  formatMonth,
  monthOf,
  numberKeyOf,
  searchTextOf,
  toDecimal,
  type CalendarDate,
  type Month,
  type SheetDifference,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { SheetRecord, SheetRowRecord } from '../../platform/database/migrations/005-recovery'
import { insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { writeOrRehearse } from '../../platform/rehearsal'
import { entryOf } from '../ledger/service'
import { readTable } from '../tables/service'
import { selectCredits } from './credit-queries'
import { selectAllLines, type SavedLine, type SheetLine } from './row-queries'
import { creditFor, requireVersion, settle, type Move, type Settlement } from './settle'
import { checkSheet, lineKeyOf, sheetLayout, type FileLine } from './sheet-file'
import { deleteSheetRows, saveSheetRecord, selectSheetBy } from './sheet-queries'
import { toListing, toSheet, totalsOf } from './view'

const MONTHS_AHEAD = 12

interface Versions {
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

async function differencesOf({ before, after }: Versions): Promise<Listing<RowDifference>> {
  const differences: SheetDifference<SheetLine>[] = []
  if (before.length > 0) {
    await forEachPaced(compareSheets<SheetLine>(before, after, lineKeyOf), (difference) => {
      if (difference) differences.push(difference)
    })
  }
  return toListing(differences, toDifference)
}

/**
 * What takes a posted sheet's credits to the new rows. A row whose account was not yet open on the
 * posting date is held back for a later posting, which has a date of its own.
 */
async function correctionsFor(
  tx: Tx,
  { sheet, before, after }: Versions,
  date: CalendarDate
): Promise<{ moves: Move[]; heldBack: Set<FileLine> }> {
  const credits = await selectCredits(tx, sheet)
  const moves: Move[] = []
  const heldBack = new Set<FileLine>()
  await forEachPaced(after, (line) => {
    const { accountId, recovered: amount, openFrom } = line
    if (!accountId || amount === 0) return
    const row = credits.get(accountId)
    credits.delete(accountId)
    if (row?.amount === amount) return
    if (row)
      moves.push({ line, change: { action: 'edit', row, entry: { ...entryOf(row), amount } } })
    else if (openFrom && openFrom > date) heldBack.add(line)
    else moves.push({ line, change: creditFor(sheet, accountId, { date, amount }) })
  })
  await forEachPaced(before, (line) => {
    const row = credits.get(line.accountId ?? '')
    if (row) moves.push({ line, change: { action: 'delete', row } })
  })
  return { moves, heldBack }
}

async function saveLines(
  tx: Tx,
  { sheet, after }: Versions,
  heldBack: Set<FileLine>
): Promise<void> {
  const rows: SheetRowRecord[] = []
  await forEachPaced(after, (line) => {
    rows.push({
      sheetId: sheet.id,
      line: line.line,
      id: newId(),
      societyId: sheet.societyId,
      month: sheet.month,
      memberId: line.memberId,
      accountId: heldBack.has(line) ? null : line.accountId,
      accountNo: line.accountNo,
      numberKey: numberKeyOf(line.accountNo),
      searchText: searchTextOf(line.accountNo),
      due: line.due,
      recovered: line.recovered,
    })
  })
  await saveSheetRecord(tx, sheet)
  await deleteSheetRows(tx, sheet)
  await insertRows(tx, 'recoveryRows', rows)
}

/** A replacement keeps the sheet's id, and so its credits. */
function recordFor(
  { caller, clock }: Context,
  month: Month,
  lines: FileLine[],
  earlier: SheetRecord | undefined
): SheetRecord {
  return {
    id: earlier?.id ?? newId(),
    societyId: caller.societyId,
    month,
    version: (earlier?.version ?? 0) + 1,
    ...totalsOf(lines),
    uploadedBy: caller.member.fullName,
    uploadedAt: clock.now(),
    postedOn: earlier?.postedOn ?? null,
  }
}

async function applyUpload(
  tx: Tx,
  context: Context,
  versions: Versions,
  options: SheetUpload
): ReturnType<typeof settle> {
  const { sheet, after } = versions
  const { moves, heldBack } = sheet.postedOn
    ? await correctionsFor(tx, versions, sheet.postedOn)
    : { moves: [], heldBack: new Set<FileLine>() }
  const settlement: Settlement = {
    sheet,
    moves,
    leftOut: after.filter((line) => line.recovered > 0 && (!line.accountId || heldBack.has(line))),
    cause: `${formatMonth(sheet.month)} recovery sheet replaced`,
  }
  const effect = await settle(tx, context, settlement, options)
  if (!options.dryRun) await saveLines(tx, versions, heldBack)
  return effect
}

/** Moves no money, unless it replaces a posted sheet: then it corrects just the differences. */
export async function uploadSheet(
  context: Context,
  bytes: Uint8Array,
  options: SheetUpload
): Promise<UploadOutcome> {
  const { caller } = context
  const { month, dryRun } = options
  if (month > addMonths(monthOf(todayFor(context)), MONTHS_AHEAD)) {
    throw fieldRefusal('date_out_of_range', 'month', 'This month is more than a year ahead')
  }
  const table = await readTable(context, bytes, sheetLayout)
  return writeOrRehearse(context, dryRun, async (tx) => {
    const earlier = await selectSheetBy(tx, caller, 'month', month)
    const before = earlier ? await selectAllLines(tx, earlier) : []
    const after = await checkSheet(tx, caller, table, before)
    if (earlier && !options.replace && !dryRun) {
      const message = `${formatMonth(month)} already has a sheet. Confirm to replace it.`
      throw new Refusal('already_exists', message)
    }
    requireVersion(earlier, options.version)
    const versions = { sheet: recordFor(context, month, after, earlier), before, after }
    return {
      ...toSheet(versions.sheet),
      ...(await applyUpload(tx, context, versions, options)),
      replaces: earlier ? toSheet(earlier) : null,
      differences: await differencesOf(versions),
      notes: table.notes,
    }
  })
}
