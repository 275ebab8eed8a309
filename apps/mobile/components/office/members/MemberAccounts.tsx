import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import type { HeldAccount, Member } from '@coop/contracts'
import { accountRules, toDecimal, toMinor } from '@coop/domain'
import { activeAccounts, isActive } from '@/components/member/accounts/accountLooks'
import { AccountRow } from '@/components/member/accounts/AccountRow'
import { YearStatement } from '@/components/member/statements/YearStatement'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { AccountForm } from '@/components/office/accounts/AccountForm'
import { officeAccountHref } from '@/components/office/accounts/OfficeAccountRow'
import { Button, Hero, QueryState, RowGroup, SectionLabel, Text } from '@/components/ui'
import { useAccountSearch } from '@/hooks/data/useOfficeAccounts'

/** As on the member's own Home: active accounts only, and loans never among the savings. */
function Totals({ accounts }: { accounts: HeldAccount[] }): ReactElement {
  const sumOf = (isSavings: boolean): bigint =>
    accounts
      .filter((account) => isActive(account) && accountRules[account.type].isSavings === isSavings)
      .reduce((sum, { balance }) => sum + BigInt(toMinor(balance)), 0n)
  const owed = -sumOf(false)
  return (
    <Hero
      label="Total savings"
      amount={toDecimal(sumOf(true))}
      figures={owed > 0 ? [{ label: 'Owed on loans', amount: toDecimal(owed) }] : undefined}
    />
  )
}

export function MemberAccounts({ member }: { member: Member }): ReactElement {
  const accounts = useAccountSearch({ memberId: member.id })
  const { items, hasMore } = accounts
  return (
    <>
      {items && items.length > 0 && !hasMore && <Totals accounts={items} />}
      <SectionLabel title="Accounts" />
      <QueryState query={{ ...accounts, data: items }}>
        {(rows) =>
          rows.length === 0 ? (
            <Text tone="muted">No scheme accounts yet.</Text>
          ) : (
            <RowGroup>
              {[...activeAccounts(rows), ...rows.filter((row) => !isActive(row))].map((account) => (
                <AccountRow key={account.id} account={account} href={officeAccountHref(account)} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {hasMore && (
        <Button
          variant="quiet"
          label="Show more, and the total"
          needsInternet
          onPress={accounts.loadMore}
        />
      )}
      <SheetButton title="Open an account" label="Open an account" icon={Plus}>
        {(close) => <AccountForm holder={member} onSaved={close} />}
      </SheetButton>
      {items && items.length > 0 && <YearStatement accounts={items} />}
    </>
  )
}
