import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { hasBiometrics, verifyOwner } from '@/lib/device/biometrics'
import { warn } from '@/lib/errors'
import { updateSession, useSession } from '@/store/session'

// Long enough to pick a photo or read a downloaded file in another app.
const AWAY_MS = 60_000

export async function unlock(): Promise<void> {
  if (await verifyOwner().catch(warn)) useSession.setState({ locked: false })
}

/** Locks the app when it comes back after a while, and says whether it is locked. */
export function useAutoLock(): boolean {
  useEffect(() => {
    let leftAt: number | undefined
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt = Date.now()
      if (state !== 'active' || leftAt === undefined) return
      const longAway = Math.abs(Date.now() - leftAt) > AWAY_MS
      if (longAway && useSession.getState().session?.appLock) useSession.setState({ locked: true })
      leftAt = undefined
    })
    return () => listener.remove()
  }, [])
  return useSession((state) => state.locked)
}

interface AppLockSetting {
  available: boolean
  enabled: boolean
  /** Takes a fingerprint or face first, whichever way it goes. */
  change: (enabled: boolean) => Promise<void>
}

export function useAppLockSetting(): AppLockSetting {
  const enabled = useSession((state) => state.session?.appLock === true)
  const [supported, setSupported] = useState(false)
  useEffect(() => void hasBiometrics().then(setSupported, warn), [])
  const change = async (appLock: boolean): Promise<void> => {
    if (await verifyOwner().catch(warn)) updateSession({ appLock })
  }
  return { available: supported || enabled, enabled, change }
}
