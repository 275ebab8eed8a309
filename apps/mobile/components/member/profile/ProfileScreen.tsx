import KeyRound from 'lucide-react-native/icons/key-round'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Screen } from '@/components/layout'
import { DetailRow, ListRow, RowGroup, SectionLabel, Sheet, SwitchRow, Text } from '@/components/ui'
import { useAppLockSetting } from '@/hooks/ui/useAppLock'
import { useIdentity } from '@/hooks/data/useIdentity'
import { ChangePasswordForm } from './ChangePasswordForm'
import { IdentityCard } from './IdentityCard'

export function ProfileScreen(): ReactElement {
  const { member, society } = useIdentity()
  const appLock = useAppLockSetting()
  const [changing, setChanging] = useState(false)
  const close = (): void => setChanging(false)
  return (
    <Screen title="Profile" back="/more" narrow>
      <IdentityCard />
      <SectionLabel title="Your details" />
      <RowGroup>
        <DetailRow label="Society code" value={society.code} />
        <DetailRow label="Username" value={member.username} />
        <DetailRow label="E-mail" value={member.email ?? 'None'} />
        <DetailRow label="Phone" value={member.phone ?? 'None'} />
      </RowGroup>
      <Text variant="caption" tone="muted">
        Your society’s office keeps these details, and can change them for you.
      </Text>
      <SectionLabel title="Security" />
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title="Change password"
          subtitle="Signs your other devices out"
          onPress={() => setChanging(true)}
        />
        {appLock.available && (
          <View className="px-3.5 py-2">
            <SwitchRow
              label="Fingerprint or face lock"
              hint="Asked for when the app opens, and after a minute away"
              value={appLock.enabled}
              onChange={(enabled) => void appLock.change(enabled)}
            />
          </View>
        )}
      </RowGroup>
      <Sheet title="Change password" visible={changing} onClose={close}>
        <ChangePasswordForm onDone={close} />
      </Sheet>
    </Screen>
  )
}
