import { useRef, type ReactElement } from 'react'
import { View, type GestureResponderEvent } from 'react-native'
import { nextChange } from '@/lib/chartSteps'
import type { Plot } from './StepLine'

const DOT = 10
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface ChartPointerProps {
  plot: Plot
  /** The step that is being read, or -1. */
  index: number
  onPoint: (index: number) => void
  /** The whole chart in words, and the step that is being read. */
  description: string
  reading: string
}

/** Lies over the plot, and picks a step by finger, mouse, arrow keys or a screen reader's swipe. */
export function ChartPointer(props: ChartPointerProps): ReactElement {
  const { plot, index, onPoint, description, reading } = props
  const { width, heights } = plot
  const last = heights.length - 1
  const current = index < 0 ? last : index
  const step = width / heights.length
  const pointAt = (x: number): void => onPoint(Math.max(0, Math.min(last, Math.floor(x / step))))
  // Once a finger strays off the plot, Android measures `locationX` from whatever is under it.
  const leftEdge = useRef(0)
  const follow = (event: GestureResponderEvent): void =>
    pointAt(event.nativeEvent.pageX - leftEdge.current)
  const grab = (event: GestureResponderEvent): void => {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX
    follow(event)
  }
  const [earlier, later] = [nextChange(heights, current, -1), nextChange(heights, current, 1)]
  const keys: Record<string, number> = { ArrowLeft: earlier, ArrowRight: later, Home: 0, End: last }
  const inBrowsers = {
    onKeyDown: (event: { key: string; preventDefault: () => void }): void => {
      const target = keys[event.key]
      if (target === undefined) return
      event.preventDefault()
      onPoint(target)
    },
  }
  const x = (index + 0.5) * step
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={description}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={current}
      aria-valuetext={reading}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onPoint(nativeEvent.actionName === 'increment' ? later : earlier)
      }
      {...inBrowsers}
      onBlur={() => onPoint(-1)}
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderTerminate={() => onPoint(-1)}
      onPointerMove={(event) => pointAt(event.nativeEvent.offsetX)}
      // A touch keeps its reading, which the finger was covering.
      onPointerLeave={(event) => event.nativeEvent.pointerType === 'mouse' && onPoint(-1)}
    >
      {index >= 0 && (
        <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          <View className="absolute inset-y-0 w-px bg-heroCaption" style={{ left: x }} />
          <View
            className="absolute rounded-full border-2 border-heroTo bg-ink"
            style={{
              left: x - DOT / 2,
              bottom: (heights[index] ?? 0) - DOT / 2,
              width: DOT,
              height: DOT,
            }}
          />
        </View>
      )}
    </View>
  )
}
