import { QueryClientProvider } from '@tanstack/react-query'
import { Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EmptyState } from '@/components/ui/states/EmptyState'
import { Overlays } from '@/components/ui/overlays/Overlays'
import { ToastBar } from '@/components/ui/overlays/ToastBar'
import { useAutoLock } from '@/hooks/ui/useAppLock'
import { useStartUp } from '@/hooks/data/useStartUp'
import { WindowContext } from '@/hooks/ui/useWindow'
import { serverProblem } from '@/lib/serverUrl'
import { useSession } from '@/store/session'
import { Covered } from './Covered'
import { LinkAfterSignIn } from './LinkAfterSignIn'
import { navigationTheme, stackOptions } from './navigation'

function Routes(): ReactElement {
  const signedIn = useSession((state) => state.session !== null)
  const problem = serverProblem()
  if (problem) return <EmptyState title="Can't connect safely" message={problem} tone="warning" />
  return (
    <Stack screenOptions={{ ...stackOptions, animation: 'none' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  )
}

export function RootLayout(): ReactElement {
  const ready = useStartUp()
  const queryClient = useSession((state) => state.queryClient)
  const locked = useAutoLock()
  const signedOut = useSession((state) => state.session === null)
  const { left, right, bottom } = useSafeAreaInsets()
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <WindowContext value={useWindowDimensions()}>
          <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
            <StatusBar style="light" />
            <Covered
              when={locked}
              className="flex-1 justify-center"
              style={{ opacity: locked ? 0 : 1 }}
            >
              {ready && <Routes />}
            </Covered>
            {signedOut && <ToastBar inset={bottom} />}
            <LinkAfterSignIn />
            <Overlays id="app" />
          </View>
        </WindowContext>
      </ThemeProvider>
    </QueryClientProvider>
  )
}
