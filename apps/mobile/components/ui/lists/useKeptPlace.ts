import type { FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type RefObject } from 'react'
import { usePaneWidth } from '@/hooks/ui/usePane'

/** Long enough for the rows to have been measured at their new width. */
const SETTLE_MS = 100

interface KeptPlace<Item> {
  ref: RefObject<FlashListRef<Item> | null>
  onScroll: () => void
}

/** Rows change height when the device turns, so a list keeps its top row, not its offset. */
export function useKeptPlace<Item>(): KeptPlace<Item> {
  const ref = useRef<FlashListRef<Item>>(null)
  const place = useRef({ index: 0, returning: false })
  const width = usePaneWidth()

  useLayoutEffect(() => {
    const kept = place.current
    if (kept.index <= 0) return
    kept.returning = true
    const timer = setTimeout(async () => {
      await ref.current?.scrollToIndex({ index: kept.index, animated: false })
      kept.returning = false
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [width])

  const onScroll = (): void => {
    if (!place.current.returning) place.current.index = ref.current?.getFirstVisibleIndex() ?? 0
  }
  return { ref, onScroll }
}
