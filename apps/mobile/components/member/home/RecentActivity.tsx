import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { Home } from '@coop/contracts'
import { NoAccounts } from '@/components/member/accounts/NoAccounts'
import { transactionHref, TransactionRow } from '@/components/member/history/TransactionRow'
import { Card, RowGroup } from '@/components/ui/display/Card'
import { SectionLabel } from '@/components/ui/display/SectionLabel'
import { Text } from '@/components/ui/display/Text'

export function RecentActivity({ home, rows }: { home: Home; rows: number }): ReactElement {
  const { accounts, activity } = home
  if (accounts.length === 0) return <NoAccounts />
  return (
    <>
      <SectionLabel
        title="Recent activity"
        action={{ label: 'All accounts', onPress: () => router.navigate('/accounts') }}
      />
      {activity.length === 0 ? (
        <Card>
          <Text tone="muted">Money in and out will show here once the office posts it.</Text>
        </Card>
      ) : (
        <RowGroup>
          {activity.slice(0, rows).map((row) => (
            <TransactionRow
              key={row.id}
              row={row}
              href={transactionHref('/accounts', row.accountId, row.id)}
              schemeName={accounts.find(({ id }) => id === row.accountId)?.schemeName}
            />
          ))}
        </RowGroup>
      )}
    </>
  )
}
