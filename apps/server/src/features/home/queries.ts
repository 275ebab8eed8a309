import type { Home } from '@coop/contracts'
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
