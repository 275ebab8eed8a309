import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useOpenLink, useRoomForIcon } from '@/hooks/ui/usePane'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { widestWord } from '@/lib/textWidth'
import { colors, type Tone } from '@/lib/theme'
import { Badge } from '../display/Badge'
import type { Icon } from '../display/icon'
import { IconTile } from '../display/IconTile'
import { RowFrame, type RowAction } from './RowFrame'
import { Text } from '../display/Text'

interface Label {
  label: string
  tone?: Tone
}

interface ListRowProps extends RowAction {
  title: string
  subtitle?: string
  /** For a subtitle that is good news or a warning. */
  subtitleTone?: Tone
  icon?: Icon
  tone?: Tone
  /** In place of the icon: an avatar or a photo. */
  leading?: ReactNode
  badge?: Label
  /** Short words such as "New": beside a short title, and otherwise beside the subtitle. */
  marks?: Label[]
  /** A line of its own, under the subtitle. */
  status?: Label
  /** On the right, in place of the chevron: usually `<Money strong />`. */
  value?: ReactNode
  /** A small line under the value. */
  note?: string
  /** Buttons of their own, beside the row and outside its press target. */
  actions?: ReactNode
}

/** A long title claims more of the line, and a long word or amount as much as keeps it whole. */
function roomFor({ title, subtitle = '', badge }: ListRowProps): number {
  const smallWords = `${subtitle} ${badge?.label ?? ''}`
  const toRead = Math.max(title.length, subtitle.length) * 3.5
  return Math.min(200, Math.max(96, toRead, widestWord(title) * 14, widestWord(smallWords) * 12))
}

/** A title of more letters leaves no room on a phone's line for a mark. */
const SHORT_TITLE = 16

function Badged({ badges, children }: { badges: Label[]; children: ReactNode }): ReactNode {
  if (badges.length === 0) return children
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      {children}
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  )
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, subtitleTone, icon, tone, leading, badge, ...rest } = props
  const { marks = [], status, value, note, actions, ...action } = rest
  const textScale = useTextScale()
  const hasRoom = useRoomForIcon()
  const first = hasRoom && (icon ? <IconTile icon={icon} tone={tone} /> : leading)
  const wordsWidth = roomFor(props) * textScale
  const hasValue = value !== undefined || note !== undefined
  const { isOpen, opensBeside } = useOpenLink(action.href)
  const leadsOn = !opensBeside && (action.href !== undefined || action.onPress !== undefined)
  const isShort = title.length <= SHORT_TITLE
  const name = (
    <Text strong={action.selected} className="max-w-full shrink">
      {title}
    </Text>
  )
  const caption = subtitle !== undefined && (
    <Text variant="caption" tone={subtitleTone ?? 'muted'} className="max-w-full shrink">
      {subtitle}
    </Text>
  )
  const row = (
    <RowFrame {...action} className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5">
      {first}
      {/* Wraps, so that a long amount drops to its own line and is never cut short. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow gap-0.5" style={{ flexBasis: wordsWidth }}>
          <Badged badges={isShort ? marks : []}>{name}</Badged>
          <Badged badges={[...(isShort ? [] : marks), ...(badge ? [badge] : [])]}>{caption}</Badged>
          {status && (
            <Text variant="caption" tone={status.tone}>
              {status.label}
            </Text>
          )}
        </View>
        {hasValue && (
          <View className="ml-auto max-w-full items-end gap-0.5">
            {typeof value === 'string' ? <Text strong>{value}</Text> : value}
            {note !== undefined && (
              <Text variant="caption" tone="muted" figures>
                {note}
              </Text>
            )}
          </View>
        )}
      </View>
      {hasRoom && leadsOn && !hasValue && !actions && (
        <ChevronRight size={18} color={colors.muted} />
      )}
    </RowFrame>
  )
  if (!actions) return row
  return (
    <View
      className={`flex-row flex-wrap items-center ${isOpen ? 'bg-selected' : 'bg-transparent'}`}
    >
      <View className="shrink grow" style={{ flexBasis: wordsWidth + (first ? 80 : 28) }}>
        {row}
      </View>
      <View className="ml-auto max-w-full flex-row flex-wrap items-center gap-1 py-1.5 pr-2.5">
        {actions}
      </View>
    </View>
  )
}
