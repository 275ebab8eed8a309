import type { Redating, SheetOutcome, SheetStep } from '@coop/contracts'
import { dateAt, formatDate, formatMonth, type CalendarDate } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { SheetRecord, TransactionRow } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { writeOrRehearse } from '../../platform/rehearsal'
import { entryOf, type LedgerChange } from '../ledger/service'
import { selectCredits } from './credit-queries'
import { requireSheet } from './reading'
import { linkLines, selectAllLines, type SheetLine } from './row-queries'
import { creditFor, requireVersion, settle, type Move } from './settle'
import { deleteSheetRecord, saveSheetRecord } from './sheet-queries'
import { toSheet } from './view'

function requirePastDate(context: Context, date: CalendarDate): void {
  if (date <= todayFor(context)) return
  throw fieldRefusal('date_out_of_range', 'date', "The posting date can't be after today")
}

/** A preview gives the sheet as it stands, with the version to send back. */
async function advance(
  tx: Tx,
  sheet: SheetRecord,
  postedOn: CalendarDate,
  { dryRun }: SheetStep
): Promise<SheetRecord> {
  if (dryRun) return sheet
  const next = { ...sheet, postedOn, version: sheet.version + 1 }
  await saveSheetRecord(tx, next)
  return next
}

async function movesOfCredits(
  tx: Tx,
  sheet: SheetRecord,
  changeOf: (credit: TransactionRow) => LedgerChange | null
): Promise<Move[]> {
  const lines = await selectAllLines(tx, sheet)
  const credits = await selectCredits(tx, lines)
  const moves: Move[] = []
  await forEachPaced(lines, (line) => {
    const credit = credits.get(line.transactionId)
    const change = credit && changeOf(credit)
    if (change) moves.push({ line, change })
  })
  return moves
}

/** Credits only what is not yet credited, so a second press, from anywhere, finds nothing to do. */
export function postSheet(
  context: Context,
  id: string,
  date: CalendarDate,
  step: SheetStep
): Promise<SheetOutcome> {
  return writeOrRehearse(context, step.dryRun, async (tx) => {
    const sheet = await requireSheet(tx, context.caller, id)
    requirePastDate(context, date)
    const lines = await selectAllLines(tx, sheet)
    const moves: Move[] = []
    const leftOut: SheetLine[] = []
    await forEachPaced(lines, (line) => {
      const { accountId, recovered: amount } = line
      if (amount === 0 || line.transactionId) return
      if (accountId) moves.push({ line, change: creditFor(sheet, accountId, { date, amount }) })
      else leftOut.push(line)
    })

    const done = sheet.postedOn !== null && moves.length === 0
    if (!done) requireVersion(sheet, step.version)
    const effect = await settle(tx, context, { sheet, moves, leftOut, cause: 'Posted' }, step)
    await linkLines(tx, sheet, lines)
    const after = done ? sheet : await advance(tx, sheet, sheet.postedOn ?? date, step)
    return { ...toSheet(after), ...effect }
  })
}

export function redateSheet(
  context: Context,
  id: string,
  { date, from: given }: Redating,
  step: SheetStep
): Promise<SheetOutcome> {
  const { caller } = context
  return writeOrRehearse(context, step.dryRun, async (tx) => {
    const sheet = await requireSheet(tx, caller, id)
    requireVersion(sheet, step.version)
    requirePastDate(context, date)
    if (!sheet.postedOn) throw new Refusal('refused', 'This sheet has not been posted yet')
    const from = given ?? sheet.postedOn
    const found = await movesOfCredits(tx, sheet, (row) =>
      dateAt(row.position) === from
        ? { action: 'edit', row, entry: { ...entryOf(row), date } }
        : null
    )
    if (found.length === 0 && from !== sheet.postedOn) {
      const day = formatDate(from, caller.society.dateOrder)
      throw fieldRefusal('refused', 'from', `This sheet has no credits on ${day}`)
    }

    const moves = date === from ? [] : found
    const cause = `Posting date of the ${formatMonth(sheet.month)} recovery sheet changed`
    const effect = await settle(tx, context, { sheet, moves, leftOut: [], cause }, step)
    const postedOn = from === sheet.postedOn ? date : sheet.postedOn
    return { ...toSheet(await advance(tx, sheet, postedOn, step)), ...effect }
  })
}

export function deleteSheet(
  context: Context,
  id: string,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return writeOrRehearse(context, step.dryRun === true, async (tx) => {
    const sheet = await requireSheet(tx, context.caller, id)
    requireVersion(sheet, step.version)
    const moves = await movesOfCredits(tx, sheet, (row) => ({ action: 'delete', row }))
    const cause = `${formatMonth(sheet.month)} recovery sheet deleted`
    const effect = await settle(tx, context, { sheet, moves, leftOut: [], cause }, step)
    await deleteSheetRecord(tx, sheet)
    return { ...toSheet(sheet), ...effect }
  })
}
