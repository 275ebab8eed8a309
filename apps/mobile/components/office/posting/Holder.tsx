import type { ReactElement } from 'react'
import type { HeldAccount } from '@coop/contracts'
import { Avatar, ListRow, RowGroup } from '@/components/ui'

/** Whose account is about to change. */
export function Holder({ account }: { account: HeldAccount }): ReactElement {
  const { memberName, membershipNo, schemeName, accountNo, status } = account
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={memberName} size={40} />}
        title={memberName}
        subtitle={`${accountNo} · ${schemeName} · Member\u00a0${membershipNo}`}
        badge={status === 'closed' ? { label: 'Closed', tone: 'debit' } : undefined}
      />
    </RowGroup>
  )
}
