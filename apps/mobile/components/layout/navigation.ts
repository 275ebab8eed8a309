import { DarkTheme, type Theme } from 'expo-router'
import { colors } from '@/lib/theme'

/** Each screen paints its own page, so a list can show through the empty stack above it. */
export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.link, background: 'transparent' },
}

export const stackOptions = { headerShown: false } as const
