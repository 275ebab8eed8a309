import type { ReactElement } from 'react'
import type { Account } from '@coop/contracts'
import { ListRow } from '@/components/ui/lists/ListRow'
import { Money } from '@/components/ui/display/Money'
import { useSlimPane } from '@/hooks/ui/usePane'
import { accountCaption, accountLooks, isActive } from './accountLooks'

export const accountHref = ({ id }: Account): string => `/accounts/${id}`

export function AccountRow({ account, href }: { account: Account; href?: string }): ReactElement {
  const active = isActive(account)
  const hasRoom = !useSlimPane()
  return (
    <ListRow
      href={href ?? accountHref(account)}
      icon={hasRoom ? accountLooks[account.type].icon : undefined}
      tone={active ? 'link' : 'muted'}
      title={account.schemeName}
      subtitle={accountCaption(account)}
      badge={active ? undefined : { label: 'Closed', tone: 'muted' }}
      value={<Money strong amount={account.balance} />}
    />
  )
}
