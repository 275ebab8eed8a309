import { useLocalSearchParams } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import type { Member, MemberChanges } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { roleNames } from '@/components/profile/roleNames'
import {
  Badge,
  Button,
  DetailRow,
  QueryState,
  RowGroup,
  SectionLabel,
  Sheet,
  toast,
} from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useChangeMember, useMember } from '@/hooks/useMembers'
import { MemberActions } from './MemberActions'
import { MemberForm } from './MemberForm'
import { memberBadges } from './memberLooks'

function EditMember({ member }: { member: Member }): ReactElement {
  const [editing, setEditing] = useState(false)
  const change = useChangeMember(member.id)
  const save = async (changes: MemberChanges): Promise<void> => {
    await change.save(changes)
    setEditing(false)
    toast('Member saved')
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        accessibilityLabel="Edit member"
        needsInternet
        onPress={() => setEditing(true)}
      />
      <Sheet title="Edit member" visible={editing} onClose={() => setEditing(false)}>
        <MemberForm member={member} onSubmit={(_, changes) => save(changes)} />
      </Sheet>
    </>
  )
}

function MemberDetails({ member }: { member: Member }): ReactElement {
  const format = useFormat()
  return (
    <>
      <RowGroup>
        <DetailRow label="Status" value={<Badge {...memberBadges[member.status]} />} />
        <DetailRow label="Role" value={roleNames[member.role]} />
        <DetailRow label="Username" value={member.username ?? 'Not chosen yet'} />
        <DetailRow label="E-mail" value={member.email ?? 'None'} />
        <DetailRow label="Phone" value={member.phone ?? 'None'} />
        <DetailRow label="Added" value={format.dateOf(member.createdAt)} />
      </RowGroup>
      <SectionLabel title="Access" />
      <MemberActions member={member} />
    </>
  )
}

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useMember(id)
  const member = query.data
  return (
    <Screen
      title={member?.fullName ?? 'Member'}
      subtitle={member && `Membership number ${member.membershipNo}`}
      back="/admin/members"
      narrow
      actions={member && <EditMember member={member} />}
    >
      <QueryState query={query}>{(data) => <MemberDetails member={data} />}</QueryState>
    </Screen>
  )
}
