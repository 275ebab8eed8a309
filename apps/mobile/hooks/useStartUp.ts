import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { fetchRouteChunks } from '@/lib/routeChunks'
import { fonts } from '@/lib/theme'
import { useOnline, watchConnectivity } from '@/store/connectivity'
import { restoreSession, useSession } from '@/store/session'

const AFTER_FIRST_PAINT_MS = 1000

void SplashScreen.preventAutoHideAsync()

/** Reads the session and the cache from the device, with no request. True once screens can draw. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.strong]: Inter_600SemiBold,
  })
  const online = useOnline()
  const restored = useSession((state) => state.restored)
  // A browser draws with its own font until ours arrives.
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web')

  useEffect(() => {
    void restoreSession()
    return watchConnectivity()
  }, [])
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync()
    if (!ready || !online) return undefined
    const timer = setTimeout(fetchRouteChunks, AFTER_FIRST_PAINT_MS)
    return () => clearTimeout(timer)
  }, [ready, online])
  return ready
}
