import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { Screen } from '@/components/layout'
import { Card, DetailRow, RowGroup, SectionLabel, SheetRow, SwitchRow, Text } from '@/components/ui'
import { useAppLockSetting } from '@/hooks/ui/useAppLock'
import { useIdentity } from '@/hooks/data/useIdentity'
import { ChangePasswordForm } from './ChangePasswordForm'
import { IdentityCard } from './IdentityCard'

export function ProfileScreen(): ReactElement {
  const { member, society } = useIdentity()
  const appLock = useAppLockSetting()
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
      <SheetRow icon={KeyRound} title="Change password" subtitle="Signs your other devices out">
        {(close) => <ChangePasswordForm onDone={close} />}
      </SheetRow>
      {appLock.available && (
        <Card>
          <SwitchRow
            label="Fingerprint or face lock"
            hint="Asked for when the app opens, and after a minute away"
            value={appLock.enabled}
            onChange={(enabled) => void appLock.change(enabled)}
          />
        </Card>
      )}
    </Screen>
  )
}
