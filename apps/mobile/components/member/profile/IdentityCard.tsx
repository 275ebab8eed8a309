import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Avatar, Badge, Card, Text } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useRoomForIcon } from '@/hooks/ui/usePane'
import { roleNames } from './roleNames'

export function IdentityCard(): ReactElement {
  const { member, society } = useIdentity()
  const isRow = useRoomForIcon()
  return (
    <Card accessible className={`gap-3.5 ${isRow ? 'flex-row items-center' : 'flex-col'}`}>
      <Avatar name={member.fullName} size={56} />
      <View className="shrink gap-1">
        <Text variant="large" strong>
          {member.fullName}
        </Text>
        <Text variant="caption" tone="muted">
          {society.name}
        </Text>
        <Badge label={`${roleNames[member.role]} · No. ${member.membershipNo}`} />
      </View>
    </Card>
  )
}
