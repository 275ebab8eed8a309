import type { ReactElement } from 'react'
import type { HeldAccount } from '@coop/contracts'
import { accountRules, shownBalance } from '@coop/domain'
import { isActive } from '@/components/member/accounts/accountLooks'
import { ListRow, Money } from '@/components/ui'
import type { RowAction } from '@/components/ui/lists/RowFrame'

export const OFFICE_ACCOUNTS = '/admin/accounts'

export const officeAccountHref = ({ id }: { id: string }): string => `${OFFICE_ACCOUNTS}/${id}`

/** An account among those of many members, so it leads with its holder. */
export function OfficeAccountRow({
  account,
  ...action
}: { account: HeldAccount } & RowAction): ReactElement {
  return (
    <ListRow
      {...action}
      title={account.memberName}
      subtitle={`${account.accountNo} · ${account.schemeName}`}
      badge={isActive(account) ? undefined : { label: 'Closed', tone: 'muted' }}
      value={<Money strong amount={shownBalance(account.type, account.balance)} />}
      note={accountRules[account.type].isSavings ? undefined : 'owed'}
    />
  )
}
