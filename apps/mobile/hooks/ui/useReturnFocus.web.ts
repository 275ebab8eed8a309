import { useIsFocused } from 'expo-router'
import { use, useEffect, useRef } from 'react'
import type { ViewProps } from 'react-native'
import { DetailOpenContext, usePane } from './usePane'

/** Going back to a screen puts the keyboard on the button that led away from it. */
export function useReturnFocus(): Pick<ViewProps, 'onFocus'> {
  const pane = usePane()
  const isCovered = pane?.side === 'list' && !pane.split && use(DetailOpenContext)
  const isShown = useIsFocused() && !isCovered
  const last = useRef<Element>(null)
  useEffect(() => {
    const isLost = document.activeElement === document.body
    if (isShown && isLost && last.current instanceof HTMLButtonElement) {
      last.current.focus({ preventScroll: true })
    }
  }, [isShown])
  return { onFocus: () => (last.current = document.activeElement) }
}
