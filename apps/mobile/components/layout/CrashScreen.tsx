import type { ErrorBoundaryProps } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/states/EmptyState'
import { restart } from '@/lib/device/restart'
import { warn } from '@/lib/errors'
import { eraseCache } from '@/lib/offlineCache'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // The cache goes first, in case something in it is what the screen could not draw.
  const startAgain = (): void =>
    void eraseCache()
      .catch(warn)
      .then(() => restart(retry))
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        isPage
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Your accounts are safe. If this keeps happening, tell your society's office."
        action={{ label: 'Try again', onPress: startAgain }}
      />
    </View>
  )
}
