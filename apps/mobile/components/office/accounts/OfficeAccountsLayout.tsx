import Wallet from 'lucide-react-native/icons/wallet'
import { useState, type ReactElement } from 'react'
import { accountStatuses, type AccountStatus } from '@coop/domain'
import { accountStatusNames } from '@/components/member/accounts/accountLooks'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, Chips, PagedList, SearchField } from '@/components/ui'
import { useAccountSearch } from '@/hooks/data/useOfficeAccounts'
import { OFFICE_ACCOUNTS, officeAccountHref, OfficeAccountRow } from './OfficeAccountRow'

const filters = [
  { value: undefined, label: 'All' },
  ...accountStatuses.map((value) => ({ value, label: accountStatusNames[value] })),
]

const noneYet = {
  title: 'No accounts yet',
  message: 'Add one, or bring them all in under Import.',
}
const noMatch = {
  title: 'No account matches',
  message: 'Type the start of an account number, scheme, or member’s name or number.',
}

function AccountList(): ReactElement {
  const [q, setSearch] = useState('')
  const [status, setStatus] = useState<AccountStatus>()
  return (
    <Screen
      title="Accounts"
      back="/admin"
      scroll={false}
      actions={<AddButton label="Add" name="Add account" href={`${OFFICE_ACCOUNTS}/new`} />}
    >
      <PagedList
        query={useAccountSearch({ q, status })}
        keyOf={(account) => account.id}
        hrefOf={officeAccountHref}
        header={
          <>
            <SearchField label="Search accounts" value={q} onChange={setSearch} />
            <Chips label="Status" options={filters} value={status} onChange={setStatus} />
          </>
        }
        empty={{ icon: Wallet, ...(q || status ? noMatch : noneYet) }}
        renderRow={(account) => (
          <OfficeAccountRow account={account} href={officeAccountHref(account)} />
        )}
      />
    </Screen>
  )
}

export function OfficeAccountsLayout(): ReactElement {
  return <TwoPane base={OFFICE_ACCOUNTS} list={<AccountList />} />
}
