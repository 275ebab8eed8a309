import type { ReactElement } from 'react'
import { View } from 'react-native'

/** A browser draws it with no library. */
export function Glow(): ReactElement {
  return <View className="absolute left-0 top-0 size-[360px] web:bg-corner-glow" />
}
