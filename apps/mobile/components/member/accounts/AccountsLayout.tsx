import type { ReactElement } from 'react'
import type { Account } from '@coop/contracts'
import { Screen, TwoPane } from '@/components/layout'
import { YearStatement } from '@/components/member/statements/YearStatement'
import { QueryState, RowGroup, SectionLabel, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useHome } from '@/hooks/data/useHome'
import { useOpenFirst } from '@/hooks/ui/usePane'
import { activeAccounts, isActive, isSavings, totalledAccounts } from './accountLooks'
import { accountHref, AccountRow } from './AccountRow'
import { NoAccounts } from './NoAccounts'

const rowOf = (account: Account): ReactElement => <AccountRow key={account.id} account={account} />

function AccountGroups({ accounts }: { accounts: Account[] }): ReactElement {
  const active = activeAccounts(accounts)
  const closed = accounts.filter((account) => !isActive(account))
  const first = active[0] ?? closed[0]
  useOpenFirst(first && accountHref(first))
  if (!first) return <NoAccounts />
  return (
    <>
      {active.length > 0 && <RowGroup>{active.map(rowOf)}</RowGroup>}
      <YearStatement accounts={accounts} />
      {closed.length > 0 && (
        <>
          <SectionLabel title="Closed accounts" />
          <RowGroup>{closed.map(rowOf)}</RowGroup>
          <Text variant="caption" tone="muted">
            Closed accounts are not counted in your total.
          </Text>
        </>
      )}
    </>
  )
}

function AccountList(): ReactElement {
  const home = useHome()
  const format = useFormat()
  const active = home.data?.accounts.filter(isActive).filter(isSavings).length ?? 0
  const subtitle =
    home.data && active > 0
      ? `${format.money(home.data.total)} in ${totalledAccounts(home.data.accounts)}`
      : undefined
  return (
    <Screen title="Accounts" subtitle={subtitle}>
      <QueryState query={home}>
        {({ accounts }) => <AccountGroups accounts={accounts} />}
      </QueryState>
    </Screen>
  )
}

export function AccountsLayout(): ReactElement {
  return <TwoPane base="/accounts" list={<AccountList />} />
}
