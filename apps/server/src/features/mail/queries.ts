import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { MailFailureRow } from '../../platform/database/tables'

const SHOWN_FAILURES = 20

export async function insertFailure(
  tx: Tx,
  row: MailFailureRow,
  forgetBefore: number
): Promise<void> {
  await tx
    .deleteFrom('mailFailures')
    .where('societyId', '=', row.societyId)
    .where('failedAt', '<', forgetBefore)
    .execute()
  await tx.insertInto('mailFailures').values(row).execute()
}

export function selectFailures(
  db: Db,
  { societyId }: Scope,
  since: number
): Promise<Omit<MailFailureRow, 'societyId'>[]> {
  return db
    .selectFrom('mailFailures')
    .select(['id', 'recipient', 'subject', 'cause', 'failedAt'])
    .where('societyId', '=', societyId)
    .where('failedAt', '>=', since)
    .orderBy('failedAt', 'desc')
    .limit(SHOWN_FAILURES)
    .execute()
}
