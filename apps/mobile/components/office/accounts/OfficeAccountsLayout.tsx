import { useGlobalSearchParams, useLocalSearchParams } from 'expo-router'
import Wallet from 'lucide-react-native/icons/wallet'
import { useState, type ReactElement, type ReactNode } from 'react'
import { accountStatuses, type AccountStatus } from '@coop/domain'
import { accountStatusNames } from '@/components/member/accounts/accountLooks'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, Chips, PagedList, SearchField, SelectInput } from '@/components/ui'
import { useAccountSearch } from '@/hooks/data/useOfficeAccounts'
import { useSchemes } from '@/hooks/data/useSchemes'
import { useCloseOnChange } from '@/hooks/ui/useRecordPaths'
import { OFFICE_ACCOUNTS, officeAccountHref, OfficeAccountRow } from './OfficeAccountRow'

type Asked = { schemeId?: string }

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
  message: 'Type any part of an account number, scheme, or member’s name or number.',
}

export function SchemeFilter(props: {
  value?: string
  onChange: (id?: string) => void
}): ReactNode {
  const { data: schemes = [] } = useSchemes()
  if (schemes.length < 2 && !props.value) return null
  const options = [
    { value: undefined, label: 'All schemes' },
    ...schemes.map(({ id, name }) => ({ value: id, label: name })),
  ]
  return (
    <SelectInput label="Scheme" options={options} value={props.value} onChange={props.onChange} />
  )
}

function AccountList({ asked }: { asked: string | undefined }): ReactElement {
  const [schemeId, setSchemeId] = useState(asked)
  useCloseOnChange(schemeId)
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
        query={useAccountSearch({ q, status, schemeId })}
        keyOf={(account) => account.id}
        hrefOf={officeAccountHref}
        header={
          <>
            <SearchField label="Search accounts" value={q} onChange={setSearch} />
            <SchemeFilter value={schemeId} onChange={setSchemeId} />
            <Chips label="Status" options={filters} value={status} onChange={setStatus} />
          </>
        }
        empty={{ icon: Wallet, ...(q || status || schemeId ? noMatch : noneYet) }}
        renderRow={(account) => (
          <OfficeAccountRow account={account} href={officeAccountHref(account)} />
        )}
      />
    </Screen>
  )
}

export function OfficeAccountsLayout(): ReactElement {
  // A link within the app gives its query to the layout, and a typed address to the route under it.
  const { schemeId } = { ...useGlobalSearchParams<Asked>(), ...useLocalSearchParams<Asked>() }
  return <TwoPane base={OFFICE_ACCOUNTS} list={<AccountList asked={schemeId} />} />
}
