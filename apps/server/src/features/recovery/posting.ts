import type { Redating, SheetOutcome, SheetPosting, SheetStep } from '@coop/contracts'
import { countOf, dateAt, formatDate, isLoan, type CalendarDate } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { mapPaced } from '../../platform/pacing'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { entryOf } from '../ledger/service'
import { selectTermsAccounts } from '../standing/service'
import { readEntries } from './entries'
import { selectAllLines, type Line } from './line-queries'
import { demandedLines, placedAfter, withAnswer } from './lines'
import { ownEntriesOf, type Move } from './reconcile'
import { reviseSheet } from './revise'
import { selectLoansWithoutRow } from './sheet-queries'

function requirePastDate(context: Context, date: CalendarDate): void {
  if (date <= todayFor(context)) return
  throw fieldRefusal('date_out_of_range', 'date', "The posting date can't be after today")
}

/** Credits only what is not yet credited, so a second press, from anywhere, finds nothing to do. */
export function postSheet(
  context: Context,
  id: string,
  { date, match, addLoans }: SheetPosting,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    requirePastDate(context, date)
    if (sheet.unansweredRows > 0) {
      const what = countOf(sheet.unansweredRows, 'deduction has', 'deductions have')
      throw new Refusal(
        'refused',
        `${what} no answer from payroll. Enter what was recovered first.`
      )
    }
    const lines = await selectAllLines(db, sheet)
    const loans = await selectTermsAccounts(db, sheet, await selectLoansWithoutRow(db, sheet))
    const leftOut = await demandedLines(db, sheet, loans)
    const added = addLoans ? await placedAfter(lines.at(-1)?.place ?? 0, leftOut) : []
    const edits = [
      ...lines.map((line) => ({ before: line, after: line })),
      ...added.map((line) => ({ before: null, after: withAnswer(line, 0) })),
    ]
    const header = { postedOn: sheet.postedOn ?? date }
    return { edits, header, date, match, cause: 'posted', loansLeftOut: addLoans ? [] : leftOut }
  })
}

async function movesFrom(
  db: Db,
  sheet: SheetRecord,
  from: CalendarDate,
  date: CalendarDate
): Promise<Move[]> {
  const lines = await selectAllLines(db, sheet)
  const entries = await readEntries(db, sheet, lines)
  const isOwn = await ownEntriesOf(db, sheet)
  const moves = await mapPaced(lines, (line) => {
    const { charge, credit, excess } = entries.get(line.id) ?? {}
    const held = [charge, credit, excess].filter((row) => row !== undefined)
    // A reversed entry keeps its date, and so do the others of its row.
    if (held.some((row) => row.reversedById)) return []
    return held
      .filter((row) => isOwn(row) && dateAt(row.position) === from)
      .map((row): Move => ({
        line,
        change: { action: 'edit', row, entry: { ...entryOf(row), date } },
      }))
  })
  return moves.flat()
}

export function redateSheet(
  context: Context,
  id: string,
  { date, from: given }: Redating,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    requirePastDate(context, date)
    if (!sheet.postedOn) throw new Refusal('refused', 'This sheet has not been posted yet')
    const from = given ?? sheet.postedOn
    const moves = await movesFrom(db, sheet, from, date)
    if (moves.length === 0 && from !== sheet.postedOn) {
      const day = formatDate(from, context.caller.society.dateOrder)
      throw fieldRefusal('refused', 'from', `This sheet has no credits on ${day}`)
    }
    const header = { postedOn: from === sheet.postedOn ? date : sheet.postedOn }
    return {
      edits: [],
      moves: date === from ? [] : moves,
      header,
      date,
      cause: 'given another date',
    }
  })
}

/** A savings row that was matched to an opening balance is in doubt again. */
function unposted(line: Line): Line {
  return { ...line, posted: 0, excess: 0, isHistory: isLoan(line.accountType) ? line.isHistory : 0 }
}

export function undoPosting(
  context: Context,
  id: string,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    const lines = await selectAllLines(db, sheet)
    const edits = await mapPaced(lines, (before) => ({ before, after: unposted(before) }))
    return { edits, header: { postedOn: null }, cause: 'posting undone' }
  })
}

export function deleteSheet(
  context: Context,
  id: string,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    const edits = (await selectAllLines(db, sheet)).map((before) => ({ before, after: null }))
    return { edits, header: { postedOn: null }, cause: 'deleted', deletesSheet: true }
  })
}
