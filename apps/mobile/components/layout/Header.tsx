import { router, useNavigation } from 'expo-router'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { use, type ReactElement, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { usePane } from '@/hooks/usePane'
import { ScreenDataContext } from '@/hooks/useScreenData'
import { useTextScale } from '@/hooks/useTextScale'

export interface HeaderProps {
  title: string
  subtitle?: string
  /** A small line above the title. */
  overline?: string
  /** The parent's address. Back goes there when a deep link left nothing to go back to. */
  back?: string
  actions?: ReactNode
}

function BackButton({ parent }: { parent: string }): ReactNode {
  const navigation = useNavigation()
  const pane = usePane()
  const toList = pane?.side === 'detail' && pane.base === parent
  if (toList && pane.split) return null
  const goBack = (): void => {
    const state = navigation.getState()
    const hasPrevious = state?.type === 'stack' ? state.index > 0 : navigation.canGoBack()
    const outer = navigation.getParent()?.getState()
    // Opened from another section, as an account is from its holder's page.
    const cameAcross =
      state?.index === 0 &&
      outer?.type === 'stack' &&
      outer.routes.slice(0, outer.index).some(({ name }) => name !== 'index')
    if (cameAcross) navigation.goBack()
    else if (toList) router.dismissTo(parent)
    else if (hasPrevious) navigation.goBack()
    else router.replace(parent)
  }
  return <IconButton icon={ArrowLeft} label="Back" tone="ink" onPress={goBack} className="-ml-3" />
}

/** A browser has no pull to refresh. A list's button refreshes the detail beside it too. */
function RefreshButton({ crowded }: { crowded: boolean }): ReactNode {
  const data = use(ScreenDataContext)
  const pane = usePane()
  if (Platform.OS !== 'web' || !data?.hasSources) return null
  if (pane?.side === 'detail' && (pane.split || crowded)) return null
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      needsInternet
      busy={data.refreshing}
      onPress={data.refresh}
    />
  )
}

const TITLE_LINES = 3
const LETTER_WIDTH = 11

/** A long title pushes the actions under it before it is cut short. */
const roomFor = (title: string): number =>
  Math.max(88, (title.length * LETTER_WIDTH) / (TITLE_LINES - 1))

export function Header({ title, subtitle, overline, back, actions }: HeaderProps): ReactElement {
  const textScale = useTextScale()
  const caption = (text: string | undefined): ReactNode =>
    text !== undefined && (
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    )
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">
      <View
        className="min-h-11 shrink grow flex-row items-center"
        style={{ flexBasis: 32 + roomFor(title) * textScale }}
      >
        {back !== undefined && <BackButton parent={back} />}
        <View className="flex-1">
          {caption(overline)}
          <Text role="heading" aria-level={1} variant="title" numberOfLines={TITLE_LINES}>
            {title}
          </Text>
          {caption(subtitle)}
        </View>
      </View>
      <View className="ml-auto max-w-full flex-row flex-wrap items-center justify-end gap-1">
        <RefreshButton crowded={!!actions} />
        {actions}
      </View>
    </View>
  )
}
