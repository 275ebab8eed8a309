import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tint, type Tone } from '@/lib/theme'
import { Text } from './Text'

export function Badge({ label, tone = 'link' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className="max-w-full flex-row">
      <Text
        variant="caption"
        tone={tone}
        className="shrink rounded-control px-2 py-0.5"
        style={{ backgroundColor: tint(tone) }}
      >
        {label}
      </Text>
    </View>
  )
}
