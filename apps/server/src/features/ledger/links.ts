import type { NewReversal, NewTransfer, Transaction, Transfer } from '@coop/contracts'
import { dateAt, formatDate, toMinor } from '@coop/domain'
import type { Context } from '../../platform/context'
import type { Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'
import { newId } from '../../platform/ids'
import { fieldRefusal, Refusal } from '../../platform/refusal'
import { requireAccount } from '../accounts/service'
import type { LedgerChange, LedgerEntry, Posting } from './changes'
import { postOnce, requireTransaction } from './postings'
import { entryOf, toTransaction } from './view'

// Transfers and reversals: entries that are linked to others.

function paired(first: Posting, second: Posting): [Posting, Posting] {
  const [firstId, secondId] = [newId(), newId()]
  return [
    { ...first, id: firstId, pairedId: secondId },
    { ...second, id: secondId, pairedId: firstId },
  ]
}

/** The debit, then the credit. Without a description, each names the other's account. */
export function transferPostings(
  [from, to]: [{ id: string; accountNo: string }, { id: string; accountNo: string }],
  { description, ...details }: Pick<LedgerEntry, 'date' | 'amount' | 'reference' | 'description'>
): [Posting, Posting] {
  const side = (accountId: string, kind: LedgerEntry['kind'], other: string): Posting => ({
    action: 'post',
    accountId,
    entry: { ...details, kind, category: 'transfer', description: description ?? other },
  })
  return paired(
    side(from.id, 'debit', `Transfer to ${to.accountNo}`),
    side(to.id, 'credit', `Transfer from ${from.accountNo}`)
  )
}

export function postTransfer(
  context: Context,
  input: NewTransfer,
  key?: string
): Promise<Transfer> {
  const { db, caller } = context
  const { fromAccountId, toAccountId, date, reference = null, description = null } = input
  if (fromAccountId === toAccountId) {
    throw fieldRefusal('refused', 'toAccountId', 'Choose a different account to move the money to')
  }
  return db.write(caller.societyId, async (tx) => {
    const debit = await postOnce(tx, context, { key, request: input }, async () => {
      const from = await requireAccount(tx, caller, fromAccountId)
      const to = await requireAccount(tx, caller, toAccountId)
      const amount = toMinor(input.amount)
      return transferPostings([from, to], { date, amount, reference, description })
    })
    const credit = await requireTransaction(tx, caller, debit.pairedId ?? '')
    return { from: toTransaction(debit), to: toTransaction(credit) }
  })
}

function refuseEarlyReversal({ caller }: Context, original: TransactionRow, date: string): void {
  const posted = dateAt(original.position)
  if (date >= posted) return
  const message = `A reversal can't be before its entry, on ${formatDate(posted, caller.society.dateOrder)}`
  throw fieldRefusal('date_out_of_range', 'date', message)
}

function reversalOf(row: TransactionRow, { date, reason }: NewReversal): Posting {
  const kind = row.kind === 'credit' ? 'debit' : 'credit'
  const entry = { ...entryOf(row), date, kind, category: 'reversal', description: reason } as const
  return { action: 'post', accountId: row.accountId, entry, reverses: row }
}

export function postReversal(
  context: Context,
  id: string,
  input: NewReversal,
  key?: string
): Promise<Transaction> {
  const { db, caller } = context
  return db.write(caller.societyId, async (tx) => {
    const reversal = await postOnce(tx, context, { key, request: { id, input } }, async () => {
      const row = await requireTransaction(tx, caller, id)
      if (row.reversedById) throw new Refusal('already_exists', 'This entry is already reversed')
      if (row.category === 'opening' || row.category === 'reversal') {
        const what = row.category === 'opening' ? 'An opening balance' : 'A reversal'
        throw new Refusal('refused', `${what} can't be reversed. Correct it or delete it instead.`)
      }
      refuseEarlyReversal(context, row, input.date)
      if (!row.pairedId) return [reversalOf(row, input)]
      const other = await requireTransaction(tx, caller, row.pairedId)
      return paired(reversalOf(row, input), reversalOf(other, input))
    })
    return toTransaction(reversal)
  })
}

function refuseUnlinking(row: TransactionRow, entry: LedgerEntry): void {
  const old = entryOf(row)
  const [fixed, what] = row.reversesId
    ? ([
        ['kind', 'category', 'amount', 'forMonth'],
        'A reversal is the opposite of its entry',
      ] as const)
    : ([['kind', 'category'], 'A transfer is a debit and a credit together'] as const)
  const field = fixed.find((name) => entry[name] !== old[name])
  if (field) throw fieldRefusal('refused', field, `${what}, so this can't change`)
}

/** An edit, and what it does to the other entry of a pair. */
export async function linkedEdits(
  tx: Tx,
  context: Context,
  row: TransactionRow,
  entry: LedgerEntry
): Promise<LedgerChange[]> {
  const { caller } = context
  if (row.reversesId || row.pairedId) refuseUnlinking(row, entry)
  if (row.reversesId) {
    refuseEarlyReversal(context, await requireTransaction(tx, caller, row.reversesId), entry.date)
  }
  if (!row.pairedId) return [{ action: 'edit', row, entry }]
  const other = await requireTransaction(tx, caller, row.pairedId)
  const { date, amount, reference } = entry
  const { description } = entry.description === row.description ? other : entry
  return [
    { action: 'edit', row, entry },
    {
      action: 'edit',
      row: other,
      entry: { ...entryOf(other), date, amount, reference, description },
    },
  ]
}
