import type { ReactElement } from 'react'
import { isSavings } from '@/components/member/accounts/accountLooks'
import { Chips, NoData, Skeleton, Text } from '@/components/ui'
import { useAccountSearch } from '@/hooks/data/useOfficeAccounts'

interface SavingsChoiceProps {
  memberId: string
  value?: string
  disabled?: boolean
  onChange: (accountId: string) => void
}

export const EXCESS_LABEL = 'Credit the rest to'

/** The member's accounts that could take what payroll deducted beyond what a loan owes. */
export function SavingsChoice({
  memberId,
  value = '',
  ...chips
}: SavingsChoiceProps): ReactElement {
  const accounts = useAccountSearch({ memberId, status: 'active' })
  const options = accounts.items
    ?.filter(isSavings)
    .map(({ id, schemeName, accountNo }) => ({ value: id, label: `${schemeName} · ${accountNo}` }))
  if (!options) return <NoData query={accounts} skeleton={<Skeleton className="h-11" />} />
  if (options.length === 0) {
    return <Text tone="warning">This member has no active savings account. Open one first.</Text>
  }
  return <Chips {...chips} label={EXCESS_LABEL} options={options} value={value} />
}
