import { memo, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Summary } from '@coop/contracts'
import { toMinor } from '@coop/domain'
import { Text } from '@/components/ui'
import { HeroLine } from '@/components/ui/display/Hero'
import { useIdentity } from '@/hooks/data/useIdentity'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import { useAfterPaint } from '@/hooks/ui/useAfterPaint'
import { useFormat } from '@/hooks/ui/useFormat'
import { useTextScale } from '@/hooks/ui/useTextScale'
import { moneyAxis } from '@/lib/chartAxes'
import { chartSteps, highestOf, type Reading } from '@/lib/chartSteps'
import { axisWidth, ChartAxes, TICKS_HEIGHT } from './ChartAxes'
import { ChartPointer } from './ChartPointer'
import { StepLine } from './StepLine'

const plotHeight = (hasAxes: boolean): number => (hasAxes ? 72 : 38)
const blockHeight = (hasAxes: boolean): number => plotHeight(hasAxes) + (hasAxes ? TICKS_HEIGHT : 0)

interface Shape {
  width: number
  /** In a wide pane. A phone's chart has room only for its two dates and its highest point. */
  hasAxes: boolean
}

function Placeholder({ width, hasAxes, message }: Shape & { message?: string }): ReactElement {
  return (
    <View className="gap-1 pt-2" style={{ width }}>
      <View className="justify-center" style={{ minHeight: blockHeight(hasAxes) }}>
        {message !== undefined && <Text tone="heroCaption">{message}</Text>}
      </View>
      <HeroLine parts={['\u00a0']} />
    </View>
  )
}

const Chart = memo(function Chart(props: Shape & { summary: Summary }): ReactElement {
  const { summary, width, hasAxes } = props
  const format = useFormat()
  const { moneyStyle } = useIdentity().society
  const isLarge = useTextScale() > 1
  const [index, setIndex] = useState(-1)
  const { steps, axis, plot } = useMemo(() => {
    const steps = chartSteps(summary)
    const balances = steps.map(({ balance }) => toMinor(balance))
    const axis = moneyAxis(balances, moneyStyle)
    const height = plotHeight(hasAxes)
    const heights = balances.map((units) => ((units - axis.low) / (axis.high - axis.low)) * height)
    return {
      steps,
      axis,
      plot: { width: width - (hasAxes ? axisWidth(axis) : 0), height, heights },
    }
  }, [summary, moneyStyle, width, hasAxes])
  const [first, last, highest] = [summary.points[0], steps.at(-1), highestOf(steps)]
  if (!first || !last || !highest) {
    return <Placeholder {...props} message="The account has no balance to chart in this period." />
  }

  const said = ({ date, balance }: Reading): string =>
    `${format.money(balance)} on ${format.date(date)}`
  const description =
    steps.length === 1
      ? `Balance chart: ${said(first)}.`
      : `Balance chart: from ${said(first)} to ${said(last)}. Its highest point is ${said(highest)}.`
  const reading = steps[index]
  const end = last.date === format.today() ? 'Today' : format.day(last.date)
  // It has no date, because a step can fall some days after the entry that reached this balance.
  const top = `Highest ${format.money(highest.balance)}`
  const summed = hasAxes || isLarge ? [top] : [format.date(first.date), top, end]
  return (
    <View className="gap-1 pt-2" style={{ width }}>
      <View className="items-end" style={{ height: blockHeight(hasAxes) }}>
        {hasAxes && <ChartAxes {...{ axis, plot, width }} from={first.date} to={last.date} />}
        <View style={{ width: plot.width, height: plot.height }}>
          {/* A fill would make a balance at or below zero look like savings. */}
          <StepLine {...plot} filled={axis.low >= 0} />
          <ChartPointer
            {...{ plot, index, description }}
            reading={said(reading ?? last)}
            onPoint={setIndex}
          />
        </View>
      </View>
      <View className={hasAxes || reading ? 'items-center' : 'items-stretch'}>
        <HeroLine parts={reading ? [said(reading)] : summed} />
      </View>
    </View>
  )
})

/** The period's balance from zero up, for the hero. The rows are waited for, so it follows them. */
export function BalanceChart(props: PeriodSummary & Shape): ReactElement {
  const { summary, isLoading, booksStart, width, hasAxes } = props
  const shape = { width, hasAxes }
  if (!useAfterPaint() || isLoading) return <Placeholder {...shape} />
  if (summary) {
    const span = `${summary.points[0]?.date} ${summary.points.at(-1)?.date}`
    return <Chart key={span} summary={summary} {...shape} />
  }
  const why = booksStart
    ? 'No figures for this period.'
    : 'This period is not saved on your device.'
  return <Placeholder {...shape} message={why} />
}
