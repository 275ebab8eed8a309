import { isDeepStrictEqual } from 'node:util'
import type { SheetOutcome, SheetPosting, SheetStep } from '@coop/contracts'
import { addMonths, formatDate, formatMonth, monthOf, type Month } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { forEachPaced, pause } from '../../platform/pacing'
import type { Questions } from '../../platform/questions'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { runBatch, type Plan } from '../batches/service'
import type { Line } from './line-queries'
import { changesRow, writeRows, type RowEdit } from './line-writes'
import { askAboutCredits, askIfEarly, blocksOf, effectOf, refuseBlocks } from './outcome'
import { requireSheet, showSheet } from './reading'
import { reconcile, withoutEntries, type Move, type Reconciled } from './reconcile'
import { deleteSheetRecord, saveSheetRecord, selectSheetBy } from './sheet-queries'
import { totalsAfter, totalsOf } from './view'

const MONTHS_AHEAD = 12

/** What every step has at hand while it plans. */
export interface Desk {
  db: Db
  context: Context
  questions: Questions
  step: Partial<SheetStep>
}

/** Any step on a sheet says only how its rows change. The entries follow from them. */
export interface Revision extends Partial<Pick<SheetPosting, 'date' | 'match'>> {
  /** A sheet that is not yet saved has version 0. */
  sheet: SheetRecord
  header?: Partial<SheetRecord>
  edits: RowEdit[]
  /** In place of those that the edits call for. */
  moves?: Move[]
  /** Kept with each correction, after the sheet's name and before the administrator's reason. */
  cause: string
  deletesSheet?: boolean
  loansLeftOut?: Line[]
}

export function authorOf({
  caller,
  clock,
}: Context): Pick<SheetRecord, 'uploadedBy' | 'uploadedAt'> {
  return { uploadedBy: caller.member.fullName, uploadedAt: clock.now() }
}

/** The month's sheet, or an empty one that is not yet saved. */
export async function sheetForMonth(db: Db, context: Context, month: Month): Promise<SheetRecord> {
  if (month > addMonths(monthOf(todayFor(context)), MONTHS_AHEAD)) {
    throw fieldRefusal('date_out_of_range', 'month', 'This month is more than a year ahead')
  }
  const { societyId } = context.caller
  const blank = { id: newId(), societyId, month, version: 0, postedOn: null, removedAccounts: '[]' }
  const saved = await selectSheetBy(db, context.caller, 'month', month)
  return saved ?? { ...blank, ...totalsOf([]), ...authorOf(context) }
}

/** The ledger checks the lock on every entry. This covers a step that moves no money. */
function refuseIfLocked({ caller }: Context, dates: (string | null | undefined)[]): void {
  const { lockedThrough, dateOrder } = caller.society
  if (!lockedThrough || !dates.some((date) => date && date <= lockedThrough)) return
  const day = formatDate(lockedThrough, dateOrder)
  const message = `The books are locked through ${day}, so a sheet posted up to that day can't change.`
  throw new Refusal('books_locked', message)
}

const amountNames = ['due', 'recovered', 'answered', 'interest'] as const

/** The edits that change something. A row whose amounts change takes the sheet's next version. */
async function editsToSave(edits: RowEdit[], version: number): Promise<RowEdit[]> {
  const kept: RowEdit[] = []
  await forEachPaced(edits, (edit) => {
    const { before, after } = edit
    if (!changesRow(edit)) return
    const keepsVersion = amountNames.every((name) => before?.[name] === after?.[name])
    kept.push(after && !keepsVersion ? { before, after: { ...after, version } } : edit)
  })
  return kept
}

/** Refuses a change that is stale or locked, and asks about one that may be a slip. */
function vet({ context, questions, step }: Desk, revision: Revision, reconciled: Reconciled): void {
  const { sheet, header, date } = revision
  if (step.version !== undefined && step.version !== sheet.version) {
    throw new Refusal('stale_version', 'Someone has changed this sheet since. Look at it again.')
  }
  const isLaterPosting = date && header?.postedOn === sheet.postedOn
  if (reconciled.moves.length === 0)
    refuseIfLocked(context, isLaterPosting ? [date] : [date, sheet.postedOn])
  if (date) askIfEarly(questions, context.caller, sheet.month, date)
  askAboutCredits(questions, context.caller, reconciled)
}

function reconcileRevision({ db, context }: Desk, revision: Revision): Promise<Reconciled> {
  const { sheet, header, edits, moves, date, match } = revision
  const next = { ...sheet, ...header }
  if (moves || !(sheet.postedOn || next.postedOn)) {
    return Promise.resolve(withoutEntries(edits, moves))
  }
  return reconcile(db, context.caller, { sheet: next, edits, date, match })
}

export type SheetPlan = Plan<SheetOutcome> & { edits: RowEdit[] }

export async function planRevision(desk: Desk, revision: Revision): Promise<SheetPlan> {
  const { db, step } = desk
  const { sheet, header, deletesSheet, loansLeftOut = [] } = revision
  const reconciled = await reconcileRevision(desk, revision)
  const { moves } = reconciled
  const version = sheet.version + 1
  const edits = await editsToSave(reconciled.edits, version)
  const next = { ...sheet, ...header, ...totalsAfter(sheet, edits) }
  const keepsRecord = !deletesSheet && sheet.version > 0 && isDeepStrictEqual(next, sheet)
  // A second press, from anywhere, finds nothing to do and is no conflict.
  const changes = !keepsRecord || edits.length + moves.length > 0
  await pause()
  if (changes) vet(desk, revision, reconciled)

  // A preview gives the version to send back, and says whether the sheet is posted now.
  const saved = changes ? { ...next, version } : sheet
  const asItStands = { ...next, version: sheet.version, postedOn: sheet.postedOn }
  const shown = await showSheet(db, deletesSheet ? sheet : step.dryRun ? asItStands : saved)
  const title = `${formatMonth(sheet.month)} recovery sheet`
  const cause = `${title} ${revision.cause}`
  const isPosted = next.postedOn !== null
  return {
    edits: reconciled.edits,
    source: changes && (sheet.postedOn || isPosted) ? { kind: 'sheet', id: sheet.id, title } : null,
    changes: moves.map((move) => move.change),
    reason: step.reason ? `${cause}: ${step.reason}` : cause,
    undoes: sheet.postedOn && !isPosted ? cause : undefined,
    listsEach: deletesSheet,
    conclude(review) {
      const blocks = blocksOf(reconciled, review)
      if (!step.dryRun) refuseBlocks(blocks)
      return { ...shown, ...effectOf(reconciled, review, { blocks, loansLeftOut, isPosted }) }
    },
    async stillHolds(tx) {
      const now = await selectSheetBy(tx, sheet, 'month', sheet.month)
      return now ? now.id === sheet.id && now.version === sheet.version : sheet.version === 0
    },
    async before(tx) {
      if (deletesSheet) return deleteSheetRecord(tx, sheet)
      await saveSheetRecord(tx, saved)
      await writeRows(tx, sheet, edits)
    },
  }
}

/** Previews or makes one step on a saved sheet. */
export function reviseSheet(
  context: Context,
  id: string,
  step: Partial<SheetStep>,
  revise: (db: Db, sheet: SheetRecord) => Promise<Omit<Revision, 'sheet'>>
): Promise<SheetOutcome> {
  return runBatch(context, step, async (db, questions) => {
    const sheet = await requireSheet(db, context.caller, id)
    return planRevision({ db, context, questions, step }, { ...(await revise(db, sheet)), sheet })
  })
}
