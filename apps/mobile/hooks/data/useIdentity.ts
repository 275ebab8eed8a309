import { createContext, use, useEffect } from 'react'
import type { Identity } from '@coop/contracts'
import { updateSession } from '@/store/session'
import { useHome } from './useHome'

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
  useEffect(() => {
    if (member && society) updateSession({ member, society })
  }, [member, society])
}
