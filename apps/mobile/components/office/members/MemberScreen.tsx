import { useLocalSearchParams } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import type { Member } from '@coop/contracts'
import { SheetButton } from '@/components/office/admin/SheetButton'
import { Screen } from '@/components/layout'
import { roleNames } from '@/components/member/profile/roleNames'
import { Badge, DetailRow, QueryState, RowGroup, SectionLabel } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useEditMember, useMember } from '@/hooks/data/useMembers'
import { isGone } from '@/lib/errors'
import { MemberAccounts } from './MemberAccounts'
import { MemberActions } from './MemberActions'
import { MemberForm } from './MemberForm'
import { memberBadges } from './memberLooks'

function EditMember({ member, onDone }: { member: Member; onDone: () => void }): ReactElement {
  const edit = useEditMember(member)
  return <MemberForm member={member} onSubmit={(values) => edit.save(values).then(onDone)} />
}

function MemberDetails({ member }: { member: Member }): ReactElement {
  const format = useFormat()
  return (
    <>
      <MemberAccounts member={member} />
      <SectionLabel title="Details" />
      <RowGroup>
        <DetailRow label="Name" value={member.fullName} />
        {member.employeeNo && <DetailRow label="Employee number" value={member.employeeNo} />}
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
  const member = isGone(query.error) ? undefined : query.data
  return (
    <Screen
      title={member?.fullName ?? 'Member'}
      subtitle={member && `Member ${member.membershipNo}`}
      back="/admin/members"
      narrow
      actions={
        member && (
          <SheetButton title="Edit member" label="Edit" icon={Pencil}>
            {(close) => <EditMember member={member} onDone={close} />}
          </SheetButton>
        )
      }
    >
      <QueryState query={query}>{(data) => <MemberDetails member={data} />}</QueryState>
    </Screen>
  )
}
