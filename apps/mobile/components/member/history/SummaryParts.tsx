import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { toMinor, type TransactionKind } from '@coop/domain'
import { Money, Skeleton, Text } from '@/components/ui'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import { BalanceChart, CHART_HEIGHT } from './BalanceChart'

/** The chart is drawn to a width known before layout, so it needs the spacing around it. */
export const GUTTER = 16
export const CARD_INSET = 15

const figures = [
  { label: 'Opening', field: 'opening' },
  { label: 'Money in', field: 'credits', kind: 'credit' },
  { label: 'Money out', field: 'debits', kind: 'debit' },
  { label: 'Closing', field: 'closing' },
] as const satisfies { label: string; field: string; kind?: TransactionKind }[]

/** Opening, in, out and closing: side by side if `inOneLine`, otherwise two by two. */
export function SummaryFigures(props: PeriodSummary & { inOneLine: boolean }): ReactElement {
  const { summary, isLoading, inOneLine } = props
  const valueOf = (figure: (typeof figures)[number]): ReactNode => {
    if (isLoading) return <Skeleton className="my-1 h-3 w-20" />
    const amount = summary?.[figure.field]
    if (!amount) return <Text tone="muted">Not available</Text>
    return (
      <Money
        amount={amount}
        kind={'kind' in figure && toMinor(amount) !== 0 ? figure.kind : undefined}
        variant={inOneLine ? 'large' : 'body'}
        strong={figure.field === 'closing'}
      />
    )
  }
  // Each takes an equal share, unless its amount needs more; then the line wraps.
  return (
    <View className="shrink grow flex-row flex-wrap gap-y-2">
      {figures.map((figure) => (
        <View
          key={figure.field}
          accessible
          className={`max-w-full pr-3 ${inOneLine ? 'min-w-[25%]' : 'min-w-[50%]'}`}
        >
          <Text variant="caption" tone="muted">
            {figure.label}
          </Text>
          {valueOf(figure)}
        </View>
      ))}
    </View>
  )
}

export function SummaryChart(props: PeriodSummary & { width: number }): ReactElement {
  const { summary, isLoading, width } = props
  if (summary) return <BalanceChart points={summary.points} width={width} />
  return (
    <View className="justify-center" style={{ height: CHART_HEIGHT }}>
      {isLoading ? (
        <Skeleton className="flex-1" />
      ) : (
        <Text tone="muted" className="text-center">
          {props.booksStart
            ? 'No figures for this period.'
            : 'This period is not saved on your device.'}
        </Text>
      )}
    </View>
  )
}
