import { useLocalSearchParams } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import type { Member, MemberChanges } from '@coop/contracts'
import { SheetButton } from '@/components/admin/SheetButton'
import { Screen } from '@/components/layout'
import { roleNames } from '@/components/profile/roleNames'
import { Badge, DetailRow, QueryState, RowGroup, SectionLabel, toast } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useChangeMember, useMember } from '@/hooks/useMembers'
import { isGone } from '@/lib/errors'
import { MemberAccounts } from './MemberAccounts'
import { MemberActions } from './MemberActions'
import { MemberForm } from './MemberForm'
import { memberBadges } from './memberLooks'

function EditMember({ member }: { member: Member }): ReactElement {
  const change = useChangeMember(member.id)
  const save = async (changes: MemberChanges): Promise<void> => {
    await change.save(changes)
    toast('Member saved')
  }
  return (
    <SheetButton title="Edit member" label="Edit" icon={Pencil}>
      {(close) => (
        <MemberForm member={member} onSubmit={(_, changes) => save(changes).then(close)} />
      )}
    </SheetButton>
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
      <MemberAccounts member={member} />
      <SectionLabel title="Access" />
      <MemberActions member={member} />
    </>
  )
}

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useMember(id)
  const member = isGone(query.error) ? undefined : query.data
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
