import { useLayoutEffect, useRef, useState } from 'react'
import { AccessibilityInfo, Animated, Easing, type LayoutChangeEvent } from 'react-native'

const GLIDE_MS = 220
const GAP = 12

interface Glide {
  /** For the block that holds the hero and the tabs. */
  style: Animated.WithAnimatedObject<{ gap: number; marginTop: number }>
  onHeroLayout: (event: LayoutChangeEvent) => void
}

/** When the hero leaves or returns, the tabs slide to their new place so that the eye can follow. */
export function useGlide(isFolded: boolean): Glide {
  const [marginTop] = useState(() => new Animated.Value(0))
  const distance = useRef(0)
  const wasFolded = useRef(isFolded)
  useLayoutEffect(() => {
    if (wasFolded.current === isFolded) return
    wasFolded.current = isFolded
    marginTop.setValue(isFolded ? distance.current : -distance.current)
    void AccessibilityInfo.isReduceMotionEnabled().then((isStill) =>
      Animated.timing(marginTop, {
        toValue: 0,
        duration: isStill ? 0 : GLIDE_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start()
    )
  }, [isFolded, marginTop])
  return {
    style: { gap: GAP, marginTop },
    onHeroLayout: ({ nativeEvent }) => (distance.current = nativeEvent.layout.height + GAP),
  }
}
