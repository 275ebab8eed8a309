import Search from 'lucide-react-native/icons/search'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import type { DateRange } from '@coop/domain'
import { Card, Chips, SearchField, Stretch, Text } from '@/components/ui'
import { usePaneWidth } from '@/hooks/ui/usePane'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import { colors } from '@/lib/theme'
import { PeriodPicker } from './PeriodPicker'
import { CARD_INSET, GUTTER, SummaryChart, SummaryFigures } from './SummaryParts'
import type { Filters } from './useFilters'

const kinds = [
  { value: undefined, label: 'All' },
  { value: 'credit', label: 'Credits' },
  { value: 'debit', label: 'Debits' },
] as const

interface ControlsProps {
  filters: Filters
  lifetime: Required<DateRange>
  summary: PeriodSummary
  /** A link to the account's corrections, if it has any. */
  corrections: ReactNode
  /** Drawn under the period, whose arrows would otherwise move from under the thumb. */
  notes: ReactNode
}

function partsOf({ filters, lifetime }: ControlsProps): Record<'period' | 'chips', ReactElement> {
  const { choose } = filters
  return {
    period: (
      <PeriodPicker
        period={filters.period}
        lifetime={lifetime}
        onChange={(period) => choose({ period })}
      />
    ),
    chips: (
      <Chips
        label="Show"
        options={kinds}
        value={filters.kind}
        onChange={(kind) => choose({ kind })}
      />
    ),
  }
}

export function WideControls(props: ControlsProps): ReactElement {
  const { filters, summary } = props
  const { period, chips } = partsOf(props)
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="max-w-full grow flex-row">{period}</View>
        {chips}
        <Stretch from={168}>
          <SearchField
            label="Search history"
            value={filters.q}
            onChange={(q) => filters.choose({ q })}
          />
        </Stretch>
      </View>
      {props.notes}
      <Card className="flex-row items-center">
        <SummaryFigures {...summary} inOneLine />
        {props.corrections}
      </Card>
    </>
  )
}

/** A search takes the summary's place, so that its results show above the keyboard. */
export function NarrowControls(props: ControlsProps): ReactElement {
  const { filters, summary } = props
  const { period, chips } = partsOf(props)
  const { searching } = filters
  const chartWidth = usePaneWidth() - 2 * (GUTTER + CARD_INSET)
  const toggleSearch = (): void => filters.choose({ q: '', searchOpened: !searching })
  return (
    <>
      <View className="-my-2 flex-row items-center justify-between">
        {period}
        {/* One control in both states, so that the keyboard keeps its place. */}
        <Pressable
          role="button"
          aria-label={searching ? 'Cancel search' : 'Search'}
          onPress={toggleSearch}
          className="-mr-3 min-h-11 justify-center rounded-full px-3 active:opacity-70"
        >
          {searching ? (
            <Text compact strong tone="link">
              Cancel
            </Text>
          ) : (
            <Search size={20} color={colors.link} />
          )}
        </Pressable>
      </View>
      {props.notes}
      {searching ? (
        <SearchField
          label="Search history"
          value={filters.q}
          onChange={(q) => filters.choose({ q })}
          autoFocus={filters.searchOpened}
        />
      ) : (
        <Card className="gap-3">
          <SummaryChart {...summary} width={chartWidth} />
          <SummaryFigures {...summary} inOneLine={false} />
        </Card>
      )}
      <View className="-my-1 flex-row flex-wrap items-center justify-between">
        {chips}
        {!searching && props.corrections}
      </View>
    </>
  )
}
