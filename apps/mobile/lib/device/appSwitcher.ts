import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'
import { warn } from '../errors'

const FULL_BLUR = 1

/** Hides the app's picture among the recent apps. On Android, that stops screenshots too. */
export function hideInSwitcher(): () => void {
  const onIos = Platform.OS === 'ios'
  const hidden = onIos ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync()
  hidden.catch(warn)
  return () =>
    void (onIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()).catch(warn)
}
