import { useQuery } from '@tanstack/react-query'
import { createContext, use, useEffect } from 'react'
import type { Identity } from '@coop/contracts'
import { updateSession, useSession } from '@/store/session'
import { api } from './api'

export const IdentityContext = createContext<Identity | null>(null)

/** The signed-in member and their society. Only for screens behind the sign-in. */
export function useIdentity(): Identity {
  const identity = use(IdentityContext)
  if (!identity) throw new Error('useIdentity was called outside the signed-in screens')
  return identity
}

/** Follows changes that the office makes to the member's name or role, or to the society. */
export function useIdentityRefresh({ member, society }: Identity): void {
  const { data } = useQuery({
    queryKey: ['me'],
    queryFn: ({ signal }) => api.auth.me({ signal }),
    initialData: { member, society },
    initialDataUpdatedAt: useSession.getState().confirmedAt,
  })
  useEffect(() => updateSession(data), [data])
}
