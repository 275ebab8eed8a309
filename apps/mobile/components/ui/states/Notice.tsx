import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '@/hooks/ui/useAnnouncement'
import { colors, tint } from '@/lib/theme'
import { Text } from '../display/Text'

export const noticeLooks = {
  info: { tone: 'link', Glyph: Info },
  success: { tone: 'credit', Glyph: CircleCheck },
  warning: { tone: 'warning', Glyph: TriangleAlert },
  error: { tone: 'debit', Glyph: CircleAlert },
} as const

interface NoticeProps {
  message: string
  kind?: keyof typeof noticeLooks
  children?: ReactNode
}

export function Notice({ message, kind = 'info', children }: NoticeProps): ReactElement {
  const { tone, Glyph } = noticeLooks[kind]
  useAnnouncement(kind === 'error' && message)
  return (
    <View className="flex-row gap-2.5 rounded-control p-3" style={{ backgroundColor: tint(tone) }}>
      <Glyph size={20} color={colors[tone]} />
      <View className="flex-1 gap-2">
        <Text role={kind === 'error' ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        {children}
      </View>
    </View>
  )
}
