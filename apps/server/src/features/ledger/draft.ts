import { positionOf, postingNoOf, searchTextOf, type LedgerStep } from '@coop/domain'
import { todayFor, type Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { forEachPaced } from '../../platform/pacing'
import { found } from '../../platform/refusal'
import { accountIdOf, type LedgerChange, type LedgerProblem } from './changes'
import { selectLedgerAccounts, type LedgerAccount } from './queries'
import { faultOf } from './rules'

export interface Step extends LedgerStep {
  /** Of the change that it comes from. */
  index: number
  row: TransactionRow
}

/** One account's share of the changes. */
export interface AccountDraft {
  account: LedgerAccount
  steps: Step[]
  postings: number
  /** Its balances are not worked out, since they would leave out the faulty change. */
  faulty: boolean
}

export interface Draft {
  accounts: Map<string, AccountDraft>
  /** The transaction that each change is about. */
  ids: string[]
  problems: LedgerProblem[]
}

/** The row that a change puts in, without its running totals yet. An edit keeps its place in line. */
function rowAfter(
  { caller, clock }: Context,
  draft: AccountDraft,
  change: Exclude<LedgerChange, { action: 'delete' }>
): TransactionRow {
  const { date, kind, amount, reference, description } = change.entry
  const old = change.action === 'edit' ? change.row : null
  const origin = change.action === 'post' ? change : change.row
  return {
    accountId: origin.accountId,
    position: positionOf(date, old ? postingNoOf(old.position) : ++draft.postings),
    id: old?.id ?? newId(),
    societyId: caller.societyId,
    kind,
    amount,
    balanceAfter: 0,
    creditsAfter: 0,
    reference,
    description,
    searchText: searchTextOf(description, reference),
    version: (old?.version ?? 0) + 1,
    importId: origin.importId ?? null,
    sheetId: origin.sheetId ?? null,
    postedBy: old?.postedBy ?? caller.member.id,
    postedAt: old?.postedAt ?? clock.now(),
  }
}

function stepOf(action: Step['action'], index: number, row: TransactionRow): Step {
  return { action, index, row, position: row.position, kind: row.kind, amount: row.amount }
}

/** Sorts changes by account, checks each on its own, and turns them into steps. */
export async function draftChanges(
  tx: Tx,
  context: Context,
  changes: readonly LedgerChange[]
): Promise<Draft> {
  const { caller } = context
  const draft: Draft = { accounts: new Map(), ids: [], problems: [] }
  const accountIds = new Set<string>()
  await forEachPaced(changes, (change) => accountIds.add(accountIdOf(change)))
  await forEachPaced(await selectLedgerAccounts(tx, caller, [...accountIds]), (account) => {
    draft.accounts.set(account.id, {
      account,
      steps: [],
      postings: account.postings,
      faulty: false,
    })
  })

  const today = todayFor(context)
  await forEachPaced(changes, (change, index) => {
    const share = found(draft.accounts.get(accountIdOf(change)), 'account')
    const fault = faultOf(share.account, change, caller.society, today)
    if (fault) {
      draft.problems.push({ index, ...fault })
      share.faulty = true
    }
    if (change.action !== 'post') share.steps.push(stepOf('remove', index, change.row))
    const row = change.action === 'delete' ? change.row : rowAfter(context, share, change)
    if (change.action !== 'delete') share.steps.push(stepOf('add', index, row))
    draft.ids.push(row.id)
  })
  return draft
}
