import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query'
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

/** What a former role could read leaves the screens and the device. */
function forgetAllButHome(client: QueryClient): void {
  const isOther = ({ queryKey }: Query): boolean => queryKey[0] !== homeKey[0]
  void client.resetQueries({ predicate: isOther })
  // A reset gives an item back the copy that it took from its list.
  client.removeQueries({ predicate: (query) => isOther(query) && query.state.data !== undefined })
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
    forgetAllButHome(client)
    toast('The office has changed your role, so some screens are now closed to you.', 'info')
  }, [client, member, society])
}
