import { useQueryClient } from '@tanstack/react-query'
import { createContext, use, useEffect } from 'react'
import type { Identity } from '@coop/contracts'
import { hasRole } from '@coop/domain'
import { toast } from '@/store/overlays'
import { updateSession, useSession } from '@/store/session'
import { homeKey, useHome } from './useHome'

export const IdentityContext = createContext<Identity | null>(null)

/** The signed-in member and their society. Only for screens behind the sign-in. */
export function useIdentity(): Identity {
  const identity = use(IdentityContext)
  if (!identity) throw new Error('useIdentity was called outside the signed-in screens')
  return identity
}

/** Follows changes that the office makes to the member's name or role, or to the society. */
export function useIdentityRefresh(): void {
  const { member, society } = useHome().data ?? {}
  const client = useQueryClient()
  useEffect(() => {
    const { session } = useSession.getState()
    if (!member || !society || !session) return
    updateSession({ member, society })
    if (hasRole(member.role, session.member.role)) return
    // What the former role could read leaves the screens and the device.
    void client.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== homeKey[0] })
    toast('The office has changed your role, so some screens are now closed to you.', 'info')
  }, [client, member, society])
}
