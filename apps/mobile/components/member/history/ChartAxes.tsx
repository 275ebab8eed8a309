import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { DateRange } from '@coop/domain'
import { Text } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { timeTicks, type MoneyAxis } from '@/lib/chartAxes'
import type { Plot } from './StepLine'

const LABEL_HEIGHT = 16
const TICK_ROOM = 64
const LETTER_WIDTH = 7.5
export const TICKS_HEIGHT = LABEL_HEIGHT + 4

export function axisWidth({ low, high, label }: MoneyAxis): number {
  return Math.max(label(low).length, label(high).length) * LETTER_WIDTH + 8
}

/** The chart's geometry is fixed, and its figures are all given again in full-size text. */
function AxisLabel({ text, ...place }: { text: string; left: number; top: number }): ReactElement {
  return (
    <Text
      tone="heroCaption"
      allowFontScaling={false}
      className="absolute"
      style={{ ...place, fontSize: 12, lineHeight: LABEL_HEIGHT }}
    >
      {text}
    </Text>
  )
}

interface ChartAxesProps extends Required<DateRange> {
  axis: MoneyAxis
  plot: Plot
  /** Of the plot and the labels on its left. */
  width: number
}

export function ChartAxes({ axis, plot, width, from, to }: ChartAxesProps): ReactElement {
  const { dateOrder } = useIdentity().society
  const { low, high, label } = axis
  const left = width - plot.width
  const topOf = (balance: number): number => ((high - balance) / (high - low)) * plot.height
  const rules = [...new Set([low, 0, high])]
  const isClear = (rule: number): boolean =>
    rule === 0 || Math.abs(topOf(rule) - topOf(0)) >= LABEL_HEIGHT
  const ticks = timeTicks({ from, to }, Math.max(2, Math.floor(plot.width / TICK_ROOM)), dateOrder)
  return (
    <View aria-hidden className="absolute inset-0">
      {rules.map((rule) => (
        <View
          key={rule}
          className="absolute right-0 h-px bg-ink/20"
          style={{ left, top: topOf(rule) }}
        />
      ))}
      {rules.filter(isClear).map((rule) => (
        <AxisLabel key={rule} text={label(rule)} left={0} top={topOf(rule) - LABEL_HEIGHT / 2} />
      ))}
      {ticks.map(({ at, label: text }) => {
        const textWidth = text.length * LETTER_WIDTH
        const x = Math.min(left + at * plot.width - textWidth / 2, width - textWidth)
        return <AxisLabel key={at} text={text} left={x} top={plot.height + 4} />
      })}
    </View>
  )
}
