import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement, type ReactNode } from 'react'
import type { Member } from '@coop/contracts'
import type { MemberStatus } from '@coop/domain'
import { Avatar, ListRow, PagedList, SearchField } from '@/components/ui'
import { useMembers } from '@/hooks/data/useMembers'
import { memberBadges, numberAndRole } from './memberLooks'

interface MemberResultsProps {
  status?: MemberStatus
  /** Under the search field. */
  filters?: ReactNode
  hrefOf?: (member: Member) => string
  onChoose?: (member: Member) => void
}

/** The society's members under a search field, to open or to choose from. */
export function MemberResults(props: MemberResultsProps): ReactElement {
  const { status, filters, hrefOf, onChoose } = props
  const [search, setSearch] = useState('')
  return (
    <PagedList
      query={useMembers(search, status)}
      keyOf={(member) => member.id}
      hrefOf={hrefOf}
      header={
        <>
          <SearchField
            label="Search members"
            value={search}
            onChange={setSearch}
            autoFocus={!!onChoose}
          />
          {filters}
        </>
      }
      empty={{
        icon: SearchX,
        title: search ? 'No member matches' : 'Nobody is in this list',
        message: search
          ? 'Type any part of a name, number, phone or e-mail.'
          : 'Choose All to see everyone.',
      }}
      renderRow={(member) => (
        <ListRow
          leading={<Avatar name={member.fullName} size={40} />}
          title={member.fullName}
          subtitle={numberAndRole(member)}
          badge={member.status === 'active' ? undefined : memberBadges[member.status]}
          href={hrefOf?.(member)}
          onPress={onChoose && (() => onChoose(member))}
        />
      )}
    />
  )
}
