import type { FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type RefObject } from 'react'
import { usePaneWidth } from '@/hooks/ui/usePane'

/** Long enough for the rows to have been measured at their new width. */
const SETTLE_MS = 100

interface KeptPlace<Item> {
  ref: RefObject<FlashListRef<Item> | null>
  onScroll: (listWidth: number) => void
}

/** Rows change height when the device turns, so a list keeps its top row, not its offset. */
export function useKeptPlace<Item>(): KeptPlace<Item> {
  const ref = useRef<FlashListRef<Item>>(null)
  const place = useRef({ index: 0, returning: false, listWidth: 0 })
  const width = usePaneWidth()

  useLayoutEffect(() => {
    const kept = place.current
    kept.listWidth = 0
    if (kept.index <= 0) return
    kept.returning = true
    let turnedAgain = false
    const timer = setTimeout(async () => {
      await ref.current?.scrollToIndex({ index: kept.index, animated: false })
      if (!turnedAgain) kept.returning = false
    }, SETTLE_MS)
    return () => {
      turnedAgain = true
      clearTimeout(timer)
    }
  }, [width])

  const onScroll = (listWidth: number): void => {
    const kept = place.current
    if (kept.returning || kept.listWidth === 0) kept.listWidth = listWidth
    // A browser scrolls the list as it resizes it, and may do so before the pane's width is known.
    if (kept.returning || listWidth !== kept.listWidth) return
    kept.index = ref.current?.getFirstVisibleIndex() ?? 0
  }
  return { ref, onScroll }
}
