import NetInfo from '@react-native-community/netinfo'
import { serverUrl } from '../serverUrl'

export function watchNetwork(onChange: (online: boolean) => void): () => void {
  // By default netinfo asks a Google address. What matters here is whether our server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async (response) => response.status >= 200,
    useNativeReachability: false,
  })
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false)
  )
}
