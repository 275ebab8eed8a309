import { router } from 'expo-router'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import FileText from 'lucide-react-native/icons/file-text'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Send from 'lucide-react-native/icons/send'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Users from 'lucide-react-native/icons/users'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui/display/Text'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useRoomForIcon } from '@/hooks/ui/usePane'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { colors } from '@/lib/theme'

const sections = [
  { href: '/accounts', label: 'Accounts', Glyph: Wallet },
  { href: '/recovery', label: 'Recovery', Glyph: CalendarCheck },
  { href: '/documents', label: 'Documents', Glyph: FileText },
  { href: '/applications', label: 'Applications', Glyph: Send },
  { href: '/news', label: 'News', Glyph: Newspaper },
  { href: '/board', label: 'Board', Glyph: Users },
]
const admin = { href: '/admin', label: 'Admin', Glyph: ShieldCheck }

/** Three across, or fewer where large text needs the room. */
export function SectionTiles(): ReactElement {
  const { member } = useIdentity()
  const textScale = useTextScale()
  const size = { minWidth: 88 * textScale, flexBasis: textScale > 1.15 ? '45%' : '30%' } as const
  const shape = useRoomForIcon() ? 'flex-col gap-1.5' : 'flex-row gap-3 px-3.5'
  return (
    <View className="flex-row flex-wrap gap-2">
      {(member.role === 'admin' ? [...sections, admin] : sections).map(({ href, label, Glyph }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.navigate(href)}
          style={size}
          className={`grow items-center rounded-card border border-line bg-card py-2.5 active:bg-selected web:hover:bg-selected ${shape}`}
        >
          <Glyph size={20} color={colors.link} />
          <Text className="text-center">{label}</Text>
        </Pressable>
      ))}
    </View>
  )
}
