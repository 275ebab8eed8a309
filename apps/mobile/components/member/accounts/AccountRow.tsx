import type { ReactElement } from 'react'
import type { Account } from '@coop/contracts'
import { shownBalance } from '@coop/domain'
import { ListRow } from '@/components/ui/lists/ListRow'
import { Money } from '@/components/ui/display/Money'
import { useFormat } from '@/hooks/ui/useFormat'
import { useSlimPane } from '@/hooks/ui/usePane'
import { accountLine } from './accountLine'
import { accountCaption, accountIcon, isActive, isSavings } from './accountLooks'

export const accountHref = ({ id }: Account): string => `/accounts/${id}`

interface AccountRowProps {
  account: Account
  href?: string
  /** The line that matters takes the place of the number and the type. */
  brief?: boolean
}

export function AccountRow({ account, href, brief }: AccountRowProps): ReactElement {
  const line = accountLine(account, useFormat())
  const words =
    brief && line
      ? { subtitle: line.label, subtitleTone: line.tone }
      : { subtitle: accountCaption(account), status: line }
  return (
    <ListRow
      {...words}
      href={href ?? accountHref(account)}
      icon={useSlimPane() ? undefined : accountIcon(account)}
      tone={isActive(account) ? 'link' : 'muted'}
      title={account.schemeName}
      value={<Money strong amount={shownBalance(account.type, account.balance)} />}
      note={isSavings(account) ? undefined : 'owed'}
    />
  )
}
