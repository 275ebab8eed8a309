import type { ReactElement } from 'react'
import { View } from 'react-native'
import { colors, tint, type Tone } from '@/lib/theme'
import type { Icon } from './icon'

interface IconTileProps {
  icon: Icon
  tone?: Tone
  size?: number
}

export function IconTile({ icon: Glyph, tone = 'link', size = 40 }: IconTileProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-control"
      style={{ width: size, height: size, backgroundColor: tint(tone) }}
    >
      <Glyph size={size / 2} color={colors[tone]} />
    </View>
  )
}
