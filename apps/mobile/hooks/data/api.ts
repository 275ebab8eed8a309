import { createClient } from '@coop/client'
import { appVersion } from '@/lib/appVersion'
import { homeKey } from '@/lib/queryClient'
import { serverUrl } from '@/lib/serverUrl'
import { carryName, endSession, useSession } from '@/store/session'

const currentToken = (): string | null => useSession.getState().session?.token ?? null

export const api = createClient({
  serverUrl,
  appVersion,
  getToken: currentToken,
  onSessionEnded: ({ token, disabled, wasReset }) => {
    const { session } = useSession.getState()
    // A late answer to the previous member's request must not sign the next one out.
    if (token !== session?.token) return
    if (wasReset) {
      const { username, membershipNo: resetMembershipNo } = session.member
      carryName({ societyCode: session.society.code, username: username ?? '', resetMembershipNo })
    }
    void endSession(disabled ? 'disabled' : 'ended')
  },
  // Home tells the role, and `useIdentityRefresh` acts on it.
  onRoleRefused: () =>
    void useSession
      .getState()
      .queryClient.invalidateQueries({ queryKey: homeKey }, { cancelRefetch: false }),
})
