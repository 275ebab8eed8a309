import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { createContext, use, useEffect } from 'react'
import { warnBeforeClosing } from '@/lib/device/leaving'
import { confirm } from '@/store/overlays'

/** How a form tells the sheet around it that closing would lose something. */
export const UnsavedContext = createContext<((unsaved: boolean) => void) | null>(null)

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you typed here will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  })
}

/** While `unsaved`, asks before the screen, the sheet or the browser tab is left. */
export function useUnsavedGuard(unsaved: boolean): void {
  const navigation = useNavigation()
  const tellSheet = use(UnsavedContext)
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action))
  })
  useEffect(() => {
    if (!unsaved) return undefined
    tellSheet?.(true)
    const stopWarning = warnBeforeClosing()
    return () => {
      tellSheet?.(false)
      stopWarning()
    }
  }, [unsaved, tellSheet])
}
