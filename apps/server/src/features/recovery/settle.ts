import type { ErrorCode, LedgerEffect, Listing, RowNote, SheetStep } from '@coop/contracts'
import {
  addMonths,
  countOf,
  dateAt,
  endOfDay,
  firstDayOf,
  formatDate,
  lastDayOf,
  monthName,
  startOfDay,
  toDecimal,
  type CalendarDate,
  type MinorUnits,
} from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { forEachPaced } from '../../platform/pacing'
import { found, Refusal } from '../../platform/refusal'
import {
  applyChanges,
  LedgerRefusal,
  planChanges,
  refuseProblems,
  type LedgerChange,
} from '../ledger/service'
import { selectBroughtInAfter, selectLookalikes } from './credit-queries'
import type { SheetLine } from './row-queries'
import { toListing, toNote } from './view'

/** A change to the ledger, and the row of the sheet that calls for it. */
export interface Move {
  line: SheetLine
  change: LedgerChange
}

export interface Settlement {
  sheet: SheetRecord
  moves: Move[]
  /** Rows that are left uncredited. */
  leftOut: SheetLine[]
  /** Kept with each correction, before the administrator's own reason. */
  cause: string
}

const remedies: Partial<Record<ErrorCode, string>> = {
  overdraft: 'Correct the later debit first, or post a credit that covers it.',
  date_out_of_range: "Choose a later date, or correct the account's own dates.",
  limit_exceeded: 'Correct the amount in the sheet.',
}

export function creditFor(
  sheet: SheetRecord,
  accountId: string,
  { date, amount }: { date: CalendarDate; amount: MinorUnits }
): LedgerChange {
  const description = `Salary recovery, ${monthName(sheet.month)}`
  const reference = `Sheet ${sheet.month}`
  const entry = {
    date,
    kind: 'credit',
    amount,
    reference,
    description,
    forMonth: sheet.month,
  } as const
  return { action: 'post', accountId, entry, sheetId: sheet.id }
}

export function requireVersion(sheet: SheetRecord | undefined, version: number | undefined): void {
  if (version === undefined || version === sheet?.version) return
  throw new Refusal('stale_version', 'Someone has changed this sheet since. Look at it again.')
}

/** A deduction entered by hand or imported is dated in its salary month or in the one after. */
async function findAlreadyThere(
  tx: Tx,
  { caller }: Context,
  { sheet, moves }: Settlement
): Promise<Listing<RowNote>> {
  const from = startOfDay(firstDayOf(sheet.month))
  const lastDay = lastDayOf(addMonths(sheet.month, 1))
  const to = endOfDay(lastDay)
  const lines = new Map<string, SheetLine>()
  const wanted: Parameters<typeof selectLookalikes>[1] = []
  await forEachPaced(moves, ({ line, change }) => {
    if (change.action !== 'post') return
    const { accountId, entry } = change
    const after = Math.min(from, startOfDay(entry.date))
    const before = Math.max(to, endOfDay(entry.date))
    wanted.push({ accountId, after, before, amount: entry.amount })
    lines.set(accountId, line)
  })
  const suspects = new Map<string, [why: string, date: CalendarDate]>()
  for (const { id, balanceDate } of await selectBroughtInAfter(tx, [...lines.keys()], lastDay)) {
    suspects.set(id, ['It may be part of the opening balance of', balanceDate])
  }
  await forEachPaced(await selectLookalikes(tx, wanted), ({ accountId, position }) => {
    suspects.set(accountId, ['The same amount was credited on', dateAt(position)])
  })
  return toListing([...suspects], ([accountId, [why, date]]) =>
    toNote(
      found(lines.get(accountId), 'row'),
      `${why} ${formatDate(date, caller.society.dateOrder)}`
    )
  )
}

function blockedBy({ problems }: LedgerRefusal, moves: Move[]): Listing<RowNote> {
  return toListing(problems, ({ index, code, message }) => {
    const { line, change } = found(moves[index], 'row')
    const canBeDropped = code === 'account_closed' && change.action === 'post'
    const remedy = canBeDropped ? 'Or upload the sheet without this row.' : remedies[code]
    return toNote(line, remedy ? `${message.replace(/\.$/, '')}. ${remedy}` : message)
  })
}

function refusalListing(code: ErrorCode, message: string, { items }: Listing<RowNote>): Refusal {
  const rows = items.map(({ line, message }) => ({ line, column: 'accountNo', message }))
  return new Refusal(code, message, { rows })
}

function netOf(change: LedgerChange): MinorUnits {
  const added = change.action === 'delete' ? 0 : change.entry.amount
  return added - (change.action === 'post' ? 0 : change.row.amount)
}

async function effectOf({ moves, leftOut }: Settlement): Promise<LedgerEffect> {
  const counts = { post: 0, edit: 0, delete: 0 }
  let net = 0n
  await forEachPaced(moves, ({ change }) => {
    counts[change.action]++
    net += BigInt(netOf(change))
  })
  const why = (line: SheetLine): string =>
    line.accountId ? 'Opened after the posting date: post again' : 'No scheme account'
  return {
    creditsAdded: counts.post,
    creditsChanged: counts.edit,
    creditsRemoved: counts.delete,
    netAmount: toDecimal(net),
    blocked: { count: 0, items: [] },
    alreadyThere: { count: 0, items: [] },
    notPosted: toListing(leftOut, (line) => toNote(line, why(line))),
  }
}

/**
 * Makes every move or none. A preview puts them to the ledger's own rules, and reports
 * what a real run refuses: its write must be rolled back.
 */
export async function settle(
  tx: Tx,
  context: Context,
  settlement: Settlement,
  step: Partial<SheetStep>
): Promise<LedgerEffect> {
  const { moves, cause } = settlement
  const alreadyThere = await findAlreadyThere(tx, context, settlement)
  const effect = { ...(await effectOf(settlement)), alreadyThere }
  const changes = moves.map((move) => move.change)
  const reason = step.reason ? `${cause}: ${step.reason}` : cause
  try {
    if (step.dryRun) refuseProblems((await planChanges(tx, context, changes, step)).problems)
    else await applyChanges(tx, context, changes, { reason })
  } catch (error) {
    if (!(error instanceof LedgerRefusal)) throw error
    const blocked = blockedBy(error, moves)
    if (step.dryRun) return { ...effect, blocked }
    const message = `Nothing was changed: ${countOf(blocked.count, 'row')} blocked`
    throw refusalListing(error.code, `${message}. ${blocked.items[0]?.message}`, blocked)
  }
  if (alreadyThere.count > 0 && !step.dryRun && !step.confirm) {
    const message = `${countOf(alreadyThere.count, 'credit')} may be in the accounts already`
    throw refusalListing('confirmation_required', `${message}. Confirm to go on.`, alreadyThere)
  }
  return effect
}
