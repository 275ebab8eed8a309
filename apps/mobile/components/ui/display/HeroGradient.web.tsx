import type { ReactElement } from 'react'
import { View } from 'react-native'

/** A browser draws it with no library, and with no second layout. */
export function HeroGradient(): ReactElement {
  return <View className="absolute inset-0 web:bg-gradient-to-br web:from-heroFrom web:to-heroTo" />
}
