import type { RowDifference, SheetUpload, UploadOutcome } from '@coop/contracts'
import { countOf, formatMonth, toDecimal } from '@coop/domain'
import type { Context } from '../../platform/context'
import { forEachPaced, mapPaced, pause } from '../../platform/pacing'
import { Refusal } from '../../platform/refusal'
import { runBatch } from '../batches/service'
import { linesOfFile, readRegister, type Register } from './file-lines'
import type { SheetFile } from './sheet-file'
import { selectAllLines, selectKnownNumbers, type Line } from './line-queries'
import type { RowEdit } from './line-writes'
import { demandedLines, withAnswer } from './lines'
import { toRowError } from './outcome'
import { showSheet } from './reading'
import { authorOf, planRevision, sheetForMonth, type Desk } from './revise'
import { toListing, totalsByScheme } from './view'

/** A number that is new, where one of the member's accounts has no row, may be mistyped. */
async function askAboutNewNumbers(
  { db, questions }: Desk,
  { byHolder }: Register,
  lines: Line[]
): Promise<void> {
  const named = new Set(lines.map((line) => line.accountId))
  const missedBy = ({ memberId }: Line): string[] =>
    (byHolder.get(memberId) ?? [])
      .filter(({ id, status }) => status === 'active' && !named.has(id))
      .map((account) => account.accountNo)
  const doubtful = lines.filter((line) => !line.accountId && missedBy(line).length > 0)
  const known = await selectKnownNumbers(db, doubtful)
  const rows = doubtful
    .filter((line) => !known.has(line.id))
    .map((line) => {
      const missed = missedBy(line).join(' and ')
      const message = `${line.fullName} has no account ${line.accountNo}, and the sheet leaves out ${missed}`
      return toRowError({ line, message })
    })
  if (rows.length === 0) return
  const what = countOf(rows.length, 'new number is', 'new numbers are')
  const message = `${what} no account, and may be mistyped. Such money is not credited. Save the sheet as it is?`
  questions.confirm({ topic: 'new_number', message, rows })
}

async function byId(lines: Line[]): Promise<Map<string, Line>> {
  const known = new Map<string, Line>()
  await forEachPaced(lines, (line) => known.set(line.id, line))
  return known
}

/** A file with account numbers is the whole sheet, in its own order. */
async function editsToReplace(saved: Line[], lines: Line[]): Promise<RowEdit[]> {
  const left = await byId(saved)
  const edits = await mapPaced(lines, (line, at): RowEdit => {
    const before = left.get(line.id) ?? null
    left.delete(line.id)
    return { before, after: { ...line, place: at + 1 } }
  })
  return edits.concat([...left.values()].map((before) => ({ before, after: null })))
}

/** A file without them answers the sheet's rows. What it does not mention was not recovered. */
async function editsToAnswer(
  { questions }: Desk,
  saved: Line[],
  lines: Line[]
): Promise<RowEdit[]> {
  const given = await byId(lines)
  const missed = saved.filter(
    (line) => !given.has(line.id) && (!line.answered || line.recovered > 0)
  )
  if (missed.length > 0) {
    const what = countOf(missed.length, 'deduction is', 'deductions are')
    const message = `${what} on the sheet but not in this file. Was nothing recovered for them?`
    const rows = missed.map((line) =>
      toRowError({ line, message: `${line.fullName}, ${line.currentNo}` })
    )
    questions.confirm({ topic: 'not_in_file', message, rows })
  }
  const last = saved.at(-1)?.place ?? 0
  const answered = await mapPaced(saved, (before): RowEdit => {
    return { before, after: given.get(before.id) ?? withAnswer(before, 0) }
  })
  const added = await mapPaced(
    lines.filter((line) => line.place === 0),
    (line, at) => ({ before: null, after: { ...line, place: last + at + 1 } })
  )
  return answered.concat(added)
}

function differs({ before, after }: RowEdit): boolean {
  if (!before || !after) return true
  // An unanswered row is expected in full, so only the exceptions are differences.
  return (
    before.due !== after.due ||
    (before.answered ? before.recovered : before.due) !== after.recovered
  )
}

function toDifference({ before, after }: RowEdit): RowDifference {
  const { membershipNo = '', fullName = '', currentNo: accountNo = '' } = before ?? after ?? {}
  const amounts = (line: Line | null): RowDifference['after'] =>
    line && { dueAmount: toDecimal(line.due), recoveredAmount: toDecimal(line.recovered) }
  const change = !before ? 'added' : after ? 'changed' : 'removed'
  return {
    change,
    membershipNo,
    fullName,
    accountNo,
    before: amounts(before),
    after: amounts(after),
  }
}

/** Moves no money, unless it replaces a posted sheet: then it corrects just the differences. */
export function uploadSheet(
  context: Context,
  file: SheetFile,
  step: Partial<SheetUpload> & Pick<SheetUpload, 'month'>
): Promise<UploadOutcome> {
  const { month, dryRun } = step
  return runBatch(context, step, async (db, questions) => {
    const desk = { db, context, questions, step }
    const sheet = await sheetForMonth(db, context, month)
    const saved = await selectAllLines(db, sheet)
    const { rows, problems, notes } = await file.rowsIn(db, month, questions)
    const { moneyStyle } = context.caller.society
    const register = await readRegister(db, { sheet, moneyStyle }, saved, rows)
    const lines = await linesOfFile(register, rows, problems)
    const replaces = sheet.version > 0 ? await showSheet(db, sheet) : null
    if (replaces && !step.replace && !dryRun) {
      const message = `${formatMonth(month)} already has a sheet. Confirm to replace it.`
      throw new Refusal('already_exists', message)
    }

    const hasNumbers = rows.some((row) => row.accountNo)
    if (hasNumbers) await askAboutNewNumbers(desk, register, lines)
    const edits = await (hasNumbers
      ? editsToReplace(saved, lines)
      : editsToAnswer(desk, saved, lines))
    const kept = edits.flatMap((edit) => edit.after ?? [])
    await pause()
    const named = new Set(kept.map((line) => line.accountId))
    const others = [...register.byNumber.values()].filter(
      (one) => one.instalments && !named.has(one.id)
    )
    const loansLeftOut = await demandedLines(db, sheet, others)
    await pause()
    const header = authorOf(context)
    const plan = await planRevision(desk, { sheet, header, edits, loansLeftOut, cause: 'replaced' })
    const differences = toListing(replaces ? plan.edits.filter(differs) : [], toDifference)
    const more = { replaces, differences, schemes: await totalsByScheme(kept), notes }
    return {
      ...plan,
      conclude: (review) => ({ ...plan.conclude(review), ...more }),
      after: (tx) => file.remember(tx),
    }
  })
}
