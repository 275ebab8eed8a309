import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { watchNetwork } from '@/lib/device/network'

const useConnectivity = create(() => ({ online: true }))

export function useOnline(): boolean {
  return useConnectivity((state) => state.online)
}

/** Tells the screens and the queries when the network, or the app itself, comes and goes. */
export function watchConnectivity(): () => void {
  const stopNetwork = watchNetwork((online) => {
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
