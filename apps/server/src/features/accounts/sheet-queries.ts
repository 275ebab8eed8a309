import type { Tx } from '../../platform/database/database'
import type { AccountRow } from '../../platform/database/tables'
import { inBatches, textSet } from '../../platform/database/row-sets'

// Recovery sheets name accounts, so their rows are kept up in the write that changes one.

/** Marks the rows that name these accounts by number alone, so that no list has to look for them. */
export async function markSheetRows(tx: Tx, accountIds: string[]): Promise<void> {
  await inBatches(accountIds, (batch) => {
    const named = tx
      .selectFrom('accounts')
      .select(['memberId', 'numberKey'])
      .where('id', 'in', textSet(tx, batch))
    return tx
      .updateTable('recoveryRows')
      .set({ hadAccount: 1 })
      .where('accountId', 'is', null)
      .where((row) =>
        row(row.refTuple('memberId', 'numberKey'), 'in', named.$asTuple('memberId', 'numberKey'))
      )
      .execute()
  })
}

/** When an account changes hands, its rows stay with the member that they name. */
export async function releaseSheetRows(tx: Tx, { id, memberId }: AccountRow): Promise<void> {
  await tx
    .updateTable('recoveryRows')
    .set({ accountId: null })
    .where('accountId', '=', id)
    .where('memberId', '!=', memberId)
    .execute()
}
