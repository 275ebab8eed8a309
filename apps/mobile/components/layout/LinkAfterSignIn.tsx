import { router, useSegments } from 'expo-router'
import { useEffect, useRef } from 'react'
import { onLinkOpened } from '@/lib/device/links'
import { useSession } from '@/store/session'

const LEADS_NOWHERE_INSIDE = /^\/(login|register|forgot-password|setup)?(\?|$)/

/**
 * Takes a member to the link that they opened before they had to sign in. A link is also kept when
 * there is a session, since that session may turn out to have ended.
 */
export function LinkAfterSignIn(): null {
  const link = useRef<string>(undefined)
  const wasSignedOut = useRef(false)
  const [group] = useSegments()
  const reason = useSession((state) => state.signOutReason)

  useEffect(
    () =>
      onLinkOpened((href) => (link.current = LEADS_NOWHERE_INSIDE.test(href) ? undefined : href)),
    []
  )
  useEffect(() => {
    // The next person starts at Home.
    if (reason === 'chosen' || reason === 'disabled') link.current = undefined
  }, [reason])
  useEffect(() => {
    if (group === '(signed-out)') wasSignedOut.current = true
    if (group !== '(signed-in)' || !wasSignedOut.current) return
    if (link.current) router.navigate(link.current)
    link.current = undefined
    wasSignedOut.current = false
  }, [group])
  return null
}
