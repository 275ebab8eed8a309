import { noop } from '@tanstack/react-query'
import * as SplashScreen from 'expo-splash-screen'
import { useDeferredValue, useEffect, useState } from 'react'
import { loadFonts } from '@/lib/device/fonts'
import { warn } from '@/lib/errors'
import { watchConnectivity } from '@/store/connectivity'
import { restoreSession, suspendSession, useSession } from '@/store/session'
import { homeOptions } from './useHome'

void SplashScreen.preventAutoHideAsync()

/** With no saved balance to show, the request travels while the screens are being built. */
function askForHome(): void {
  const { session, queryClient } = useSession.getState()
  if (session && !queryClient.getQueryData(homeOptions.queryKey)) {
    void queryClient.query(homeOptions).catch(noop)
  }
}

/** Reads the session and the cache from the device. True once screens can draw. */
export function useStartUp(): boolean {
  const [hasFonts, setHasFonts] = useState(false)
  const restored = useSession((state) => state.restored)
  // Deferred, so that the screens are drawn before their effects start on anything else.
  const ready = useDeferredValue(restored && hasFonts)

  useEffect(() => {
    void loadFonts()
      .catch(warn)
      .then(() => setHasFonts(true))
    void restoreSession().then(askForHome)
    return suspendSession
  }, [])
  useEffect(() => watchConnectivity(), [])
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync()
  }, [ready])
  return ready
}
