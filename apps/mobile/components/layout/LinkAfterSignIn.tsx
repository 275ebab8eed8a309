import { router, usePathname, useSegments } from 'expo-router'
import { useEffect, useRef } from 'react'
import { onLinkOpened } from '@/lib/device/links'
import { useSession } from '@/store/session'

const LEADS_NOWHERE_INSIDE = /^\/(login|register|forgot-password|setup)?(\?|$)/

/** Takes a member to the link that they opened before they had to sign in. */
export function LinkAfterSignIn(): null {
  const link = useRef<string>(undefined)
  const wasSignedOut = useRef(false)
  const pathname = usePathname()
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
    if (group !== '(signed-in)') return
    const href = link.current
    if (href && wasSignedOut.current) router.navigate(href)
    // It is kept while it is on show, since the session may turn out to have ended.
    else if (href?.split('?')[0] !== pathname) link.current = undefined
    wasSignedOut.current = false
  }, [group, pathname])
  return null
}
