import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication'
import { warn } from '../errors'

export type OwnerCheck = 'passed' | 'cancelled' | 'failed' | 'tooManyTries' | 'notSetUp'

const outcomes: Partial<Record<LocalAuthenticationError, OwnerCheck>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'tooManyTries',
  not_enrolled: 'notSetUp',
  passcode_not_set: 'notSetUp',
}

export async function hasBiometrics(): Promise<boolean> {
  return (await hasHardwareAsync()) && isEnrolledAsync()
}

/** The system falls back to the phone's own PIN or pattern. */
export async function verifyOwner(): Promise<OwnerCheck> {
  const result = await authenticateAsync({ promptMessage: 'Unlock Coop Portal' }).catch(warn)
  if (!result) return 'failed'
  return result.success ? 'passed' : (outcomes[result.error] ?? 'failed')
}
