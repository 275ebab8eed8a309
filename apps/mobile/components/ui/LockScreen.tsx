import Lock from 'lucide-react-native/icons/lock'
import { useEffect, type ReactElement } from 'react'
import { BackHandler, ScrollView } from 'react-native'
import { unlock } from '@/hooks/useAppLock'
import { signOut } from '@/hooks/useAuth'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { TopLayer } from './FullModal'

export function LockScreen(): ReactElement {
  useEffect(() => void unlock(), [])
  return (
    <TopLayer onRequestClose={() => BackHandler.exitApp()}>
      <ScrollView className="bg-page" contentContainerClassName="grow justify-center p-4">
        <EmptyState
          icon={Lock}
          title="Coop Portal is locked"
          message="Use your fingerprint, face or screen lock to open it."
          action={{ label: 'Unlock', onPress: () => void unlock() }}
        />
        <Button
          variant="quiet"
          label="Sign in with password"
          needsInternet
          onPress={() => void signOut('ended')}
        />
      </ScrollView>
    </TopLayer>
  )
}
