import { useGlobalSearchParams, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { memberStatuses } from '@coop/domain'
import { Screen, TwoPane } from '@/components/layout'
import { AddButton, Button, Chips } from '@/components/ui'
import { useOpen } from '@/hooks/ui/usePane'
import { memberBadges } from './memberLooks'
import { MemberResults } from './MemberResults'

const filters = [
  { value: undefined, label: 'All' },
  ...memberStatuses.map((value) => ({ value, label: memberBadges[value].label })),
]

function MemberList({ asked }: { asked: unknown }): ReactElement {
  const [status, setStatus] = useState(memberStatuses.find((each) => each === asked))
  const open = useOpen()
  return (
    <Screen
      title="Members"
      back="/admin"
      scroll={false}
      actions={<AddButton label="Add" name="Add member" href="/admin/members/new" />}
    >
      <MemberResults
        status={status}
        filters={
          <>
            <Chips label="Status" options={filters} value={status} onChange={setStatus} />
            {status === 'pending' && (
              <Button
                variant="secondary"
                label="New codes for all of them"
                onPress={() => open('/admin/imports/codes')}
              />
            )}
          </>
        }
        hrefOf={({ id }) => `/admin/members/${id}`}
      />
    </Screen>
  )
}

export function MembersLayout(): ReactElement {
  // A link within the app gives its query to the layout, and a typed address to the route under it.
  const { status } = { ...useGlobalSearchParams(), ...useLocalSearchParams() }
  return <TwoPane base="/admin/members" list={<MemberList asked={status} />} />
}
