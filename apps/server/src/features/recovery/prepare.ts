import type { OfficeSheetDetail, SheetOutcome, SheetStep } from '@coop/contracts'
import { formatMonth, type Month } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { forEachPaced, mapPaced } from '../../platform/pacing'
import { Refusal } from '../../platform/refusal'
import { runBatch } from '../batches/service'
import { selectAllTermsAccounts } from '../standing/service'
import { selectAllLines, type Line } from './line-queries'
import type { RowEdit } from './line-writes'
import { demandedLines, placedAfter, withAnswer, withDemand } from './lines'
import { getOfficeSheet } from './reading'
import { planRevision, reviseSheet, sheetForMonth } from './revise'

/** The accounts whose rows the office took off a sheet. Preparing again does not bring them back. */
export const removedFrom = (sheet: SheetRecord): string[] =>
  JSON.parse(sheet.removedAccounts) as string[]

async function editsToPrepare(db: Db, sheet: SheetRecord): Promise<RowEdit[]> {
  const lines = await selectAllLines(db, sheet)
  const isTouched = (line: Line): boolean => Boolean(line.answered || line.edited)
  const settled = new Set([
    ...lines.filter(isTouched).map((line) => line.accountId),
    ...removedFrom(sheet),
  ])
  const accounts = (await selectAllTermsAccounts(db, sheet)).filter(({ id }) => !settled.has(id))
  const demanded = await demandedLines(db, sheet, accounts)
  const fresh = new Map(await mapPaced(demanded, (line) => [line.accountId, line] as const))

  const edits: RowEdit[] = []
  await forEachPaced(lines, (before) => {
    if (isTouched(before)) return
    const line = fresh.get(before.accountId)
    fresh.delete(before.accountId)
    edits.push({ before, after: line ? withDemand(before, line) : null })
  })
  const added = await placedAfter(lines.at(-1)?.place ?? 0, [...fresh.values()])
  return edits.concat(added.map((after) => ({ before: null, after })))
}

function refuseIfPosted({ month, postedOn }: SheetRecord): void {
  const message = `${formatMonth(month)} is already posted. Edit its rows, or undo the posting.`
  if (postedOn) throw new Refusal('already_exists', message)
}

export async function prepareSheet(context: Context, month: Month): Promise<OfficeSheetDetail> {
  const { id } = await runBatch(context, {}, async (db, questions) => {
    const sheet = await sheetForMonth(db, context, month)
    refuseIfPosted(sheet)
    const revision = { sheet, edits: await editsToPrepare(db, sheet), cause: 'prepared' }
    return planRevision({ db, context, questions, step: {} }, revision)
  })
  return getOfficeSheet(context, id)
}

export function markAllRecovered(
  context: Context,
  id: string,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    const open = (await selectAllLines(db, sheet)).filter((line) => !line.answered)
    const edits = await mapPaced(open, (before) => ({
      before,
      after: withAnswer(before, before.due),
    }))
    return { edits, cause: 'answered' }
  })
}

/** The exceptions keep their answers, and the other rows wait for payroll again. */
export function undoAllRecovered(
  context: Context,
  id: string,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    refuseIfPosted(sheet)
    const full = (await selectAllLines(db, sheet)).filter((line) => line.recovered === line.due)
    const edits = await mapPaced(full, (before): RowEdit => ({
      before,
      after: { ...before, recovered: 0, answered: 0 },
    }))
    return { edits, cause: 'reopened' }
  })
}
