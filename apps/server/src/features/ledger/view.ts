import type { Correction, Entry, Transaction } from '@coop/contracts'
import { dateAt, toDecimal } from '@coop/domain'
import { toInstant } from '../../platform/clock'
import type { TransactionRow } from '../../platform/database/tables'
import type { NamedCorrection } from './correction-queries'
import { categoryOf, type LedgerEntry } from './changes'

/** The columns that `toTransaction` needs. */
export const transactionColumns = [
  ...['id', 'accountId', 'position', 'kind', 'amount', 'balanceAfter'],
  ...['reference', 'description', 'version', 'sheetId', 'postedAt', 'changedAt', 'changedIn'],
  ...['category', 'countsAs', 'forMonth', 'pairedId', 'reversesId', 'reversedById'],
] as const

export type ShownTransactionRow = Pick<TransactionRow, (typeof transactionColumns)[number]>

export function entryOf(row: ShownTransactionRow): Required<LedgerEntry> {
  const { kind, amount, reference, description, category, forMonth } = row
  return { date: dateAt(row.position), kind, amount, reference, description, category, forMonth }
}

export function toEntry(entry: LedgerEntry): Entry {
  const { date, kind, reference, description, forMonth = null } = entry
  const [amount, category] = [toDecimal(entry.amount), categoryOf(entry)]
  return { date, kind, amount, reference, description, category, forMonth }
}

export function toTransaction(row: ShownTransactionRow): Transaction {
  const postedAt = toInstant(row.postedAt)
  return {
    id: row.id,
    accountId: row.accountId,
    date: dateAt(row.position),
    kind: row.kind,
    amount: toDecimal(row.amount),
    balanceAfter: toDecimal(row.balanceAfter),
    reference: row.reference,
    description: row.description,
    version: row.version,
    sheetId: row.sheetId,
    category: row.category,
    countsAs: row.countsAs,
    forMonth: row.forMonth,
    pairedId: row.pairedId,
    reversesId: row.reversesId,
    reversedById: row.reversedById,
    postedAt,
    changedAt: row.changedAt === row.postedAt ? postedAt : toInstant(row.changedAt),
    changedIn: row.changedIn,
  }
}

export function toCorrection(row: NamedCorrection): Correction {
  return {
    id: row.id,
    action: row.action,
    accountId: row.accountId,
    accountNo: row.accountNo,
    transactionId: row.transactionId,
    memberName: row.memberName ?? row.formerMemberName,
    membershipNo: row.membershipNo,
    before: JSON.parse(row.oldEntry ?? 'null') as Entry | null,
    after: JSON.parse(row.newEntry ?? 'null') as Entry | null,
    reason: row.reason,
    correctedBy: row.correctedBy,
    correctedAt: toInstant(row.correctedAt),
  }
}
