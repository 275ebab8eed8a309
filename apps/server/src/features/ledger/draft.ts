import {
  OPENING_POSTING_NO,
  openingIn,
  positionOf,
  postingNoOf,
  searchTextOf,
  type CalendarDate,
  type CountedCategory,
  type LedgerStep,
} from '@coop/domain'
import type { TransactionRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { categoryOf, isOnlyMatching, type LedgerChange, type LedgerProblem } from './changes'
import type { LedgerAccount } from './queries'
import { faultOf, secondOpeningFault, type Setting } from './rules'
import type { PlacedChange } from './slices'

export interface Step extends LedgerStep {
  /** Of the change that it comes from. */
  index: number
  row: TransactionRow
}

/** One account's share of the changes. */
export interface AccountDraft {
  account: LedgerAccount
  changes: PlacedChange[]
  steps: Step[]
  postings: number
  /** It follows the opening entry. Left behind, it would let in history that is counted already. */
  balanceDate: CalendarDate | null
  problems: LedgerProblem[]
}

type Addition = Exclude<LedgerChange, { action: 'delete' }>

function countedCategoryOf(change: Addition): CountedCategory {
  const category = categoryOf(change.entry)
  if (category !== 'reversal') return category
  const original = change.action === 'edit' ? change.row : change.reverses
  if (!original) throw new Error('A reversal needs the entry that it reverses')
  return original.countsAs
}

/** The row that a change puts in, without its running totals yet. An edit keeps its place in line. */
function rowAfter(setting: Setting, draft: AccountDraft, change: Addition): TransactionRow {
  const { date, kind, amount, reference, description, forMonth } = change.entry
  const category = categoryOf(change.entry)
  const old = change.action === 'edit' ? change.row : null
  const origin = change.action === 'post' ? change : change.row
  const postingNo = old ? postingNoOf(old.position) : ++draft.postings
  return {
    accountId: origin.accountId,
    position: positionOf(date, category === 'opening' ? OPENING_POSTING_NO : postingNo),
    id: origin.id ?? newId(),
    societyId: setting.caller.societyId,
    kind,
    amount,
    category,
    countsAs: countedCategoryOf(change),
    forMonth: forMonth ?? null,
    balanceAfter: 0,
    creditsAfter: 0,
    paymentNet: 0,
    withdrawalNet: 0,
    interestNet: 0,
    dividendNet: 0,
    feeNet: 0,
    transferNet: 0,
    reference,
    description,
    searchText: searchTextOf(description, reference),
    version: (old?.version ?? 0) + (isOnlyMatching(change) ? 0 : 1),
    batchId: old ? old.batchId : setting.batchId,
    sheetId: change.sheetId === undefined ? (old?.sheetId ?? null) : change.sheetId,
    pairedId: origin.pairedId ?? null,
    reversesId: change.action === 'post' ? (change.reverses?.id ?? null) : change.row.reversesId,
    reversedById: null,
    postedBy: old?.postedBy ?? setting.caller.member.id,
    postedAt: old?.postedAt ?? setting.now,
    changedAt: setting.now,
    changedIn: draft.account.revision + 1,
  }
}

function stepOf(action: Step['action'], index: number, row: TransactionRow): Step {
  const { position, kind, amount, countsAs } = row
  return { action, index, row, position, kind, amount, countsAs }
}

function followOpening(draft: AccountDraft): void {
  const { account, changes } = draft
  const isTakenOut = changes.some(
    ([, change]) => change.action !== 'post' && change.row.category === 'opening'
  )
  if (isTakenOut) draft.balanceDate = null
  let hasOpening = !isTakenOut && openingIn(account) !== 0
  for (const [index, change] of changes) {
    if (change.action === 'delete' || change.entry.category !== 'opening') continue
    if (hasOpening) draft.problems.push({ index, ...secondOpeningFault(account) })
    else draft.balanceDate = change.entry.date
    hasOpening = true
  }
}

/** Checks each of an account's changes on its own, and turns them into steps. */
export async function draftAccount(
  setting: Setting,
  account: LedgerAccount,
  changes: PlacedChange[]
): Promise<AccountDraft> {
  const { postings, balanceDate } = account
  const draft: AccountDraft = { account, changes, steps: [], postings, balanceDate, problems: [] }
  followOpening(draft)
  await forEachPaced(changes, ([index, change]) => {
    const fault = faultOf(setting, draft, change)
    if (fault) draft.problems.push({ index, ...fault })
    if (change.action !== 'post') draft.steps.push(stepOf('remove', index, change.row))
    if (change.action === 'delete') return
    draft.steps.push(stepOf('add', index, rowAfter(setting, draft, change)))
  })
  return draft
}
