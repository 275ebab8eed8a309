import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Avatar, Badge, Card, Text } from '@/components/ui'
import { useIdentity } from '@/hooks/useIdentity'
import { roleNames } from './roleNames'

export function IdentityCard(): ReactElement {
  const { member, society } = useIdentity()
  return (
    <Card accessible className="flex-row items-center gap-3.5">
      <Avatar name={member.fullName} size={56} />
      <View className="flex-1 gap-1">
        <Text variant="large" strong>
          {member.fullName}
        </Text>
        <Text variant="caption" tone="muted">
          {society.name} · No. {member.membershipNo}
        </Text>
        <Badge label={roleNames[member.role]} />
      </View>
    </Card>
  )
}
