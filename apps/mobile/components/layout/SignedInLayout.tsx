import { useIsFocused, usePathname } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Identity } from '@coop/contracts'
import { ToastBar } from '@/components/ui/overlays/ToastBar'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { IdentityContext, useIdentityRefresh } from '@/hooks/data/useIdentity'
import { PaneWidthContext } from '@/hooks/ui/usePane'
import { useEntryAlerts } from '@/hooks/data/useEntryAlerts'
import { useHistoryPrefetch } from '@/hooks/data/useRecentHistory'
import { useSavedLists } from '@/hooks/data/useSavedLists'
import { usePlace } from '@/store/place'
import { useSession } from '@/store/session'
import { Covered } from './Covered'
import { RAIL_WIDTH, TabBar } from './TabBar'

// A browser's Back retraces every step. Android's visits each tab once, and then leaves the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history'

function TabScene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused()
  const { isWide } = useBreakpoint()
  const { bottom } = useSafeAreaInsets()
  return (
    <Covered when={!focused} className="flex-1 bg-page">
      <View className="flex-1">{children}</View>
      {focused && <ToastBar inset={isWide ? bottom : 0} />}
    </Covered>
  )
}

function PlaceWatcher(): null {
  const pathname = usePathname()
  useLayoutEffect(() => usePlace.setState({ pathname }), [pathname])
  return null
}

function Sections({ identity }: { identity: Identity }): ReactElement {
  const { isWide, width } = useBreakpoint()
  const { left, right } = useSafeAreaInsets()
  useIdentityRefresh()
  useEntryAlerts()
  useHistoryPrefetch()
  useSavedLists()
  return (
    <IdentityContext value={identity}>
      <PaneWidthContext value={width - left - right - (isWide ? RAIL_WIDTH : 0)}>
        <PlaceWatcher />
        <Tabs
          backBehavior={BACK_BEHAVIOR}
          tabBar={(props) => <TabBar {...props} />}
          screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        >
          <Tabs.Screen name="index" />
          <Tabs.Protected guard={identity.member.role === 'admin'}>
            <Tabs.Screen name="admin" />
          </Tabs.Protected>
        </Tabs>
      </PaneWidthContext>
    </IdentityContext>
  )
}

/** Every file or folder beside this layout is a section that keeps its own place. */
export function SignedInLayout(): ReactNode {
  const session = useSession((state) => state.session)
  return session && <Sections identity={session} />
}
