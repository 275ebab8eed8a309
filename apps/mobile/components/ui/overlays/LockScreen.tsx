import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState, type ReactElement } from 'react'
import { BackHandler, ScrollView, View } from 'react-native'
import { unlock } from '@/hooks/ui/useAppLock'
import { signOut } from '@/hooks/data/useAuth'
import { dismissKeyboard } from '@/lib/device/keyboard'
import { Button } from '../controls/Button'
import { EmptyState } from '../states/EmptyState'
import { Notice } from '../states/Notice'

/** No modal: iOS would not present one while a picker or the share sheet is still open. */
export function LockScreen(): ReactElement {
  const [problem, setProblem] = useState<string>()
  useEffect(() => {
    dismissKeyboard()
    void unlock().then(setProblem)
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp()
      return true
    })
    return () => back.remove()
  }, [])
  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <ScrollView className="bg-page" contentContainerClassName="grow justify-center p-4">
        <EmptyState
          icon={Lock}
          title="Coop Portal is locked"
          message="Use your fingerprint, face or screen lock to open it."
          action={{ label: 'Unlock', onPress: () => void unlock().then(setProblem) }}
        />
        {problem !== undefined && (
          <View className="mb-2 w-full max-w-sm self-center">
            <Notice kind="error" message={problem} />
          </View>
        )}
        <Button
          variant="quiet"
          label="Sign in with password"
          needsInternet
          onPress={() => void signOut('ended')}
        />
      </ScrollView>
    </View>
  )
}
