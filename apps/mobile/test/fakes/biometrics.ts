import type { LocalAuthenticationError, LocalAuthenticationResult } from 'expo-local-authentication'
import { Platform } from 'react-native'

export const finger = {
  /** How the prompt ends. `throws` is Android with no window to show it in. */
  answer: 'match' as 'match' | 'throws' | LocalAuthenticationError,
  /** False once the phone's screen lock has been removed, and its fingerprints with it. */
  enrolled: true,
}

export const resetFinger = () => Object.assign(finger, { answer: 'match', enrolled: true })

export const hasHardwareAsync = async () => true
export const isEnrolledAsync = async () => finger.enrolled

export async function authenticateAsync(): Promise<LocalAuthenticationResult> {
  const noLock = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled'
  const answer = finger.enrolled ? finger.answer : noLock
  if (answer === 'throws') throw new Error('The current activity is no longer available')
  return answer === 'match' ? { success: true } : { success: false, error: answer }
}
