import { router } from 'expo-router'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import type { Home } from '@coop/contracts'
import {
  activeAccounts,
  isActive,
  isSavings,
  totalledAccounts,
} from '@/components/member/accounts/accountLooks'
import { AccountRow } from '@/components/member/accounts/AccountRow'
import { NoAccounts } from '@/components/member/accounts/NoAccounts'
import { WaitingApplications } from '@/components/member/activity/WaitingApplications'
import { Screen } from '@/components/layout/Screen'
import { LatestNews } from '@/components/member/news/LatestNews'
import { IconButton } from '@/components/ui/controls/IconButton'
import { Avatar } from '@/components/ui/display/Avatar'
import { RowGroup } from '@/components/ui/display/Card'
import { Hero } from '@/components/ui/display/Hero'
import { QueryState } from '@/components/ui/states/QueryState'
import { Skeleton, SkeletonRows } from '@/components/ui/states/Skeleton'
import { useHiddenAmounts } from '@/hooks/data/useHiddenAmounts'
import { useHome } from '@/hooks/data/useHome'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useAfterPaint } from '@/hooks/ui/useAfterPaint'
import { AmountsHiddenContext } from '@/hooks/ui/useFormat'
import { PaneWidthContext, usePaneWidth, useSlimPane, useTextRoom } from '@/hooks/ui/usePane'
import { heroFigures, OWED } from './heroFigures'
import { NewEntries } from './NewEntries'
import { RecentActivity } from './RecentActivity'
import { SectionTiles } from './SectionTiles'

/** Two columns of 380, their gap and the gutters. */
const TWO_COLUMNS_FROM = 808
const TABLET_FROM = 600

function Total({ home }: { home: Home }): ReactElement {
  const active = home.accounts.filter(isActive)
  if (active.length > 0 && !active.some(isSavings)) {
    const figures = heroFigures(home).filter(({ label }) => label !== OWED)
    return <Hero label={OWED} amount={home.owed} figures={figures} />
  }
  const label = active.length > 0 ? `Total across ${totalledAccounts(active)}` : 'Your total'
  return <Hero label={label} amount={home.total} figures={heroFigures(home)} />
}

/** What waits for the member, then their active accounts. */
function Standing({ home }: { home: Home }): ReactElement {
  const { accounts, unseen, waitingApplications } = home
  const active = activeAccounts(accounts)
  return (
    <>
      {unseen.count > 0 && <NewEntries {...unseen} />}
      {waitingApplications.length > 0 && <WaitingApplications applications={waitingApplications} />}
      {accounts.length === 0 && <NoAccounts />}
      {active.length > 0 && (
        <RowGroup>
          {active.map((account) => (
            <AccountRow key={account.id} account={account} brief />
          ))}
        </RowGroup>
      )}
    </>
  )
}

/** The total is what is waited for, so everything under it follows by a frame. */
function Columns({ query }: { query: ReturnType<typeof useHome> }): ReactElement {
  const room = useTextRoom()
  const width = usePaneWidth()
  // With nothing loaded and nothing on its way, a second column would be blank.
  const isSplit = room >= TWO_COLUMNS_FROM && (query.data !== undefined || query.isLoading)
  const showsRest = useAfterPaint()
  const home = showsRest ? query.data : undefined
  const column = isSplit ? 'flex-1 gap-3' : 'gap-3'
  return (
    // Each column counts as a pane, with a gutter on either side.
    <PaneWidthContext value={isSplit ? width / 2 + 8 : width}>
      <View className={isSplit ? 'flex-row items-start gap-4' : 'gap-3'}>
        <View className={column}>
          <QueryState query={query} skeleton={<Skeleton className="h-[122px]" />}>
            {(loaded) => <Total home={loaded} />}
          </QueryState>
          {showsRest && query.isLoading && <SkeletonRows count={3} />}
          {home && <Standing home={home} />}
          {showsRest && <SectionTiles />}
        </View>
        <View className={column}>
          {isSplit && showsRest && query.isLoading && <SkeletonRows count={5} />}
          {home && <RecentActivity home={home} rows={room >= TABLET_FROM ? 5 : 3} />}
          {home && <LatestNews news={home.news} />}
        </View>
      </View>
    </PaneWidthContext>
  )
}

export function HomeScreen(): ReactElement {
  const { member, society } = useIdentity()
  const query = useHome()
  const { hidden, toggle } = useHiddenAmounts()
  // On the smallest phones the name needs the avatar's place. Profile is also under More.
  const hasRoom = !useSlimPane()
  const actions = (
    <>
      <IconButton
        icon={hidden ? EyeOff : Eye}
        label={hidden ? 'Show balances' : 'Hide balances'}
        onPress={toggle}
      />
      {hasRoom && (
        <Pressable
          role="button"
          aria-label="Profile"
          onPress={() => router.navigate('/profile')}
          className="rounded-full active:opacity-70"
        >
          <Avatar name={member.fullName} />
        </Pressable>
      )}
    </>
  )
  return (
    <Screen overline={society.name} title={member.fullName} actions={actions}>
      <AmountsHiddenContext value={hidden}>
        {/* It starts afresh with the first answer, so that the total is again drawn first. */}
        <Columns key={query.data ? 'loaded' : 'loading'} query={query} />
      </AmountsHiddenContext>
    </Screen>
  )
}
