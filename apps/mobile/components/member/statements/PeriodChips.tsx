import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import {
  ALL_TIME,
  formatRange,
  isInRange,
  rangeOf,
  type CalendarDate,
  type DateRange,
} from '@coop/domain'
import { PeriodChoices, type PeriodProps } from '@/components/member/history/PeriodChoices'
import { Chips, Notice, Sheet, Text } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useYearChoices } from '@/hooks/ui/useYearChoices'

const ALL = 'All time'
const OTHER = 'Other'

export const hasBegun = ({ from }: DateRange, today: CalendarDate): boolean =>
  isInRange(today, { from })

/** A period that is still running is printed as ending today. */
export function soFar({ from, to }: DateRange, today: CalendarDate): DateRange {
  return { from, to: to && to > today ? today : to }
}

/** This year and last year are one tap. Any other period is chosen as it is in History. */
export function PeriodChips(props: PeriodProps): ReactElement {
  const { period, lifetime, onChange } = props
  const { dateOrder } = useIdentity().society
  const [choosing, setChoosing] = useState(false)
  const usual = new Map(useYearChoices(lifetime))
  // An account has a first day, and its statement opens on all of its time.
  if (lifetime.from) usual.set(ALL, ALL_TIME)
  const range = rangeOf(period)
  const nameOf = (dates: DateRange): string => formatRange(dates, dateOrder)
  const [chosen = OTHER] =
    [...usual].find(([, each]) => nameOf(rangeOf(each)) === nameOf(range)) ?? []
  const choose = (title: string): void => {
    const named = usual.get(title)
    if (named) onChange(named)
    else setChoosing(true)
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
      <Chips
        label="Period"
        options={[...usual.keys(), OTHER].map((value) => ({ value, label: value }))}
        value={chosen}
        onChange={choose}
      />
      {hasBegun(range, lifetime.to) ? (
        <Text variant="large" strong aria-live="polite" className="max-w-full">
          {nameOf(chosen === ALL ? lifetime : soFar(range, lifetime.to))}
        </Text>
      ) : (
        <View className="w-full">
          <Notice kind="warning" message="This period has not begun yet. Choose another." />
        </View>
      )}
      <Sheet title="Period" visible={choosing} onClose={() => setChoosing(false)}>
        <PeriodChoices
          {...props}
          onChange={(other) => {
            setChoosing(false)
            onChange(other)
          }}
        />
      </Sheet>
    </View>
  )
}
