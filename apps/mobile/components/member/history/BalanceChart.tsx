import { memo, useDeferredValue, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Summary } from '@coop/contracts'
import { toDecimal, toMinor } from '@coop/domain'
import { Text } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import { useIdentity } from '@/hooks/data/useIdentity'
import { moneyAxis, timeTicks } from '@/lib/chartAxes'
import type { Formats } from '@/lib/format'
import { ChartPointer } from './ChartPointer'
import { StepLine } from './StepLine'

type Point = Summary['points'][number]

const PLOT_HEIGHT = 72
const LABEL_HEIGHT = 16
const TICK_ROOM = 64
const LETTER_WIDTH = 7.5
export const CHART_HEIGHT = LABEL_HEIGHT / 2 + PLOT_HEIGHT + 6 + LABEL_HEIGHT

/** The chart's geometry is fixed, and its figures are all given again in full-size text. */
function AxisLabel({ text, ...place }: { text: string; left: number; top: number }): ReactElement {
  return (
    <Text
      tone="muted"
      allowFontScaling={false}
      className="absolute"
      style={{ ...place, fontSize: 12, lineHeight: LABEL_HEIGHT }}
    >
      {text}
    </Text>
  )
}

function describe(first: Point, last: Point, balances: number[], format: Formats): string {
  const on = ({ date, balance }: Point): string =>
    `${format.money(balance)} on ${format.date(date)}`
  if (first === last) return `Balance chart: ${on(first)}.`
  const [lowest, highest] = [Math.min(...balances), Math.max(...balances)].map((units) =>
    format.money(toDecimal(units))
  )
  return `Balance chart: from ${on(first)} to ${on(last)}. Its lowest point is ${lowest} and its highest ${highest}.`
}

interface BalanceChartProps {
  points: Point[]
  width: number
}

export const BalanceChart = memo(function BalanceChart(props: BalanceChartProps): ReactElement {
  const { points, width } = props
  const format = useFormat()
  const { moneyStyle, dateOrder } = useIdentity().society
  // The rows are what is waited for, so the line follows them.
  const drawsLine = useDeferredValue(true, false)
  const [first, last] = [points[0], points.at(-1)]
  if (!first || !last) {
    return (
      <View className="justify-center" style={{ minHeight: CHART_HEIGHT }}>
        <Text tone="muted" className="text-center">
          The account has no balance to chart in this period.
        </Text>
      </View>
    )
  }

  const balances = points.map((point) => toMinor(point.balance))
  const { low, high, label } = moneyAxis(balances, moneyStyle)
  const heightOf = (balance: number): number => ((balance - low) / (high - low)) * PLOT_HEIGHT
  const crossesZero = low < 0 && high > 0
  const rules = crossesZero ? [low, 0, high] : [low, high]
  const crowdsZero = (rule: number): boolean =>
    crossesZero && rule !== 0 && Math.abs(heightOf(rule) - heightOf(0)) < LABEL_HEIGHT
  const labelled = rules.filter((rule) => !crowdsZero(rule))
  const left = Math.max(...labelled.map((rule) => label(rule).length)) * LETTER_WIDTH + 8
  const plot = { width: width - left, height: PLOT_HEIGHT, heights: balances.map(heightOf) }
  const span = { from: first.date, to: last.date }
  const ticks = timeTicks(span, Math.max(2, Math.floor(plot.width / TICK_ROOM)), dateOrder)

  return (
    <View
      accessible
      role="img"
      aria-label={describe(first, last, balances, format)}
      style={{ height: CHART_HEIGHT }}
    >
      {labelled.map((rule) => (
        <AxisLabel key={rule} text={label(rule)} left={0} top={PLOT_HEIGHT - heightOf(rule)} />
      ))}
      {ticks.map(({ at, label: text }) => {
        const textWidth = text.length * LETTER_WIDTH
        const x = Math.min(left + at * plot.width - textWidth / 2, width - textWidth)
        return <AxisLabel key={at} text={text} left={x} top={CHART_HEIGHT - LABEL_HEIGHT} />
      })}
      <View
        className="absolute"
        style={{ left, top: LABEL_HEIGHT / 2, width: plot.width, height: PLOT_HEIGHT }}
      >
        {rules.map((rule) => (
          <View
            key={rule}
            className="absolute inset-x-0 h-px bg-line"
            style={{ bottom: heightOf(rule) }}
          />
        ))}
        {/* A fill would make a balance at or below zero look like savings. */}
        {drawsLine && <StepLine {...plot} filled={low >= 0} />}
        <ChartPointer key={first.date + last.date} {...plot} points={points} />
      </View>
    </View>
  )
})
