import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { Account } from '@coop/contracts'
import { DetailRow, RowGroup } from '@/components/ui'
import { usePullToRefresh } from '@/components/ui/lists/usePullToRefresh'
import type { AccountState } from '@/hooks/data/useRecentHistory'
import { useScreenData } from '@/hooks/data/useScreenData'
import { useFormat } from '@/hooks/ui/useFormat'
import { accountLooks, accountStatusNames } from './accountLooks'

interface DetailsTabProps {
  account: Account
  recent: AccountState['recent']
  /** The hero and the tabs, which scroll with the details. */
  header: ReactNode
  /** A link to the account's corrections, if it has any. */
  corrections: ReactNode
}

function Facts({ account }: { account: Account }): ReactElement {
  const format = useFormat()
  return (
    <RowGroup>
      <DetailRow label="Scheme" value={account.schemeName} />
      <DetailRow label="Account number" value={account.accountNo} />
      <DetailRow label="Type" value={accountLooks[account.type].name} />
      <DetailRow label="Opened" value={format.date(account.openedOn)} />
      <DetailRow label="Status" value={accountStatusNames[account.status]} />
    </RowGroup>
  )
}

/** An account's terms, then the facts that every account has. It scrolls itself. */
export function DetailsTab(props: DetailsTabProps): ReactElement {
  const { account, recent, header, corrections } = props
  useScreenData(recent)
  return (
    <ScrollView
      refreshControl={usePullToRefresh()}
      tabIndex={0}
      contentContainerClassName="gap-3 px-4 pb-6"
    >
      {header}
      <Facts account={account} />
      {corrections}
    </ScrollView>
  )
}
