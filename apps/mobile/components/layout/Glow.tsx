import { useId, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { colors } from '@/lib/theme'

const SIZE = 360

export function Glow(): ReactElement {
  const id = `glow${useId().replace(/\W/g, '')}`
  return (
    <View aria-hidden className="absolute left-0 top-0">
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id={id} cx="0" cy="0" r={SIZE} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.glow} />
            <Stop offset="1" stopColor={colors.page} />
          </RadialGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}
