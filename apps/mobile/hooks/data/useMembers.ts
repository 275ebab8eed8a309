import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { InvitedMember, Joining, Member, MemberChanges, NewMember } from '@coop/contracts'
import type { MemberStatus } from '@coop/domain'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'
import { useGuardedUpdate } from './useGuardedUpdate'
import { useListedItem } from './useListedItem'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useRecordSaver } from './useRecordSaver'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

export function useMembers(q: string, status?: MemberStatus): Paged<Member> {
  return usePagedQuery({
    queryKey: ['members', 'list', q, status],
    persist: q === '',
    keepPrevious: true,
    fetchPage: ({ cursor, signal }) => api.members.list({ query: { q, status, cursor }, signal }),
  })
}

export function useMember(id: string): UseQueryResult<Member> {
  return useListedItem('members', id, api.members.get, keptOffline)
}

export function useNextMembershipNo(): UseQueryResult<string | null> {
  return useQuery({
    queryKey: ['next-membership-no'],
    queryFn: async ({ signal }) => (await api.members.nextNumber({ signal })).membershipNo,
    // The last form's suggestion has been used by now.
    gcTime: 0,
  })
}

/** For one form, which adds one member. */
export function useAddMember(): Write<Joining, InvitedMember> {
  return useWrite(
    useRecordSaver<Joining, InvitedMember>({
      create: api.members.create,
      marks: (body) => [body.membershipNo, body.fullName],
      // The first code may have gone to an address that has now been corrected.
      update: ({ params, body }) =>
        api.members.update({ params, body }).then(() => api.members.reissueCode({ params })),
    })
  )
}

export function useEditMember(member: Member): Write<NewMember, Member> {
  const guard = useGuardedUpdate(member)
  const params = { id: member.id }
  return useWrite(
    (values: NewMember) => guard(values, (body) => api.members.update({ params, body })),
    { done: 'Member saved' }
  )
}

export function useChangeMember(id: string): Write<MemberChanges, Member> {
  return useWrite((body: MemberChanges) => api.members.update({ params: { id }, body }))
}

export function useDeleteMember(id: string): Write<void, void> {
  return useRemoval(() => api.members.remove({ params: { id } }))
}

export function useNewActivationCode(
  id: string
): Write<'resetSignIn' | 'reissueCode', InvitedMember> {
  return useWrite((how: 'resetSignIn' | 'reissueCode') => api.members[how]({ params: { id } }))
}
