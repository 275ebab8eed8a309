import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { FontDisplay, useFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { fonts } from '@/lib/theme'
import { watchConnectivity } from '@/store/connectivity'
import { restoreSession, suspendSession, useSession } from '@/store/session'

void SplashScreen.preventAutoHideAsync()

/** Reads the session and the cache from the device, with no request. True once screens can draw. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.regular]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
    [fonts.strong]: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  })
  const restored = useSession((state) => state.restored)
  // A browser draws with its own font until ours arrives.
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web')

  useEffect(() => {
    void restoreSession()
    return suspendSession
  }, [])
  useEffect(() => watchConnectivity(), [])
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync()
  }, [ready])
  return ready
}
