import type { ErrorCode, SheetPosting } from '@coop/contracts'
import { formatMoney, isLoan, toDecimal, type CalendarDate, type Demand } from '@coop/domain'
import type { Caller } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { selectBatchOf } from '../batches/service'
import type { LedgerChange } from '../ledger/service'
import { selectTermsAccounts, type TermsAccount } from '../standing/service'
import { accountIdsOf, changesOfRow, readEntries, type Entries, type IsOwn } from './entries'
import type { Line } from './line-queries'
import type { RowEdit } from './line-writes'
import { readDemands } from './lines'
import { findLookalikes, type Candidate } from './lookalikes'

/** A change to the ledger, and the row that calls for it. */
export interface Move {
  line: Line
  change: LedgerChange
}

export interface Remark {
  line: Line
  message: string
}

export type Block = Remark & { code: ErrorCode; needsDeposit: boolean }

/** The edits as they will be saved, and what keeps the ledger equal to them. */
export interface Reconciled {
  edits: RowEdit[]
  moves: Move[]
  blocked: Block[]
  alreadyThere: Remark[]
  matched: Remark[]
}

export const withoutEntries = (edits: RowEdit[], moves: Move[] = []): Reconciled => ({
  ...{ edits, moves },
  ...{ blocked: [], alreadyThere: [], matched: [] },
})

/** Without `date`, the edits correct a posted sheet, or take its entries back if it no longer is. */
export interface Request extends Partial<Pick<SheetPosting, 'date' | 'match'>> {
  sheet: SheetRecord
  edits: RowEdit[]
}

/** One row on its way to the ledger. */
interface Work extends RowEdit {
  held: Entries
  /** Set where `after` is to be posted. */
  account?: TermsAccount
}

export async function ownEntriesOf(db: Db, sheet: SheetRecord): Promise<IsOwn> {
  const batch = await selectBatchOf(db, sheet, sheet.id)
  return (entry) => entry.batchId === batch?.id
}

/** A correction leaves a row whose account began after the posting date to a later posting. */
function takesEntries(line: Line, account: TermsAccount, { sheet, date }: Request): boolean {
  if (!sheet.postedOn || line.isHistory || account.memberId !== line.memberId) return false
  return Boolean(date || line.posted) || (account.balanceDate ?? account.openedOn) <= sheet.postedOn
}

async function gather(db: Db, request: Request): Promise<Work[]> {
  const { sheet, edits } = request
  const saved = edits.map((edit) => edit.before).filter((line) => line !== null)
  const entries = await readEntries(db, sheet, saved)
  const ids = await accountIdsOf(edits.map(({ after }) => after))
  const rows = await selectTermsAccounts(db, sheet, ids)
  const accounts = new Map<string | null, TermsAccount>(rows.map((row) => [row.id, row]))
  const works: Work[] = []
  await forEachPaced(edits, ({ before, after: given }) => {
    // A deposit that was picked while it was empty may have been deleted, or changed hands.
    const isLost =
      given?.excessAccountId && accounts.get(given.excessAccountId)?.memberId !== given.memberId
    const after = isLost ? { ...given, excessAccountId: null } : given
    const account = after ? accounts.get(after.accountId) : undefined
    const isPosted = after && account && takesEntries(after, account, request)
    const held = (before && entries.get(before.id)) ?? {}
    works.push({ before, after, held, account: isPosted ? account : undefined })
  })
  return works
}

/** A loan's row that was made before the loan had terms gets its interest as it is posted. */
async function fillInterest(db: Db, sheet: SheetRecord, works: Work[]): Promise<void> {
  const lacking = works.filter(
    ({ after, account }) =>
      account && isLoan(account.type) && after?.interest === null && !after.posted
  )
  const loans = lacking.flatMap(({ account }) => account ?? [])
  const demands: Map<string | null, Demand> = await readDemands(db, loans, sheet.month)
  for (const work of lacking) {
    const demand = work.after && demands.get(work.after.accountId)
    if (!work.after || !demand) continue
    work.after = { ...work.after, interest: demand.interest, interestOn: demand.interestOn }
  }
}

async function matchLookalikes(
  db: Db,
  caller: Caller,
  { date, match }: Request & { date: CalendarDate },
  works: Work[]
): Promise<Pick<Reconciled, 'alreadyThere' | 'matched'>> {
  const candidates: Candidate[] = []
  await forEachPaced(works, ({ after: line, account, held }) => {
    if (line?.recovered && account && !held.credit && !held.excess)
      candidates.push({ line, account })
  })
  const { dateOrder } = caller.society
  const lookalikes = await findLookalikes(db, candidates, { date, dateOrder })
  const chosen = new Set(Array.isArray(match) ? match : [])
  const [alreadyThere, matched]: [Remark[], Remark[]] = [[], []]
  for (const work of works) {
    const { after: line, held } = work
    const lookalike = line && lookalikes.get(line.id)
    if (!line || !lookalike) continue
    const { message, entries } = lookalike
    const isMatched = match === true || chosen.has(line.id)
    ;(isMatched ? matched : alreadyThere).push({ line, message })
    if (!isMatched) continue
    if (!entries) {
      Object.assign(work, { after: { ...line, isHistory: 1, posted: 0 }, account: undefined })
      continue
    }
    work.held = { credit: entries.credit, charge: held.charge ?? entries.charge }
    work.after = { ...line, matchHadMonth: Number(Boolean(entries.credit?.forMonth)) }
  }
  return { alreadyThere, matched }
}

/** A loan that is paid off is charged nothing, and takes no more than it owes. */
function postedForm(line: Line, { before, held }: Work, account: TermsAccount): Line {
  if (!isLoan(account.type))
    return { ...line, posted: 1, interest: held.charge ? line.interest : null }
  const isSame = before?.recovered === line.recovered && before.interest === line.interest
  if (line.posted && isSame && (held.credit || line.recovered === line.excess)) return line
  const owed = (held.credit?.amount ?? 0) - (held.charge?.amount ?? 0) - account.balance
  const interest = owed > 0 || held.charge ? line.interest : null
  const excess = Math.max(line.recovered - Math.max(owed + (interest ?? 0), 0), 0)
  return { ...line, posted: 1, interest, excess }
}

/** A file may give a reversed row its old amount, or zero. Neither changes it. */
function isUnchanged(before: Line, after: Line): boolean {
  const recovered = after.recovered || before.recovered
  return (
    recovered === before.recovered && after.due === before.due && after.interest === before.interest
  )
}

/** Settles the row's final form, or says why it cannot have one. */
function settleRow({ society }: Caller, work: Work): Block | null {
  const { before, after, held, account } = work
  if (!after || !account) return null
  if (before && held.credit?.reversedById) {
    work.after = { ...before, place: after.place, line: after.line }
    if (isUnchanged(before, after)) return null
    const message = `The credit to ${after.currentNo} has been reversed, so its row can't change.`
    return { line: after, code: 'refused', message, needsDeposit: false }
  }
  const line = (work.after = postedForm(after, work, account))
  if (line.excess === 0 || line.excessAccountId) return null
  const excess = formatMoney(toDecimal(line.excess), society.moneyStyle)
  const message = `This is ${excess} more than ${line.currentNo} owes. Choose a deposit for the rest.`
  return { line, code: 'overpayment', message, needsDeposit: true }
}

/** Works out the differences between the rows' entries and those that they should have. */
export async function reconcile(db: Db, caller: Caller, request: Request): Promise<Reconciled> {
  const { sheet } = request
  const date = request.date ?? sheet.postedOn
  const works = await gather(db, request)
  await fillInterest(db, sheet, works)
  const doubts = date ? await matchLookalikes(db, caller, { ...request, date }, works) : {}
  const result = { ...withoutEntries([]), ...doubts }
  const isOwn = await ownEntriesOf(db, sheet)
  await forEachPaced(works, (work) => {
    const block = settleRow(caller, work)
    if (block) result.blocked.push(block)
    const { before, after, held } = work
    result.edits.push({ before, after })
    const line = after ?? before
    if (!line) return
    for (const change of changesOfRow(held, work, date, isOwn)) result.moves.push({ line, change })
  })
  return result
}
