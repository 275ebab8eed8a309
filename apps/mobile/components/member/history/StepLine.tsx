import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts'
import { colors } from '@/lib/theme'

export interface Plot {
  width: number
  height: number
  /** Above the bottom edge, one for each of the equally wide steps. */
  heights: number[]
}

/** Room for the line's own thickness at the top and the bottom. */
const EDGE = 2
/** The library draws this far above its own box. */
const LIFT = 1

export const StepLine = memo(function StepLine(props: Plot & { filled: boolean }): ReactElement {
  const { width, height, heights, filled } = props
  // A step runs from its point to the next, so the last needs one more to have any width.
  // Equal points are not merged: the library draws steps rightly only at an even spacing.
  const data = [...heights, ...heights.slice(-1)].map((value) => ({ value: value + EDGE }))
  return (
    <View
      aria-hidden
      className="absolute"
      style={{ top: LIFT - EDGE, width, pointerEvents: 'none' }}
    >
      <LineChart
        // Each point of the first line gets three views for a label, so that line is a lone point.
        dataSet={[{ data: data.slice(0, 1), thickness: 0 }, { data }]}
        stepChart
        areaChart={filled}
        width={width}
        height={height + 2 * EDGE}
        maxValue={height + 2 * EDGE}
        spacing={width / heights.length}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        // Even when it is not animated, it would keep timers running for seconds.
        animationDuration={0}
        color={colors.heroCaption}
        thickness={2}
        startFillColor={colors.heroCaption}
        endFillColor={colors.heroCaption}
        startOpacity={0.3}
        endOpacity={0.12}
      />
    </View>
  )
})
