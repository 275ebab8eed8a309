import type { NewRow, RowChanges, SheetOutcome, SheetStep } from '@coop/contracts'
import {
  dueOf,
  fixedPartOf,
  isLoan,
  isLoanTerms,
  lastMonthOf,
  monthlyTermsOf,
  toMinor,
  type MinorUnits,
} from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'
import { fieldRefusal, found, Refusal } from '../../platform/refusal'
import { selectTermsAccounts, type TermsAccount } from '../standing/service'
import { selectLastPlace, selectLineBy, type Line } from './line-queries'
import { changesRow } from './line-writes'
import { newLine, placedAfter, readDemands, withAnswer, withDue } from './lines'
import { removedFrom } from './prepare'
import { reviseSheet } from './revise'
import { selectHolders } from './sheet-queries'

async function findAccount(
  db: Db,
  sheet: SheetRecord,
  id: string | null
): Promise<TermsAccount | undefined> {
  return id ? (await selectTermsAccounts(db, sheet, [id]))[0] : undefined
}

/** What is due moves with the interest, unless it is a level instalment that is not the last. */
function withInterest(line: Line, account: TermsAccount | undefined, interest: MinorUnits): Line {
  const change = interest - (line.interest ?? 0)
  if (change === 0) return isLoan(line.accountType) ? { ...line, interest } : line
  if (!account || !isLoan(account.type)) {
    throw fieldRefusal('refused', 'interest', 'Only a loan is charged interest')
  }
  const terms = monthlyTermsOf(account)
  const isLevel =
    terms &&
    isLoanTerms(terms) &&
    terms.repayment === 'equal_instalments' &&
    line.month < lastMonthOf(terms) &&
    line.usual === fixedPartOf(terms)
  if (!terms || isLevel) return { ...line, interest }
  const usual = Math.max(line.usual + change, 0)
  return withDue({ ...line, interest, usual }, Math.max(line.due + change, 0))
}

async function withChanges(
  db: Db,
  sheet: SheetRecord,
  before: Line,
  { dueAmount, recoveredAmount, interest, excessAccountId }: RowChanges
): Promise<Line> {
  let line: Line = { ...before, edited: 1 }
  if (interest)
    line = withInterest(line, await findAccount(db, sheet, line.accountId), toMinor(interest))
  if (dueAmount) line = withDue(line, toMinor(dueAmount))
  if (recoveredAmount) line = withAnswer(line, toMinor(recoveredAmount))
  if (!excessAccountId) return line
  const deposit = await findAccount(db, sheet, excessAccountId)
  if (deposit?.memberId !== line.memberId || isLoan(deposit.type) || deposit.status !== 'active') {
    const message = `Choose an active savings account of ${line.fullName}`
    throw fieldRefusal('refused', 'excessAccountId', message)
  }
  return { ...line, excessAccountId }
}

export function addRow(
  context: Context,
  id: string,
  { accountId, ...amounts }: NewRow,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    const account = found(await findAccount(db, sheet, accountId), 'account')
    if (await selectLineBy(db, sheet, 'accountId', accountId)) {
      throw fieldRefusal(
        'already_exists',
        'accountId',
        `${account.accountNo} is already on this sheet`
      )
    }
    if (account.status === 'closed') {
      throw fieldRefusal(
        'account_closed',
        'accountId',
        `${account.accountNo} is closed. Reopen it first.`
      )
    }
    if (sheet.postedOn && !amounts.recoveredAmount) {
      throw fieldRefusal('refused', 'recoveredAmount', 'Enter what was recovered, or 0 for nothing')
    }
    const demand = (await readDemands(db, [account], sheet.month)).get(accountId)
    if (!(demand && dueOf(demand)) && !amounts.dueAmount) {
      throw fieldRefusal('refused', 'dueAmount', 'Enter what is due from this account')
    }
    const holder = found((await selectHolders(db, [account])).get(account.memberId), 'member')
    const line = await withChanges(db, sheet, newLine(sheet, holder, account, demand), amounts)
    const added = await placedAfter(await selectLastPlace(db, sheet), [line])
    return { edits: added.map((after) => ({ before: null, after })), cause: 'corrected' }
  })
}

export function editRow(
  context: Context,
  { id, rowId }: { id: string; rowId: string },
  changes: RowChanges,
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    const before = found(await selectLineBy(db, sheet, 'id', rowId), 'row')
    const after = await withChanges(db, sheet, before, changes)
    const { version = before.version } = changes
    // The same edit again, after a lost reply, is no conflict.
    if ((version < before.version || version > sheet.version) && changesRow({ before, after })) {
      throw new Refusal('stale_version', 'Someone has changed this row since. Look at it again.')
    }
    return { edits: [{ before, after }], cause: 'corrected' }
  })
}

export function removeRow(
  context: Context,
  { id, rowId }: { id: string; rowId: string },
  step: Partial<SheetStep>
): Promise<SheetOutcome> {
  return reviseSheet(context, id, step, async (db, sheet) => {
    const before = found(await selectLineBy(db, sheet, 'id', rowId), 'row')
    const removed = new Set([...removedFrom(sheet), before.accountId ?? []].flat())
    const header = { removedAccounts: JSON.stringify([...removed]) }
    return { edits: [{ before, after: null }], header, cause: 'corrected' }
  })
}
