import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/states/EmptyState'
import { useSession } from '@/store/session'
import { Screen } from './Screen'

export function NotFoundScreen(): ReactElement {
  const start = useSession((state) => (state.session ? '/' : '/login'))
  return (
    <Screen>
      <View className="grow justify-center">
        <EmptyState
          isPage
          icon={SearchX}
          title="Page not found"
          message="The link may be old or mistyped."
          action={{ label: 'Go to the start', onPress: () => router.replace(start) }}
        />
      </View>
    </Screen>
  )
}
