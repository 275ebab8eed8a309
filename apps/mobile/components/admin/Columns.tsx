import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { usePaneWidth } from '@/hooks/usePane'

const TWO_COLUMNS_FROM = 680

/** Side by side where there is room, and otherwise one under the other. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const wide = usePaneWidth() >= TWO_COLUMNS_FROM
  const column = wide ? 'flex-1 gap-3' : 'gap-3'
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={column}>{left}</View>
      <View className={column}>{right}</View>
    </View>
  )
}
