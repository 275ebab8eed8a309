import { router } from 'expo-router'
import { useDeferredValue, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import type { Home } from '@coop/contracts'
import { countOf } from '@coop/domain'
import { isActive } from '@/components/member/accounts/accountLooks'
import { AccountRow } from '@/components/member/accounts/AccountRow'
import { ScreenFrame } from '@/components/layout/ScreenFrame'
import { LatestNews } from '@/components/member/news/LatestNews'
import { Avatar } from '@/components/ui/display/Avatar'
import { RowGroup } from '@/components/ui/display/Card'
import { Hero } from '@/components/ui/display/Hero'
import { QueryState } from '@/components/ui/states/QueryState'
import { SectionLabel } from '@/components/ui/display/SectionLabel'
import { Skeleton, SkeletonRows } from '@/components/ui/states/Skeleton'
import { useHome } from '@/hooks/data/useHome'
import { useIdentity } from '@/hooks/data/useIdentity'
import { PaneWidthContext, usePaneWidth, useTextRoom } from '@/hooks/ui/usePane'
import { RecentActivity } from './RecentActivity'
import { SectionTiles } from './SectionTiles'

const TWO_COLUMNS_FROM = 600

function Total({ home: { accounts, total, totalsByType } }: { home: Home }): ReactElement {
  return (
    <Hero
      label={`Total across ${countOf(accounts.filter(isActive).length, 'active account')}`}
      amount={total}
      figures={[
        { label: 'Deposits', amount: totalsByType.deposit },
        { label: 'Contributions', amount: totalsByType.contribution },
        { label: 'Extras', amount: totalsByType.extra },
      ]}
    />
  )
}

function ActiveAccounts({ home }: { home: Home }): ReactNode {
  const active = home.accounts.filter(isActive)
  if (active.length === 0) return null
  return (
    <>
      <SectionLabel title="Your accounts" />
      <RowGroup>
        {active.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </RowGroup>
    </>
  )
}

export function HomeScreen(): ReactElement {
  const { member, society } = useIdentity()
  const isWide = useTextRoom() >= TWO_COLUMNS_FROM
  const width = usePaneWidth()
  const query = useHome()
  // The balance is what is waited for, so the lists follow it by a frame.
  const home = useDeferredValue(true, false) ? query.data : undefined
  const column = isWide ? 'flex-1 gap-3' : 'gap-3'
  return (
    <ScreenFrame
      overline={society.name}
      title={member.fullName}
      actions={
        <Pressable
          role="button"
          aria-label="Profile"
          onPress={() => router.navigate('/profile')}
          className="rounded-full active:opacity-70"
        >
          <Avatar name={member.fullName} />
        </Pressable>
      }
    >
      {/* Each column counts as a pane, with a gutter on either side. */}
      <PaneWidthContext value={isWide ? width / 2 + 8 : width}>
        <View className={isWide ? 'flex-row items-start gap-4' : 'gap-3'}>
          <View className={column}>
            <QueryState query={query} skeleton={<Skeleton className="h-[132px]" />}>
              {(loaded) => <Total home={loaded} />}
            </QueryState>
            <SectionTiles />
            {home && isWide && <ActiveAccounts home={home} />}
          </View>
          <View className={column}>
            {query.isLoading && <SkeletonRows count={3} />}
            {home && <RecentActivity home={home} rows={isWide ? 5 : 3} />}
            {home && <LatestNews news={home.news} />}
          </View>
        </View>
      </PaneWidthContext>
    </ScreenFrame>
  )
}
