import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from './Text'

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? [])
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase()
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Text strong allowFontScaling={false} style={{ fontSize: size / 2.9, lineHeight: size / 2 }}>
        {initialsOf(name)}
      </Text>
    </View>
  )
}
