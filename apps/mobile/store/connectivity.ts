import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { watchNetwork } from '@/lib/device/network'
import { useSession } from './session'

const useConnectivity = create(() => ({ online: true, reconnectedAt: 0 }))

export function useOnline(): boolean {
  return useConnectivity((state) => state.online)
}

/** When the network last came back. What was fetched before that may have missed a change. */
export function useReconnectedAt(): number {
  return useConnectivity((state) => state.reconnectedAt)
}

/** Tells the screens and the queries when the network, or the app itself, comes and goes. */
export function watchConnectivity(): () => void {
  const stopNetwork = watchNetwork((online) => {
    if (online && !useConnectivity.getState().online) {
      useConnectivity.setState({ reconnectedAt: Date.now() })
      // However short the cut was. Going online then fetches whatever is on screen.
      void useSession.getState().queryClient.invalidateQueries({ refetchType: 'none' })
    }
    useConnectivity.setState({ online })
    onlineManager.setOnline(online)
  })
  const app = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active')
  )
  return () => {
    stopNetwork()
    app.remove()
  }
}
