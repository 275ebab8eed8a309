import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import {
  financialYearName,
  formatPeriod,
  formatShortMonth,
  stepPeriod,
  type AccountType,
  type DateOrder,
  type DateRange,
  type Period,
} from '@coop/domain'
import { IconButton, SearchField, Stretch, Text, type Icon } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { usePaneWidth, useSlimPane } from '@/hooks/ui/usePane'
import { colors } from '@/lib/theme'
import { entryFilterName } from './EntryChoices'
import type { Filters } from './useFilters'

/** With less, a period's arrows and "All entries" would push the search to a line of its own. */
const ROOM_FOR_BOTH = 380

const isStepped = ({ kind }: Period): boolean => kind === 'month' || kind === 'year'

const pillLook = (isSet: boolean): string =>
  `-my-px max-w-full flex-row items-center rounded-sheet border ${isSet ? 'border-link bg-selected' : 'border-outline/50 bg-transparent'}`

interface PillProps {
  /** For a screen reader. */
  name: string
  label: string
  icon?: Icon
  className: string
  onPress: () => void
}

function Pill({ name, label, icon: Glyph, className, onPress }: PillProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      className={`min-h-11 shrink flex-row items-center gap-1.5 active:opacity-70 ${className}`}
    >
      {Glyph && <Glyph size={16} color={colors.link} />}
      <Text compact aria-live="polite" className="shrink">
        {label}
      </Text>
      <ChevronDown size={14} color={colors.muted} />
    </Pressable>
  )
}

function shortName(period: Period, order: DateOrder): string {
  // The joiner keeps "2026–27" on one line.
  if (period.kind === 'year') return financialYearName(period.first).replace('–', '–\u2060')
  if (period.kind !== 'month') return formatPeriod(period, order)
  return formatShortMonth(period.month)
}

interface ControlsProps {
  type: AccountType
  filters: Filters
  lifetime: Required<DateRange>
  isWide: boolean
}

/** A month or a year has arrows, which step to the next. */
function PeriodPill({ filters: { period, choose }, lifetime }: ControlsProps): ReactElement {
  const { dateOrder } = useIdentity().society
  const hasArrows = isStepped(period)
  const hasIcon = !useSlimPane() && !hasArrows
  const arrow = (step: -1 | 1): ReactElement => {
    const next = stepPeriod(period, step, lifetime)
    return (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={`${step < 0 ? 'Previous' : 'Next'} ${period.kind}`}
        disabled={!next}
        onPress={() => next && choose({ period: next })}
      />
    )
  }
  return (
    <View className={pillLook(period.kind !== 'all')}>
      {hasArrows && arrow(-1)}
      <Pill
        name={`Period: ${formatPeriod(period, dateOrder)}`}
        label={shortName(period, dateOrder)}
        icon={hasIcon ? CalendarDays : undefined}
        // The arrows stay under the thumb as the name changes.
        className={hasArrows ? '-mx-1.5 min-w-[88px] justify-center' : 'rounded-sheet px-3.5'}
        onPress={() => choose({ openSheet: 'period' })}
      />
      {hasArrows && arrow(1)}
    </View>
  )
}

/** The period, the kind of entry and the search, on one line where they fit. */
export function HistoryControls(props: ControlsProps): ReactElement {
  const { filters, isWide } = props
  const { entries, searching, choose } = filters
  const isFiltered = Object.keys(entries).length > 0
  const isTight = usePaneWidth() < ROOM_FOR_BOTH && isStepped(filters.period)
  const shown = entryFilterName(entries, props.type)
  const field = (
    <SearchField
      label="Search history"
      value={filters.q}
      onChange={(q) => choose({ q })}
      autoFocus={filters.searchOpened}
    />
  )
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <PeriodPill {...props} />
        <View className={pillLook(isFiltered)}>
          <Pill
            name={`Show: ${shown}`}
            label={isTight && !isFiltered ? 'All' : shown}
            className="rounded-sheet px-3.5"
            onPress={() => choose({ openSheet: 'entries' })}
          />
        </View>
        {isWide ? (
          <Stretch from={168}>{field}</Stretch>
        ) : (
          // One control in both states, so that the keyboard keeps its place.
          <IconButton
            icon={searching ? X : Search}
            label={searching ? 'Cancel search' : 'Search'}
            onPress={() => choose({ q: '', searchOpened: !searching })}
            className="-mr-2 ml-auto"
          />
        )}
      </View>
      {searching && !isWide && field}
    </>
  )
}
