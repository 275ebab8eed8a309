import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import type { InvitedMember } from '@coop/contracts'
import { Screen } from '@/components/layout'
import { Button, SkeletonRows } from '@/components/ui'
import { useAddMember, useNextMembershipNo } from '@/hooks/data/useMembers'
import { ActivationCode } from './ActivationCode'
import { MemberForm } from './MemberForm'

function AddMember({ onAdded }: { onAdded: (member: InvitedMember) => void }): ReactElement {
  const add = useAddMember()
  const { data: suggestedNo, isLoading, isFetched } = useNextMembershipNo()
  // The form works without a suggestion, so only the first try is waited for.
  if (isLoading && !isFetched) return <SkeletonRows />
  return (
    <MemberForm suggestedNo={suggestedNo} onSubmit={(values) => add.save(values).then(onAdded)} />
  )
}

export function NewMemberScreen(): ReactElement {
  const [added, setAdded] = useState<InvitedMember>()
  return (
    <Screen title={added ? 'Member added' : 'New member'} back="/admin/members" narrow>
      {added ? (
        <>
          <ActivationCode member={added} />
          <Button label="Done" onPress={() => router.replace(`/admin/members/${added.id}`)} />
          <Button
            variant="secondary"
            label="Add another member"
            onPress={() => setAdded(undefined)}
          />
        </>
      ) : (
        <AddMember onAdded={setAdded} />
      )}
    </Screen>
  )
}
