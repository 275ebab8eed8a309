import type { Home } from '@coop/contracts'
import type { AccountType, Nets, Position } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { prepared } from '../../platform/database/prepared'

type Holder = Scope & { memberId: string }

export const selectAskedAbout: (db: Db, holder: Holder) => Promise<Home['waitingApplications']> =
  prepared((db, { societyId, memberId }: Holder) =>
    db
      .selectFrom('applications')
      .select(['id', 'subject'])
      .where('societyId', '=', societyId)
      .where('memberId', '=', memberId)
      .where('status', '=', 'info_requested')
      .orderBy('id')
  )

export type Earnings = Pick<Nets, 'interestNet' | 'dividendNet'> & { type: AccountType }
type Until = Holder & { before: Position }

/** All that each of a member's accounts had earned before a position. */
export const selectEarnings: (db: Db, until: Until) => Promise<Earnings[]> = prepared(
  (db, { societyId, memberId, before }: Until) =>
    db
      .selectFrom('accounts')
      .crossJoin('transactions as latest')
      .select(['type', 'latest.interestNet', 'latest.dividendNet'])
      .where('accounts.societyId', '=', societyId)
      .where('memberId', '=', memberId)
      .whereRef('latest.accountId', '=', 'accounts.id')
      .where('latest.position', '=', ({ selectFrom }) =>
        selectFrom('transactions')
          .select(({ fn }) => fn.max('position').as('position'))
          .whereRef('accountId', '=', 'accounts.id')
          .where('position', '<', before)
      )
)
