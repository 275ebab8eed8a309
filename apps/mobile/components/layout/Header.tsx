import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { use, type ReactElement, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { IconButton } from '@/components/ui/controls/IconButton'
import { COMPACT_SCALE, Text } from '@/components/ui/display/Text'
import { usePane, usePaneWidth } from '@/hooks/ui/usePane'
import { ScreenDataContext } from '@/hooks/data/useScreenData'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { widestWord } from '@/lib/textWidth'

export interface HeaderProps {
  title: string
  subtitle?: string
  /** A small line above the title. */
  overline?: string
  leading?: ReactNode
  actions?: ReactNode
}

/** A browser has no pull to refresh. A list's button refreshes the detail beside it too. */
function RefreshButton(): ReactNode {
  const data = use(ScreenDataContext)
  const pane = usePane()
  if (Platform.OS !== 'web' || !data?.hasSources) return null
  if (pane?.side === 'detail' && pane.split) return null
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      needsInternet
      busy={data.refreshing}
      onPress={data.refresh}
      className="-ml-1 -mr-2"
    />
  )
}

const LETTER_WIDTH = 5.5
const TITLE_SIZE = 16
const LEAST_ROOM = 88
const MOST_ROOM = 150
/** A title that would need more than its pane at this rate takes the smaller type. */
const TITLE_WIDTH_PER_LETTER = 13

/** A title that would be squeezed pushes the actions under it. Two icons always fit beside it. */
function roomFor(title: string, scale: number): number {
  const wanted = Math.max(LEAST_ROOM, title.length * LETTER_WIDTH, widestWord(title) * TITLE_SIZE)
  return Math.min(MOST_ROOM, wanted * scale)
}

export function Header({ title, subtitle, overline, leading, actions }: HeaderProps): ReactElement {
  const scale = Math.min(useTextScale(), COMPACT_SCALE)
  const isLong = title.length * TITLE_WIDTH_PER_LETTER > usePaneWidth()
  const longVariant = scale > 1 ? 'body' : 'large'
  const caption = (text: string | undefined): ReactNode =>
    text !== undefined && (
      <Text variant="caption" tone="muted" compact numberOfLines={2}>
        {text}
      </Text>
    )
  return (
    <View className="flex-row flex-wrap items-center gap-1 px-4 py-3">
      <View
        className="min-h-11 shrink grow flex-row items-center"
        style={{ flexBasis: 32 + roomFor(title, scale) }}
      >
        {leading}
        <View className="flex-1">
          {caption(overline)}
          <Text
            role="heading"
            aria-level={1}
            variant={isLong ? longVariant : 'title'}
            strong
            compact
            numberOfLines={3}
          >
            {title}
          </Text>
          {caption(subtitle)}
        </View>
      </View>
      <View className="ml-auto max-w-full flex-row flex-wrap items-center justify-end gap-2">
        <RefreshButton />
        {actions}
      </View>
    </View>
  )
}
