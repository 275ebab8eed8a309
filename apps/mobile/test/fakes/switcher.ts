import { Platform } from 'react-native'

/** In place of expo-screen-capture. Like the real one, it has the blur on iOS alone. */
export const switcher = { hidden: false }

const setOn = (platform: string, hidden: boolean) => async () => {
  if (Platform.OS !== platform) throw new Error(`Only for ${platform}`)
  switcher.hidden = hidden
}

export const preventScreenCaptureAsync = setOn('android', true)
export const allowScreenCaptureAsync = setOn('android', false)
export const enableAppSwitcherProtectionAsync = setOn('ios', true)
export const disableAppSwitcherProtectionAsync = setOn('ios', false)
