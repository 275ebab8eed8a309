import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useScreenRefresh } from '@/hooks/data/useScreenData'
import { colors } from '@/lib/theme'

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const { refreshing, refresh } = useScreenRefresh()
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  )
}
