import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useTextRoom } from '@/hooks/ui/usePane'

const TWO_COLUMNS_FROM = 680

export function useTwoColumns(): boolean {
  return useTextRoom() >= TWO_COLUMNS_FROM
}

interface ColumnsProps {
  left: ReactNode
  right: ReactNode
  /** In one column this comes last. It starts afresh as the device turns, so it holds no form. */
  underLeft?: ReactNode
}

/** Side by side where there is room, and otherwise one under the other. */
export function Columns({ left, right, underLeft }: ColumnsProps): ReactElement {
  const wide = useTwoColumns()
  const column = wide ? 'flex-1 gap-3' : 'gap-3'
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={column}>
        {left}
        {wide && underLeft}
      </View>
      <View className={column}>
        {right}
        {!wide && underLeft}
      </View>
    </View>
  )
}
