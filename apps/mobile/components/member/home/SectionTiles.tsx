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
import { useTextRoom } from '@/hooks/ui/usePane'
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

/** The longest name with its icon, and a gap. */
const TILE_WIDTH = 112
const GUTTERS = 24

/** As many across as fit, in rows of about the same length. */
export function SectionTiles(): ReactElement {
  const { member } = useIdentity()
  const tiles = member.role === 'admin' ? [...sections, admin] : sections
  const fitting = Math.max(1, Math.floor((useTextRoom() - GUTTERS) / TILE_WIDTH))
  const across = Math.ceil(tiles.length / Math.ceil(tiles.length / fitting))
  const flexBasis = `${100 / (across + 0.5)}%` as const
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ href, label, Glyph }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.navigate(href)}
          style={{ flexBasis }}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-control border border-line bg-card py-2 active:bg-selected web:hover:bg-selected"
        >
          <Glyph size={16} color={colors.link} />
          <Text variant="caption">{label}</Text>
        </Pressable>
      ))}
    </View>
  )
}
