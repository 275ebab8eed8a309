import type { ReactElement } from 'react'
import type { Scheme } from '@coop/contracts'
import { accountRules, shownBalance } from '@coop/domain'
import { ListRow, Money } from '@/components/ui'
import { accountCounts } from './schemeWords'

interface SchemeRowProps {
  scheme: Pick<Scheme, 'name' | 'type' | 'balance' | 'activeAccounts' | 'closedAccounts'>
  href: string
}

export function SchemeRow({ scheme, href }: SchemeRowProps): ReactElement {
  return (
    <ListRow
      href={href}
      title={scheme.name}
      subtitle={accountCounts(scheme)}
      value={<Money strong amount={shownBalance(scheme.type, scheme.balance)} />}
      note={accountRules[scheme.type].isSavings ? undefined : 'owed'}
    />
  )
}
