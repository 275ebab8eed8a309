import { useRef, useState, type ReactElement } from 'react'
import { View, type GestureResponderEvent, type TextProps } from 'react-native'
import type { Summary } from '@coop/contracts'
import { Money, Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { widthInEms } from '@/lib/textWidth'
import type { Plot } from './StepLine'

type Point = Summary['points'][number]

const DOT = 10
const TIP = { leastWidth: 100, padding: 24, fontSize: 14 }

const fixedSize = (fontSize: number): TextProps => ({
  allowFontScaling: false,
  style: { fontSize, lineHeight: fontSize + 5 },
})

/** Beside the pointer where there is room, and otherwise as near as keeps the amount whole. */
function Tip({
  point,
  x,
  plotWidth,
}: {
  point: Point
  x: number
  plotWidth: number
}): ReactElement {
  const format = useFormat()
  const amountWidth = widthInEms(format.money(point.balance)) * TIP.fontSize
  const width = Math.max(TIP.leastWidth, amountWidth + TIP.padding)
  const beside = x > plotWidth / 2 ? x - DOT - width : x + DOT
  return (
    <View
      className="absolute top-0 rounded-control border border-line bg-page px-2.5 py-1"
      style={{ width, left: Math.min(Math.max(0, beside), plotWidth - width) }}
    >
      <Text tone="muted" {...fixedSize(12)}>
        {format.date(point.date)}
      </Text>
      <Money strong amount={point.balance} {...fixedSize(TIP.fontSize)} />
    </View>
  )
}

/** Lies over the plot, and names the day and balance under a finger or the mouse. */
export function ChartPointer(props: Plot & Pick<Summary, 'points'>): ReactElement {
  const { width, heights, points } = props
  const [index, setIndex] = useState(-1)
  const step = width / points.length
  const pointAt = (x: number): void =>
    setIndex(Math.max(0, Math.min(points.length - 1, Math.floor(x / step))))
  // Once a finger strays off the plot, Android measures `locationX` from whatever is under it.
  const leftEdge = useRef(0)
  const follow = (event: GestureResponderEvent): void =>
    pointAt(event.nativeEvent.pageX - leftEdge.current)
  const grab = (event: GestureResponderEvent): void => {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX
    follow(event)
  }
  const point = points[index]
  const x = (index + 0.5) * step
  return (
    <View
      testID="chart-pointer"
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderTerminate={() => setIndex(-1)}
      onPointerMove={(event) => pointAt(event.nativeEvent.offsetX)}
      // A touch keeps its reading, which the finger was covering.
      onPointerLeave={(event) => event.nativeEvent.pointerType === 'mouse' && setIndex(-1)}
    >
      {point && (
        <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          <View className="absolute inset-y-0 w-px bg-outline" style={{ left: x }} />
          <View
            className="absolute rounded-full border-2 border-card bg-ink"
            style={{
              left: x - DOT / 2,
              bottom: (heights[index] ?? 0) - DOT / 2,
              width: DOT,
              height: DOT,
            }}
          />
          <Tip point={point} x={x} plotWidth={width} />
        </View>
      )}
    </View>
  )
}
