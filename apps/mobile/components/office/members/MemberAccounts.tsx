import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import type { Member } from '@coop/contracts'
import { AccountRow } from '@/components/member/accounts/AccountRow'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { AccountForm } from '@/components/office/accounts/AccountForm'
import { officeAccountHref } from '@/components/office/accounts/OfficeAccountRow'
import { Button, QueryState, RowGroup, SectionLabel, Text } from '@/components/ui'
import { useAccountSearch } from '@/hooks/data/useOfficeAccounts'

export function MemberAccounts({ member }: { member: Member }): ReactElement {
  const accounts = useAccountSearch({ memberId: member.id })
  return (
    <>
      <SectionLabel title="Accounts" />
      <QueryState query={{ ...accounts, data: accounts.items }}>
        {(items) =>
          items.length === 0 ? (
            <Text tone="muted">No scheme accounts yet.</Text>
          ) : (
            <RowGroup>
              {items.map((account) => (
                <AccountRow key={account.id} account={account} href={officeAccountHref(account)} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {accounts.hasMore && (
        <Button variant="quiet" label="Show more" needsInternet onPress={accounts.loadMore} />
      )}
      <SheetButton title="Open an account" label="Open an account" icon={Plus}>
        {(close) => <AccountForm holder={member} onSaved={close} />}
      </SheetButton>
    </>
  )
}
