import { DarkTheme, type Theme } from 'expo-router'
import { Platform } from 'react-native'
import { colors } from '@/lib/theme'

/** Each screen paints its own page, so a list can show through the empty stack above it. */
export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.link, background: 'transparent' },
}

// From iOS 26 a swipe anywhere would go back, a swipe along the chart too. The edge still does.
export const stackOptions = { headerShown: false, fullScreenGestureEnabled: false } as const

/** A browser drops the layout of a screen under an opaque one, and a list there loses its place. */
export const keptStackOptions = {
  ...stackOptions,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const
