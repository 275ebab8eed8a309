import { POSTINGS_PER_ACCOUNT } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { prepared } from '../../platform/database/prepared'
import { transactionColumns, type ShownTransactionRow } from '../ledger/service'

const ACTIVITY_ROWS = 5

type MemberScope = Scope & { memberId: string }

/** Looks only at the last few rows of each account. Within a day, the latest posting is first. */
export const selectActivity: (db: Db, member: MemberScope) => Promise<ShownTransactionRow[]> =
  prepared((db, { societyId, memberId }: MemberScope) => {
    const oldestWanted = db
      .selectFrom('transactions')
      .select('position')
      .where('accountId', '=', sql.ref<string>('accounts.id'))
      .orderBy('position', 'desc')
      .limit(sql.lit(1))
      .offset(sql.lit(ACTIVITY_ROWS - 1))
    return db
      .selectFrom('accounts')
      .crossJoin('transactions as recent')
      .select(transactionColumns.map((column) => `recent.${column}` as const))
      .where('accounts.societyId', '=', societyId)
      .where('accounts.memberId', '=', memberId)
      .whereRef('recent.accountId', '=', 'accounts.id')
      .where('recent.position', '>=', sql<number>`coalesce(${oldestWanted}, 0)`)
      .orderBy(sql`recent.position / ${sql.lit(POSTINGS_PER_ACCOUNT)}`, 'desc')
      .orderBy('recent.postedAt', 'desc')
      .orderBy('recent.position', 'desc')
      // One import posts to several accounts at the same instant and position.
      .orderBy('recent.accountId')
      .limit(sql.lit(ACTIVITY_ROWS))
  })
