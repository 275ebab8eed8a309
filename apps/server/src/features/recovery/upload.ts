import type { SheetUpload, UploadOutcome } from '@coop/contracts'
import {
  addMonths,
  chunks,
  formatMonth,
  monthOf,
  numberKeyOf,
  searchTextOf,
  type Month,
} from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { SheetRecord, SheetRowRecord } from '../../platform/database/tables'
import { BATCH_ROWS, insertRows } from '../../platform/database/row-sets'
import { newId } from '../../platform/ids'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { writeOrRehearse } from '../../platform/rehearsal'
import { readTable } from '../tables/service'
import { correctionsFor, differencesOf, type Versions } from './replacement'
import { selectAllLines } from './row-queries'
import { requireVersion, settle, type Settlement } from './settle'
import { checkSheet, sheetLayout, type FileLine } from './sheet-file'
import { deleteSheetRows, saveSheetRecord, selectSheetBy } from './sheet-queries'
import { toSheet, totalsOf } from './view'

const MONTHS_AHEAD = 12

async function saveLines(
  tx: Tx,
  { sheet, after }: Versions,
  heldBack: Set<FileLine>
): Promise<void> {
  let place = 0
  const toRecord = (line: FileLine): SheetRowRecord => ({
    sheetId: sheet.id,
    place: ++place,
    line: line.line,
    id: newId(),
    societyId: sheet.societyId,
    month: sheet.month,
    memberId: line.memberId,
    accountId: heldBack.has(line) ? null : line.accountId,
    hadAccount: line.accountId ? 1 : 0,
    accountNo: line.accountNo,
    numberKey: numberKeyOf(line.accountNo),
    searchText: searchTextOf(line.accountNo),
    due: line.due,
    recovered: line.recovered,
  })
  await saveSheetRecord(tx, sheet)
  await deleteSheetRows(tx, sheet)
  for (const batch of chunks(after, BATCH_ROWS)) {
    await insertRows(tx, 'recoveryRows', batch.map(toRecord))
  }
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
