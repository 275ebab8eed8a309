import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { askBeforeGoingBack } from '@/lib/device/leaving'
import { confirmDiscard } from './useUnsavedGuard'

/** While `unsaved` and on show, asks before the browser's own Back button leaves. */
export function useBrowserBackGuard(unsaved: boolean): void {
  useFocusEffect(
    useCallback(() => (unsaved ? askBeforeGoingBack(confirmDiscard) : undefined), [unsaved])
  )
}
