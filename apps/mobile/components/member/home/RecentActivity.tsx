import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { Home } from '@coop/contracts'
import { ActivityRow } from '@/components/member/activity/ActivityRow'
import { Card, RowGroup } from '@/components/ui/display/Card'
import { SectionLabel } from '@/components/ui/display/SectionLabel'
import { Text } from '@/components/ui/display/Text'

const seeAll = { label: 'See all', onPress: () => router.navigate('/activity') }

export function RecentActivity({ home, rows }: { home: Home; rows: number }): ReactNode {
  const { accounts, activity } = home
  if (accounts.length === 0) return null
  return (
    <>
      <SectionLabel title="Recent activity" action={activity.length > 0 ? seeAll : undefined} />
      {activity.length === 0 ? (
        <Card>
          <Text tone="muted">Money in and out will show here once the office posts it.</Text>
        </Card>
      ) : (
        <RowGroup>
          {activity.slice(0, rows).map((row) => (
            <ActivityRow key={row.id} row={row} accounts={accounts} />
          ))}
        </RowGroup>
      )}
    </>
  )
}
