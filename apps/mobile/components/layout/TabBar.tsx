import { router } from 'expo-router'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import House from 'lucide-react-native/icons/house'
import Menu from 'lucide-react-native/icons/menu'
import Newspaper from 'lucide-react-native/icons/newspaper'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Wallet from 'lucide-react-native/icons/wallet'
import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui/display/Text'
import { useBreakpoint } from '@/hooks/ui/useBreakpoint'
import { useIdentity } from '@/hooks/data/useIdentity'
import { colors } from '@/lib/theme'
import { usePlace } from '@/store/place'

export const RAIL_WIDTH = 88

const tabs = [
  { route: 'index', href: '/', label: 'Home', Glyph: House },
  { route: 'accounts', href: '/accounts', label: 'Accounts', Glyph: Wallet },
  { route: 'news', href: '/news', label: 'News', Glyph: Newspaper },
  { route: 'admin', href: '/admin', label: 'Admin', Glyph: ShieldCheck },
  { route: 'more', href: '/more', label: 'More', Glyph: Menu },
] as const

type Tab = (typeof tabs)[number]

interface TabButtonProps {
  tab: Tab
  selected: boolean
  inRail: boolean
  navigation: BottomTabBarProps['navigation']
}

const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { tab, selected, inRail, navigation } = props
  // A tab reopens where it was left; pressing it again goes to its first screen.
  const onPress = (): void => {
    const { routes, index } = navigation.getState()
    if (tab.route !== routes[index]?.name) navigation.navigate(tab.route)
    else if (usePlace.getState().pathname !== tab.href) router.dismissTo(tab.href)
  }
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      className={`items-center gap-1 py-2 active:opacity-70 ${inRail ? 'shrink' : 'flex-1'}`}
    >
      <View className={`rounded-full px-4 py-1 ${selected ? 'bg-primary' : 'bg-transparent'}`}>
        <tab.Glyph size={20} color={selected ? colors.ink : colors.muted} />
      </View>
      <Text variant="caption" tone={selected ? 'ink' : 'muted'} strong={selected} compact>
        {tab.label}
      </Text>
    </Pressable>
  )
})

/** Bottom tabs on a phone, a rail on a tablet. Sections with no tab of their own count as More. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isWide } = useBreakpoint()
  const isAdmin = useIdentity().member.role === 'admin'
  const shown = tabs.filter((tab) => tab.route !== 'admin' || (isAdmin && isWide))
  const current = state.routes[state.index]?.name
  // What's new opens from Home.
  const section = current === 'activity' ? 'index' : current
  const selected = shown.find((tab) => tab.route === section)?.route ?? 'more'
  return (
    <View
      role="tablist"
      aria-label="Sections"
      className={`border-line bg-bar ${isWide ? 'flex-col gap-1 border-r' : 'flex-row border-t'}`}
      style={{
        paddingBottom: insets.bottom,
        ...(isWide && { width: RAIL_WIDTH, paddingTop: insets.top + 12 }),
      }}
    >
      {shown.map((tab) => (
        <TabButton
          key={tab.route}
          tab={tab}
          selected={tab.route === selected}
          inRail={isWide}
          navigation={navigation}
        />
      ))}
    </View>
  )
}
