import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { hideInSwitcher } from '@/lib/device/appSwitcher'
import { hasBiometrics, verifyOwner, type OwnerCheck } from '@/lib/device/biometrics'
import { warn } from '@/lib/errors'
import { toast } from '@/store/overlays'
import { updateSession, useSession } from '@/store/session'

// Long enough to pick a photo or read a downloaded file in another app.
const AWAY_MS = 60_000

const problems: Partial<Record<OwnerCheck, string>> = {
  failed: 'The phone could not confirm that it is you. Try again.',
  tooManyTries: 'There were too many tries. Wait a while, then try again.',
  notSetUp: 'This phone no longer has a fingerprint, face or screen lock.',
}

/** Resolves to what went wrong, unless it worked or the member cancelled. */
export async function unlock(): Promise<string | undefined> {
  const check = await verifyOwner()
  if (check === 'passed') useSession.setState({ locked: false })
  return problems[check]
}

const useLockIsOn = (): boolean => useSession((state) => state.session?.appLock === true)

/** Locks the app when it comes back after a while, and says whether it is locked. */
export function useAutoLock(): boolean {
  const isOn = useLockIsOn()
  useEffect(() => (isOn ? hideInSwitcher() : undefined), [isOn])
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
  const enabled = useLockIsOn()
  const [supported, setSupported] = useState(false)
  useEffect(() => void hasBiometrics().then(setSupported, warn), [])
  const change = async (appLock: boolean): Promise<void> => {
    const check = await verifyOwner()
    const problem = problems[check]
    if (check === 'passed') updateSession({ appLock })
    if (problem) toast(problem, 'error')
  }
  return { available: supported || enabled, enabled, change }
}
