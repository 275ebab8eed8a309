import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { warn } from '../errors'
import { serverUrl } from '../serverUrl'

export function watchNetwork(onChange: (online: boolean) => void): () => void {
  // By default netinfo asks a Google address. What matters here is whether our server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async (response) => response.status >= 200,
    useNativeReachability: false,
  })
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false)
  )
  // iOS tells a suspended app of no changes, and a probe that was cut off counts as a failure.
  const app = AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh().catch(warn)
  })
  return () => {
    stop()
    app.remove()
  }
}
