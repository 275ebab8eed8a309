import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { loadAsync } from 'expo-font'
import { fonts } from '../theme'

/** Settles once text can be drawn. */
export function loadFonts(): Promise<void> {
  return loadAsync({ [fonts.regular]: Inter_400Regular, [fonts.strong]: Inter_600SemiBold })
}
