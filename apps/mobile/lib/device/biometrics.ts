import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication'

export async function hasBiometrics(): Promise<boolean> {
  return (await hasHardwareAsync()) && isEnrolledAsync()
}

/** The system falls back to the phone's own PIN or pattern. */
export async function verifyOwner(): Promise<boolean> {
  const { success } = await authenticateAsync({ promptMessage: 'Unlock Coop Portal' })
  return success
}
